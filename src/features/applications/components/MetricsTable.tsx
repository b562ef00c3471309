import compact from 'lodash-es/compact';
import round from 'lodash-es/round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard, ApplicationDetail} from '@core/api/generated';
import {useAmountConverter} from '@core/currency/useAmountConverter';
import {formatAmount} from '@shared/utils/amounts';

import {FactTable, type FactRow} from './FactTable';

interface MetricsTableProps {
  card: ApplicationCard;
  facts: ApplicationDetail['facts'] | undefined;
}

export function MetricsTable({card, facts}: MetricsTableProps): ReactElement {
  const {t} = useTranslation('applications');
  const convertAmount = useAmountConverter();
  const {monthlyRevenue, monthlyGrowthPercent, customerCount, runwayMonths, currency} = card;
  const convertedRevenue = monthlyRevenue ? convertAmount(monthlyRevenue, currency) : null;
  const rows = compact<FactRow>([
    monthlyRevenue !== null && {
      label: t('metrics.revenue'),
      value: formatAmount(monthlyRevenue, currency),
      note: convertedRevenue && t('convertedAmount', {amount: convertedRevenue}),
    },
    monthlyGrowthPercent !== null && {
      label: t('metrics.growth'),
      value: `${round(monthlyGrowthPercent, 1)}%`,
    },
    customerCount !== null && {
      label: t('metrics.customers'),
      value: customerCount.toLocaleString('en'),
    },
    runwayMonths !== null && {
      label: t('metrics.runway'),
      value: t('metrics.months', {count: runwayMonths}),
    },
    facts?.productStage && {
      label: t('metrics.product'),
      value: t(`metrics.productStages.${facts.productStage}`),
    },
    ...(facts?.metrics ?? []),
  ]);
  return <FactTable title={t('metrics.title')} rows={rows} />;
}
