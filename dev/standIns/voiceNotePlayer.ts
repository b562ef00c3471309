import type {VoiceNotePlayerService} from '@shared/types/platform/audio';

import {findPersistedBlob} from './files';

export function createVoiceNotePlayer(): VoiceNotePlayerService {
  let currentPlayback: {audio: HTMLAudioElement; onEnd: () => void} | null = null;

  function endPlayback(): void {
    if (currentPlayback) {
      currentPlayback.audio.ontimeupdate = null;
      currentPlayback.audio.pause();
      currentPlayback.onEnd();
      currentPlayback = null;
    }
  }

  return {
    async startPlayback(url, {onProgress, onEnd}) {
      const localBlob = await findPersistedBlob(url);
      const audio = new Audio(localBlob ? URL.createObjectURL(localBlob) : url);
      endPlayback();
      currentPlayback = {audio, onEnd};
      audio.ontimeupdate = () => onProgress(audio.currentTime);
      audio.onended = endPlayback;
      await audio.play().catch((error: unknown) => {
        if (currentPlayback?.audio === audio) {
          endPlayback();
          throw error;
        }
      });
    },

    pausePlayback: async () => currentPlayback?.audio.pause(),
    resumePlayback: async () => currentPlayback?.audio.play(),
    stopPlayback: async () => endPlayback(),
  };
}
