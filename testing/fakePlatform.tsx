import {TextInput, View} from 'react-native';

import {createSocketPush} from '@core/platform/socketPush';

import {createFakeAudioServices} from './fakeAudioServices';
import {createFakeWidgetServices} from './fakeWidgetServices';

/** Confirms the ISO date and time that a test enters in its input. */
function FakeDateTimeDialog({mode, onConfirm}) {
  return (
    <TextInput aria-label={`Pick a ${mode}`} onChangeText={text => onConfirm(new Date(text))} />
  );
}

function FakeWebPage({url}) {
  return <View accessible aria-label={url} />;
}

export function createFakePlatform(storedTokens) {
  let tokens = storedTokens;
  return {
    ...createFakeAudioServices(),
    ...createFakeWidgetServices(),
    tokenStorage: {
      loadTokens: async () => tokens,
      saveTokens: async nextTokens => {
        tokens = nextTokens;
      },
      clearTokens: async () => {
        tokens = null;
      },
    },
    device: {
      getDeviceName: () => 'Test phone',
      getAppVersion: () => '1.0.0 (1)',
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getRegion: () => 'DE',
      uses24HourClock: () => true,
      hideSplashScreen: jest.fn(),
    },
    haptics: {playFeedback: jest.fn()},
    files: {
      appendChunk: jest.fn(async () => jest.fn()),
      persistFile: jest.fn(async file => file),
      deleteFile: jest.fn(async () => {}),
      deleteDownloads: jest.fn(async () => {}),
    },
    pickers: {pickDocument: jest.fn(async () => null), pickImage: jest.fn(async () => null)},
    sharing: {
      openFile: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    push: createSocketPush(),
    Gradient: View,
    WebPage: FakeWebPage,
    DateTimeDialog: FakeDateTimeDialog,
  };
}
