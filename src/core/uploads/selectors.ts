import {createSelector} from '@reduxjs/toolkit';

import type {LocalFile} from '@shared/types/platform/files';

import {selectOperations} from '../offlineQueue/selectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../store/types';

/** The signed-in user's background uploads, oldest first. */
export const selectUploads = createSelector(
  [(state: RootState) => state.uploads.items, selectUserId],
  (uploads, userId) => uploads.filter(upload => upload.userId === userId),
);

/** The number of the user's changes that the server has not confirmed. */
export function selectUnsentCount(state: RootState): number {
  const changes = selectOperations(state).filter(({kind}) => kind !== 'markHintSeen');
  return changes.length + selectUploads(state).length;
}

export function selectUnsentFiles({queue, uploads}: RootState, userId: string): LocalFile[] {
  const ownUploads = uploads.items.filter(upload => upload.userId === userId);
  const ownOperations = queue.operations.filter(operation => operation.userId === userId);
  return [
    ...ownUploads.flatMap(({parts}) => parts.map(({file}) => file)),
    ...ownOperations.flatMap(({localFiles}) => localFiles),
  ];
}
