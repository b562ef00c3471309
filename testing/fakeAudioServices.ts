import type {AudioServices} from '@shared/types/platform/audio';

export function createFakeAudioServices(): AudioServices {
  return {};
}
