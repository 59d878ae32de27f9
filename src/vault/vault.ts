import {FLAG_NAME, loadVault, type LoadFailure} from './loadVault';
import {createSerialQueue} from './serialQueue';
import {getSnapshotName, parseRevisions, type VaultServices} from './snapshotItems';
import {createVaultSession, type VaultSession} from './vaultSession';

export type {LoadFailure};

export type LoadResult = {status: 'open'; session: VaultSession} | {status: LoadFailure};

/** Retains neither the key nor any account. Neither method rejects. */
export type Vault = {
  /** Shows the unlock prompt. On first launch it also creates an empty vault. */
  load: () => Promise<LoadResult>;
  /** Deletes every account and the key. Even if it fails, earlier sessions can no longer commit. */
  reset: () => Promise<'done' | 'failed'>;
};

/** Create one per process: its queue is what serializes loads, commits and resets. */
export function createVault(services: VaultServices): Vault {
  const {keystore} = services;
  const enqueue = createSerialQueue();
  let resetCount = 0;

  async function runLoad(): Promise<LoadResult> {
    const result = await loadVault(services);
    if (result.status !== 'loaded') return result;

    const {key, snapshot} = result;
    const resetCountAtLoad = resetCount;
    const isRevoked = () => resetCount !== resetCountAtLoad;
    const session = createVaultSession({services, enqueue, key, snapshot, isRevoked});
    return {status: 'open', session};
  }

  async function runReset(): Promise<'done'> {
    resetCount += 1;
    // Ascending order: an interrupted reset must not expose an older list.
    for (const revision of parseRevisions(await keystore.listItems())) {
      await keystore.deleteItem(getSnapshotName(revision));
    }
    await keystore.deleteVaultKey();
    await keystore.deleteItem(FLAG_NAME);
    return 'done';
  }

  return {
    load: () => enqueue(runLoad).catch(() => ({status: 'read_error'})),
    reset: () => enqueue(runReset).catch(() => 'failed'),
  };
}
