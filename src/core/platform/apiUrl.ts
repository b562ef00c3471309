import {NativeModules} from 'react-native';

import {resolveApiUrl} from './resolveApiUrl';
import NativeBuildSettings from './specs/NativeBuildSettings';

export function getApiUrl(): string {
  return resolveApiUrl({
    configuredUrl: NativeBuildSettings.getApiUrl(),
    bundleUrl: NativeModules.SourceCode.getConstants().scriptURL,
    isDebugBuild: __DEV__,
  });
}
