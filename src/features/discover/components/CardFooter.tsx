import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {useAmountConverter} from '@core/currency/useAmountConverter';
import {AppText, AvatarStack, Icon} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatAmount} from '@shared/utils/amounts';

interface CardFooterProps {
  card: ApplicationCard;
}

export function CardFooter({card}: CardFooterProps): ReactElement {
  const {t} = useTranslation('discover', {keyPrefix: 'card'});
  const {tw} = useTheme();
  const convertAmount = useAmountConverter();
  const {askAmount, roundSize, currency, documentCount} = card;
  const hasAsk = askAmount !== null;
  const convertedAsk = hasAsk ? convertAmount(askAmount, currency) : null;
  return (
    <View style={tw`flex-row items-center gap-2 border-t border-border pt-2.5`}>
      <View style={tw`min-h-10 flex-1 justify-center`}>
        <View style={tw`flex-row flex-wrap items-baseline gap-x-1`}>
          <AppText variant={hasAsk ? 'subheading' : 'body'} color={hasAsk ? 'text' : 'secondary'}>
            {hasAsk ? t('asking', {amount: formatAmount(askAmount, currency)}) : t('noAsk')}
          </AppText>
          {convertedAsk !== null && (
            <AppText variant="caption" color="secondary">
              {t('convertedAmount', {amount: convertedAsk})}
            </AppText>
          )}
        </View>
        {roundSize !== null && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {t(hasAsk ? 'ofRound' : 'round', {amount: formatAmount(roundSize, currency)})}
          </AppText>
        )}
      </View>
      <AvatarStack people={card.teamNames.map(name => ({name}))} />
      <View
        accessible
        aria-label={t('documents', {count: documentCount})}
        style={tw`flex-row items-center gap-0.5`}>
        <Icon name="paperclip" size={15} color="secondary" />
        <AppText variant="caption" color="secondary">
          {documentCount}
        </AppText>
      </View>
    </View>
  );
}
