import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import {useUndoImportMutation, type ImportDetail} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {AppText, Button, Callout, Card, IconTile} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {useImportRequest} from '../hooks/useImportRequest';
import {OutcomeCounts} from './OutcomeCounts';

interface ReportSummaryProps {
  detail: ImportDetail;
}

function UndoButton({detail}: ReportSummaryProps): ReactElement {
  const {t} = useTranslation(['imports', 'common']);
  const confirmRemoval = useConfirmedRemoval();
  const applyRequest = useImportRequest();
  const [undoImport, {isLoading}] = useUndoImportMutation();
  return (
    <Button
      isCompact
      variant="danger"
      icon="undo-2"
      label={t('undo.action')}
      isLoading={isLoading}
      onPress={() =>
        confirmRemoval({
          title: t('undo.title'),
          message: t('undo.message'),
          confirmLabel: t('common:actions.remove'),
          onConfirm: () => applyRequest(undoImport({importId: detail.id})),
        })
      }
    />
  );
}

export function ReportSummary({detail}: ReportSummaryProps): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  const {createdCount, removedCount, failure} = detail;
  const isUndone = detail.state === 'undone';
  const keptCount = createdCount - removedCount;
  return (
    <Card style={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile
          size={48}
          icon={isUndone ? 'undo-2' : 'check'}
          tone={isUndone ? 'neutral' : 'success'}
        />
        <View style={tw`flex-1`}>
          <AppText role="heading" variant="heading">
            {isUndone
              ? t('report.removed', {count: removedCount})
              : t('report.added', {count: createdCount})}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(
              formatShortDate(detail.createdAt),
              detail.sheetName,
              t('rowCount', {count: detail.rowCount}),
            )}
          </AppText>
        </View>
      </View>
      {failure && <Callout tone="danger" message={getErrorMessage({status: null, ...failure})} />}
      {!isUndone && <OutcomeCounts counts={detail} createdLabel={t('counts.created')} />}
      {isUndone && keptCount > 0 && <Callout message={t('report.kept', {count: keptCount})} />}
      {!isUndone && createdCount > 0 && <UndoButton detail={detail} />}
    </Card>
  );
}
