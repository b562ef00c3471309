import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';

import {preferencesChanged, selectDiscoverMode} from '@core/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import type {TabRoutes} from '@shared/types/routes';

export const DISCOVER_MODES = ['feed', 'cards'] as const;

type DiscoverMode = (typeof DISCOVER_MODES)[number];

/** The remembered mode. A `mode` route param sets it once. */
export function useDiscoverMode(): [DiscoverMode, (mode: DiscoverMode) => void] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Discover'>>();
  const requestedMode = useRoute<RouteProp<TabRoutes, 'Discover'>>().params?.mode;
  const mode = useAppSelector(selectDiscoverMode);
  const setMode = useCallback(
    (discoverMode: DiscoverMode) => dispatch(preferencesChanged({discoverMode})),
    [dispatch],
  );

  useEffect(() => {
    // A deep link can carry any text.
    if (requestedMode && DISCOVER_MODES.includes(requestedMode)) {
      setMode(requestedMode);
      navigation.setParams({mode: undefined});
    }
  }, [navigation, requestedMode, setMode]);

  return [mode, setMode];
}
