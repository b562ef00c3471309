import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {AppText, Logo, ScoreRing, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatAmount} from '@shared/utils/amounts';
import {joinDetails} from '@shared/utils/text';

interface ApplicationLinkProps {
  card: ApplicationCard;
}

export function ApplicationLink({card}: ApplicationLinkProps): ReactElement {
  const {t} = useTranslation(['pitch', 'common']);
  const {tw} = useTheme();
  const navigation = useNavigation();
  const details = joinDetails(
    card.sector,
    card.round && t(`common:rounds.${card.round}`),
    card.askAmount !== null && t('asking', {amount: formatAmount(card.askAmount, card.currency)}),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Application', {applicationId: card.id})}
      style={tw`flex-row items-center gap-3`}>
      <Logo name={card.name} url={card.logoUrl} size={46} />
      <View style={tw`flex-1`}>
        <AppText variant="subheading" numberOfLines={1}>
          {card.name}
        </AppText>
        {details ? (
          <AppText variant="caption" color="overlaySecondary" numberOfLines={2}>
            {details}
          </AppText>
        ) : null}
      </View>
      <ScoreRing score={card.scoreTotal} size={50} />
    </Touchable>
  );
}
