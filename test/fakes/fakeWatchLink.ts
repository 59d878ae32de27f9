import type {
  SendFailure,
  WatchLink,
  WatchLinkListener,
  WatchMessage,
} from '../../src/services/watchLink';
import type {FakeWatch} from './fakeWatch';

const MAX_MESSAGE_BYTE_COUNT = 65_536;
const MAX_CONTEXT_BYTE_COUNT = 262_144;
/** More promise reactions than the phone's sync code needs between an event and its send. */
const IDLE_MICROTASK_COUNT = 2000;

export type LinkedWatch = Pick<FakeWatch, 'receiveMessage'> &
  Partial<Pick<FakeWatch, 'subscribeToLaunch'>>;

export type FakeWatchLinkControls = {
  isPaired: boolean;
  isAppInstalled: boolean;
  isInRange: boolean;
};

export type Delivery = {
  channel: 'context' | 'message' | 'ack_user_info' | 'ack_message';
  message: WatchMessage;
};

export type FakeWatchLink = WatchLink & {
  setPaired: (isPaired: boolean) => void;
  /** A newly installed app receives nothing until `openWatchApp`. */
  setAppInstalled: (isAppInstalled: boolean) => void;
  setInRange: (isInRange: boolean) => void;
  /** Activates the watch app, which processes the last context again and sends an ack. */
  openWatchApp: () => void;
  /** The watch becomes unreachable, but still receives contexts in the background. */
  closeWatchApp: () => void;
  /** Makes another paired watch the active one. Its app has not been opened. */
  switchWatch: (watch: LinkedWatch) => void;
  /** Makes the system refuse each context, until it is called with `null`. */
  setContextFailure: (failure: SendFailure | null) => void;
  /** Returns everything that either device has handed to the link, oldest first. */
  getTraffic: () => Delivery[];
  /** In manual mode only activations run by themselves; the test delivers everything else. */
  setManualMode: (isManual: boolean) => void;
  /** Removes and returns the deliveries that the link could make now. */
  takeDeliveries: () => Delivery[];
  deliver: (delivery: Delivery) => Promise<void>;
  /** Resolves when neither device has anything left to send or deliver. */
  waitUntilIdle: () => Promise<void>;
};

/**
 * WatchConnectivity as seen through the phone's adapter. It delivers through promises only, so it
 * also runs under fake timers. An installed watch app starts out open.
 */
