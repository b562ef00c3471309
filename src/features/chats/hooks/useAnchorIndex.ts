import {useEffect, useEffectEvent} from 'react';

import type {ThreadMessage} from '../services/threadMessages';
import type {OlderMessages} from './useThreadMessages';

const MAX_PAGE_SIZE = 200;
// More than a screen. FlashList loses its position when a page is prepended during its first scroll.
const PRECEDING_MESSAGE_COUNT = 30;

/** Loads history back to `anchorSequence`, and returns that message's index once it is loaded. */
export function useAnchorIndex(
  anchorSequence: number | undefined,
  messages: ThreadMessage[],
  {oldestSequence, loadPage}: OlderMessages,
): number | undefined {
  const requiredSequence = Math.max((anchorSequence ?? Infinity) - PRECEDING_MESSAGE_COUNT, 1);
  const isLoaded = oldestSequence <= requiredSequence;
  const loadLargePage = useEffectEvent(() => loadPage(MAX_PAGE_SIZE));
  useEffect(() => {
    if (!isLoaded) {
      loadLargePage();
    }
  }, [isLoaded, oldestSequence]);

  const anchorIndex = messages.findIndex(({sequence}) => sequence === anchorSequence);
  return isLoaded && anchorIndex !== -1 ? anchorIndex : undefined;
}
