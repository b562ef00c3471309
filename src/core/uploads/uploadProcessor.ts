import sumBy from 'lodash-es/sumBy';

import {isRefusal, toApiError} from '../api/errors';
import {enqueueOperation} from '../offlineQueue/queueThunks';
import {startSequentialWorker} from '../store/sequentialWorker';
import type {AppStore} from '../store/types';
import {selectUploads} from './selectors';
import {transferFile} from './transferFile';
import {uploadRemoved, uploadUpdated, type BackgroundUpload} from './uploadsSlice';

async function transferParts(
  store: AppStore,
  upload: BackgroundUpload,
  signal: AbortSignal,
): Promise<void> {
  const totalBytes = sumBy(upload.parts, ({file}) => file.sizeBytes);
  for (const [index, {uploadId, file}] of upload.parts.entries()) {
    const sentBytes = sumBy(upload.parts.slice(0, index), part => part.file.sizeBytes);
    await store.dispatch(
      transferFile({
        id: uploadId,
        file,
        purpose: upload.purpose,
        signal,
        onProgress(partProgress) {
          const progress = (sentBytes + partProgress * file.sizeBytes) / totalBytes;
          store.dispatch(uploadUpdated({id: upload.id, progress}));
        },
      }),
    );
  }
}

async function processUpload(store: AppStore, upload: BackgroundUpload): Promise<'done' | 'retry'> {
  const abortController = new AbortController();
  const unsubscribe = store.subscribe(() => {
    if (!selectUploads(store.getState()).some(({id}) => id === upload.id)) {
      abortController.abort();
    }
  });
  try {
    await transferParts(store, upload, abortController.signal);
  } catch (cause) {
    const error = toApiError(cause);
    if (!isRefusal(error)) {
      return 'retry';
    }
    store.dispatch(uploadUpdated({id: upload.id, error}));
    return 'done';
  } finally {
    unsubscribe();
  }
  if (!abortController.signal.aborted) {
    const localFiles = upload.parts.map(({file}) => file);
    store.dispatch(enqueueOperation(upload.followUp, localFiles));
    store.dispatch(uploadRemoved(upload.id));
  }
  return 'done';
}

/** Recordings have their own worker, so that a long one never delays a voice note. */
export function startUploadProcessor(store: AppStore): () => void {
  const stopFunctions = [true, false].map(handlesRecordings =>
    startSequentialWorker(store, {
      selectNextItem: state =>
        selectUploads(state).find(
          ({error, purpose}) => error === null && (purpose === 'recording') === handlesRecordings,
        ),
      processItem: upload => processUpload(store, upload),
    }),
  );
  return () => stopFunctions.forEach(stopWorker => stopWorker());
}
