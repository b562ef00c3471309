import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Toast {
  tone: 'success' | 'error' | 'info';
  message: string;
}

interface ToastState {
  current: Toast | null;
}

const initialState: ToastState = {current: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
    },
    toastHidden: () => initialState,
  },
  selectors: {selectToast: state => state.current},
});

export const {toastShown, toastHidden} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
