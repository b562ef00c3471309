import {LIMITS, MEGABYTE} from '@shared/constants/limits.config';
import type {LocalFile} from '@shared/types/platform/files';

import type {ApiError} from '../api/errors';
import type {FilePurpose, UploadCreate, UploadStatus} from '../api/generated';
import type {AppThunk} from '../store/types';

const CHUNK_SIZE_BYTES = MEGABYTE;
const CHUNK_TIMEOUT_MS = 120_000;
const UNREADABLE_FILE_ERROR: ApiError = {status: 400, code: 'file_unreadable'};

interface Transfer {
  id: string;
  file: LocalFile;
  purpose: FilePurpose;
  signal: AbortSignal;
  /** Receives a value from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Throws the `ApiError` that the server would return for the size of `file`. */
export function validateFileSize(file: LocalFile, purpose: FilePurpose): void {
  const limitMb = LIMITS.fileSizeMb[purpose];
  if (file.sizeBytes === 0) {
    throw {status: 400, code: 'file_empty'} satisfies ApiError;
  }
  if (file.sizeBytes > limitMb * MEGABYTE) {
    throw {
      status: 413,
      code: 'file_too_large',
      details: {limitMb: `${limitMb}`},
    } satisfies ApiError;
  }
}

/** Sends the file in chunks, starting at the offset that the server reports for `id`. */
export function transferFile({
  id,
  file,
  purpose,
  signal,
  onProgress,
}: Transfer): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {httpClient, platform}) => {
    const {name, contentType, sizeBytes} = file;

    async function sendChunk({uploadUrl, offset}: UploadStatus): Promise<UploadStatus> {
      const form = new FormData();
      form.append('offset', String(offset));
      const range = {start: offset, end: Math.min(offset + CHUNK_SIZE_BYTES, sizeBytes)};
      const releaseChunk = await platform.files.appendChunk(form, file, range).catch(() => {
        throw UNREADABLE_FILE_ERROR;
      });
      try {
        const config = {signal, timeout: CHUNK_TIMEOUT_MS};
        return (await httpClient.postForm<UploadStatus>(uploadUrl, form, config)).data;
      } finally {
        await releaseChunk();
      }
    }

    const request: UploadCreate = {id, purpose, name, contentType, sizeBytes};
    let status = (await httpClient.post<UploadStatus>('/uploads', request, {signal})).data;
    while (status.offset < sizeBytes) {
      onProgress(status.offset / sizeBytes);
      status = await sendChunk(status);
    }
    onProgress(1);
  };
}
