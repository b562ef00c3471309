import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {BoardSummary, Stage} from '@core/api/generated';
import {useCurrencyConversion} from '@core/currency/useCurrencyConversion';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatAmount} from '@shared/utils/amounts';

import {sumAsks} from '../services/askTotal';

interface ColumnHeaderProps {
  stage: Stage;
  summary: BoardSummary | undefined;
}

export function ColumnHeader({stage, summary}: ColumnHeaderProps): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const {tw} = useTheme();
  const user = useCurrentUser();
  const totals = summary?.totals.filter(total => total.stage === stage) ?? [];
  const {convertedAmount, excludedAmounts} = sumAsks(totals, useCurrencyConversion());
  const amounts = excludedAmounts.map(sum => formatAmount(sum.amount, sum.currency)).join(' + ');
  const total = convertedAmount > 0 ? formatAmount(convertedAmount, user.currency) : amounts;
  return (
    <View style={tw`px-2.5 pb-2.5 pt-1.5`}>
      <View style={tw`flex-row gap-3`}>
        <AppText role="heading" variant="caption" weight="semibold">
          {t(`common:stages.${stage}`)}
        </AppText>
        {total !== '' && (
          <AppText variant="caption" color="secondary" style={tw`flex-1 text-right`}>
            {t('asked', {amount: total})}
          </AppText>
        )}
      </View>
      {convertedAmount > 0 && amounts !== '' && (
        <AppText variant="label" color="secondary" style={tw`text-right`}>
          {t('excludedAmounts', {amounts})}
        </AppText>
      )}
    </View>
  );
}
