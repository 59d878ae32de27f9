import {createAccount} from '../../test/createAccount';
import {moveAccount, sortAccounts} from './ordering';

/** One account for each letter of `ids`, in the user's order. An upper-case letter is pinned. */
const createList = ids =>
  [...ids].map((id, sortIndex) => createAccount({id, sortIndex, pinned: id === id.toUpperCase()}));
const getOrder = accounts =>
  sortAccounts(accounts)
    .map(account => account.id)
    .join('');

test('pinned accounts come first, each group in the order of the user', () => {
  expect(getOrder(createList('aBcD'))).toBe('BDac');
});

test.each([
  ['down', 'abcd', 'a', 2, 'bcad'],
  ['up', 'abcd', 'd', 0, 'dabc'],
  ['past the start', 'abc', 'a', -1, 'abc'],
  ['past the end', 'abc', 'c', 3, 'abc'],
  ['among pinned accounts', 'aBcD', 'D', 0, 'DBac'],
  ['from unpinned into pinned accounts', 'aBcD', 'c', 0, 'BDca'],
  ['from pinned into unpinned accounts', 'aBcD', 'B', 3, 'DBac'],
  ['of a deleted account', 'abc', 'x', 0, 'abc'],
])('a move %s', (_, ids, movedId, targetIndex, expected) => {
  expect(getOrder(moveAccount(createList(ids), movedId, targetIndex))).toBe(expected);
});

test('a move keeps the identity of the accounts that it does not displace', () => {
  const accounts = createList('abc');

  expect(moveAccount(accounts, 'a', 1)[2]).toBe(accounts[2]);
});
