import {selectIsOffline} from '../connection/connectionSlice';
import type {RootState} from '../store/types';
import type {QueuedOperation} from './queueSlice';

export const SYNC_MARKS = {
  pending: {icon: 'cloud-off', tone: 'warning'},
  failed: {icon: 'circle-alert', tone: 'danger'},
} as const;

export type SyncState = keyof typeof SYNC_MARKS;

/** An `operation` on its first attempt is not reported, so that a normal save shows no flicker. */
export function selectSyncState(
  state: RootState,
  operation: QueuedOperation | undefined,
): SyncState | undefined {
  if (operation?.hasFailed) {
    return 'failed';
  }
  if (operation && (selectIsOffline(state) || operation.serverErrorCount > 0)) {
    return 'pending';
  }
}
