import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {useAmountConverter} from '@core/currency/useAmountConverter';
import {AppText, Card, ProgressBar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatAmount} from '@shared/utils/amounts';

interface AmountFigureProps {
  label: string;
  amount: number | null;
  currency: string;
}

function AmountFigure({label, amount, currency}: AmountFigureProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const convertAmount = useAmountConverter();
  const convertedAmount = amount === null ? null : convertAmount(amount, currency);
  return (
    <View accessible style={tw`flex-1`}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
        {amount === null ? (
          <AppText weight="medium">{t('notProvided')}</AppText>
        ) : (
          <AppText variant="heading">{formatAmount(amount, currency)}</AppText>
        )}
        {convertedAmount !== null && (
          <AppText variant="caption" color="secondary">
            {t('convertedAmount', {amount: convertedAmount})}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface RoundCardProps {
  card: ApplicationCard;
}

export function RoundCard({card: {askAmount, roundSize, currency}}: RoundCardProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const askFraction =
    askAmount && roundSize && askAmount <= roundSize ? askAmount / roundSize : null;
  return (
    <Card style={tw`gap-2.5`}>
      <View style={tw`flex-row gap-3`}>
        <AmountFigure label={t('round.ask')} amount={askAmount} currency={currency} />
        <AmountFigure label={t('round.size')} amount={roundSize} currency={currency} />
      </View>
      {askFraction !== null && (
        <>
          <ProgressBar progress={askFraction} />
          <AppText variant="caption" color="secondary">
            {t('round.share', {percent: Math.round(askFraction * 100)})}
          </AppText>
        </>
      )}
    </Card>
  );
}
