import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {SectionStatus} from '@core/api/SectionStatus';
import {ApplicationMeetings} from '@features/calendar';

import type {DetailQuery} from '../hooks/useApplicationDetail';
import {AnswersCard} from './AnswersCard';
import {ApplicationNotices} from './ApplicationNotices';
import {FactTable} from './FactTable';
import {LinkRows} from './LinkRows';
import {MetricsTable} from './MetricsTable';
import {RoundCard} from './RoundCard';
import {ScoreCard} from './ScoreCard';
import {SummaryCard} from './SummaryCard';
import {TeamCard} from './TeamCard';

interface OverviewSectionProps {
  card: ApplicationCard;
  detailQuery: DetailQuery;
}

export function OverviewSection({card, detailQuery}: OverviewSectionProps): ReactElement {
  const {t} = useTranslation('applications');
  const detail = detailQuery.currentData;
  return (
    <>
      <ApplicationNotices card={card} />
      <ScoreCard card={card} detail={detail} />
      <SummaryCard card={card} />
      <RoundCard card={card} />
      <MetricsTable card={card} facts={detail?.facts} />
      <TeamCard team={detail?.facts.team ?? card.teamNames.map(name => ({name}))} />
      {detail ? (
        <>
          <AnswersCard facts={detail.facts} summary={detail.summary} />
          {detail.extraFields.length > 0 && (
            <FactTable title={t('extraFields')} rows={detail.extraFields} />
          )}
          <LinkRows detail={detail} />
          <ApplicationMeetings card={card} />
        </>
      ) : (
        <SectionStatus query={detailQuery} errorTitle={t('detailFailed')} />
      )}
    </>
  );
}
