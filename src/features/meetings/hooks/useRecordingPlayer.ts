import {useIsFocused} from '@react-navigation/native';
import {useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {ReactVideoProps, VideoRef} from 'react-native-video';

import {selectIsRecordingMeeting} from '@core/audio/selectors';
import {useAppSelector} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2];

export interface RecordingPlayer {
  isPlaying: boolean;
  isLoading: boolean;
  positionSec: number;
  rate: number;
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
  playFrom: (positionSec: number) => void;
  cycleRate: () => void;
  /** Null while no player may be mounted: on iOS, even a paused one takes the audio session. */
  videoProps: (ReactVideoProps & {ref: RefObject<VideoRef | null>}) | null;
}

export function useRecordingPlayer(): RecordingPlayer {
  const {t} = useTranslation('meetings');
  const {showToast} = useToast();
  const isFocused = useIsFocused();
  const isRecordingMeeting = useAppSelector(selectIsRecordingMeeting);
  const videoRef = useRef<VideoRef>(null);
  const [loadState, setLoadState] = useState<'unloaded' | 'loading' | 'loaded'>('unloaded');
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [rate, setRate] = useState(1);

  function unloadAudio(): void {
    setLoadState('unloaded');
    setIsPlaying(false);
  }

  if (loadState !== 'unloaded' && (!isFocused || isRecordingMeeting)) {
    unloadAudio();
  }

  function startPlayback(): void {
    if (isRecordingMeeting) {
      showToast(t('playback.blockedByRecording'), 'info');
      return;
    }
    setIsPlaying(true);
    if (loadState === 'unloaded') {
      setLoadState('loading');
    }
  }

  function seekTo(nextPositionSec: number): void {
    setPositionSec(nextPositionSec);
    videoRef.current?.seek(nextPositionSec);
  }

  const videoProps: RecordingPlayer['videoProps'] = {
    ref: videoRef,
    rate,
    paused: !isPlaying || loadState !== 'loaded',
    onLoad() {
      setLoadState('loaded');
      // On iOS, a seek to the current position never completes.
      if (positionSec > 0) {
        seekTo(positionSec);
      }
    },
    onProgress({currentTime}) {
      if (loadState === 'loaded') {
        setPositionSec(currentTime);
      }
    },
    onAudioBecomingNoisy: () => setIsPlaying(false),
    // Android reports a call or another player here and does not pause by itself.
    onAudioFocusChanged({hasAudioFocus}) {
      if (!hasAudioFocus) {
        setIsPlaying(false);
      }
    },
    // iOS pauses by itself for a call. Android sends the same event while it buffers.
    onPlaybackStateChanged(state) {
      if (Platform.OS === 'ios' && !state.isPlaying && !state.isSeeking) {
        setIsPlaying(false);
      }
    },
    onEnd() {
      unloadAudio();
      setPositionSec(0);
    },
    onError() {
      unloadAudio();
      showToast(t('playback.failed'), 'error');
    },
  };

  return {
    isPlaying,
    isLoading: loadState === 'loading',
    positionSec,
    rate,
    seekTo,
    togglePlayback: () => (isPlaying ? setIsPlaying(false) : startPlayback()),
    playFrom(startSec) {
      seekTo(startSec);
      startPlayback();
    },
    cycleRate: () => setRate(PLAYBACK_RATES.find(nextRate => nextRate > rate) ?? 1),
    videoProps: loadState === 'unloaded' ? null : videoProps,
  };
}
