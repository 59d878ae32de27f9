import type {Keystore} from '../services/keystore';
import {mergeWatchStates, parseAck, parseWatchState, type WatchState} from './ack';

const ITEM_NAME = 'watch-state';

export type WatchStateKeystore = Pick<Keystore, 'readItem' | 'writeItem'>;

export type WatchStateStore = {
  /** Returns `null` until the stored state has been loaded. */
  getState: () => WatchState | null;
  applyMessage: (message: unknown) => void;
  /** Discards the state and its installation. */
  clear: () => void;
  /** Names the installation of the watch app that the state describes. Call it before `load`. */
  setInstallationId: (installationId: string | undefined) => void;
  /** Reads the installation's stored state and merges the acks received before. Never rejects. */
  load: () => Promise<void>;
  /** Writes the state if it differs from the stored one. Failure is ignored. */
  save: () => void;
};

/** Holds what the watch last reported. Losing it costs one ack request. */
export function createWatchStateStore(keystore: WatchStateKeystore): WatchStateStore {
  let state: WatchState = {};
  let isLoaded = false;
  let installationId: string | undefined;
  let storedJson: string | null = null;
  let lastWrite = Promise.resolve();

  async function writeState(): Promise<void> {
    const json = JSON.stringify({...state, installationId});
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
      installationId = undefined;
    },
    setInstallationId(newInstallationId) {
      installationId = newInstallationId;
    },
    async load() {
      const result = await keystore.readItem(ITEM_NAME);
      // Another `load` may have finished during the read.
      if (!isLoaded) {
        storedJson = result.status === 'found' ? result.value : '{}';
        state = mergeWatchStates(parseWatchState(storedJson, installationId), state);
        isLoaded = true;
      }
    },
    save() {
      lastWrite = lastWrite.then(writeState).catch(() => undefined);
    },
  };
}
