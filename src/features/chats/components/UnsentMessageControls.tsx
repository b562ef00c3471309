import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import {AppText, Button, ProgressBar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useUnsentMessageActions} from '../hooks/useUnsentMessageActions';
import {getDeliveryStatus, type ThreadMessage} from '../services/threadMessages';

interface UnsentMessageControlsProps {
  message: ThreadMessage;
}

/** Retry and Discard for a failed message; progress and Cancel during an upload. */
export function UnsentMessageControls({message}: UnsentMessageControlsProps): ReactElement | null {
  const {t} = useTranslation(['chats', 'common']);
  const {tw} = useTheme();
  const {retryMessage, discardMessage, cancelUpload} = useUnsentMessageActions(message);
  const {upload} = message;

  if (getDeliveryStatus(message) === 'failed') {
    return (
      <View style={tw`items-end gap-1.5 pb-2`}>
        {upload?.error && (
          <AppText variant="label" color="danger" style={tw`text-right`}>
            {getErrorMessage(upload.error)}
          </AppText>
        )}
        <View style={tw`flex-row gap-2`}>
          <Button
            isCompact
            variant="danger"
            label={t('common:actions.discard')}
            onPress={discardMessage}
          />
          <Button
            isCompact
            variant="tinted"
            label={t('common:actions.retry')}
            onPress={retryMessage}
          />
        </View>
      </View>
    );
  }
  if (!upload) {
    return null;
  }
  return (
    <View style={tw`-mr-3.5 -mt-3 flex-row items-center`}>
      {upload.progress > 0 && (
        <ProgressBar progress={upload.progress} label={t('uploadProgress')} style={tw`w-36`} />
      )}
      <Button isCompact variant="plain" label={t('common:actions.cancel')} onPress={cancelUpload} />
    </View>
  );
}
