import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@shared/components';
import {TapTarget} from '@shared/components/TapTarget';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDuration, formatTimeAgo} from '@shared/utils/dates';

import type {ApplicationCard} from '../api/generated';

/** Extends the 24-point pitch badge to a 44-point target. */
const BADGE_HIT_SLOP = 10;

interface CardBadgesProps {
  card: ApplicationCard;
}

/** In order of importance, because a short deck card shows only the first rows. */
export function CardBadges({card}: CardBadgesProps): ReactElement {
  const {t} = useTranslation('discover');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {thesisFit, pitchDurationSec, previousDecision} = card;
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {thesisFit && (
        <Badge
          icon="target"
          tone={thesisFit === 'fits' ? 'success' : 'warning'}
          label={t(`badges.thesisFit.${thesisFit}`)}
        />
      )}
      {card.missingCategories.length > 0 && (
        <Badge icon="circle-dashed" tone="warning" label={t('badges.limitedData')} />
      )}
      {card.scoreSource === 'platform' && <Badge tone="accent" label={t('badges.platformScore')} />}
      {previousDecision && (
        <Badge icon="history" tone="accent" label={t(`badges.appliedBefore.${previousDecision}`)} />
      )}
      {pitchDurationSec !== null && (
        <TapTarget
          label={t('badges.watchPitch')}
          hitSlop={BADGE_HIT_SLOP}
          onPress={() => navigation.navigate('PitchPlayer', {applicationId: card.id})}>
          <Badge
            icon="play"
            tone="primary"
            label={t('badges.pitch', {duration: formatDuration(Math.round(pitchDurationSec))})}
          />
        </TapTarget>
      )}
      <Badge label={formatTimeAgo(card.createdAt)} />
    </View>
  );
}
