import type {RealtimeEvent} from '../api/generated';
import {serverReachabilityChanged} from '../connection/connectionSlice';
import type {AppServices} from '../store/services';
import type {AppStore} from '../store/types';
import {EVENT_HANDLERS} from './handlers';
import {openSocket} from './socket';

/** Holds the socket open while a user is signed in, online and in the foreground. */
export function startRealtime(store: AppStore, services: AppServices): () => void {
  let closeSocket: (() => void) | undefined;

  function dispatchEvent(event: RealtimeEvent): void {
    store.dispatch(serverReachabilityChanged(true));
    EVENT_HANDLERS.forEach(handleEvent => handleEvent(event, store));
  }

  function synchronizeSocket(): void {
    const {session, connection} = store.getState();
    const shouldConnect = session.user !== null && connection.hasNetwork && connection.isForeground;
    if (shouldConnect) {
      closeSocket ??= openSocket(services, dispatchEvent);
    } else {
      closeSocket?.();
      closeSocket = undefined;
    }
  }

  const unsubscribe = store.subscribe(synchronizeSocket);
  synchronizeSocket();
  return () => {
    unsubscribe();
    closeSocket?.();
  };
}
