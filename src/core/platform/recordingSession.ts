import {Platform} from 'react-native';
import {requestNotifications} from 'react-native-permissions';

import type {RecordingSessionService} from '@shared/types/platform/audio';

import NativeRecordingSession from './specs/NativeRecordingSession';

export const recordingSession: RecordingSessionService = {
  async beginSession(title, message) {
    if (Platform.OS === 'android') {
      // A refusal only hides the notification; the foreground service still runs.
      await requestNotifications();
    }
    await NativeRecordingSession.beginSession(title, message);
  },

  updateNotification: (title, message) => NativeRecordingSession.updateNotification(title, message),

  endSession: () => NativeRecordingSession.endSession(),

  addInterruptionListener(listener) {
    const subscription = NativeRecordingSession.onInterruption(listener);
    return () => subscription.remove();
  },
};
