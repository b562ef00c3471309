import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface PreferencesState {
  theme: (typeof THEME_PREFERENCES)[number];
  discoverMode: 'feed' | 'cards';
}

const initialState: PreferencesState = {theme: 'system', discoverMode: 'cards'};

/** Preferences of this device, which outlast a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<PreferencesState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectDiscoverMode: state => state.discoverMode,
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
export const {selectThemePreference, selectDiscoverMode} = preferencesSlice.selectors;
