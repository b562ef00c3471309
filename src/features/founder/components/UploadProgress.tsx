import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {UploadState} from '@core/uploads/useDocumentUpload';
import {IconButton, ProgressBar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

export function UploadProgress({progress, cancelUpload}: UploadState): ReactElement | null {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  if (progress === null) {
    return null;
  }
  return (
    <View style={tw`-mt-2 flex-row items-center`}>
      <ProgressBar progress={progress} label={t('documents.uploading')} style={tw`flex-1`} />
      <IconButton
        icon="x"
        label={t('documents.cancelUpload')}
        variant="plain"
        color="secondary"
        disabled={progress === 1}
        onPress={cancelUpload}
        style={tw`-mr-3`}
      />
    </View>
  );
}
