import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {CardBadges} from '@core/applications/CardBadges';
import {AiSummaryButton} from '@features/agent';
import {AppText} from '@shared/components';
import {FindingList} from '@shared/components/FindingList';

import {TitledCard} from './TitledCard';

interface SummaryCardProps {
  card: ApplicationCard;
}

export function SummaryCard({card}: SummaryCardProps): ReactElement {
  const {t} = useTranslation('applications');
  return (
    <TitledCard
      icon={card.summarySource === 'model' ? 'sparkles' : 'text-quote'}
      title={t(`summaryTitles.${card.summarySource}`)}>
      <CardBadges card={card} />
      <AppText selectable>{card.summary}</AppText>
      <FindingList strengths={card.strengths} risks={card.risks} />
      <AiSummaryButton applicationId={card.id} />
    </TitledCard>
  );
}
