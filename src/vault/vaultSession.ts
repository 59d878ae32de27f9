import type {VaultContent, VaultSnapshot} from '../accounts/vaultSnapshot';
import type {Enqueue} from './serialQueue';
import {
  getSnapshotName,
  parseRevisions,
  readNewestSnapshot,
  writeSnapshot,
  type VaultServices,
} from './snapshotItems';

export type CommitResult<Refusal> =
  {status: 'committed'} | {status: 'refused'; reason: Refusal} | {status: 'failed'};

/** An unlocked vault. It alone holds the key, so dropping it locks the vault. */
export type VaultSession = {
  /** Returns the latest committed or reloaded snapshot. */
  getSnapshot: () => VaultSnapshot;
  /**
   * Stores the content that `update` returns, or nothing if it returns a refusal. `update` runs
   * after all earlier operations, on the newest stored snapshot. Never prompts and never rejects.
   * A `failed` commit may still have been stored; the next commit or load then includes it.
   */
  commit: <Refusal extends string = never>(
    update: (snapshot: VaultSnapshot) => VaultContent | Refusal,
  ) => Promise<CommitResult<Refusal>>;
};

type SessionOptions = {
  services: VaultServices;
  enqueue: Enqueue;
  key: Uint8Array;
  snapshot: VaultSnapshot;
  /** Whether a reset began after this session's load. */
  isRevoked: () => boolean;
};

export function createVaultSession(options: SessionOptions): VaultSession {
  const {services, enqueue, key, isRevoked} = options;
  const {keystore} = services;
  let {snapshot} = options;

  /** A higher revision comes from another session, or from a failed commit that was stored. */
  async function readCurrentSnapshot(revisions: readonly number[]): Promise<VaultSnapshot> {
    const higherRevisions = revisions.filter(revision => revision > snapshot.revision);
    const result = await readNewestSnapshot(keystore, key, higherRevisions);
    if (result.status === 'decoded') return result.snapshot;
    if (result.status === 'not_authentic' && revisions.includes(snapshot.revision)) return snapshot;
    throw new Error(`revision ${snapshot.revision} is not current and has no readable successor`);
  }

  async function runCommit<Refusal extends string>(
    update: (snapshot: VaultSnapshot) => VaultContent | Refusal,
  ): Promise<CommitResult<Refusal>> {
    if (isRevoked()) return {status: 'failed'};

    const revisions = parseRevisions(await keystore.listItems());
    snapshot = await readCurrentSnapshot(revisions);
    const content = update(snapshot);
    if (typeof content === 'string') return {status: 'refused', reason: content};

    // Always a new item: overwriting one is delete-then-add, which can lose it.
    const revision = Math.max(...revisions) + 1;
    const nextSnapshot = {...content, vaultId: snapshot.vaultId, revision};
    await writeSnapshot(services, key, nextSnapshot);
    snapshot = nextSnapshot;

    for (const lowerRevision of revisions) {
      // Load ignores a leftover lower revision, and the next commit deletes it.
      await keystore.deleteItem(getSnapshotName(lowerRevision)).catch(() => undefined);
    }
    return {status: 'committed'};
  }

  return {
    getSnapshot: () => snapshot,
    commit: update => enqueue(() => runCommit(update)).catch(() => ({status: 'failed'})),
  };
}
