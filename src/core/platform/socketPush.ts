import type {PushMessage, PushService} from '@shared/types/platform/push';
import {createEmitter} from '@shared/utils/emitter';

/** Delivers notifications over the app's own WebSocket, and so only while the app is open. */
export function createSocketPush(): PushService {
  const receivedMessages = createEmitter<PushMessage>();
  const openedMessages = createEmitter<PushMessage>();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
      return () => {
        isRegistered = false;
      };
    },
    receiveSocketMessage(message) {
      if (isRegistered) {
        receivedMessages.emitValue(message);
      }
    },
    onMessage: receivedMessages.addListener,
    onOpen: openedMessages.addListener,
    openMessage: openedMessages.emitValue,
  };
}
