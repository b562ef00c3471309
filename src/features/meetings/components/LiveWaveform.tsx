import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {selectIsForeground} from '@core/connection/connectionSlice';
import {useAppSelector} from '@core/store/hooks';
import {Waveform} from '@shared/components/Waveform';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

const MAX_LEVEL_COUNT = 200;
const HEIGHT = 110;

export function LiveWaveform({isRecording}: {isRecording: boolean}): ReactElement {
  const {tw} = useTheme();
  const {recorder} = usePlatform();
  const isForeground = useAppSelector(selectIsForeground);
  const [levels, setLevels] = useState<number[]>([]);

  useEffect(() => {
    if (isRecording && isForeground) {
      return recorder.addMeterListener(({level}) =>
        setLevels(previousLevels => [...previousLevels, level].slice(-MAX_LEVEL_COUNT)),
      );
    }
  }, [isForeground, isRecording, recorder]);

  return (
    <View style={tw.style('flex-row self-stretch', !isRecording && 'opacity-50')}>
      <Waveform isLive levels={levels} height={HEIGHT} trackColor="raised" />
    </View>
  );
}
