import {getBackoffDelayMs} from '@shared/utils/backoff';

import type {RealtimeEvent} from '../api/generated';
import type {AppServices} from '../store/services';

const CLOSE_CODE_UNAUTHORIZED = 4401;
// The server sends a heartbeat every 20 s.
const SILENCE_TIMEOUT_MS = 50_000;

/** Keeps one authenticated WebSocket open, with backoff; returns the function that closes it. */
export function openSocket(
  {apiUrl, tokenManager}: AppServices,
  onEvent: (event: RealtimeEvent) => void,
): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    if (socket) {
      // Android ignores `close` during the handshake and still reports the socket as open.
      socket.onopen = null;
      socket.onclose = null;
      socket.onmessage = null;
      socket.close();
    }
  }

  function scheduleReconnect(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(connectSocket, delayMs);
  }

  function connectSocket(): void {
    closeSocket();
    const accessToken = tokenManager.getAccessToken();
    if (accessToken === undefined) {
      return;
    }
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    scheduleReconnect(SILENCE_TIMEOUT_MS);
    socket.onopen = () => socket?.send(JSON.stringify({accessToken}));
    socket.onmessage = message => {
      failureCount = 0;
      scheduleReconnect(SILENCE_TIMEOUT_MS);
      onEvent(JSON.parse(message.data));
    };
    socket.onclose = ({code}) => {
      if (code === CLOSE_CODE_UNAUTHORIZED) {
        // A failed refresh is repeated when the next connection is rejected.
        Promise.allSettled([tokenManager.refreshAccessToken(accessToken)]);
      }
      scheduleReconnect(getBackoffDelayMs(failureCount));
      failureCount += 1;
    };
  }

  connectSocket();
  return closeSocket;
}
