import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '@shared/hooks/useTheme';

const SHORELINE = 'V270C260 252 150 326 0 320z';

/** Fills the height that the sign-in form leaves free. */
export function WaveArtwork(): ReactElement {
  const {colors, tw} = useTheme();
  return (
    <View aria-hidden style={tw`max-h-[350px] min-h-24 grow`}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 324"
        preserveAspectRatio="none"
        style={tw`absolute inset-0`}>
        <Path d={`M0 0H390${SHORELINE}`} fill={colors.primaryTint} />
        <Path
          d={`M0 220C80 220 90 130 170 130S236 150 262 148C306 144 322 52 390 50${SHORELINE}`}
          fill={colors.primarySoft}
        />
        <Path
          d={`M0 280C84 280 104 210 184 214S310 160 390 150${SHORELINE}`}
          fill={colors.primaryFill}
        />
      </Svg>
    </View>
  );
}
