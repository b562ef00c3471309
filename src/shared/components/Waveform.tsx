import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorName} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {resampleLevels} from '../utils/audioLevels';

const BAR_WIDTH = 3;
const BAR_PITCH = 5.5;

interface WaveformProps {
  /** Any number of values from 0 to 1. */
  levels: readonly number[];
  /** The share of the bars, from 0 to 1, that is drawn in `color`. */
  progress?: number;
  /** Shows the newest levels, one per bar, instead of fitting all of them to the width. */
  isLive?: boolean;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Fills the free width of a row. */
export function Waveform({
  levels,
  progress = 0,
  isLive = false,
  height = 28,
  color = 'primary',
  trackColor = 'primarySoft',
}: WaveformProps): ReactElement {
  const {colors, tw} = useTheme();
  const [barCount, setBarCount] = useState(0);
  const barLevels = isLive ? levels.slice(-barCount) : resampleLevels(levels, barCount);
  const activeBarCount = isLive ? barLevels.length : Math.round(progress * barCount);
  return (
    <View
      aria-hidden
      style={[tw`flex-1`, {height}]}
      onLayout={({nativeEvent}) => setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH))}>
      <View style={tw`absolute inset-0 flex-row items-center justify-between`}>
        {Array.from({length: barCount}, (_, index) => (
          <View
            key={index}
            style={{
              width: BAR_WIDTH,
              height: BAR_WIDTH + (barLevels[index] ?? 0) * (height - BAR_WIDTH),
              borderRadius: BAR_WIDTH / 2,
              backgroundColor: colors[index < activeBarCount ? color : trackColor],
            }}
          />
        ))}
      </View>
    </View>
  );
}
