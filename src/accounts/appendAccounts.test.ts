import {createAccount, createAccounts} from '../../test/createAccount';
import {appendAccounts} from './appendAccounts';

const CREATED_AT = '2027-02-01T00:00:00.000Z';
const newAccount = createAccount({id: 'new'});

test('a new account follows the highest sort index', () => {
  const accounts = appendAccounts([createAccount({sortIndex: 7})], [newAccount], CREATED_AT);

  expect(accounts[1]).toMatchObject({id: 'new', sortIndex: 8, createdAt: CREATED_AT});
});

test('the 500th account is added', () => {
  expect(appendAccounts(createAccounts(499), [newAccount], CREATED_AT)).toHaveLength(500);
});

test('the 501st account is refused', () => {
  expect(appendAccounts(createAccounts(500), [newAccount], CREATED_AT)).toBe('limit_exceeded');
});

test('an account whose id is stored is not added twice', () => {
  expect(appendAccounts([newAccount], [newAccount], CREATED_AT)).toHaveLength(1);
});
