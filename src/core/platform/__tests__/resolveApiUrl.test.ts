import {resolveApiUrl} from '../resolveApiUrl';

const DEBUG_BUILD = {configuredUrl: '', bundleUrl: 'http://localhost:8081/', isDebugBuild: true};
const RELEASE_BUILD = {bundleUrl: 'assets://index.android.bundle', isDebugBuild: false};

it.each([
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:8000'],
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8000'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:8000'],
  ['file:///Dealwave.app/main.jsbundle', 'http://localhost:8000'],
])('derives the debug address from the bundle URL %s', (bundleUrl, expectedUrl) => {
  expect(resolveApiUrl({...DEBUG_BUILD, bundleUrl})).toBe(expectedUrl);
});

it('prefers the configured address in a debug build', () => {
  const configuredUrl = 'http://api.test:9000';

  expect(resolveApiUrl({...DEBUG_BUILD, configuredUrl})).toBe(configuredUrl);
});

it('removes a trailing slash and whitespace', () => {
  const configuredUrl = 'https://api.test/ ';

  expect(resolveApiUrl({...RELEASE_BUILD, configuredUrl})).toBe('https://api.test');
});

it.each(['', 'http://api.test', 'https://'])('rejects %j in a release build', configuredUrl => {
  expect(() => resolveApiUrl({...RELEASE_BUILD, configuredUrl})).toThrow('must start with https');
});
