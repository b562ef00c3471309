import {createSound} from 'react-native-nitro-sound';

import type {PlaybackListener, VoiceNotePlayerService} from '@shared/types/platform/audio';
import {METER_INTERVAL_SEC} from '@shared/utils/audioLevels';

import {convertUriToPath} from './filePaths';

interface Playback {
  sound: ReturnType<typeof createSound>;
  listener: PlaybackListener;
}

export function createVoiceNotePlayer(): VoiceNotePlayerService {
  let currentPlayback: Playback | null = null;

  async function replacePlayback(nextPlayback: Playback | null): Promise<void> {
    const previousPlayback = currentPlayback;
    currentPlayback = nextPlayback;
    if (previousPlayback) {
      previousPlayback.sound.removePlayBackListener();
      previousPlayback.sound.removePlaybackEndListener();
      previousPlayback.listener.onEnd();
      await previousPlayback.sound.stopPlayer();
    }
  }

  return {
    async startPlayback(url, listener) {
      const sound = createSound();
      const isCurrent = (): boolean => currentPlayback?.sound === sound;
      sound.setSubscriptionDuration(METER_INTERVAL_SEC);
      sound.addPlayBackListener(({currentPosition}) => listener.onProgress(currentPosition / 1000));
      sound.addPlaybackEndListener(() => {
        // The event can already be queued when another playback replaces this one.
        if (isCurrent()) {
          replacePlayback(null);
        }
      });
      await replacePlayback({sound, listener});
      try {
        await sound.startPlayer(url.startsWith('file:') ? convertUriToPath(url) : url);
      } catch (error) {
        // Android also rejects a start that was stopped while it loaded, which is no failure.
        if (isCurrent()) {
          await replacePlayback(null);
          throw error;
        }
      }
      // iOS starts playing once the download ends, even after a stop.
      if (!isCurrent()) {
        await sound.stopPlayer();
      }
    },

    async pausePlayback() {
      await currentPlayback?.sound.pausePlayer();
    },

    async resumePlayback() {
      await currentPlayback?.sound.resumePlayer();
    },

    stopPlayback: () => replacePlayback(null),
  };
}
