import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../store/types';
import type {RecorderSession} from './recorderSlice';

export function selectRecorderSession(state: RootState): RecorderSession | undefined {
  return state.recorder.sessions.find(({userId}) => userId === selectUserId(state));
}

/** While true, nothing else may play or record: on iOS that would take over the audio session. */
export function selectIsRecordingMeeting(state: RootState): boolean {
  return selectRecorderSession(state)?.status === 'recording';
}
