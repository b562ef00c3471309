import {createSocketPush} from '@core/platform/socketPush';
import type {PushMessage, PushService} from '@shared/types/platform/push';
import {createId} from '@shared/utils/ids';

const CHANNEL_NAME = 'fake-push';

/** Emits a canned message to every open preview. */
export function sendCannedPush(): void {
  const message: PushMessage = {
    id: createId(),
    title: 'Your board has changed',
    body: 'A canned push message. Tap it to open the board.',
    linkPath: 'board',
  };
  new BroadcastChannel(CHANNEL_NAME).postMessage(message);
}

/** The production push service, which also delivers the messages of `sendCannedPush`. */
export function createFakePush(): PushService {
  const socketPush = createSocketPush();
  return {
    ...socketPush,
    register() {
      const unregister = socketPush.register();
      const channel = new BroadcastChannel(CHANNEL_NAME);
      channel.onmessage = event => socketPush.receiveSocketMessage(event.data);
      return () => {
        channel.close();
        unregister();
      };
    },
  };
}
