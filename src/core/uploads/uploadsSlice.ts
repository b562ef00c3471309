import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {LocalFile} from '@shared/types/platform/files';

import type {ApiError} from '../api/errors';
import type {FilePurpose} from '../api/generated';
import type {Operation} from '../offlineQueue/operations';
import {unsentWorkDiscarded} from '../offlineQueue/queueSlice';

export interface UploadRequest {
  id: string;
  purpose: FilePurpose;
  /** Each file with the upload id by which `followUp` refers to it. */
  parts: {uploadId: string; file: LocalFile}[];
  /** Joins the offline queue when every part is on the server. */
  followUp: Operation;
}

export interface BackgroundUpload extends UploadRequest {
  userId: string;
  createdAt: string;
  progress: number;
  /** Set when the server refused a part; the upload then waits for a retry or a cancel. */
  error: ApiError | null;
}

type UploadUpdate = {id: string} & Partial<Pick<BackgroundUpload, 'progress' | 'error'>>;

interface UploadsState {
  items: BackgroundUpload[];
}

const initialState: UploadsState = {items: []};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadAdded(state, action: PayloadAction<BackgroundUpload>) {
      state.items.push(action.payload);
    },
    uploadUpdated(state, {payload: update}: PayloadAction<UploadUpdate>) {
      state.items = state.items.map(item => (item.id === update.id ? {...item, ...update} : item));
    },
    uploadRemoved(state, {payload: id}: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== id);
    },
  },
  extraReducers: builder => {
    builder.addCase(unsentWorkDiscarded, (state, {payload: userId}) => {
      state.items = state.items.filter(item => item.userId !== userId);
    });
  },
});

export const {uploadAdded, uploadUpdated, uploadRemoved} = uploadsSlice.actions;
