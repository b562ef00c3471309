import {createSelector} from '@reduxjs/toolkit';

import type {RecordingCreate, RecordingItem, RecordingState} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {operationsRemoved} from '@core/offlineQueue/queueSlice';
import {dropOperation} from '@core/offlineQueue/queueThunks';
import {selectOperations} from '@core/offlineQueue/selectors';
import type {AppThunk} from '@core/store/types';
import {selectUploads} from '@core/uploads/selectors';
import {uploadUpdated} from '@core/uploads/uploadsSlice';
import {cancelBackgroundUpload, startBackgroundUpload} from '@core/uploads/uploadThunks';
import {i18n} from '@shared/i18n';

type UploadState = 'waiting' | 'uploading' | 'upload_failed';

/** A recording on the server, or one that is still only on this phone. */
export interface ListedRecording<State = RecordingState | UploadState> extends Omit<
  RecordingItem,
  'state'
> {
  state: State;
}

export type PendingRecording = ListedRecording<UploadState>;

export const selectPendingRecordings = createSelector(
  [selectUploads, selectOperations, selectIsOffline],
  (uploads, operations, isOffline) => {
    const activeState = isOffline ? 'waiting' : 'uploading';

    function buildPendingRecording(
      {id, title, meetingId = null, startedAt, durationSec}: RecordingCreate,
      {userId, progress, hasFailed}: {userId: string; progress: number; hasFailed: boolean},
    ): PendingRecording {
      return {
        id,
        title: title ?? i18n.t('meetings:untitled'),
        authorId: userId,
        meetingId,
        applicationName: null,
        logoUrl: null,
        startedAt,
        durationSec,
        state: hasFailed ? 'upload_failed' : activeState,
        progress,
      };
    }

    return [
      ...uploads.flatMap(({followUp, error, ...upload}) =>
        followUp.kind === 'createRecording'
          ? buildPendingRecording(followUp.payload, {...upload, hasFailed: error !== null})
          : [],
      ),
      ...operations.flatMap(operation =>
        operation.kind === 'createRecording'
          ? buildPendingRecording(operation.payload, {...operation, progress: 1})
          : [],
      ),
    ];
  },
);

const selectRecordingOperations = createSelector([selectOperations], operations =>
  operations.filter(operation => operation.kind === 'createRecording'),
);

export function retryPendingRecording(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const operation = selectRecordingOperations(getState()).find(({payload}) => payload.id === id);
    if (!operation) {
      dispatch(uploadUpdated({id, error: null}));
      return;
    }
    // The server deletes uploads that stay unclaimed, so the files are offered again first.
    const {kind, payload, localFiles} = operation;
    const parts = payload.uploadIds.flatMap((uploadId, index) => {
      const file = localFiles[index];
      return file ? {uploadId, file} : [];
    });
    await dispatch(
      startBackgroundUpload({id, purpose: 'recording', parts, followUp: {kind, payload}}),
    );
    dispatch(operationsRemoved([operation.id]));
  };
}

export function discardPendingRecording(id: string): AppThunk {
  return (dispatch, getState) => {
    const upload = selectUploads(getState()).find(item => item.id === id);
    const operation = selectRecordingOperations(getState()).find(({payload}) => payload.id === id);
    if (upload) {
      dispatch(cancelBackgroundUpload(upload));
    }
    if (operation) {
      dispatch(dropOperation(operation));
    }
  };
}
