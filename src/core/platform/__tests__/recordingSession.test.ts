import {Platform} from 'react-native';
import {requestNotifications} from 'react-native-permissions';

import {recordingSession} from '../recordingSession';
import NativeRecordingSession from '../specs/NativeRecordingSession';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('../specs/NativeRecordingSession', () => ({beginSession: jest.fn()}));

it('begins on Android even when notifications are denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestNotifications.mockResolvedValueOnce({status: 'blocked'});

  await recordingSession.beginSession('Recording', 'Tap to open');

  expect(NativeRecordingSession.beginSession).toHaveBeenCalledWith('Recording', 'Tap to open');
});

it('rejects when the system refuses the session', async () => {
  NativeRecordingSession.beginSession.mockRejectedValueOnce(new Error('start not allowed'));

  await expect(recordingSession.beginSession('Recording', '')).rejects.toThrow('not allowed');
});
