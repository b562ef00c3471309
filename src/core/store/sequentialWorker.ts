import {getBackoffDelayMs} from '@shared/utils/backoff';

import {selectIsOffline} from '../connection/connectionSlice';
import type {AppStore, RootState} from './types';

interface SequentialWorkerOptions<Item> {
  selectNextItem: (state: RootState) => Item | undefined;
  /** Resolves to 'retry' when the item is still pending and should be tried after a delay. */
  processItem: (item: Item) => Promise<'done' | 'retry'>;
}

/** Processes items from the store one at a time; returns the function that stops it. */
export function startSequentialWorker<Item>(
  store: AppStore,
  {selectNextItem, processItem}: SequentialWorkerOptions<Item>,
): () => void {
  let isStopped = false;
  let isProcessing = false;
  let wasOffline = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelBackoff(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function processNextItem(): Promise<void> {
    const state = store.getState();
    if (isStopped || isProcessing || retryTimer !== undefined || !state.connection.hasNetwork) {
      return;
    }
    const item = selectNextItem(state);
    if (item === undefined) {
      return;
    }
    isProcessing = true;
    const outcome = await processItem(item);
    isProcessing = false;
    retryCount = outcome === 'retry' ? retryCount + 1 : 0;
    if (outcome === 'retry' && !isStopped) {
      retryTimer = setTimeout(() => {
        cancelBackoff();
        processNextItem();
      }, getBackoffDelayMs(retryCount));
    }
    processNextItem();
  }

  const unsubscribe = store.subscribe(() => {
    const isOffline = selectIsOffline(store.getState());
    if (wasOffline && !isOffline) {
      cancelBackoff();
    }
    wasOffline = isOffline;
    processNextItem();
  });
  processNextItem();

  return () => {
    isStopped = true;
    cancelBackoff();
    unsubscribe();
  };
}
