import type {Account} from './account';
import {foldText} from './foldText';

/** Folded names by account. An entry is released with its account, so a lock empties the cache. */
const searchTexts = new WeakMap<Account, string>();

function getSearchText(account: Account): string {
  let searchText = searchTexts.get(account);
  if (searchText === undefined) {
    searchText = foldText(`${account.issuer} ${account.label}`);
    searchTexts.set(account, searchText);
  }
  return searchText;
}

/** Returns the accounts whose names contain every word of `query`, ignoring case and accents. */
export function searchAccounts(accounts: Account[], query: string): Account[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) {
    return accounts;
  }
  return accounts.filter(account => {
    const searchText = getSearchText(account);
    return words.every(word => searchText.includes(word));
  });
}
