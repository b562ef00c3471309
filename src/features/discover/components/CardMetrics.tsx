import compact from 'lodash-es/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatAmount, formatCompactNumber} from '@shared/utils/amounts';

const MAX_METRIC_COUNT = 3;

interface CardMetricsProps {
  card: ApplicationCard;
}

export function CardMetrics({card}: CardMetricsProps): ReactElement {
  const {t} = useTranslation('discover', {keyPrefix: 'card'});
  const {tw} = useTheme();
  const {monthlyRevenue, monthlyGrowthPercent, runwayMonths, customerCount, currency} = card;
  const metrics = compact([
    monthlyRevenue !== null && {label: t('revenue'), value: formatAmount(monthlyRevenue, currency)},
    monthlyGrowthPercent !== null && {
      label: t('growth'),
      value: t('growthValue', {percent: formatCompactNumber(monthlyGrowthPercent)}),
    },
    runwayMonths !== null && {label: t('runway'), value: t('runwayValue', {months: runwayMonths})},
    customerCount !== null && {label: t('customers'), value: formatCompactNumber(customerCount)},
  ]);
  return (
    <View style={tw`flex-row gap-2 rounded-[14px] bg-background px-3.5 py-2`}>
      {metrics.slice(0, MAX_METRIC_COUNT).map(({label, value}) => (
        <View key={label} accessible style={tw`flex-1`}>
          <AppText variant="label" color="secondary" numberOfLines={1}>
            {label}
          </AppText>
          <AppText variant="subheading" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
        </View>
      ))}
      {metrics.length === 0 && (
        <AppText variant="caption" color="secondary" style={tw`py-1`}>
          {t('noMetrics')}
        </AppText>
      )}
    </View>
  );
}
