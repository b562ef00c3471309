import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {hasNetwork: true, isServerReachable: true, isForeground: true},
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.hasNetwork || !state.isServerReachable,
    selectIsForeground: state => state.isForeground,
  },
});

export const {networkChanged, serverReachabilityChanged, foregroundChanged} =
  connectionSlice.actions;
export const {selectIsOffline, selectIsForeground} = connectionSlice.selectors;
