import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface RecordingSubject {
  /** Null lets the server derive one. */
  title: string | null;
  meetingId: string | null;
  applicationId: string | null;
}

/** A meeting recording that has not been handed to the uploader yet. */
export interface RecorderSession extends RecordingSubject {
  id: string;
  userId: string;
  startedAt: string;
  /** `recovered` is a session that an earlier launch of the app left behind. */
  status: 'recording' | 'paused' | 'interrupted' | 'recovered';
  /** The audio files in order; each pause closes one. */
  segmentIds: string[];
  /** The length of the segments before the current one. */
  segmentOffsetSec: number;
  elapsedSec: number;
}

type SessionUpdate = Pick<RecorderSession, 'id'> & Partial<RecorderSession>;

interface RecorderState {
  /** At most one per user. It outlives a sign-out, because a meeting cannot be repeated. */
  sessions: RecorderSession[];
}

const initialState: RecorderState = {sessions: []};

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState,
  reducers: {
    recorderSessionAdded(state, action: PayloadAction<RecorderSession>) {
      state.sessions.push(action.payload);
    },
    recorderSessionUpdated(state, {payload: update}: PayloadAction<SessionUpdate>) {
      state.sessions = state.sessions.map(session =>
        session.id === update.id ? {...session, ...update} : session,
      );
    },
    recorderSessionRemoved(state, {payload: id}: PayloadAction<string>) {
      state.sessions = state.sessions.filter(session => session.id !== id);
    },
  },
});

export const {recorderSessionAdded, recorderSessionUpdated, recorderSessionRemoved} =
  recorderSlice.actions;
