import type {VoiceNotePlayerService} from '@shared/types/platform/audio';

import {readBlob} from './files';

/** A local file's own object URL does not survive a reload. */
async function resolveSourceUrl(url: string): Promise<string> {
  if (!url.startsWith('blob:')) {
    return url;
  }
  return URL.createObjectURL(await readBlob({uri: url, name: '', contentType: '', sizeBytes: 0}));
}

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
      const audio = new Audio(await resolveSourceUrl(url));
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
