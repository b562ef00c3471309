import range from 'lodash-es/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Hint} from '@core/hints/Hint';
import {
  AppText,
  Button,
  Card,
  FormError,
  Icon,
  IconButton,
  IconTile,
  ProgressBar,
} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useImportUpload} from '../hooks/useImportUpload';

const DRAWN_ROW_COUNT = 4;

function SheetToCardIllustration(): ReactElement {
  const {tw} = useTheme();
  const paperStyle = tw`h-18 w-24 justify-between rounded-xl bg-surface p-2.5`;
  return (
    <View
      aria-hidden
      style={tw`flex-row items-center justify-center gap-4 rounded-[14px] bg-primary-tint py-4`}>
      <View style={paperStyle}>
        {range(DRAWN_ROW_COUNT).map(rowIndex => {
          const cellStyle = tw.style(
            'h-2 rounded-sm',
            rowIndex === 0 ? 'bg-success-fill' : 'bg-border',
          );
          return (
            <View key={rowIndex} style={tw`flex-row gap-1`}>
              <View style={[cellStyle, tw`w-8`]} />
              <View style={[cellStyle, tw`flex-1`]} />
              <View style={[cellStyle, tw`flex-1`]} />
            </View>
          );
        })}
      </View>
      <Icon name="arrow-right" color="primary" />
      <View style={paperStyle}>
        <View style={tw`flex-row items-center gap-1.5`}>
          <IconTile icon="rocket" size={26} />
          <View style={tw`h-2 flex-1 rounded-full bg-border`} />
        </View>
        <ProgressBar progress={0.85} color="successFill" />
        <ProgressBar progress={0.6} />
      </View>
    </View>
  );
}

export function ImportStartCard(): ReactElement {
  const {t} = useTranslation(['imports', 'common']);
  const {tw} = useTheme();
  const {fileName, progress, errorMessage, chooseFile, cancelUpload} = useImportUpload();
  const uploadLabel = t('start.uploading', {name: fileName});
  return (
    <Card style={tw`gap-3`}>
      <SheetToCardIllustration />
      <View style={tw`gap-0.5`}>
        <AppText role="heading" variant="subheading">
          {t('start.title')}
        </AppText>
        <AppText color="secondary">{t('start.message')}</AppText>
      </View>
      <FormError message={errorMessage} />
      {progress === null ? (
        <Hint
          id="importExport"
          title={t('hints.importExport.title')}
          body={t('hints.importExport.body')}>
          <Button icon="file-up" label={t('start.action')} onPress={chooseFile} />
        </Hint>
      ) : (
        <View style={tw`min-h-[50px] flex-row items-center gap-3`}>
          <View style={tw`flex-1 gap-2`}>
            <AppText variant="caption" weight="medium" numberOfLines={1}>
              {uploadLabel}
            </AppText>
            <ProgressBar progress={progress} label={uploadLabel} />
          </View>
          <IconButton icon="x" label={t('common:actions.cancel')} onPress={cancelUpload} />
        </View>
      )}
      <AppText variant="label" color="secondary" style={tw`text-center`}>
        {t('start.limits')}
      </AppText>
    </Card>
  );
}
