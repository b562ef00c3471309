import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportState, ImportSummary} from '@core/api/generated';
import {Badge, Card, ListRow} from '@shared/components';
import type {Tone} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {usePolledImport} from '../hooks/usePolledImport';
import {isImportPending} from '../services/importsApi';

const STATE_TONES: Record<ImportState, Tone> = {
  analyzing: 'primary',
  analyzed: 'warning',
  previewing: 'warning',
  previewed: 'warning',
  importing: 'primary',
  imported: 'success',
  undoing: 'primary',
  undone: 'neutral',
  failed: 'danger',
};

interface ImportHistoryRowProps {
  listedImport: ImportSummary;
}

export function ImportHistoryRow({listedImport}: ImportHistoryRowProps): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const importId = listedImport.id;
  const polledImport = usePolledImport(isImportPending(listedImport) ? importId : null).currentData;
  const {state, fileName, createdAt, createdCount, removedCount} = polledImport ?? listedImport;
  const outcome =
    state === 'undone'
      ? t('history.removed', {count: removedCount})
      : createdCount > 0 && t('history.added', {count: createdCount});
  return (
    <Card style={tw`mb-2 py-0`}>
      <ListRow
        icon="file-up"
        tone="warning"
        title={fileName}
        subtitle={joinDetails(formatShortDate(createdAt), outcome)}
        trailing={<Badge label={t(`states.${state}`)} tone={STATE_TONES[state]} />}
        onPress={() => navigation.navigate('Import', {importId})}
      />
    </Card>
  );
}
