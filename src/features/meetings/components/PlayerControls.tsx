import clamp from 'lodash-es/clamp';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View, type GestureResponderEvent} from 'react-native';

import type {RecordingDetail} from '@core/api/generated';
import {AppText, Touchable} from '@shared/components';
import {PlaybackIcon} from '@shared/components/PlaybackIcon';
import {Waveform} from '@shared/components/Waveform';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDuration} from '@shared/utils/dates';

import type {RecordingPlayer} from '../hooks/useRecordingPlayer';

const SEEK_STEP_SEC = 15;

interface PlayerControlsProps {
  recording: RecordingDetail;
  player: RecordingPlayer;
}

function SeekBar({recording: {durationSec, levels}, player}: PlayerControlsProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const width = useRef(1);

  function seekWithinAudio(positionSec: number): void {
    player.seekTo(clamp(positionSec, 0, durationSec));
  }

  function handleTouch({nativeEvent}: GestureResponderEvent): void {
    seekWithinAudio((nativeEvent.locationX / width.current) * durationSec);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('playback.position')}
      aria-valuetext={formatDuration(player.positionSec)}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        seekWithinAudio(player.positionSec + (actionName === 'increment' ? 1 : -1) * SEEK_STEP_SEC)
      }
      onLayout={({nativeEvent}) => {
        width.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderMove={handleTouch}
      onResponderRelease={handleTouch}
      // Makes `locationX` relative to this view and not to a bar.
      pointerEvents="box-only"
      style={tw`min-h-11 flex-1 flex-row items-center`}>
      <Waveform levels={levels} progress={player.positionSec / durationSec} height={32} />
    </View>
  );
}

export function PlayerControls({recording, player}: PlayerControlsProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {colors, tw} = useTheme();
  const {isPlaying, isLoading, positionSec, rate} = player;
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <Touchable
        aria-label={t(isPlaying ? 'playback.pause' : 'playback.play')}
        onPress={player.togglePlayback}
        style={tw`size-11 items-center justify-center rounded-full bg-primary-fill`}>
        {isLoading ? (
          <ActivityIndicator color={colors.onFill} />
        ) : (
          <PlaybackIcon name={isPlaying ? 'pause' : 'play'} color="onFill" />
        )}
      </Touchable>
      <SeekBar recording={recording} player={player} />
      <AppText variant="caption" color="secondary" isTabular>
        {formatDuration(isPlaying || positionSec > 0 ? positionSec : recording.durationSec)}
      </AppText>
      <Touchable
        aria-label={t('playback.speed', {rate})}
        hitSlop={8}
        onPress={player.cycleRate}
        style={tw`min-h-7 min-w-11 items-center justify-center rounded-full bg-muted px-1`}>
        <AppText variant="label" weight="semibold">
          {rate}×
        </AppText>
      </Touchable>
    </View>
  );
}
