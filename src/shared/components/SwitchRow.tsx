import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';

import {ELEVATIONS, SPRING} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {ListRow, type ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({isOn, onChange, disabled, ...rowProps}: SwitchRowProps): ReactElement {
  const {tw} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING)}],
  }));
  const toggle = (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      disabled={disabled}
      hitSlop={10}
      onPress={() => onChange(!isOn)}
      style={tw.style('w-12 rounded-full p-0.5', isOn ? 'bg-primary-fill' : 'bg-secondary/50')}>
      <Animated.View style={[tw`size-6.5 rounded-full bg-on-fill`, ELEVATIONS.low, thumbStyle]} />
    </Touchable>
  );
  return <ListRow {...rowProps} trailing={toggle} />;
}
