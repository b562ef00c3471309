import {createSelector} from '@reduxjs/toolkit';

import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../store/types';
import type {QueuedOperation} from './queueSlice';

/** The signed-in user's unconfirmed operations, oldest first. Screens apply them to cached data. */
export const selectOperations = createSelector(
  [(state: RootState) => state.queue.operations, selectUserId],
  (operations, userId) => operations.filter(operation => operation.userId === userId),
);

/** The oldest operation whose row has no failed operation. */
export function selectNextOperation(state: RootState): QueuedOperation | undefined {
  const operations = selectOperations(state);
  const blockedRowKeys = operations.filter(({hasFailed}) => hasFailed).map(({rowKey}) => rowKey);
  return operations.find(({rowKey}) => !blockedRowKeys.includes(rowKey));
}
