import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useMediaUrl} from '@shared/hooks/useMediaUrl';
import {usePlatform} from '@shared/hooks/usePlatform';

import {useAppSelector} from '../store/hooks';
import {useToast} from '../toasts/useToast';
import {selectIsRecordingMeeting} from './selectors';

interface VoiceNotePlayback {
  status: 'idle' | 'loading' | 'playing' | 'paused';
  positionSec: number;
  togglePlayback: () => Promise<void>;
}

/** `url` is a media URL of the API or a local file's URI. Starting one note stops any other. */
export function useVoiceNotePlayback(url: string): VoiceNotePlayback {
  const {t} = useTranslation('meetings');
  const {voiceNotePlayer} = usePlatform();
  const {showToast} = useToast();
  const resolveMediaUrl = useMediaUrl();
  const isRecordingMeeting = useAppSelector(selectIsRecordingMeeting);
  const [status, setStatus] = useState<VoiceNotePlayback['status']>('idle');
  const [positionSec, setPositionSec] = useState(0);
  const ownsPlayer = useRef(false);

  useEffect(
    () => () => {
      if (ownsPlayer.current) {
        voiceNotePlayer.stopPlayback();
      }
    },
    [url, voiceNotePlayer],
  );

  async function startPlayback(): Promise<void> {
    ownsPlayer.current = true;
    setStatus('loading');
    await voiceNotePlayer.startPlayback(resolveMediaUrl(url), {
      onProgress: setPositionSec,
      onEnd() {
        ownsPlayer.current = false;
        setStatus('idle');
        setPositionSec(0);
      },
    });
    setStatus(currentStatus => (currentStatus === 'loading' ? 'playing' : currentStatus));
  }

  async function togglePlayback(): Promise<void> {
    if (isRecordingMeeting) {
      showToast(t('playback.blockedByRecording'), 'info');
    } else if (status === 'idle') {
      await startPlayback().catch(() => showToast(t('playback.failed'), 'error'));
    } else if (status === 'loading') {
      await voiceNotePlayer.stopPlayback();
    } else if (status === 'playing') {
      setStatus('paused');
      await voiceNotePlayer.pausePlayback();
    } else {
      setStatus('playing');
      await voiceNotePlayer.resumePlayback();
    }
  }

  return {status, positionSec, togglePlayback};
}
