export type ReadResult =
  {status: 'found'; value: string} | {status: 'not_found'} | {status: 'error'};

export type VaultKeyReadResult =
  | ReadResult
  /** The user cancelled or failed authentication. */
  | {status: 'unauthenticated'}
  /** The item exists, but the operating system destroyed the key that protects it. */
  | {status: 'invalidated'};

/**
 * Both classes are readable only on this device while it is unlocked. iOS deletes
 * `passcode_set` items when the passcode is removed and keeps `device_unlocked` items.
 */
export type ItemProtection = 'passcode_set' | 'device_unlocked';

/** The device's secure storage. Reads report failure in their result; other methods reject. */
export type Keystore = {
  hasDevicePasscode: () => Promise<boolean>;
  /** Shows the biometry or passcode prompt, unless the key does not exist. */
  readVaultKey: (promptTitle: string) => Promise<VaultKeyReadResult>;
  /** Prompts on Android only. */
  writeVaultKey: (value: string, promptTitle: string) => Promise<'written' | 'unauthenticated'>;
  deleteVaultKey: () => Promise<void>;
  /** Names of the stored items, without the vault key. Never prompts. */
  listItems: () => Promise<string[]>;
  readItem: (name: string) => Promise<ReadResult>;
  /** Not atomic: iOS deletes an existing item before it adds the new one. */
  writeItem: (name: string, value: string, protection: ItemProtection) => Promise<void>;
  /** Resolves when the item does not exist. */
  deleteItem: (name: string) => Promise<void>;
};
