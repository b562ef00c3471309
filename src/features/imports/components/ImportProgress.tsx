import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import type {ImportDetail} from '@core/api/generated';
import {AppText, EmptyView, ProgressBar, Screen} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {PendingState} from '../services/importsApi';

interface ImportProgressProps {
  detail: ImportDetail;
  state: PendingState;
}

export function ImportProgress({detail, state}: ImportProgressProps): ReactElement {
  const {t} = useTranslation('imports');
  const {colors, tw} = useTheme();
  const {fileName, processedCount, rowCount} = detail;
  const title = t(`progress.${state}`);
  return (
    <Screen title={fileName}>
      <EmptyView
        icon={state === 'undoing' ? 'undo-2' : 'file-spreadsheet'}
        title={title}
        message={t('progress.message')}>
        {state === 'importing' ? (
          <>
            <ProgressBar
              progress={processedCount / rowCount}
              label={title}
              style={tw`mb-1 h-2 w-64`}
            />
            <AppText isTabular variant="caption" color="secondary" style={tw`text-center`}>
              {t('progress.rows', {processedCount, rowCount})}
            </AppText>
          </>
        ) : (
          <ActivityIndicator color={colors.primary} />
        )}
      </EmptyView>
    </Screen>
  );
}
