import NetInfo from '@react-native-community/netinfo';
import type {Dispatch} from '@reduxjs/toolkit';
import {AppState} from 'react-native';

import {foregroundChanged, networkChanged} from './connectionSlice';

/** Mirrors the device's network and foreground state; returns the function that stops it. */
export function monitorConnection(dispatch: Dispatch): () => void {
  // NetInfo otherwise polls a third-party address; the API's own responses show reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const unsubscribeFromNetwork = NetInfo.addEventListener(({isConnected}) => {
    dispatch(networkChanged(isConnected !== false));
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    dispatch(foregroundChanged(appState !== 'background'));
    // iOS reports no network change that happened while the app was suspended.
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
