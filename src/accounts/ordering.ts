import type {Account} from './account';

/** Returns the display order: pinned accounts first, then the user's order. */
export function sortAccounts(accounts: readonly Account[]): Account[] {
  return [...accounts].sort(
    (left, right) => Number(right.pinned) - Number(left.pinned) || left.sortIndex - right.sortIndex,
  );
}
