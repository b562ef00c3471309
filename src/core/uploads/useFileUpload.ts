import {useRef, useState} from 'react';

import type {LocalFile} from '@shared/types/platform/files';
import {getBackoffDelayMs} from '@shared/utils/backoff';
import {createId} from '@shared/utils/ids';

import {isRefusal, toApiError} from '../api/errors';
import {api, type FilePurpose} from '../api/generated';
import {useAppDispatch} from '../store/hooks';
import {transferFile, validateFileSize} from './transferFile';

const MAX_ATTEMPT_COUNT = 5;

interface FileUpload {
  /** From 0 to 1 during an upload, otherwise null. */
  progress: number | null;
  /** Resolves to the upload id, or to null when cancelled; rejects with an `ApiError`. */
  uploadFile: (file: LocalFile) => Promise<string | null>;
  cancelUpload: () => void;
}

/** An upload that the user waits for. It resumes by itself after a brief interruption. */
export function useFileUpload(purpose: FilePurpose): FileUpload {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);

  async function uploadFile(file: LocalFile): Promise<string | null> {
    validateFileSize(file, purpose);
    const id = createId();
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    setProgress(0);
    for (let attemptCount = 1; !signal.aborted; attemptCount++) {
      try {
        await dispatch(transferFile({id, file, purpose, signal, onProgress: setProgress}));
        setProgress(null);
        return id;
      } catch (cause) {
        const error = toApiError(cause);
        if (!signal.aborted && (isRefusal(error) || attemptCount === MAX_ATTEMPT_COUNT)) {
          setProgress(null);
          throw error;
        }
        await new Promise<void>(resolve => setTimeout(resolve, getBackoffDelayMs(attemptCount)));
      }
    }
    dispatch(api.endpoints.cancelUpload.initiate({uploadId: id}, {track: false}));
    return null;
  }

  function cancelUpload(): void {
    abortController.current?.abort();
    setProgress(null);
  }

  return {progress, uploadFile, cancelUpload};
}
