import {recorderSessionUpdated, type RecorderSession} from '@core/audio/recorderSlice';
import {selectRecorderSession} from '@core/audio/selectors';
import type {AppThunk} from '@core/store/types';
import {toastShown} from '@core/toasts/toastSlice';
import {LIMITS} from '@shared/constants/limits.config';
import {i18n} from '@shared/i18n';
import type {MeterReading} from '@shared/types/platform/audio';

import {pauseRecording, rotateSegment, saveRecording} from './recorderThunks';

export const WARNING_THRESHOLD_SEC = LIMITS.recordingSec - 5 * 60;

// Changing segments drops a fraction of a second, so it waits for a pause in the speech.
const QUIET_LEVEL = 0.05;

function advanceClock(session: RecorderSession, elapsedSec: number): AppThunk {
  return (dispatch, _getState, {platform}) => {
    dispatch(recorderSessionUpdated({id: session.id, elapsedSec}));
    if (elapsedSec >= LIMITS.recordingSec) {
      dispatch(saveRecording());
      dispatch(toastShown({tone: 'info', message: i18n.t('meetings:recorder.limitReached')}));
    } else if (elapsedSec >= WARNING_THRESHOLD_SEC && session.elapsedSec < WARNING_THRESHOLD_SEC) {
      const message = i18n.t('meetings:recorder.guidance.ending');
      const title = i18n.t('meetings:recorder.statuses.recording');
      dispatch(toastShown({tone: 'info', message}));
      platform.haptics.playFeedback('warning');
      platform.recordingSession.updateNotification(title, message);
    }
  };
}

function handleReading({positionSec, level}: MeterReading): AppThunk {
  return (dispatch, getState, {platform}) => {
    const session = selectRecorderSession(getState());
    if (session?.status !== 'recording') {
      return;
    }
    const elapsedSec = Math.floor(session.segmentOffsetSec + positionSec);
    if (elapsedSec > session.elapsedSec) {
      dispatch(advanceClock(session, elapsedSec));
    }
    if (positionSec >= platform.recorder.getSegmentLimitSec() && level <= QUIET_LEVEL) {
      dispatch(rotateSegment());
    }
  };
}

/** Follows the microphone while a user is signed in; the returned function releases it. */
export function monitorRecorder(): AppThunk<() => void> {
  return (dispatch, getState, {platform}) => {
    const {recorder, recordingSession} = platform;
    const storedSession = selectRecorderSession(getState());
    if (storedSession) {
      dispatch(recorderSessionUpdated({id: storedSession.id, status: 'recovered'}));
    }
    const removeListeners = [
      recorder.addMeterListener(reading => dispatch(handleReading(reading))),
      recorder.addStallListener(() => dispatch(rotateSegment())),
      recordingSession.addInterruptionListener(() => dispatch(pauseRecording('interrupted'))),
    ];
    return () => {
      removeListeners.forEach(removeListener => removeListener());
      recorder.stopSegment();
      recordingSession.endSession();
    };
  };
}
