import {getErrorMessage, isConnectionError, isRefusal, toApiError} from '../api/errors';
import {selectUserId} from '../session/sessionSlice';
import {startSequentialWorker} from '../store/sequentialWorker';
import type {AppStore} from '../store/types';
import {refusalReported} from '../toasts/toastSlice';
import {getDefinition} from './operations';
import {
  operationFailed,
  operationStarted,
  serverErrorReceived,
  type QueuedOperation,
} from './queueSlice';
import {dropOperation, removeOperations} from './queueThunks';
import {selectNextOperation} from './selectors';

/** Replays the queue in order with one request in flight; returns the function that stops it. */
export function startQueueProcessor(
  store: AppStore,
  flushStorage: () => Promise<unknown>,
): () => void {
  const {dispatch} = store;

  function handleFailure(operation: QueuedOperation, cause: unknown): 'done' | 'retry' {
    const error = toApiError(cause);
    if (isRefusal(error)) {
      // Dropping an operation deletes its files, and a recording cannot be made again.
      const hasLocalFiles = operation.localFiles.length > 0;
      dispatch(hasLocalFiles ? operationFailed(operation.id) : dropOperation(operation));
      dispatch(refusalReported(getErrorMessage(error)));
      return 'done';
    }
    if (!isConnectionError(error) && error.status !== 401 && error.status !== 429) {
      dispatch(serverErrorReceived(operation.id));
    }
    return 'retry';
  }

  async function sendOperation(operation: QueuedOperation): Promise<'done' | 'retry'> {
    dispatch(operationStarted(operation.id));
    await flushStorage();
    if (selectUserId(store.getState()) !== operation.userId) {
      return 'done';
    }
    try {
      await getDefinition(operation).sendRequest(operation.payload, dispatch);
    } catch (cause) {
      return handleFailure(operation, cause);
    }
    // The result is stored first: a restart in between then only repeats an idempotent request.
    await flushStorage();
    dispatch(removeOperations([operation]));
    return 'done';
  }

  return startSequentialWorker(store, {
    selectNextItem: selectNextOperation,
    processItem: sendOperation,
  });
}
