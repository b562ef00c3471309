import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import union from 'lodash-es/union';

import {i18n} from '@shared/i18n';

const MAX_LISTED_REFUSAL_COUNT = 3;

export interface Toast {
  tone: 'success' | 'error' | 'info';
  message: string;
}

interface ToastState {
  current: Toast | null;
  /** The refusals that `current` reports. */
  refusalMessages: string[];
}

const initialState: ToastState = {current: null, refusalMessages: []};

function describeRefusals(messages: string[]): string {
  const lines = messages.slice(0, MAX_LISTED_REFUSAL_COUNT);
  const count = messages.length - lines.length;
  return (count > 0 ? [...lines, i18n.t('unsent.moreRefused', {count})] : lines).join('\n');
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
      state.refusalMessages = [];
    },
    /** A reconnection can refuse several queued changes at once, so their messages accumulate. */
    refusalReported(state, {payload: message}: PayloadAction<string>) {
      state.refusalMessages = union(state.refusalMessages, [message]);
      state.current = {tone: 'error', message: describeRefusals(state.refusalMessages)};
    },
    toastHidden: () => initialState,
  },
  selectors: {selectToast: state => state.current},
});

export const {toastShown, refusalReported, toastHidden} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
