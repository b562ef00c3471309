export interface PushMessage {
  id: string;
  title: string;
  body: string;
  linkPath: string;
}

type PushListener = (message: PushMessage) => void;

/** Subscribes a listener and returns the function that unsubscribes it. */
type PushSubscription = (listener: PushListener) => () => void;

export interface PushService {
  /** Starts delivery for the signed-in user and returns the function that stops it. */
  register(): () => void;
  onMessage: PushSubscription;
  onOpen: PushSubscription;
  /** Receives each notification that arrives on the app's own WebSocket. */
  receiveSocketMessage: PushListener;
  /** Reports a tap on the in-app banner to the `onOpen` listeners. */
  openMessage: PushListener;
}
