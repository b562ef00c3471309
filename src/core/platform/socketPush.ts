import type {PushMessage, PushService} from '@shared/types/platform/push';
import {createEmitter} from '@shared/utils/emitter';

/** Delivers notifications over the app's own WebSocket, and so only while the app is open. */
export function createSocketPush(): PushService {
  const receivedMessages = createEmitter<PushMessage>();
  const openedMessages = createEmitter<PushMessage>();
  return {
    register: subscribeToSocket => subscribeToSocket(receivedMessages.emitValue),
    onMessage: receivedMessages.addListener,
    onOpen: openedMessages.addListener,
    openMessage: openedMessages.emitValue,
  };
}
