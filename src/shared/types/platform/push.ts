export interface PushMessage {
  id: string;
  title: string;
  body: string;
  linkPath: string;
}

export type PushListener = (message: PushMessage) => void;

/** Subscribes a listener and returns the function that unsubscribes it. */
export type PushSubscription = (listener: PushListener) => () => void;

export interface PushService {
  /**
   * Starts delivery for the signed-in user and returns the function that stops it.
   * `subscribeToSocket` gives the notifications that arrive on the app's own WebSocket.
   */
  register(subscribeToSocket: PushSubscription): () => void;
  onMessage: PushSubscription;
  onOpen: PushSubscription;
  /** Reports a tap on the in-app banner to the `onOpen` listeners. */
  openMessage: PushListener;
}
