import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {unsentWorkDiscarded} from '../offlineQueue/queueSlice';

interface Draft {
  userId: string;
  key: string;
  text: string;
}

interface DraftsState {
  textsByUserId: Record<string, Record<string, string>>;
}

const initialState: DraftsState = {textsByUserId: {}};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, {payload: {userId, key, text}}: PayloadAction<Draft>) {
      const texts = (state.textsByUserId[userId] ??= {});
      if (text === '') {
        delete texts[key];
      } else {
        texts[key] = text;
      }
    },
    /** Appends the text of a refused write to whatever has been typed since. */
    draftRestored(state, {payload: {userId, key, text}}: PayloadAction<Draft>) {
      const texts = (state.textsByUserId[userId] ??= {});
      texts[key] = texts[key] ? `${texts[key]}\n${text}` : text;
    },
  },
  extraReducers: builder => {
    builder.addCase(unsentWorkDiscarded, (state, {payload: userId}) => {
      delete state.textsByUserId[userId];
    });
  },
});

export const {draftChanged, draftRestored} = draftsSlice.actions;
