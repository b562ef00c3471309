import type {LinkingOptions} from '@react-navigation/native';
import partition from 'lodash-es/partition';
import {useEffect, useRef} from 'react';
import {Linking} from 'react-native';

import type {UserProfile} from '@core/api/generated';
import type {StackScreenDefinition} from '@shared/types/feature';
import type {StackRoutes} from '@shared/types/routes';

import {listScreens, listTabs} from './features';

const LINK_PREFIX = 'dealwave://';

/** `exact` keeps a nested screen's path free of its tab's prefix. */
function mapNamesToPaths(
  screens: StackScreenDefinition[],
): Record<string, {path: string; exact: boolean}> {
  return Object.fromEntries(
    screens.flatMap(({name, path}) => (path ? [[name, {path, exact: true}]] : [])),
  );
}

/** A screen that keeps the tab bar opens in its tab's stack, above that tab's root. */
function buildLinkConfig(user: UserProfile): LinkingOptions<StackRoutes>['config'] {
  const [nestedScreens, rootScreens] = partition(listScreens(user), 'keepsTabBar');
  const tabEntries = listTabs(user).map(({name, path, hasStack}) => {
    const initialRouteName = `${name}Root`;
    const screens = {[initialRouteName]: '', ...mapNamesToPaths(nestedScreens)};
    return [name, hasStack ? {path, initialRouteName, screens} : path];
  });
  return {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {path: '', screens: Object.fromEntries(tabEntries)},
      ...mapNamesToPaths(rootScreens),
    },
  };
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
  return {prefixes: [LINK_PREFIX], getInitialURL: consumePendingUrl, config: buildLinkConfig(user)};
}
