import {MAX_ACCOUNT_COUNT, type Account, type AccountFields} from './account';

export type NewAccount = AccountFields & {id: string; pinned?: boolean};

/**
 * Adds `newAccounts` at the end of the user's order. One whose id is already stored is replaced,
 * so repeating a save that was reported as failed, yet did reach storage, adds nothing twice.
 */
export function appendAccounts(
  accounts: readonly Account[],
  newAccounts: readonly NewAccount[],
  createdAt: string,
): Account[] | 'limit_exceeded' {
  const newIds = new Set(newAccounts.map(account => account.id));
  const kept = accounts.filter(account => !newIds.has(account.id));
  if (kept.length + newAccounts.length > MAX_ACCOUNT_COUNT) {
    return 'limit_exceeded';
  }

  const firstSortIndex = Math.max(-1, ...kept.map(account => account.sortIndex)) + 1;
  const added = newAccounts.map((account, index) => ({
    id: account.id,
    issuer: account.issuer,
    label: account.label,
    secret: account.secret,
    algorithm: account.algorithm,
    digits: account.digits,
    period: account.period,
    pinned: account.pinned ?? false,
    sortIndex: firstSortIndex + index,
    createdAt,
    updatedAt: createdAt,
  }));
  return [...kept, ...added];
}
