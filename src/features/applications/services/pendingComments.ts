import type {ActivityItem} from '@core/activity/activityApi';
import type {CommentItem} from '@core/api/generated';
import type {QueuedOperation} from '@core/offlineQueue/queueSlice';
import {enqueueOperation, removeOperations} from '@core/offlineQueue/queueThunks';
import {selectOperations} from '@core/offlineQueue/selectors';
import type {AppThunk, RootState} from '@core/store/types';

type CommentOperation = Extract<
  QueuedOperation,
  {kind: 'createComment' | 'updateComment' | 'deleteComment'}
>;

function isCommentOperation(operation: QueuedOperation): operation is CommentOperation {
  const {kind} = operation;
  return kind === 'createComment' || kind === 'updateComment' || kind === 'deleteComment';
}

function applyOperation(items: ActivityItem[], operation: CommentOperation): ActivityItem[] {
  const {kind, payload, userId: authorId, createdAt} = operation;
  if (kind === 'deleteComment') {
    return items.filter(({id}) => id !== payload.id);
  }
  if (kind === 'updateComment') {
    return items.map(item => (item.id === payload.id ? {...item, text: payload.text} : item));
  }
  if (items.some(({id}) => id === payload.id)) {
    return items;
  }
  return [
    {...payload, kind: 'comment', authorId, createdAt, mentions: [], editedAt: null},
    ...items,
  ];
}

/** Returns `items` as they will be once the queued comment changes are sent. */
export function applyPendingComments(
  items: ActivityItem[],
  operations: QueuedOperation[],
  applicationId: string,
): ActivityItem[] {
  return operations
    .filter(isCommentOperation)
    .filter(({payload}) => payload.applicationId === applicationId)
    .reduce(applyOperation, items);
}

export function selectCommentOperations(state: RootState, commentId: string): CommentOperation[] {
  return selectOperations(state)
    .filter(isCommentOperation)
    .filter(({payload}) => payload.id === commentId);
}

/** Cancels the comment's queued changes first, so that an unsent comment notifies no one. */
export function deleteComment({id, applicationId, text}: CommentItem): AppThunk {
  return (dispatch, getState) => {
    dispatch(removeOperations(selectCommentOperations(getState(), id)));
    dispatch(enqueueOperation({kind: 'deleteComment', payload: {id, applicationId, text}}));
  };
}