export function createFakeWatchLink(
  initialWatch: LinkedWatch,
  initialControls: Partial<FakeWatchLinkControls> = {},
): FakeWatchLink {
  let watch = initialWatch;
  let controls = {isPaired: true, isAppInstalled: true, isInRange: true, ...initialControls};
  let appState: 'never_opened' | 'open' | 'closed' = 'never_opened';
  let listener: WatchLinkListener | null = null;
  let isActivated = false;
  let discardedSessionCount = 0;
  let isManual = false;
  let contextFailure: SendFailure | null = null;
  let sentContextJson: string | null = null;
  let receivedContext: WatchMessage = {};
  let pendingDeliveries: Delivery[] = [];
  /** User info that reached the phone while its app was not running. */
  let missedAcks: WatchMessage[] = [];
  const traffic: Delivery[] = [];
  let lastTask = Promise.resolve();

  const hasWatchApp = () => controls.isPaired && controls.isAppInstalled;
  const isReachable = () => hasWatchApp() && controls.isInRange && appState === 'open';

  function scheduleTask(task: () => void | Promise<void>): void {
    lastTask = lastTask.then(task);
  }

  function isDeliverable({channel}: Delivery): boolean {
    return controls.isInRange && (channel !== 'context' || appState !== 'never_opened');
  }

  async function deliverNext(): Promise<void> {
    const delivery = isManual ? undefined : pendingDeliveries.find(isDeliverable);
    if (delivery !== undefined) {
      pendingDeliveries = pendingDeliveries.filter(other => other !== delivery);
      await deliver(delivery);
      scheduleTask(deliverNext);
    }
  }

  function enqueueDelivery(channel: Delivery['channel'], message: WatchMessage): void {
    // A context replaces an undelivered one, and the watch cancels its undelivered user info.
    if (channel === 'context' || channel === 'ack_user_info') {
      pendingDeliveries = pendingDeliveries.filter(delivery => delivery.channel !== channel);
    }
    pendingDeliveries.push({channel, message});
    traffic.push({channel, message});
    scheduleTask(deliverNext);
  }

  async function deliverToWatch(message: WatchMessage): Promise<void> {
    const ack = await watch.receiveMessage(message);
    if (ack !== null) {
      enqueueDelivery('ack_user_info', ack);
      if (controls.isInRange) enqueueDelivery('ack_message', ack);
    }
  }

  async function deliver({channel, message}: Delivery): Promise<void> {
    if (channel === 'context') receivedContext = message;

    if (channel === 'context' || channel === 'message') {
      await deliverToWatch(message);
    } else if (listener !== null) {
      listener.onMessage(message);
    } else if (channel === 'ack_user_info') {
      missedAcks.push(message);
    }
  }

  function reportState(): void {
    scheduleTask(() => {
      isActivated = listener !== null;
      const {isPaired} = controls;
      listener?.onStateChange({
        isPaired,
        isAppInstalled: hasWatchApp(),
        isReachable: isReachable(),
        installationId: hasWatchApp() ? `installation-${discardedSessionCount}` : undefined,
      });
    });
    scheduleTask(deliverNext);
  }

  function discardSession(): void {
    discardedSessionCount++;
    appState = 'never_opened';
    sentContextJson = null;
    receivedContext = {};
    pendingDeliveries = [];
  }

  function updateControls(changes: Partial<FakeWatchLinkControls>): void {
    controls = {...controls, ...changes};
    if (!hasWatchApp()) discardSession();
    if (!controls.isInRange) {
      pendingDeliveries = pendingDeliveries.filter(({channel}) => !channel.endsWith('message'));
    }
    reportState();
  }

  function openWatchApp(): void {
    if (hasWatchApp()) {
      appState = 'open';
      scheduleTask(() => deliverToWatch(receivedContext));
      reportState();
    }
  }

  function findContextFailure(json: string): SendFailure | null {
    if (!isActivated || !hasWatchApp()) return 'send_failed';
    return json.length > MAX_CONTEXT_BYTE_COUNT ? 'too_large' : contextFailure;
  }

  openWatchApp();
  watch.subscribeToLaunch?.(openWatchApp);

  return {
    subscribe(newListener) {
      listener = newListener;
      scheduleTask(() => {
        // The library can report newer user info before older.
        missedAcks.reverse().forEach(ack => listener?.onMessage(ack));
        missedAcks = [];
      });
      reportState();
      return () => {
        listener = null;
        isActivated = false;
      };
    },
    updateContext(context) {
      const json = JSON.stringify(context);
      const failure = findContextFailure(json);
      if (failure !== null) {
        scheduleTask(() => listener?.onContextError(failure));
      } else if (json !== sentContextJson) {
        sentContextJson = json;
        enqueueDelivery('context', context);
      }
    },
    sendMessage(message) {
      const isWithinLimit = JSON.stringify(message).length <= MAX_MESSAGE_BYTE_COUNT;
      if (isActivated && isReachable() && isWithinLimit) enqueueDelivery('message', message);
    },
    setPaired: isPaired => updateControls({isPaired}),
    setAppInstalled: isAppInstalled => updateControls({isAppInstalled}),
    setInRange: isInRange => updateControls({isInRange}),
    openWatchApp,
    closeWatchApp() {
      if (appState === 'open') appState = 'closed';
      reportState();
    },
    switchWatch(newWatch) {
      watch = newWatch;
      isActivated = false;
      discardSession();
      listener?.onWatchSwitch();
      reportState();
    },
    setContextFailure(failure) {
      contextFailure = failure;
    },
    getTraffic: () => [...traffic],
    setManualMode(newIsManual) {
      isManual = newIsManual;
      scheduleTask(deliverNext);
    },
    takeDeliveries() {
      const deliveries = pendingDeliveries.filter(isDeliverable);
      pendingDeliveries = pendingDeliveries.filter(delivery => !deliveries.includes(delivery));
      return deliveries;
    },
    deliver,
    async waitUntilIdle() {
      let awaitedTask;
      while (awaitedTask !== lastTask) {
        awaitedTask = lastTask;
        await awaitedTask;
        for (let index = 0; index < IDLE_MICROTASK_COUNT; index++) await Promise.resolve();
      }
    },
  };
}
