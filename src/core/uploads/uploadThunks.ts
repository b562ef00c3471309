import {api} from '../api/generated';
import {selectUserId} from '../session/sessionSlice';
import type {AppThunk} from '../store/types';
import {validateFileSize} from './transferFile';
import {
  uploadAdded,
  uploadRemoved,
  type BackgroundUpload,
  type UploadRequest,
} from './uploadsSlice';

/**
 * Starts an upload that works offline and continues after a restart.
 * Rejects with an `ApiError` when a file is past its limit.
 */
export function startBackgroundUpload(request: UploadRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    const userId = selectUserId(getState());
    if (userId === undefined) {
      throw new Error('startBackgroundUpload requires a signed-in user');
    }
    request.parts.forEach(({file}) => validateFileSize(file, request.purpose));
    const parts = await Promise.all(
      request.parts.map(async part => ({
        ...part,
        file: await platform.files.persistFile(part.file),
      })),
    );
    const createdAt = new Date().toISOString();
    dispatch(uploadAdded({...request, parts, userId, createdAt, progress: 0, error: null}));
  };
}

export function cancelBackgroundUpload(upload: BackgroundUpload): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    dispatch(uploadRemoved(upload.id));
    for (const {uploadId, file} of upload.parts) {
      dispatch(api.endpoints.cancelUpload.initiate({uploadId}, {track: false}));
      await platform.files.deleteFile(file);
    }
  };
}
