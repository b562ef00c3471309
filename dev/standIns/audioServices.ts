import type {AudioServices} from '@shared/types/platform/audio';

export function createAudioServices(): AudioServices {
  return {};
}
