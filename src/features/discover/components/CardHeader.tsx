import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {describeCompany} from '@core/applications/cardText';
import {AppText, Logo, ScoreRing} from '@shared/components';
import {ACTIVATE_ACTIONS} from '@shared/components/TapTarget';
import {useTheme} from '@shared/hooks/useTheme';

const MAX_HEADING_NAME_LENGTH = 15;

interface CardHeaderProps {
  card: ApplicationCard;
  isCompact: boolean;
  onOpen: () => void;
}

export function CardHeader({card, isCompact, onOpen}: CardHeaderProps): ReactElement {
  const {t} = useTranslation('discover');
  const {tw} = useTheme();
  const isLongName = card.name.length > MAX_HEADING_NAME_LENGTH;
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Logo name={card.name} url={card.logoUrl} size={isCompact ? 46 : 54} />
      <View style={tw`flex-1`}>
        <AppText
          role="heading"
          variant={isLongName ? 'subheading' : 'heading'}
          weight="bold"
          numberOfLines={isLongName && !isCompact ? 2 : 1}
          accessibilityHint={t('card.openHint')}
          accessibilityActions={ACTIVATE_ACTIONS}
          onAccessibilityAction={onOpen}>
          {card.name}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {describeCompany(card)}
        </AppText>
      </View>
      <ScoreRing isAnimated score={card.scoreTotal} size={isCompact ? 52 : 66} />
    </View>
  );
}
