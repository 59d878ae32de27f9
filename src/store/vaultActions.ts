import type {Account} from '../accounts/account';
import {sortAccounts} from '../accounts/ordering';
import type {VaultContent, VaultSnapshot, VaultVersion} from '../accounts/vaultSnapshot';
import {guardKeystore} from '../lock/guardKeystore';
import {createLockController} from '../lock/lockController';
import type {Services} from '../services/services';
import {createWatchSync} from '../sync/watchSync';
import {createVault} from '../vault/vault';
import type {CommitResult, VaultSession} from '../vault/vaultSession';
import type {DraftStore} from './draftStore';
import {setState, type State} from './state';
import {createTicker} from './ticker';

export type VaultActions = ReturnType<typeof createVaultActions>;

/** Connects the lock, the vault and the watch to the state. It alone holds the open session. */
export function createVaultActions(services: Services, state: State, drafts: DraftStore) {
  const ticker = createTicker(state, services.clock);
  const watchSync = createWatchSync({
    ...services,
    onStatusChange: watchStatus => setState(state, {watchStatus}),
  });
  const lockController = createLockController(services, {
    isUnlocked: () => session !== null,
    onLock: lock,
    onPromptDue: () => void unlock(),
  });
  const keystore = guardKeystore(services.keystore, lockController);
  const vault = createVault({...services, keystore});
  let session: VaultSession | null = null;

  /** React Native draws only after a task's microtasks, which would include sealing the payload. */
  function scheduleWatchSync(): void {
    setTimeout(() => watchSync.setSnapshot(session?.getSnapshot() ?? null), 0);
  }

  function lock(): void {
    session = null;
    ticker.stop();
    watchSync.setSnapshot(null);
    setState(state, {
      vaultStatus: 'locked',
      isVaultBusy: false,
      hasRetryFailed: false,
      accounts: [],
      toast: null,
    });
    drafts.handleLock();
  }

  async function unlock(): Promise<void> {
    if (state.isVaultBusy) {
      return;
    }
    const isRetry = state.vaultStatus === 'read_error';
    setState(state, {isVaultBusy: true});
    const lockCount = lockController.getLockCount();
    const result = await vault.load();
    if (lockController.getLockCount() !== lockCount) {
      return;
    }

    if (result.status === 'open') {
      session = result.session;
      drafts.handleUnlock();
      ticker.start();
      setState(state, {accounts: sortAccounts(session.getSnapshot().accounts)});
    }
    setState(state, {
      vaultStatus: result.status === 'unauthenticated' ? 'locked' : result.status,
      isVaultBusy: false,
      hasRetryFailed: isRetry && result.status === 'read_error',
    });
  }

  async function commit<Refusal extends string = never>(
    update: (snapshot: VaultSnapshot) => VaultContent | Refusal,
  ): Promise<CommitResult<Refusal>> {
    const committingSession = session;
    if (committingSession === null) {
      return {status: 'failed'};
    }
    const result = await committingSession.commit(update);
    // A commit that outlives its session is stored, but is neither shown nor synced.
    if (session === committingSession && result.status !== 'failed') {
      setState(state, {accounts: sortAccounts(committingSession.getSnapshot().accounts)});
      scheduleWatchSync();
    }
    return result;
  }

  return {
    start(): void {
      watchSync.start();
      lockController.start();
    },

    unlock,

    /** Deletes the unreadable vault and opens an empty one, unless the prompt is cancelled. */
    async resetVault(): Promise<'open' | 'locked' | 'failed'> {
      setState(state, {isVaultBusy: true});
      const result = await vault.reset();
      setState(state, {isVaultBusy: false});
      if (result === 'failed') {
        return result;
      }
      if (state.isAppActive) {
        await unlock();
      }
      return session === null ? 'locked' : 'open';
    },

    /** Prompts again although the vault is open. */
    async reauthenticate(promptTitle: string) {
      const {status} = await keystore.readVaultKey(promptTitle);
      if (session !== null) {
        // Timers may have been suspended behind the prompt.
        ticker.start();
      }
      return status;
    },

    runPermissionRequest: lockController.runPermissionRequest,

    commitAccounts<Refusal extends string = never>(
      update: (accounts: readonly Account[]) => readonly Account[] | Refusal,
    ): Promise<CommitResult<Refusal>> {
      return commit<Refusal>(snapshot => {
        const accounts = update(snapshot.accounts);
        if (typeof accounts === 'string') {
          return accounts;
        }
        const isReplacementPending = !watchSync.isVaultAcknowledged(snapshot.vaultId);
        return {accounts, replaces: isReplacementPending ? snapshot.replaces : undefined};
      });
    },

    /** Called after the first render of an unlock, so that syncing never delays the first code. */
    startWatchSync: scheduleWatchSync,

    syncWatchAgain: () => watchSync.syncAgain(),

    replaceWatchVault: (replaces: VaultVersion) => commit(({accounts}) => ({accounts, replaces})),
  };
}
