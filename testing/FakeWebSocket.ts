import {act} from '@testing-library/react-native';

const openSockets = new Set();

export class FakeWebSocket {
  constructor() {
    openSockets.add(this);
  }

  send() {}

  close() {
    openSockets.delete(this);
  }
}

/** Delivers a realtime event from the server to the app. */
export async function emitEvent(event) {
  await act(async () => {
    openSockets.forEach(socket => socket.onmessage({data: JSON.stringify(event)}));
  });
}
