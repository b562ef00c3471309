import type {AudioServices} from '@shared/types/platform/audio';

import {microphone} from './microphone';
import {createRecorder} from './recorder';
import {recordingSession} from './recordingSession';
import {createVoiceNotePlayer} from './voiceNotePlayer';

export function createAudioServices(): AudioServices {
  return {
    microphone,
    recordingSession,
    recorder: createRecorder(),
    voiceNotePlayer: createVoiceNotePlayer(),
  };
}
