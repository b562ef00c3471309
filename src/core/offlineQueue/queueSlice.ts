import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {LocalFile} from '@shared/types/platform/files';

import type {Operation} from './operations';

const MAX_SERVER_ERROR_COUNT = 6;

export type QueuedOperation = Operation & {
  id: string;
  userId: string;
  rowKey: string;
  createdAt: string;
  /** Once true, the server may have applied the operation even though no response arrived. */
  hasBeenSent: boolean;
  serverErrorCount: number;
  /** Set aside after repeated server errors, until the user retries or discards it. */
  hasFailed: boolean;
  /** Local copies of uploaded files, which are deleted once the server confirms the operation. */
  localFiles: LocalFile[];
};

interface QueueState {
  operations: QueuedOperation[];
}

const initialState: QueueState = {operations: []};

function findOperation(state: QueueState, id: string): QueuedOperation | undefined {
  return state.operations.find(operation => operation.id === id);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    operationAdded(state, action: PayloadAction<QueuedOperation>) {
      state.operations.push(action.payload);
    },
    operationStarted(state, action: PayloadAction<string>) {
      const operation = findOperation(state, action.payload);
      if (operation) {
        operation.hasBeenSent = true;
      }
    },
    serverErrorReceived(state, action: PayloadAction<string>) {
      const operation = findOperation(state, action.payload);
      if (operation) {
        operation.serverErrorCount += 1;
        operation.hasFailed = operation.serverErrorCount >= MAX_SERVER_ERROR_COUNT;
      }
    },
    operationFailed(state, action: PayloadAction<string>) {
      const operation = findOperation(state, action.payload);
      if (operation) {
        operation.hasFailed = true;
      }
    },
    operationRetried(state, action: PayloadAction<string>) {
      const operation = findOperation(state, action.payload);
      if (operation) {
        operation.serverErrorCount = 0;
        operation.hasFailed = false;
      }
    },
    operationsRemoved(state, {payload: ids}: PayloadAction<string[]>) {
      state.operations = state.operations.filter(operation => !ids.includes(operation.id));
    },
    /** A deliberate sign-out. Every slice with unsent work removes that of the given user. */
    unsentWorkDiscarded(state, {payload: userId}: PayloadAction<string>) {
      state.operations = state.operations.filter(operation => operation.userId !== userId);
    },
  },
});

export const {
  operationAdded,
  operationStarted,
  serverErrorReceived,
  operationFailed,
  operationRetried,
  operationsRemoved,
  unsentWorkDiscarded,
} = queueSlice.actions;
