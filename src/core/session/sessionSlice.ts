import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {api, type UserProfile} from '../api/generated';

interface SessionState {
  user: UserProfile | null;
}

const initialState: SessionState = {user: null};

const isProfileResponse = isAnyOf(
  api.endpoints.getProfile.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
  api.endpoints.markHintSeen.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<UserProfile>) {
      state.user = action.payload;
    },
    /** Slices that hold server data reset on this action. Unsent work is kept. */
    sessionEnded: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(isProfileResponse, (state, {payload: user}) => {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    });
  },
  selectors: {selectUser: state => state.user, selectUserId: state => state.user?.id},
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;
export const {selectUser, selectUserId} = sessionSlice.selectors;
