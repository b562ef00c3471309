import {useEffect, type ReactElement} from 'react';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText, Icon} from '@shared/components';
import {ELEVATIONS} from '@shared/constants/theme.config';
import {useAnnouncement} from '@shared/hooks/useAnnouncement';
import {useTheme} from '@shared/hooks/useTheme';

import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectToast, toastHidden} from './toastSlice';

const TOAST_STYLES = {
  success: {icon: 'circle-check', color: 'successFill', timeoutMs: 2500},
  info: {icon: 'info', color: 'overlayAction', timeoutMs: 4000},
  error: {icon: 'triangle-alert', color: 'warningFill', timeoutMs: 6000},
} as const;

export function ToastHost(): ReactElement | null {
  const {tw} = useTheme();
  const {top} = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => dispatch(toastHidden()), TOAST_STYLES[toast.tone].timeoutMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  const {icon, color} = TOAST_STYLES[toast.tone];
  return (
    <Animated.View
      entering={FadeIn}
      style={[
        tw`pointer-events-none absolute inset-x-4 min-h-13 flex-row items-center gap-3 rounded-2xl bg-overlay px-4 py-3`,
        ELEVATIONS.high,
        {top},
      ]}>
      <Icon name={icon} color={color} />
      <AppText color="onFill" style={tw`flex-1`}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}
