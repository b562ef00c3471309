import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Directions, Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText, IconButton, IconTile, Touchable} from '@shared/components';
import {ELEVATIONS} from '@shared/constants/theme.config';
import {useAnnouncement} from '@shared/hooks/useAnnouncement';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';
import type {PushMessage} from '@shared/types/platform/push';

const BANNER_TIMEOUT_MS = 4000;
// The banner sits below the screen header, so that it never takes a tap meant for Back.
const HEADER_CLEARANCE = 56;

interface PushBannerProps {
  message: PushMessage;
  onDismiss: () => void;
}

export function PushBanner({message, onDismiss}: PushBannerProps): ReactElement {
  const {t} = useTranslation('notifications');
  const {tw} = useTheme();
  const {push} = usePlatform();
  const top = useSafeAreaInsets().top + HEADER_CLEARANCE;
  const flingUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss);

  useAnnouncement(`${message.title}. ${message.body}`);

  useEffect(() => {
    const timer = setTimeout(onDismiss, BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message, onDismiss]);

  return (
    <GestureDetector gesture={flingUp}>
      <Animated.View
        entering={FadeInUp}
        style={[
          tw`absolute inset-x-3 flex-row items-center rounded-[18px] bg-overlay pr-1`,
          ELEVATIONS.high,
          {top},
        ]}>
        <Touchable
          onPress={() => push.openMessage(message)}
          style={tw`flex-1 flex-row items-center gap-3 py-3 pl-3`}>
          <IconTile icon="bell" />
          <View style={tw`flex-1`}>
            <AppText weight="semibold" color="onFill" numberOfLines={2}>
              {message.title}
            </AppText>
            <AppText variant="caption" color="overlaySecondary" numberOfLines={2}>
              {message.body}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon="x"
          variant="plain"
          color="overlaySecondary"
          label={t('dismiss')}
          onPress={onDismiss}
        />
      </Animated.View>
    </GestureDetector>
  );
}
