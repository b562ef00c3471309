import compact from 'lodash-es/compact';

import {recorderSessionUpdated, type RecorderSession} from '@core/audio/recorderSlice';
import type {AppThunk} from '@core/store/types';
import type {UploadRequest} from '@core/uploads/uploadsSlice';
import {createId} from '@shared/utils/ids';

export function openSegment({id, segmentIds}: RecorderSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    const segmentId = createId();
    // The id is stored first, so that recovery finds the file whenever the app is killed.
    dispatch(recorderSessionUpdated({id, segmentIds: [...segmentIds, segmentId]}));
    await platform.recorder.startSegment(segmentId);
  };
}

export function closeSegment(
  session: RecorderSession,
  nextStatus: RecorderSession['status'],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    if (session.status !== 'recording') {
      return;
    }
    const elapsedSec = session.segmentOffsetSec + (await platform.recorder.stopSegment());
    const update = {status: nextStatus, elapsedSec, segmentOffsetSec: elapsedSec};
    dispatch(recorderSessionUpdated({id: session.id, ...update}));
  };
}

/** Resolves to the segments that contain audio. A segment's id is also its upload id. */
export function findSegments(session: RecorderSession): AppThunk<Promise<UploadRequest['parts']>> {
  return async (_dispatch, _getState, {platform}) => {
    const parts = session.segmentIds.map(async uploadId => {
      const file = await platform.recorder.findSegmentFile(uploadId);
      return file && {uploadId, file};
    });
    return compact(await Promise.all(parts));
  };
}
