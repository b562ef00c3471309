import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface PreferencesState {
  theme: (typeof THEME_PREFERENCES)[number];
  discoverMode: 'feed' | 'cards';
  seenSignInHints: string[];
}

const initialState: PreferencesState = {
  theme: 'system',
  discoverMode: 'cards',
  seenSignInHints: [],
};

/** Preferences of this device, which outlast a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<PreferencesState>>) {
      Object.assign(state, action.payload);
    },
    signInHintSeen(state, {payload: hintId}: PayloadAction<string>) {
      state.seenSignInHints.push(hintId);
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectDiscoverMode: state => state.discoverMode,
    selectSeenSignInHints: state => state.seenSignInHints,
  },
});

export const {preferencesChanged, signInHintSeen} = preferencesSlice.actions;
export const {selectThemePreference, selectDiscoverMode, selectSeenSignInHints} =
  preferencesSlice.selectors;
