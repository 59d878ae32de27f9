import {base64} from '@scure/base';
import type {AccountFields} from '../../src/accounts/account';
import type {Unsubscribe} from '../../src/services/system';
import type {WatchMessage} from '../../src/services/watchLink';
import type {WatchErrorCode} from '../../src/sync/ack';
import {createEmitter} from './createEmitter';
import type {KeystoreStorage} from './fakeKeystore';
import {generatePrivateKey, loadWatchKey} from './fakeWatchCrypto';
import {
  applyPayload,
  createAck,
  decodeJson,
  isPayloadAccepted,
  ItemSchema,
  PayloadSchema,
  SCHEMA_VERSION,
  type WatchItem,
} from './fakeWatchItem';

const ITEM_NAME = 'watch-item';

export type WatchDisplay =
  | {kind: 'accounts'; accounts: (AccountFields & {id: string})[]}
  | {kind: 'empty' | 'finish_setup' | 'no_passcode' | 'unreadable' | 'update_needed'};

export type StorageFault = 'locked' | 'read_error' | 'write_error';

export type FakeWatch = {
  /** Processes a delivery or an activation. Resolves with the ack, or `null` if none is sent. */
  receiveMessage: (message: WatchMessage) => Promise<WatchMessage | null>;
  /** Returns the same object until `subscribe` reports a change. */
  getDisplay: () => WatchDisplay;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Reports the app's launch after `reset` or `setHasPasscode`. */
  subscribeToLaunch: (listener: () => void) => Unsubscribe;
  /** Erases the key and the accounts. */
  reset: () => void;
  /** Removing the passcode deletes the keychain item, as on watchOS. */
  setHasPasscode: (hasPasscode: boolean) => void;
  setStorageFault: (fault: StorageFault | null) => void;
  /** Overwrites the keychain item, as another version of the app could. */
  setStoredItem: (json: string) => void;
};

const ERROR_DISPLAYS = {
  no_passcode: {kind: 'no_passcode'},
  storage_error: {kind: 'unreadable'},
  update_needed: {kind: 'update_needed'},
} as const;

function createDisplay(item: WatchItem | null, errorCode?: WatchErrorCode): WatchDisplay {
  const snapshot = item?.snapshot;
  if (snapshot !== undefined && snapshot.accounts.length > 0) {
    const accounts = snapshot.accounts.map(({secretB64, ...fields}) => ({
      ...fields,
      secret: base64.decode(secretB64),
    }));
    return {kind: 'accounts', accounts};
  }
  if (errorCode !== undefined) {
    return ERROR_DISPLAYS[errorCode];
  }
  return {kind: snapshot === undefined ? 'finish_setup' : 'empty'};
}

/** The watch app without its views. */
export function createFakeWatch(options: {storage?: KeystoreStorage} = {}): FakeWatch {
  const {storage = new Map<string, string>()} = options;
  const displayChanges = createEmitter();
  const launches = createEmitter();
  let hasPasscode = true;
  let storageFault: StorageFault | null = null;
  let display = readDisplay();

  function readItem(): WatchItem | WatchErrorCode | null {
    if (!hasPasscode) return 'no_passcode';
    if (storageFault === 'read_error') return 'storage_error';

    const json = storage.get(ITEM_NAME);
    const item = json === undefined ? null : decodeJson(ItemSchema, json);
    if (item === 'invalid') return 'storage_error';
    if (item === 'newer_version') return 'update_needed';
    return item;
  }

  function readDisplay(): WatchDisplay {
    const item = readItem();
    return typeof item === 'string' ? ERROR_DISPLAYS[item] : createDisplay(item);
  }

  function writeItem(item: WatchItem): boolean {
    if (storageFault === 'write_error') return false;
    storage.set(ITEM_NAME, JSON.stringify(item));
    return true;
  }

  function setDisplay(newDisplay: WatchDisplay): void {
    display = newDisplay;
    displayChanges.emit();
  }

  function reportError(errorCode: WatchErrorCode, item: WatchItem | null = null): WatchMessage {
    setDisplay(createDisplay(item, errorCode));
    return {errorCode};
  }

  function readOrCreateItem(): WatchItem | WatchErrorCode {
    const storedItem = readItem();
    if (storedItem !== null) return storedItem;

    const item: WatchItem = {
      schemaVersion: SCHEMA_VERSION,
      privateKey: generatePrivateKey(),
      writeCount: 0,
      minimumRevisions: {},
    };
    return writeItem(item) ? item : 'storage_error';
  }

  async function receiveMessage(message: WatchMessage): Promise<WatchMessage | null> {
    if (storageFault === 'locked') return null;
    let item = readOrCreateItem();
    if (typeof item === 'string') return reportError(item);

    const itemJson = storage.get(ITEM_NAME);
    const key = await loadWatchKey(item.privateKey);
    const {sealedPayload} = message;
    const json = typeof sealedPayload === 'string' ? await key.openPayload(sealedPayload) : null;
    // The real app works synchronously, so a reset cannot fall between its read and its write.
    if (storage.get(ITEM_NAME) !== itemJson) return receiveMessage(message);

    const payload = json === null ? 'invalid' : decodeJson(PayloadSchema, json);
    if (payload === 'newer_version') return reportError('update_needed', item);
    if (payload !== 'invalid' && isPayloadAccepted(item, payload)) {
      const newItem = applyPayload(item, payload);
      if (!writeItem(newItem)) return reportError('storage_error', item);
      item = newItem;
    }
    setDisplay(createDisplay(item));
    return createAck(item, key.publicKey);
  }

  function launchApp(): void {
    setDisplay(readDisplay());
    launches.emit();
  }

  return {
    receiveMessage,
    getDisplay: () => display,
    subscribe: displayChanges.subscribe,
    subscribeToLaunch: launches.subscribe,
    reset() {
      storage.delete(ITEM_NAME);
      launchApp();
    },
    setHasPasscode(newHasPasscode) {
      hasPasscode = newHasPasscode;
      if (!hasPasscode) storage.delete(ITEM_NAME);
      launchApp();
    },
    setStorageFault(fault) {
      storageFault = fault;
    },
    setStoredItem(json) {
      storage.set(ITEM_NAME, json);
    },
  };
}
