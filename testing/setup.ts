import '@testing-library/react-native/dont-cleanup-after-each';

import {cleanupAsync, configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

import {apiServer} from './apiServer';
import {FakeWebSocket} from './FakeWebSocket';

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({asyncUtilTimeout: 15_000});

beforeAll(() => {
  apiServer.listen({onUnhandledRequest: 'error'});
  Object.defineProperty(globalThis, 'WebSocket', {value: FakeWebSocket, configurable: true});
});
// The automatic cleanup yields first, which lets a timer or response update the tree outside `act`.
afterEach(() => cleanupAsync());
afterEach(() => apiServer.resetHandlers());
afterAll(() => apiServer.close());
