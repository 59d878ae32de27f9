import type {Keystore} from '../services/keystore';
import {mergeWatchStates, parseAck, parseWatchState, type WatchState} from './ack';

const ITEM_NAME = 'watch-state';

export type WatchStateKeystore = Pick<Keystore, 'readItem' | 'writeItem'>;

export type WatchStateStore = {
  /** Returns `null` until the stored state has been loaded. */
  getState: () => WatchState | null;
  applyMessage: (message: unknown) => void;
  clear: () => void;
  /** Reads the stored state and merges the acks received before. Never rejects. */
  load: () => Promise<void>;
  /** Writes the state if it differs from the stored one. Failure is ignored. */
  save: () => void;
};

/** Holds what the watch last reported. Losing it costs one ack request. */
export function createWatchStateStore(keystore: WatchStateKeystore): WatchStateStore {
  let state: WatchState = {};
  let isLoaded = false;
  let isStoredStateObsolete = false;
  let storedJson: string | null = null;
  let lastWrite = Promise.resolve();

  async function writeState(): Promise<void> {
    const json = JSON.stringify(state);
    if (isLoaded && json !== storedJson) {
      // A failed write may have deleted the item.
      storedJson = null;
      await keystore.writeItem(ITEM_NAME, json, 'passcode_set');
      storedJson = json;
    }
  }

  return {
    getState: () => (isLoaded ? state : null),
    applyMessage(message) {
      state = mergeWatchStates(state, parseAck(message));
    },
    clear() {
      state = {};
      isStoredStateObsolete = true;
    },
    async load() {
      const result = await keystore.readItem(ITEM_NAME);
      // Another `load` may have finished during the read.
      if (!isLoaded) {
        storedJson = result.status === 'found' ? result.value : '{}';
        state = mergeWatchStates(isStoredStateObsolete ? {} : parseWatchState(storedJson), state);
        isLoaded = true;
      }
    },
    save() {
      lastWrite = lastWrite.then(writeState).catch(() => undefined);
    },
  };
}
