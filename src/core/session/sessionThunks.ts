import type {SessionTokens} from '@shared/types/platform';

import {api, type UserProfile} from '../api/generated';
import {unsentWorkDiscarded} from '../offlineQueue/queueSlice';
import type {AppThunk} from '../store/types';
import {selectUnsentFiles} from '../uploads/selectors';
import {selectUser, sessionEnded, sessionStarted} from './sessionSlice';

export function startSession(tokens: SessionTokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {httpClient, tokenManager}) => {
    await tokenManager.setTokens(tokens);
    const response = await httpClient.get<UserProfile>('/me');
    dispatch(api.util.resetApiState());
    dispatch(sessionStarted(response.data));
  };
}

/** Clears the cached server data and keeps the offline queue for the user's next sign-in. */
export function endSession(): AppThunk {
  return (dispatch, _getState, {platform}) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    platform.widgets.clearSnapshot();
    Promise.allSettled([platform.files.deleteDownloads()]);
  };
}

/** Drops everything that the server can send again. The user stays signed in and keeps unsent work. */
export function resetServerData(): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    dispatch(endSession());
    if (user) {
      dispatch(sessionStarted(user));
      dispatch(api.endpoints.getProfile.initiate(undefined, {subscribe: false}));
    }
  };
}

/** Reconciles the persisted user with the keychain at launch; works offline when both exist. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {httpClient, tokenManager}) => {
    const hasTokens = await tokenManager.restoreTokens().catch(() => false);
    if (!hasTokens) {
      dispatch(endSession());
    } else if (selectUser(getState()) === null) {
      const response = await httpClient.get<UserProfile>('/me').catch(() => null);
      if (response) {
        dispatch(sessionStarted(response.data));
      }
    }
  };
}

/** Removes the tokens, the cache and all unsent work of the user from the device. */
export function clearDevice(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform, tokenManager}) => {
    const unsentFiles = selectUnsentFiles(getState(), userId);
    dispatch(unsentWorkDiscarded(userId));
    // A keychain failure must not leave the user's data on screen.
    await Promise.allSettled([tokenManager.setTokens(null)]);
    dispatch(endSession());
    await Promise.allSettled(unsentFiles.map(file => platform.files.deleteFile(file)));
  };
}

/** Ends the session on the server if it is reachable, and clears the device either way. */
export function signOut(userId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.signOut.initiate());
    await dispatch(clearDevice(userId));
  };
}
