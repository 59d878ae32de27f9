import {createAccount} from '../../test/createAccount';
import {searchAccounts} from './search';

const accounts = [
  createAccount({id: 'bank', issuer: 'Crédit Exemple', label: 'Zoë'}),
  createAccount({id: 'work', issuer: 'GitHub', label: 'amy@work.example'}),
  createAccount({id: 'home', issuer: 'GitHub', label: 'Straße (home)'}),
];

test.each([
  ['  ', ['bank', 'work', 'home']],
  ['GITHUB', ['work', 'home']],
  ['credit', ['bank']],
  ['zoe\u0308', ['bank']],
  ['strasse', ['home']],
  ['work git', ['work']],
  ['(home', ['home']],
  ['.*', []],
])('"%s" finds %j', (query, expectedIds) => {
  expect(searchAccounts(accounts, query).map(account => account.id)).toEqual(expectedIds);
});
