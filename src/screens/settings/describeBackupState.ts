import type {Account} from '../../accounts/account';
import {countUnsavedAccounts, type BackupState} from '../../backup/backupState';
import {formatCount} from '../../ui/formatCount';

export function describeBackupState(accounts: readonly Account[], state: BackupState): string {
  if (state.savedAt === null) {
    return 'No backup yet';
  }
  const date = new Date(state.savedAt).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const addedCount = countUnsavedAccounts(accounts, state);
  const added = addedCount === 0 ? 'No accounts' : formatCount(addedCount, 'account');
  return `Last backup: ${date}\n${added} added since`;
}
