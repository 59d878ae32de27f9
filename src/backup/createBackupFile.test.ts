import {createDecipheriv, createHash, scryptSync} from 'node:crypto';
import fc from 'fast-check';
import {accountFieldsArbitrary} from '../../test/accountArbitrary';
import {createAccount, createAccounts, RFC_SECRET_BASE32} from '../../test/createAccount';
import {getRandomBytes} from '../../test/fakes/fakeCrypto';
import {nodeDeriveKey} from '../../test/nodeDeriveKey';
import {parseExportFile} from '../import/parseExportFile';
import {createBackupFile} from './createBackupFile';

const PASSWORD = 'correct horse battery';
const COMPOSED_PASSWORD = 'caf\u00e9 au lait 2027';
const DECOMPOSED_PASSWORD = 'cafe\u0301 au lait 2027';
const SERVICES = {deriveKey: nodeDeriveKey, getRandomBytes};

const parseJson = bytes => JSON.parse(Buffer.from(bytes).toString());
const matchHex = byteCount => expect.stringMatching(`^[0-9a-f]{${2 * byteCount}}$`);

/** The steps of docs/backup-format.md, with node:crypto alone. */
function decryptWithNode(bytes, password) {
  const fromHex = text => Buffer.from(text, 'hex');
  function decrypt(key, ciphertext, {nonce, tag}) {
    const decipher = createDecipheriv('aes-256-gcm', key, fromHex(nonce)).setAuthTag(fromHex(tag));
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  }

  const {header, db} = parseJson(bytes);
  const [{salt, n, r, p, key, key_params}] = header.slots;
  const slotKey = scryptSync(password, fromHex(salt), 32, {N: n, r, p, maxmem: 2 ** 26});
  const masterKey = decrypt(slotKey, fromHex(key), key_params);
  return parseJson(decrypt(masterKey, Buffer.from(db, 'base64'), header.params));
}

test('the file has the fields of an encrypted Aegis vault and no others', async () => {
  const gcmParams = {nonce: matchHex(12), tag: matchHex(16)};

  const bytes = await createBackupFile([createAccount()], PASSWORD, SERVICES);

  expect(parseJson(bytes)).toEqual({
    version: 1,
    header: {
      slots: [
        {
          type: 1,
          uuid: expect.stringMatching(/^[0-9a-f-]{36}$/),
          key: matchHex(32),
          key_params: gcmParams,
          n: 32768,
          r: 8,
          p: 3,
          salt: matchHex(32),
          repaired: true,
          is_backup: false,
        },
      ],
      params: gcmParams,
    },
    db: expect.any(String),
  });
});

test('node:crypto alone decrypts the file', async () => {
  const account = createAccount({pinned: true, algorithm: 'SHA512', digits: 8, period: 60});

  const bytes = await createBackupFile([account], PASSWORD, SERVICES);

  expect(decryptWithNode(bytes, PASSWORD)).toEqual({
    version: 3,
    entries: [
      {
        type: 'totp',
        uuid: '00000000-0000-4000-8000-000000000000',
        name: 'amy@test',
        issuer: 'Example',
        note: '',
        favorite: true,
        icon: null,
        info: {secret: RFC_SECRET_BASE32, algo: 'SHA512', digits: 8, period: 60},
        groups: [],
      },
    ],
    groups: [],
  });
});

test('a password with decomposed accents is stored in its composed form', async () => {
  const bytes = await createBackupFile([createAccount()], DECOMPOSED_PASSWORD, SERVICES);

  expect(decryptWithNode(bytes, COMPOSED_PASSWORD).entries).toHaveLength(1);
});

test('a backup restores with the decomposed form of its password', async () => {
  const bytes = await createBackupFile([createAccount()], COMPOSED_PASSWORD, SERVICES);

  const options = {password: DECOMPOSED_PASSWORD, deriveKey: nodeDeriveKey};
  expect(await parseExportFile(bytes, options)).toHaveLength(1);
});

test('two backups of one account share no salt or nonce', async () => {
  const createRandomValues = async () => {
    const {header} = parseJson(await createBackupFile([createAccount()], PASSWORD, SERVICES));
    return [header.slots[0].salt, header.slots[0].key_params.nonce, header.params.nonce];
  };

  const values = [...(await createRandomValues()), ...(await createRandomValues())];

  expect(new Set(values).size).toBe(6);
});

test('500 accounts keep their order', async () => {
  const accounts = createAccounts(500).reverse();

  const bytes = await createBackupFile(accounts, PASSWORD, SERVICES);

  const labels = decryptWithNode(bytes, PASSWORD).entries.map(entry => entry.name);
  expect(labels).toEqual(accounts.map(account => account.label));
});

test('rejects if a second key derivation does not open the file', async () => {
  const services = {...SERVICES, deriveKey: async () => getRandomBytes(32)};

  const result = createBackupFile([createAccount()], PASSWORD, services);

  await expect(result).rejects.toMatchObject({code: 'wrong_password'});
});

test('rejects if an account would not be restored', async () => {
  const accounts = [createAccount(), createAccount({secret: new Uint8Array(9)})];

  await expect(createBackupFile(accounts, PASSWORD, SERVICES)).rejects.toThrow('at index 1');
});

test('any accounts survive a round trip with their order and pins', () => {
  // A single hash instead of scrypt, which the tests above cover.
  const deriveKey = async (password, salt) =>
    createHash('sha256').update(password).update(salt).digest();
  const accountsArbitrary = fc.array(fc.tuple(accountFieldsArbitrary, fc.boolean()), {
    minLength: 1,
  });
  const passwordArbitrary = fc.string({unit: 'grapheme', minLength: 12});
  const property = fc.asyncProperty(
    accountsArbitrary,
    passwordArbitrary,
    async (items, password) => {
      const accounts = items.map(([fields, pinned]) => createAccount({...fields, pinned}));

      const bytes = await createBackupFile(accounts, password, {deriveKey, getRandomBytes});

      expect(await parseExportFile(bytes, {password, deriveKey})).toEqual(
        items.map(([fields, pinned]) => ({
          status: 'valid',
          ...fields,
          pinned: pinned || undefined,
        })),
      );
    },
  );

  return fc.assert(property, {seed: 6238, numRuns: 200});
});
