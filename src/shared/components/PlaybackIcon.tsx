import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import type {ColorName} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';

const PATHS = {play: 'M8 5v14l12-7z', pause: 'M7 5h2v14H7zM15 5h2v14h-2z'};

interface PlaybackIconProps {
  name: keyof typeof PATHS;
  color: ColorName;
  size?: number;
}

/** Filled, unlike the icon font's outlines. */
export function PlaybackIcon({name, color, size = 20}: PlaybackIconProps): ReactElement {
  const fill = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={PATHS[name]} fill={fill} stroke={fill} strokeWidth={3} strokeLinejoin="round" />
    </Svg>
  );
}
