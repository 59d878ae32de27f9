import {proxy, ref} from 'valtio/vanilla';
import type {Account} from '../accounts/account';
import type {BackupState} from '../backup/backupState';
import type {PlaintextSource} from '../import/review/importCollection';
import type {WatchStatus} from '../sync/watchStatus';
import type {LoadFailure} from '../vault/vault';
import type {Draft} from './draft';

export type VaultStatus = 'open' | 'locked' | Exclude<LoadFailure, 'unauthenticated'>;

export type Toast = {tone: 'success' | 'warning' | 'error'; message: string; detail?: string};

export type State = {
  isAppActive: boolean;
  vaultStatus: VaultStatus;
  /** An unlock or a reset is running. */
  isVaultBusy: boolean;
  /** A Retry after a read error failed too, so a reset may be offered. */
  hasRetryFailed: boolean;
  /** In display order. Empty while locked. */
  accounts: Account[];
  /** Whole seconds. Advances only while the vault is open. */
  unixSeconds: number;
  draft: Draft | null;
  /** An account that was just added, until the list has scrolled to it. */
  addedAccountId: string | null;
  /** Where the last import's secrets remain unencrypted, until the user dismisses the note. */
  plaintextSource: PlaintextSource | null;
  toast: Toast | null;
  /** The height of the list's reminder, which a toast must not cover. */
  toastInset: number;
  watchStatus: WatchStatus;
  /** `null` until it is read after an unlock. */
  backupState: BackupState | null;
};

/** Applies `changes`. Values are immutable, so valtio tracks them by reference, not in depth. */
export function setState(state: State, changes: Partial<State>): void {
  for (const value of Object.values(changes)) {
    if (typeof value === 'object' && value !== null) {
      ref(value);
    }
  }
  Object.assign(state, changes);
}

export function createState(isAppActive: boolean): State {
  return proxy<State>({
    isAppActive,
    vaultStatus: 'locked',
    isVaultBusy: false,
    hasRetryFailed: false,
    accounts: ref([]),
    unixSeconds: 0,
    draft: null,
    addedAccountId: null,
    plaintextSource: null,
    toast: null,
    toastInset: 0,
    watchStatus: ref({kind: 'not_paired'}),
    backupState: null,
  });
}

/** A toast raised while locked, as during an Android picker, appears after the unlock. */
export function showToast(state: State, toast: Toast): void {
  setState(state, {toast});
}
