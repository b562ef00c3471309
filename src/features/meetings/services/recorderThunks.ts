import {
  recorderSessionAdded,
  recorderSessionRemoved,
  recorderSessionUpdated,
  type RecorderSession,
  type RecordingSubject,
} from '@core/audio/recorderSlice';
import {selectRecorderSession} from '@core/audio/selectors';
import type {AppThunk} from '@core/store/types';
import {toastShown} from '@core/toasts/toastSlice';
import {startBackgroundUpload} from '@core/uploads/uploadThunks';
import {LIMITS} from '@shared/constants/limits.config';
import {i18n} from '@shared/i18n';
import {createId} from '@shared/utils/ids';

import {selectPendingRecordings} from './pendingRecordings';
import {closeSegment, findSegments, openSegment} from './segments';

type Transition<Result> = (session: RecorderSession) => AppThunk<Promise<Result>>;

let lastTransition: Promise<unknown> = Promise.resolve();

/** Runs transitions in turn, because a tap, a call and the time limit can coincide. */
function runTransition<Result>(transition: Transition<Result>): AppThunk<Promise<Result | void>> {
  return (dispatch, getState) => {
    const result = lastTransition.then(() => {
      const session = selectRecorderSession(getState());
      return session && dispatch(transition(session));
    });
    lastTransition = Promise.allSettled([result]);
    return result;
  };
}

function getNotificationText(status: RecorderSession['status']): [string, string] {
  return [
    i18n.t(`meetings:recorder.statuses.${status}`),
    i18n.t(`meetings:recorder.guidance.${status}`),
  ];
}

function reportUnavailableMicrophone(id: string): AppThunk {
  return (dispatch, _getState, {platform}) => {
    dispatch(recorderSessionUpdated({id, status: 'paused'}));
    dispatch(
      toastShown({tone: 'error', message: i18n.t('meetings:errors.microphone_unavailable')}),
    );
    platform.recordingSession.endSession();
  };
}

export function resumeRecording(): AppThunk<Promise<void>> {
  return runTransition(session => async (dispatch, _getState, {platform}) => {
    if (session.status === 'recording') {
      return;
    }
    dispatch(recorderSessionUpdated({id: session.id, status: 'recording'}));
    try {
      await platform.voiceNotePlayer.stopPlayback();
      await platform.recordingSession.beginSession(...getNotificationText('recording'));
      await dispatch(openSegment(session));
    } catch {
      dispatch(reportUnavailableMicrophone(session.id));
      if (session.segmentIds.length === 0) {
        dispatch(recorderSessionRemoved(session.id));
      }
    }
  });
}

export function startRecording(userId: string, subject: RecordingSubject): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectRecorderSession(getState())) {
      return;
    }
    dispatch(
      recorderSessionAdded({
        ...subject,
        id: createId(),
        userId,
        startedAt: new Date().toISOString(),
        status: 'paused',
        segmentIds: [],
        segmentOffsetSec: 0,
        elapsedSec: 0,
      }),
    );
    await dispatch(resumeRecording());
  };
}

export function pauseRecording(status: 'paused' | 'interrupted'): AppThunk<Promise<void>> {
  return runTransition(session => async (dispatch, _getState, {platform}) => {
    if (session.status === 'recording') {
      await dispatch(closeSegment(session, status));
      platform.recordingSession.updateNotification(...getNotificationText(status));
    }
  });
}

function replaceSegment(segmentId: string | undefined): AppThunk<Promise<void>> {
  return runTransition(session => async dispatch => {
    if (session.status === 'recording' && session.segmentIds.at(-1) === segmentId) {
      await dispatch(closeSegment(session, 'recording'));
      await dispatch(openSegment(session)).catch(() =>
        dispatch(reportUnavailableMicrophone(session.id)),
      );
    }
  });
}

/** Continues in a new segment. Several requests during one segment rotate it once. */
export function rotateSegment(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(replaceSegment(selectRecorderSession(getState())?.segmentIds.at(-1)));
}

/** Stops and hands the audio to the uploader. Resolves to whether there was any audio. */
export function saveRecording(): AppThunk<Promise<boolean | void>> {
  return runTransition(session => async (dispatch, getState, {platform}) => {
    const {id, title, meetingId, applicationId, startedAt} = session;
    await dispatch(closeSegment(session, 'paused'));
    platform.recordingSession.endSession();
    const parts = await dispatch(findSegments(session));
    // A kill between the two stored writes below leaves both an upload and its session.
    const isUploading = selectPendingRecordings(getState()).some(pending => pending.id === id);
    if (parts.length > 0 && !isUploading) {
      const uploadIds = parts.map(({uploadId}) => uploadId);
      const durationSec = Math.min(session.elapsedSec, LIMITS.recordingSec);
      const payload = {id, title, meetingId, applicationId, startedAt, durationSec, uploadIds};
      const followUp = {kind: 'createRecording', payload} as const;
      await dispatch(startBackgroundUpload({id, purpose: 'recording', parts, followUp}));
    }
    dispatch(recorderSessionRemoved(id));
    return parts.length > 0;
  });
}

export function discardRecording(): AppThunk<Promise<void>> {
  return runTransition(session => async (dispatch, _getState, {platform}) => {
    await dispatch(closeSegment(session, 'paused'));
    platform.recordingSession.endSession();
    const parts = await dispatch(findSegments(session));
    dispatch(recorderSessionRemoved(session.id));
    await Promise.allSettled(parts.map(({file}) => platform.files.deleteFile(file)));
  });
}
