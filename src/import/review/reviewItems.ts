import type {AccountFields, AccountNames} from '../../accounts/account';
import type {NewAccount} from '../../accounts/appendAccounts';
import {getDuplicateKey, getNameKey} from '../../accounts/duplicates';
import type {RejectionReason} from '../importEntry';
import type {ImportCollection} from './importCollection';

export type Conflict = 'duplicate_in_vault' | 'duplicate_in_import' | 'same_name';

export type Candidate = NewAccount & {conflict: Conflict | null};
export type Rejection = AccountNames & {id: string; reason: RejectionReason};

/** Splits the items into importable and rejected ones, and compares them with `accounts`. */
export function reviewItems(
  items: ImportCollection['items'],
  accounts: readonly AccountFields[],
): {candidates: Candidate[]; rejections: Rejection[]} {
  const storedKeys = new Set(accounts.map(getDuplicateKey));
  const storedNames = new Set(accounts.map(getNameKey));
  const importedKeys = new Set<string>();
  const candidates: Candidate[] = [];
  const rejections: Rejection[] = [];

  function findConflict(entry: AccountFields, key: string): Conflict | null {
    if (storedKeys.has(key)) return 'duplicate_in_vault';
    if (importedKeys.has(key)) return 'duplicate_in_import';
    if (storedNames.has(getNameKey(entry))) return 'same_name';
    return null;
  }

  for (const {id, entry} of items) {
    if (entry.status === 'valid') {
      const key = getDuplicateKey(entry);
      candidates.push({...entry, id, conflict: findConflict(entry, key)});
      importedKeys.add(key);
    } else {
      rejections.push({...entry, id});
    }
  }
  return {candidates, rejections};
}

/** Duplicates are unchecked until the user checks them. */
export function isSelected(
  candidate: Candidate,
  selection: ImportCollection['selection'],
): boolean {
  const isDuplicate = candidate.conflict !== null && candidate.conflict !== 'same_name';
  return selection.get(candidate.id) ?? !isDuplicate;
}
