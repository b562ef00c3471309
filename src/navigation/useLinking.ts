import type {LinkingOptions} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Linking} from 'react-native';

import type {UserProfile} from '@core/api/generated';
import type {StackRoutes} from '@shared/types/routes';

import {listScreens, listTabs} from './features';

const LINK_PREFIX = 'dealwave://';

function mapNamesToPaths(routes: {name: string; path?: string}[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({name, path}) => (path ? [[name, path]] : [])));
}

/** The deep links that `user` can open. A link opened while signed out waits for the sign-in. */
export function useLinking(user: UserProfile | null): LinkingOptions<StackRoutes> | undefined {
  // Undefined until the URL that launched the app has been consumed.
  const pendingUrl = useRef<string | null>(undefined);
  const isSignedIn = user !== null;

  useEffect(() => {
    if (isSignedIn) {
      return;
    }
    const subscription = Linking.addEventListener('url', ({url}) => {
      pendingUrl.current = url;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  async function consumePendingUrl(): Promise<string | null | undefined> {
    const url =
      pendingUrl.current === undefined ? await Linking.getInitialURL() : pendingUrl.current;
    pendingUrl.current = null;
    return url;
  }

  if (!user) {
    return undefined;
  }
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: consumePendingUrl,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {path: '', screens: mapNamesToPaths(listTabs(user))},
        ...mapNamesToPaths(listScreens(user)),
      },
    },
  };
}
