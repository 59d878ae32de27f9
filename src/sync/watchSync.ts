import type {VaultSnapshot} from '../accounts/vaultSnapshot';
import type {GetRandomBytes} from '../services/crypto';
import type {Unsubscribe} from '../services/system';
import type {SendFailure, WatchLink, WatchLinkState, WatchMessage} from '../services/watchLink';
import {
  createOutgoingMessage,
  estimateByteCount,
  MAX_CONTEXT_BYTE_COUNT,
  MAX_MESSAGE_BYTE_COUNT,
} from './outgoingMessage';
import {createWatchStateStore, type WatchStateKeystore} from './watchStateStore';
import {getWatchStatus, isSynced, type WatchStatus} from './watchStatus';

export type WatchSyncOptions = {
  /** `null` on a platform without a watch app. */
  watchLink: WatchLink | null;
  keystore: WatchStateKeystore;
  getRandomBytes: GetRandomBytes;
  /** Called after each unlock, as soon as the status is known, and on each change until the lock. */
  onStatusChange: (status: WatchStatus) => void;
};

/** No method throws or leaves a rejected promise. */
export type WatchSync = {
  /** Subscribes to acks and to the link state. Call it once, at start-up. */
  start: () => Unsubscribe;
  /** Call it after each unlock and commit, and with `null` on lock, which abandons any send. */
  setSnapshot: (snapshot: VaultSnapshot | null) => void;
  /** Sends the snapshot even if the watch has acknowledged it. */
  syncAgain: () => void;
  /** Whether the latest ack names `vaultId`, at any revision. */
  isVaultAcknowledged: (vaultId: string) => boolean;
};

type Send = {snapshot: VaultSnapshot; watchPublicKey: string | undefined};

function createUnsupportedSync(onStatusChange: WatchSyncOptions['onStatusChange']): WatchSync {
  const reportStatus = () => onStatusChange({kind: 'unsupported'});
  return {
    start() {
      reportStatus();
      return () => undefined;
    },
    setSnapshot: reportStatus,
    syncAgain: reportStatus,
    isVaultAcknowledged: () => false,
  };
}

function createLinkedSync(watchLink: WatchLink, options: WatchSyncOptions): WatchSync {
  const {keystore, getRandomBytes, onStatusChange} = options;
  const stateStore = createWatchStateStore(keystore);
  let linkState: WatchLinkState | null = null;
  let snapshot: VaultSnapshot | null = null;
  /** The send that is under way or awaits its ack. Replacing it abandons it. */
  let currentSend: Send | null = null;
  let sendFailure: SendFailure | null = null;
  let isSendForced = false;
  let reportedStatusJson: string | null = null;

  function getWatchPublicKey(): string | undefined {
    return stateStore.getState()?.ack?.watchPublicKey;
  }

  function abandonSend(): void {
    currentSend = null;
    sendFailure = null;
  }

  function transmitMessage(message: WatchMessage): SendFailure | null {
    const byteCount = estimateByteCount(message);
    if (byteCount > MAX_CONTEXT_BYTE_COUNT) {
      return 'too_large';
    }
    watchLink.updateContext(message);
    if (linkState?.isReachable && byteCount <= MAX_MESSAGE_BYTE_COUNT) {
      watchLink.sendMessage(message);
    }
    return null;
  }

  async function runSend(send: Send): Promise<void> {
    try {
      const message = await createOutgoingMessage(
        send.snapshot,
        send.watchPublicKey,
        getRandomBytes,
      );
      if (send === currentSend) sendFailure = transmitMessage(message);
    } catch {
      if (send === currentSend) sendFailure = 'send_failed';
    }
    reportStatus();
  }

  function sendIfNeeded(): void {
    const watchState = stateStore.getState();
    const isLinkReady = linkState?.isPaired && linkState.isAppInstalled;
    if (snapshot === null || watchState === null || !isLinkReady) {
      return;
    }
    // Each send is answered by an ack, so a rejected payload must not be sent again in response.
    if (isSendForced || (currentSend === null && !isSynced(watchState, snapshot))) {
      isSendForced = false;
      sendFailure = null;
      currentSend = {snapshot, watchPublicKey: watchState.ack?.watchPublicKey};
      void runSend(currentSend);
    }
  }

  function reportStatus(): void {
    const watchState = stateStore.getState();
    if (snapshot === null || watchState === null || linkState === null) {
      return;
    }
    const status = getWatchStatus({linkState, watchState, snapshot, sendFailure});
    const statusJson = JSON.stringify(status);
    if (statusJson !== reportedStatusJson) {
      reportedStatusJson = statusJson;
      onStatusChange(status);
    }
  }

  /** Runs after every event. While the app is locked, events only change the state in memory. */
  function reconcile(): void {
    if (snapshot === null || linkState === null) {
      return;
    }
    if (stateStore.getState() === null) {
      void stateStore.load().then(reconcile);
      return;
    }
    stateStore.save();
    sendIfNeeded();
    reportStatus();
  }

  function handleStateChange(state: WatchLinkState): void {
    const isOtherInstallation =
      linkState !== null && linkState.installationId !== state.installationId;
    if (!state.isPaired || !state.isAppInstalled || isOtherInstallation) {
      // The next watch, or the next installation, may hold another key and other accounts.
      stateStore.clear();
      abandonSend();
    } else if (state.isReachable && !linkState?.isReachable) {
      // A message now arrives sooner than the queued context.
      abandonSend();
    }
    linkState = state;
    stateStore.setInstallationId(state.installationId);
    reconcile();
  }

  function handleWatchSwitch(): void {
    linkState = null;
    stateStore.clear();
    abandonSend();
  }

  function handleMessage(message: unknown): void {
    const previousPublicKey = getWatchPublicKey();
    stateStore.applyMessage(message);
    // Acks of different keys cannot be ordered. If this one predates a reset of the watch, the
    // watch answers the payload with its current key.
    if (getWatchPublicKey() !== previousPublicKey) {
      isSendForced = true;
    }
    reconcile();
  }

  function handleContextError(failure: SendFailure): void {
    sendFailure = failure;
    reportStatus();
  }

  return {
    start: () =>
      watchLink.subscribe({
        onStateChange: handleStateChange,
        onWatchSwitch: handleWatchSwitch,
        onMessage: handleMessage,
        onContextError: handleContextError,
      }),
    setSnapshot(newSnapshot) {
      snapshot = newSnapshot;
      abandonSend();
      if (snapshot === null) {
        reportedStatusJson = null;
      }
      reconcile();
    },
    syncAgain() {
      isSendForced = true;
      reconcile();
    },
    isVaultAcknowledged: vaultId => stateStore.getState()?.ack?.vaultId === vaultId,
  };
}

/** Keeps the watch on the vault's latest revision. docs/watch-sync.md describes the protocol. */
export function createWatchSync(options: WatchSyncOptions): WatchSync {
  return options.watchLink === null
    ? createUnsupportedSync(options.onStatusChange)
    : createLinkedSync(options.watchLink, options);
}
