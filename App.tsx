import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {useEffect, useState, type ReactElement} from 'react';

import {createAppRuntime, type AppRuntime} from '@core/store/createAppRuntime';
import {AppProviders} from '@navigation/AppProviders';
import {RootNavigator} from '@navigation/RootNavigator';
import type {PlatformServices} from '@shared/types/platform';

interface AppProps {
  apiUrl: string;
  platform: PlatformServices;
}

export function App({apiUrl, platform}: AppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    createAppRuntime({apiUrl, platform, storage: createAsyncStorage('dealwave')}).then(setRuntime);
  }, [apiUrl, platform]);

  useEffect(() => runtime?.startBackgroundTasks(), [runtime]);

  // The native splash screen stays up until the navigator is ready.
  return (
    runtime && (
      <AppProviders runtime={runtime}>
        <RootNavigator />
      </AppProviders>
    )
  );
}
