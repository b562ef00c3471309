import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import type {ThreadDetail} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {useAppSelector} from '@core/store/hooks';
import {Chip, CountBadge, IconButton} from '@shared/components';
import {ELEVATIONS} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

// Longer than an autoscroll, during which the list is briefly away from its end.
const APPEARANCE_DELAY_MS = 300;

interface JumpToUnreadButtonProps {
  thread: ThreadDetail;
  firstVisibleSequence: number | undefined;
  onJump: (sequence: number) => void;
}

/** Appears when the user has scrolled past messages that were never on screen. */
export function JumpToUnreadButton({
  thread: {firstUnreadSequence, unreadCount},
  firstVisibleSequence = 0,
  onJump,
}: JumpToUnreadButtonProps): ReactElement | null {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  if (isOffline || firstUnreadSequence === null || firstUnreadSequence >= firstVisibleSequence) {
    return null;
  }
  return (
    <Chip
      isSelected
      icon="arrow-up"
      label={t('preview.unread', {count: unreadCount})}
      onPress={() => onJump(firstUnreadSequence)}
      style={[tw`absolute top-2 self-center`, ELEVATIONS.low]}
    />
  );
}

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({unreadCount, onPress}: JumpToLatestButtonProps): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  return (
    <Animated.View
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      style={tw`absolute bottom-3 right-4 items-center`}>
      <IconButton
        icon="chevron-down"
        label={t('jumpToLatest')}
        onPress={onPress}
        style={ELEVATIONS.low}
      />
      <View style={tw`pointer-events-none absolute -top-2`}>
        <CountBadge count={unreadCount} />
      </View>
    </Animated.View>
  );
}
