import * as v from 'valibot';
import type {Account} from '../accounts/account';
import type {Keystore} from '../services/keystore';

const ITEM_NAME = 'backup-state';

/** Accounts are tracked by id, not by date, so that a changed clock cannot hide one. */
const storedStateSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    savedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
    savedAccountIds: v.array(v.string()),
    /** The accounts that existed when the user last dismissed the reminder. */
    dismissedAccountIds: v.array(v.string()),
  }),
);

export type BackupState = v.InferOutput<typeof storedStateSchema>;

const NO_BACKUP: BackupState = {savedAt: null, savedAccountIds: [], dismissedAccountIds: []};

/** An unreadable item counts as no backup, which at worst reminds the user once more. */
export async function readBackupState(keystore: Keystore): Promise<BackupState> {
  const item = await keystore.readItem(ITEM_NAME);
  const result = v.safeParse(storedStateSchema, item.status === 'found' ? item.value : null);
  return result.success ? result.output : NO_BACKUP;
}

/** Never rejects, for the same reason. */
export async function writeBackupState(keystore: Keystore, state: BackupState): Promise<void> {
  await keystore.writeItem(ITEM_NAME, JSON.stringify(state), 'passcode_set').catch(() => undefined);
}

function countOtherAccounts(accounts: readonly Account[], accountIds: readonly string[]): number {
  const ids = new Set(accountIds);
  return accounts.filter(account => !ids.has(account.id)).length;
}

export function countUnsavedAccounts(accounts: readonly Account[], state: BackupState): number {
  return countOtherAccounts(accounts, state.savedAccountIds);
}

export function isReminderDue(accounts: readonly Account[], state: BackupState): boolean {
  return countOtherAccounts(accounts, [...state.savedAccountIds, ...state.dismissedAccountIds]) > 0;
}
