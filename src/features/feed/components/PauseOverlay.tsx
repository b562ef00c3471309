import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {SlideNavigation} from '../types';

interface PauseOverlayProps extends SlideNavigation {
  isPaused: boolean;
  onToggle: () => void;
}

/** Makes the whole video a pause button, with the paging gestures as its accessibility actions. */
export function PauseOverlay({
  isPaused,
  onToggle,
  onPrevious,
  onNext,
}: PauseOverlayProps): ReactElement {
  const {t} = useTranslation(['feed', 'pitch']);
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={t(isPaused ? 'pitch:video.play' : 'pitch:video.pause')}
      accessibilityActions={[
        {name: 'next', label: t('next')},
        {name: 'previous', label: t('previous')},
      ]}
      onAccessibilityAction={({nativeEvent}) =>
        nativeEvent.actionName === 'next' ? onNext?.() : onPrevious?.()
      }
      onPress={onToggle}
      style={tw`absolute inset-0 items-center justify-center`}>
      {isPaused && (
        <View style={tw`size-18 items-center justify-center rounded-full bg-scrim`}>
          <Icon name="play" size={30} />
        </View>
      )}
    </Touchable>
  );
}
