import type {ItemProtection, Keystore, ReadResult} from '../../src/services/keystore';
import type {Platform} from '../../src/services/system';

export type KeystoreStep = {
  operation: keyof Keystore;
  /** The item's name: `vault-key` for the key, empty for an operation without an item. */
  name: string;
  /**
   * Every call has a `start`, before it has any effect. An iOS write has a `gap` between its
   * delete and its add. A write or deletion has an `end`, after it has taken effect.
   */
  phase: 'start' | 'gap' | 'end';
};

/** Returns true to fail `step`. */
export type KeystoreFault = (step: KeystoreStep) => boolean;

export type KeystoreStorage = Pick<Map<string, string>, 'get' | 'set' | 'delete' | 'keys'>;

export type FakeKeystoreOptions = {
  platform: Platform;
  /** Stands for the system prompt and resolves with whether the user authenticated. */
  authenticate: () => Promise<boolean>;
  /** Holds all state. A new fake on the same storage is a relaunch. */
  storage?: KeystoreStorage;
};

export type FakeKeystore = Keystore & {
  removePasscode: () => void;
  setPasscode: () => void;
  setFault: (fault: KeystoreFault | null) => void;
};

const KEY_NAME = 'vault-key';
const VALUE_PREFIX = 'keystore.value:';
const PROTECTION_PREFIX = 'keystore.protection:';
const PASSCODE_REMOVED_ENTRY = 'keystore.passcodeRemoved';
const KEY_INVALIDATED_ENTRY = 'keystore.keyInvalidated';

/** A device that starts with a passcode, unless `storage` records its removal. */
export function createFakeKeystore(options: FakeKeystoreOptions): FakeKeystore {
  const {platform, authenticate, storage = new Map<string, string>()} = options;
  let fault: KeystoreFault | null = null;

  const hasPasscode = () => storage.get(PASSCODE_REMOVED_ENTRY) === undefined;
  const isKeyInvalidated = () => storage.get(KEY_INVALIDATED_ENTRY) !== undefined;

  function listNames(): string[] {
    return Array.from(storage.keys())
      .filter(entry => entry.startsWith(VALUE_PREFIX))
      .map(entry => entry.slice(VALUE_PREFIX.length));
  }

  function getItem(name: string): ReadResult {
    const value = storage.get(VALUE_PREFIX + name);
    return value === undefined ? {status: 'not_found'} : {status: 'found', value};
  }

  function removeItem(name: string): void {
    storage.delete(VALUE_PREFIX + name);
    storage.delete(PROTECTION_PREFIX + name);
    if (name === KEY_NAME) storage.delete(KEY_INVALIDATED_ENTRY);
  }

  /** Yields first, as a native call does, so that concurrent callers interleave. */
  async function isStepFailing(step: KeystoreStep): Promise<boolean> {
    await Promise.resolve();
    return fault?.(step) ?? false;
  }

  async function runStep(step: KeystoreStep): Promise<void> {
    if (await isStepFailing(step)) {
      throw new Error(`Injected fault at the ${step.phase} of ${step.operation}(${step.name})`);
    }
  }

  async function storeItem(
    call: Omit<KeystoreStep, 'phase'>,
    value: string,
    protection: ItemProtection,
  ): Promise<void> {
    if (platform === 'ios') {
      removeItem(call.name);
      await runStep({...call, phase: 'gap'});
    }
    if (protection === 'passcode_set' && !hasPasscode()) {
      throw new Error(`${call.operation}(${call.name}) requires a device passcode`);
    }
    storage.set(VALUE_PREFIX + call.name, value);
    storage.set(PROTECTION_PREFIX + call.name, protection);
    await runStep({...call, phase: 'end'});
  }

  async function runDeletion(call: Omit<KeystoreStep, 'phase'>): Promise<void> {
    await runStep({...call, phase: 'start'});
    removeItem(call.name);
    await runStep({...call, phase: 'end'});
  }

  return {
    async hasDevicePasscode() {
      await runStep({operation: 'hasDevicePasscode', name: '', phase: 'start'});
      return hasPasscode();
    },

    async readVaultKey() {
      if (await isStepFailing({operation: 'readVaultKey', name: KEY_NAME, phase: 'start'})) {
        return {status: 'error'};
      }
      if (getItem(KEY_NAME).status === 'not_found') return {status: 'not_found'};
      if (isKeyInvalidated()) return {status: 'invalidated'};
      return (await authenticate()) ? getItem(KEY_NAME) : {status: 'unauthenticated'};
    },

    async writeVaultKey(value) {
      const call = {operation: 'writeVaultKey', name: KEY_NAME} as const;
      await runStep({...call, phase: 'start'});
      if (isKeyInvalidated()) throw new Error('writeVaultKey cannot use the invalidated key');
      if (platform === 'android' && hasPasscode() && !(await authenticate())) {
        return 'unauthenticated';
      }
      await storeItem(call, value, 'passcode_set');
      return 'written';
    },

    deleteVaultKey: () => runDeletion({operation: 'deleteVaultKey', name: KEY_NAME}),

    async listItems() {
      await runStep({operation: 'listItems', name: '', phase: 'start'});
      return listNames().filter(name => name !== KEY_NAME);
    },

    async readItem(name) {
      const isFailing = await isStepFailing({operation: 'readItem', name, phase: 'start'});
      return isFailing ? {status: 'error'} : getItem(name);
    },

    async writeItem(name, value, protection) {
      await runStep({operation: 'writeItem', name, phase: 'start'});
      await storeItem({operation: 'writeItem', name}, value, protection);
    },

    deleteItem: name => runDeletion({operation: 'deleteItem', name}),

    removePasscode() {
      storage.set(PASSCODE_REMOVED_ENTRY, 'true');
      if (platform === 'ios') {
        listNames()
          .filter(name => storage.get(PROTECTION_PREFIX + name) === 'passcode_set')
          .forEach(removeItem);
      } else if (getItem(KEY_NAME).status === 'found') {
        storage.set(KEY_INVALIDATED_ENTRY, 'true');
      }
    },

    setPasscode() {
      storage.delete(PASSCODE_REMOVED_ENTRY);
    },

    setFault(nextFault) {
      fault = nextFault;
    },
  };
}
