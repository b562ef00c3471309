import {Platform} from 'react-native';
import {openSettings, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import type {MicrophoneService} from '@shared/types/platform/audio';

export const microphone: MicrophoneService = {
  async requestPermission() {
    const permission =
      Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
    return (await request(permission)) === RESULTS.GRANTED;
  },

  openSettings: () => openSettings('application'),
};
