import type {Account} from './account';

/** Returns the display order: pinned accounts first, then the user's order. */
export function sortAccounts(accounts: readonly Account[]): Account[] {
  return [...accounts].sort(
    (left, right) => Number(right.pinned) - Number(left.pinned) || left.sortIndex - right.sortIndex,
  );
}

/**
 * Moves an account to `targetIndex` of the display order and returns the new display order.
 * The account stops at the boundary between pinned and unpinned accounts.
 */
export function moveAccount(
  accounts: readonly Account[],
  accountId: string,
  targetIndex: number,
): Account[] {
  const sorted = sortAccounts(accounts);
  const moved = sorted.find(account => account.id === accountId);
  if (!moved) {
    return sorted;
  }

  const group = sorted.filter(account => account.pinned === moved.pinned);
  const groupStartIndex = sorted.findIndex(account => account.pinned === moved.pinned);
  const reordered = group.filter(account => account !== moved);
  reordered.splice(Math.max(0, targetIndex - groupStartIndex), 0, moved);

  // The group reuses its own sort indexes, so unpinning returns an account to its old neighbours.
  const renumbered = reordered.map((account, index) => {
    const sortIndex = group[index]?.sortIndex ?? account.sortIndex;
    return sortIndex === account.sortIndex ? account : {...account, sortIndex};
  });
  sorted.splice(groupStartIndex, group.length, ...renumbered);
  return sorted;
}
