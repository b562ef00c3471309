import {useState} from 'react';

import {selectRecorderSession} from '@core/audio/selectors';
import {useAppSelector} from '@core/store/hooks';

import {selectPendingRecordings} from '../services/pendingRecordings';

/** The id of the recorder's session once it has been saved, by a tap or by the time limit. */
export function useSavedRecordingId(): string | undefined {
  const sessionId = useAppSelector(state => selectRecorderSession(state)?.id);
  const [lastSessionId, setLastSessionId] = useState(sessionId);
  if (sessionId !== undefined && sessionId !== lastSessionId) {
    setLastSessionId(sessionId);
  }
  return useAppSelector(selectPendingRecordings).find(({id}) => id === lastSessionId)?.id;
}
