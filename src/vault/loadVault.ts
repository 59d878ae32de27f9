import {createUuid} from '../accounts/uuid';
import type {VaultSnapshot} from '../accounts/vaultSnapshot';
import {
  parseRevisions,
  readNewestSnapshot,
  writeSnapshot,
  type VaultServices,
} from './snapshotItems';
import {createKey, decodeKey, readKey} from './vaultKey';

/** Outlives passcode removal, which tells a destroyed vault from a first launch. */
export const FLAG_NAME = 'vault-initialized';
const FLAG_VALUE = '1';

export type LoadFailure =
  | 'no_passcode'
  | 'unauthenticated'
  | 'secrets_unavailable'
  | 'damaged'
  | 'read_error'
  | 'update_needed';

export type LoadedVault = {status: 'loaded'; key: Uint8Array; snapshot: VaultSnapshot};

async function writeFirstSnapshot(services: VaultServices, key: Uint8Array) {
  const snapshot = {vaultId: createUuid(services.getRandomBytes), revision: 1, accounts: []};
  await writeSnapshot(services, key, snapshot);
  return {status: 'decoded' as const, snapshot};
}

/** Implements the load table of docs/vault.md. Rejects when a keystore call does. */
export async function loadVault(
  services: VaultServices,
): Promise<LoadedVault | {status: LoadFailure}> {
  const {keystore} = services;
  if (!(await keystore.hasDevicePasscode())) return {status: 'no_passcode'};

  let keyItem = await readKey(keystore);
  if (keyItem.status === 'unauthenticated') return {status: 'unauthenticated'};
  if (keyItem.status === 'error') return {status: 'read_error'};

  const itemNames = await keystore.listItems();
  const revisions = parseRevisions(itemNames);
  const hasFlag = itemNames.includes(FLAG_NAME);
  const isFirstLaunch = revisions.length === 0 && !hasFlag;

  if (keyItem.status !== 'found') {
    if (!isFirstLaunch) return {status: 'secrets_unavailable'};
    keyItem = await createKey(services);
    if (keyItem.status === 'unauthenticated') return {status: 'unauthenticated'};
    if (keyItem.status !== 'found') return {status: 'read_error'};
  }
  const key = decodeKey(keyItem.value);
  if (key === null) return {status: 'damaged'};

  const result = isFirstLaunch
    ? await writeFirstSnapshot(services, key)
    : await readNewestSnapshot(keystore, key, revisions);
  if (result.status === 'unknown_schema') return {status: 'update_needed'};
  if (result.status !== 'decoded') return {status: 'damaged'};

  // No session opens without the flag, so a vault that held accounts never looks like a new one.
  if (!hasFlag) await keystore.writeItem(FLAG_NAME, FLAG_VALUE, 'device_unlocked');
  return {status: 'loaded', key, snapshot: result.snapshot};
}
