import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';
import * as v from 'valibot';
import type {Unsubscribe} from '../../services/system';
import type {
  SendFailure,
  WatchLink,
  WatchLinkListener,
  WatchLinkState,
} from '../../services/watchLink';
import {appState} from '../appState';
import NativeWatchSession from '../specs/NativeWatchSessionIOS';

const ACTIVATION_POLL_INTERVAL_MS = 100;
const MAX_ACTIVATION_POLL_COUNT = 100;
const WC_ERROR_CODE_PAYLOAD_TOO_LARGE = 7009;
const NO_WATCH: WatchLinkState = {isPaired: false, isAppInstalled: false, isReachable: false};

/** The library emits no event on activation, and WCSession's properties are invalid before it. */
async function waitUntilActivated(): Promise<boolean> {
  for (let pollCount = 0; pollCount < MAX_ACTIVATION_POLL_COUNT; pollCount++) {
    if (await NativeWatchSession.isActivated()) {
      return true;
    }
    await new Promise<void>(resolve => setTimeout(resolve, ACTIVATION_POLL_INTERVAL_MS));
  }
  return false;
}

async function readState(): Promise<WatchLinkState> {
  if (!(await waitUntilActivated())) {
    return NO_WATCH;
  }
  const [isPaired, isAppInstalled, isReachable, installationId] = await Promise.all([
    getIsPaired(),
    getIsWatchAppInstalled(),
    getReachability(),
    NativeWatchSession.getInstallationId(),
  ]);
  return {isPaired, isAppInstalled, isReachable, installationId: installationId ?? undefined};
}

function getSendFailure(event: WatchPayload): SendFailure {
  const schema = v.object({error: v.object({code: v.literal(WC_ERROR_CODE_PAYLOAD_TOO_LARGE)})});
  return v.is(schema, event) ? 'too_large' : 'send_failed';
}

function subscribe(listener: WatchLinkListener): Unsubscribe {
  let latestReadId = 0;

  function refreshState(): void {
    const readId = ++latestReadId;
    void readState().then(state => {
      if (readId === latestReadId) listener.onStateChange(state);
    });
  }

  function handleDeactivation(): void {
    listener.onWatchSwitch();
    // The session connects to the new watch only when it is activated again; the library does not.
    NativeWatchSession.activateSession();
    refreshState();
  }

  // The library flushes its buffered events after the first listener, so all are added in one tick.
  const subscriptions = [
    watchEvents.on('message', message => listener.onMessage(message)),
    watchEvents.on('user-info', items => items.forEach(item => listener.onMessage(item))),
    watchEvents.on('application-context-error', event =>
      listener.onContextError(getSendFailure(event)),
    ),
    watchEvents.on('paired', refreshState),
    watchEvents.on('installed', refreshState),
    watchEvents.on('reachability', refreshState),
    watchEvents.on('session-did-deactivate', handleDeactivation),
    // The library emits no event if the watch app was reinstalled while this app was suspended.
    appState.subscribe(status => {
      if (status === 'active') refreshState();
    }),
  ];
  refreshState();

  return () => {
    latestReadId++;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

export function createWatchLink(): WatchLink {
  return {
    subscribe,
    updateContext: updateApplicationContext,
    // The context carries the same content, so a failed message needs no handling.
    sendMessage: message => sendMessage(message, undefined, () => undefined),
  };
}
