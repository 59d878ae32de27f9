import fc from 'fast-check';
import {createAccount, createAccounts} from '../../test/createAccount';
import {encryptWithNode} from '../../test/createVaultHarness';
import {getRandomBytes} from '../../test/fakes/fakeCrypto';
import {MAX_ACCOUNT_COUNT} from '../accounts/account';
import {MAX_NAME_LENGTH} from '../accounts/names';
import {MAX_SECRET_BYTE_COUNT} from '../accounts/validateAccount';
import {decodeSnapshot, encodeSnapshot} from './snapshotCodec';

const KEY = new Uint8Array(32).fill(7);
const REVISION = 5;
const VAULT_ID = '3f2b8c1e-7a4d-4e9b-9c55-0d6e1f2a3b4c';

const createSnapshot = accounts => ({vaultId: VAULT_ID, revision: REVISION, accounts});
const encodeAccounts = accounts => encodeSnapshot(createSnapshot(accounts), KEY, getRandomBytes);

describe('encodeSnapshot', () => {
  test('round-trips any names and secret', () => {
    const name = fc.string({unit: 'binary', maxLength: 64});
    const secret = fc.uint8Array({minLength: 10, maxLength: 64});

    fc.assert(
      fc.property(fc.array(fc.record({issuer: name, label: name, secret})), fieldsList => {
        const accounts = fieldsList.map(fields => createAccount(fields));

        expect(decodeSnapshot(encodeAccounts(accounts), KEY, REVISION)).toEqual({
          status: 'decoded',
          snapshot: createSnapshot(accounts),
        });
      }),
      {seed: 1},
    );
  });

  test('uses a new nonce for each value', () => {
    expect(encodeAccounts([]).slice(0, 16)).not.toBe(encodeAccounts([]).slice(0, 16));
  });

  test('stores no property outside the schema', () => {
    const value = encodeAccounts([createAccount({status: 'valid'})]);

    expect(value).toHaveLength(encodeAccounts([createAccount()]).length);
  });

  test.each([
    ['an unknown algorithm', [createAccount({algorithm: 'MD5'})]],
    ['a missing label', [createAccount({label: undefined})]],
    ['a sortIndex of NaN', [createAccount({sortIndex: NaN})]],
    ['a sortIndex of -Infinity', [createAccount({sortIndex: -Infinity})]],
    ['501 accounts', createAccounts(501)],
  ])('throws on %s, without quoting the content', (_description, accounts) => {
    expect(() => encodeAccounts(accounts)).toThrow(/^snapshot does not match schemaVersion 1$/);
  });

  // Keychain items near 1 MB are reported to fail.
  test('keeps the largest legal vault under 600 KB', () => {
    const fourByteName = '🔑'.repeat(MAX_NAME_LENGTH);
    const accounts = createAccounts(MAX_ACCOUNT_COUNT).map(account => ({
      ...account,
      issuer: fourByteName,
      label: fourByteName,
      secret: new Uint8Array(MAX_SECRET_BYTE_COUNT),
      algorithm: 'SHA512',
    }));

    expect(encodeAccounts(accounts).length).toBeLessThan(600_000);
  });
});

describe('decodeSnapshot', () => {
  test('does not authenticate a value with any one byte changed', () => {
    const bytes = Buffer.from(encodeAccounts([]), 'base64');

    const statuses = Array.from(bytes, (byte, index) => {
      const changedBytes = Buffer.from(bytes).fill(byte ^ 1, index, index + 1);
      return decodeSnapshot(changedBytes.toString('base64'), KEY, REVISION).status;
    });

    expect(new Set(statuses)).toEqual(new Set(['not_authentic']));
  });

  test('does not authenticate a value stored under another revision', () => {
    expect(decodeSnapshot(encodeAccounts([]), KEY, 6)).toEqual({status: 'not_authentic'});
  });

  test.each(['', 'AAAA', 'not Base64'])('does not authenticate the value %j', value => {
    expect(decodeSnapshot(value, KEY, REVISION)).toEqual({status: 'not_authentic'});
  });

  test.each([
    ['{"schemaVersion":1,"vaultId":"id","revision":5,"accounts":[]}', 'decoded'],
    ['{"schemaVersion":2}', 'unknown_schema'],
    ['{"schemaVersion":1,"vaultId":"id","revision":5,"accounts":[{}]}', 'malformed'],
    ['{}', 'malformed'],
    ['not JSON', 'malformed'],
  ])('reports the authentic plaintext %s as %s', (plaintext, status) => {
    const value = encryptWithNode(plaintext, KEY, REVISION);

    expect(decodeSnapshot(value, KEY, REVISION).status).toBe(status);
  });
});
