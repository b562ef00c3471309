import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {selectUser} from '@core/session/sessionSlice';
import {CurrentUserContext} from '@core/session/useCurrentUser';
import {useAppSelector} from '@core/store/hooks';
import {SheetProvider} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

import {ErrorBoundary} from './ErrorBoundary';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';
import {useLinking} from './useLinking';

export function RootNavigator(): ReactElement {
  const {colors, scheme} = useTheme();
  const {device} = usePlatform();
  const user = useAppSelector(selectUser);
  const linking = useLinking(user);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  // The key restarts navigation for each user, which makes it read the pending deep link.
  return (
    <ErrorBoundary>
      <NavigationContainer
        key={user?.id}
        linking={linking}
        theme={theme}
        onReady={device.hideSplashScreen}>
        <CurrentUserContext value={user}>
          <SheetProvider>{user ? <SignedInNavigator /> : <SignedOutNavigator />}</SheetProvider>
        </CurrentUserContext>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
