import type {LocalFile} from '@shared/types/platform/files';
import {createId} from '@shared/utils/ids';

import {api} from '../api/generated';
import {draftRestored} from '../drafts/draftsSlice';
import {selectUserId} from '../session/sessionSlice';
import type {AppThunk} from '../store/types';
import {getDefinition, type Operation} from './operations';
import {operationAdded, operationsRemoved, type QueuedOperation} from './queueSlice';
import {selectOperations} from './selectors';

export function enqueueOperation(operation: Operation, localFiles: LocalFile[] = []): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId === undefined) {
      return;
    }
    dispatch(
      operationAdded({
        ...operation,
        id: createId(),
        userId,
        rowKey: getDefinition(operation).getRowKey(operation.payload),
        createdAt: new Date().toISOString(),
        hasBeenSent: false,
        serverErrorCount: 0,
        hasFailed: false,
        localFiles,
      }),
    );
  };
}

export function removeOperations(operations: QueuedOperation[]): AppThunk {
  return (dispatch, _getState, {platform}) => {
    dispatch(operationsRemoved(operations.map(({id}) => id)));
    const localFiles = operations.flatMap(operation => operation.localFiles);
    Promise.allSettled(localFiles.map(file => platform.files.deleteFile(file)));
  };
}

/** Removes `operation` and those that depend on it, keeping typed text as drafts. */
export function dropOperation(operation: QueuedOperation): AppThunk {
  return (dispatch, getState) => {
    const {hasDependents, staleTags} = getDefinition(operation);
    const droppedOperations = selectOperations(getState()).filter(
      ({id, rowKey}) => id === operation.id || (hasDependents && rowKey === operation.rowKey),
    );
    for (const droppedOperation of droppedOperations) {
      const draft = getDefinition(droppedOperation).getDraft?.(droppedOperation.payload);
      if (draft?.text) {
        dispatch(draftRestored({...draft, userId: operation.userId}));
      }
    }
    dispatch(removeOperations(droppedOperations));
    dispatch(api.util.invalidateTags(staleTags));
  };
}
