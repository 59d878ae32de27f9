import {bytesToHex} from '@noble/hashes/utils.js';
import type {AccountFields, AccountNames} from './account';

/** Equal for accounts with the same issuer and label. Names never contain a line break. */
export function getNameKey({issuer, label}: AccountNames): string {
  return `${issuer}\n${label}`;
}

/** Equal for duplicates: accounts with the same secret, issuer and label. */
export function getDuplicateKey(account: AccountFields): string {
  return `${getNameKey(account)}\n${bytesToHex(account.secret)}`;
}

export function hasDuplicate(accounts: readonly AccountFields[], fields: AccountFields): boolean {
  return accounts.some(
    account =>
      account.label === fields.label && getDuplicateKey(account) === getDuplicateKey(fields),
  );
}
