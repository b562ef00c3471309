import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';

import {selectThemePreference} from '@core/preferences/preferencesSlice';
import type {AppRuntime} from '@core/store/createAppRuntime';
import {useAppSelector} from '@core/store/hooks';
import {ToastHost} from '@core/toasts/ToastHost';
import {ConfirmProvider} from '@shared/components';
import {ApiUrlContext} from '@shared/hooks/useMediaUrl';
import {PlatformContext} from '@shared/hooks/usePlatform';
import {ColorSchemeContext} from '@shared/hooks/useTheme';
import {i18n} from '@shared/i18n';

function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}

type AppProvidersProps = PropsWithChildren<{runtime: AppRuntime}>;

export function AppProviders({runtime, children}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <StoreProvider store={runtime.store}>
        <PlatformContext value={runtime.services.platform}>
          <ApiUrlContext value={runtime.services.apiUrl}>
            <I18nextProvider i18n={i18n}>
              <KeyboardProvider>
                <ThemeProvider>
                  <ConfirmProvider>{children}</ConfirmProvider>
                  <ToastHost />
                </ThemeProvider>
              </KeyboardProvider>
            </I18nextProvider>
          </ApiUrlContext>
        </PlatformContext>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
