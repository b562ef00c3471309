import noop from 'lodash-es/noop';

import type {AudioServices} from '@shared/types/platform/audio';

import {createRecorder} from './recorder';
import {createVoiceNotePlayer} from './voiceNotePlayer';

/** `dispatchEvent(new Event('audiointerruption'))` in the console stands in for a phone call. */
const INTERRUPTION_EVENT = 'audiointerruption';

async function requestPermission(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch {
    return false;
  }
}

export function createAudioServices(): AudioServices {
  return {
    microphone: {requestPermission, openSettings: () => Promise.resolve()},
    recorder: createRecorder(),
    voiceNotePlayer: createVoiceNotePlayer(),
    recordingSession: {
      beginSession: () => Promise.resolve(),
      updateNotification: noop,
      endSession: noop,
      addInterruptionListener(listener) {
        window.addEventListener(INTERRUPTION_EVENT, listener);
        return () => window.removeEventListener(INTERRUPTION_EVENT, listener);
      },
    },
  };
}
