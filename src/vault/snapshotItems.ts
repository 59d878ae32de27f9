import type {VaultSnapshot} from '../accounts/vaultSnapshot';
import type {GetRandomBytes} from '../services/crypto';
import type {Keystore} from '../services/keystore';
import {decodeSnapshot, encodeSnapshot, type DecodeResult} from './snapshotCodec';

export type VaultServices = {keystore: Keystore; getRandomBytes: GetRandomBytes};

const SNAPSHOT_NAME_PREFIX = 'vault.';
const SNAPSHOT_NAME_PATTERN = /^vault\.[1-9]\d*$/;

export function getSnapshotName(revision: number): string {
  return `${SNAPSHOT_NAME_PREFIX}${revision}`;
}

/** Returns the revisions of the snapshot items among `itemNames`, in ascending order. */
export function parseRevisions(itemNames: readonly string[]): number[] {
  return itemNames
    .filter(name => SNAPSHOT_NAME_PATTERN.test(name))
    .map(name => Number(name.slice(SNAPSHOT_NAME_PREFIX.length)))
    .sort((left, right) => left - right);
}

async function readValue(keystore: Keystore, revision: number): Promise<string> {
  const name = getSnapshotName(revision);
  const item = await keystore.readItem(name);
  if (item.status !== 'found') {
    throw new Error(`readItem(${name}) returned ${item.status}`);
  }
  return item.value;
}

/**
 * Decodes the highest of the ascending `revisions` that is authentic, or returns `not_authentic`.
 * Rejects on a failed read: the unread item may be the newest list, so no lower one replaces it.
 */
export async function readNewestSnapshot(
  keystore: Keystore,
  key: Uint8Array,
  revisions: readonly number[],
): Promise<DecodeResult> {
  for (const revision of [...revisions].reverse()) {
    const result = decodeSnapshot(await readValue(keystore, revision), key, revision);
    if (result.status !== 'not_authentic') {
      return result;
    }
  }
  return {status: 'not_authentic'};
}

/** Resolves once `snapshot` has been read back. After a rejection the item may exist or not. */
export async function writeSnapshot(
  {keystore, getRandomBytes}: VaultServices,
  key: Uint8Array,
  snapshot: VaultSnapshot,
): Promise<void> {
  const name = getSnapshotName(snapshot.revision);
  const value = encodeSnapshot(snapshot, key, getRandomBytes);
  await keystore.writeItem(name, value, 'passcode_set');
  if ((await readValue(keystore, snapshot.revision)) !== value) {
    throw new Error(`readItem(${name}) differs from the written value`);
  }
}
