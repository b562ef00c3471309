import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useStartImportMutation,
  type ImportPreview,
  type PreviewApplication,
} from '@core/api/generated';
import {
  AppText,
  Button,
  Callout,
  Card,
  ListRow,
  Logo,
  RowGroup,
  ScoreRing,
  SectionHeader,
} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatAmount} from '@shared/utils/amounts';
import {formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {useImportRequest} from '../hooks/useImportRequest';
import {OutcomeCounts} from './OutcomeCounts';
import {RowReportCard} from './RowReportCard';
import {StepFrame, type StepProps} from './StepFrame';

interface PreviewProps {
  preview: ImportPreview;
}

function PreviewRow({application}: {application: PreviewApplication}): ReactElement {
  const {t} = useTranslation();
  const {name, sector, round, stage, askAmount, currency, scoreTotal, createdAt} = application;
  const facts = joinDetails(
    askAmount !== null && formatAmount(askAmount, currency),
    round && t(`rounds.${round}`),
    sector,
  );
  const status = joinDetails(t(`stages.${stage}`), formatShortDate(createdAt));
  return (
    <ListRow
      leading={<Logo name={name} size={40} />}
      title={name}
      subtitle={`${status}\n${facts}`.trim()}
      trailing={<ScoreRing score={scoreTotal} size={40} />}
    />
  );
}

function ProblemRows({preview: {problemRows, problemRowCount}}: PreviewProps): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  const unlistedCount = problemRowCount - problemRows.length;
  return (
    <>
      <SectionHeader title={t('preview.problems', {count: problemRowCount})} />
      <AppText variant="caption" color="secondary" style={tw`-mt-2 px-1`}>
        {t('preview.problemsNote')}
      </AppText>
      {problemRows.map(row => (
        <RowReportCard key={row.rowNumber} row={row} />
      ))}
      {unlistedCount > 0 && (
        <Callout tone="neutral" message={t('preview.moreProblems', {count: unlistedCount})} />
      )}
    </>
  );
}

export function PreviewStep({preview, ...stepProps}: StepProps & PreviewProps): ReactElement {
  const {t} = useTranslation('imports');
  const applyRequest = useImportRequest();
  const [startImport, {isLoading}] = useStartImportMutation();
  const hasNewRows = preview.createdCount > 0;
  return (
    <StepFrame
      {...stepProps}
      step="preview"
      mainButton={
        <Button
          label={t('preview.action', {count: preview.createdCount})}
          disabled={!hasNewRows}
          isLoading={isLoading}
          onPress={() => applyRequest(startImport({importId: stepProps.detail.id}))}
        />
      }>
      <Card>
        <OutcomeCounts counts={preview} createdLabel={t('counts.toCreate')} />
      </Card>
      {hasNewRows ? (
        <>
          <SectionHeader title={t('preview.firstCards')} />
          <RowGroup>
            {preview.applications.map(application => (
              <PreviewRow key={application.id} application={application} />
            ))}
          </RowGroup>
          <Callout message={t('preview.scoreNote')} />
        </>
      ) : (
        <Callout message={t('preview.nothingNew')} />
      )}
      {preview.problemRowCount > 0 && <ProblemRows preview={preview} />}
    </StepFrame>
  );
}
