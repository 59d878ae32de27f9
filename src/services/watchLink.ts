import type {Unsubscribe} from './system';

/** WatchConnectivity accepts property-list values only, so no `null` or `undefined`. */
export type WatchMessage = Record<string, string | number | boolean>;

export type WatchLinkState = {
  isPaired: boolean;
  isAppInstalled: boolean;
  /** The watch is in range and its app is open. A context is also delivered to a closed app. */
  isReachable: boolean;
  /** Differs for each watch and each installation of the watch app. Absent without either. */
  installationId?: string;
};

export type SendFailure = 'too_large' | 'send_failed';

export type WatchLinkListener = {
  /** Called once the session is activated, and whenever the state may have changed. */
  onStateChange: (state: WatchLinkState) => void;
  /** Another watch became active. Nothing can be sent until the next `onStateChange`. */
  onWatchSwitch: () => void;
  /** Called with each message and user-info transfer: unvalidated, in any order, maybe twice. */
  onMessage: (message: unknown) => void;
  /** The system refused an `updateContext` call. */
  onContextError: (failure: SendFailure) => void;
};

/** The direct link to the paired watch. */
export type WatchLink = {
  subscribe: (listener: WatchLinkListener) => Unsubscribe;
  /** Replaces the application context, which the system keeps in a file until it is delivered. */
  updateContext: (context: WatchMessage) => void;
  /** Delivers `message` at once if the watch is reachable, and otherwise drops it. */
  sendMessage: (message: WatchMessage) => void;
};
