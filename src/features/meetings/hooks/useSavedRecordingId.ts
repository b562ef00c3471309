import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {api} from '@core/api/generated';
import {selectRecorderSession} from '@core/audio/selectors';
import {useAppSelector} from '@core/store/hooks';

import {selectPendingRecordings} from '../services/pendingRecordings';

/** The id of the recorder's session once it has been saved, by a tap or by the time limit. */
export function useSavedRecordingId(): string | undefined {
  const sessionId = useAppSelector(state => selectRecorderSession(state)?.id);
  const [recordingId, setRecordingId] = useState(sessionId);
  if (sessionId !== undefined && sessionId !== recordingId) {
    setRecordingId(sessionId);
  }
  const isUploading = useAppSelector(selectPendingRecordings).some(({id}) => id === recordingId);
  // A short recording can finish its upload before the next render.
  const {currentData: storedRecording} = api.endpoints.getRecording.useQueryState(
    recordingId ? {recordingId} : skipToken,
  );
  return isUploading ? recordingId : storedRecording?.id;
}
