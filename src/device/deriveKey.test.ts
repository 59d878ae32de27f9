import '../../test/mockNativeModules';
import {scryptSync} from 'node:crypto';
import {argon2id} from '@noble/hashes/argon2.js';
import {deriveKey} from './deriveKey';

// Only the library's C++ is replaced, so its own argument checks run. Node's scrypt is the same
// OpenSSL function and enforces `maxmem` in the same way.
jest.mock('react-native-nitro-modules', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  const nobleArgon2 = jest.requireActual('@noble/hashes/argon2.js');
  const toBytes = buffer => new Uint8Array(buffer);
  const toArrayBuffer = bytes => Uint8Array.from(bytes).buffer;
  const hybridObjects = {
    Utils: {stringToBuffer: (text, encoding) => toArrayBuffer(Buffer.from(text, encoding))},
    Pbkdf2: {
      pbkdf2: async (password, salt, ...params) =>
        toArrayBuffer(nodeCrypto.pbkdf2Sync(toBytes(password), toBytes(salt), ...params)),
    },
    Scrypt: {
      deriveKey: async (password, salt, N, r, p, maxmem, byteCount) =>
        toArrayBuffer(
          nodeCrypto.scryptSync(toBytes(password), toBytes(salt), byteCount, {N, r, p, maxmem}),
        ),
    },
    Argon2: {
      hash: async (algorithm, password, salt, p, dkLen, m, t, version) =>
        toArrayBuffer(
          nobleArgon2[algorithm](toBytes(password), toBytes(salt), {p, dkLen, m, t, version}),
        ),
    },
  };
  return {NitroModules: {createHybridObject: name => hybridObjects[name]}};
});

const toBytes = text => Uint8Array.from(Buffer.from(text));
const toHex = bytes => Buffer.from(bytes).toString('hex');

test('PBKDF2 matches RFC 7914, section 11', async () => {
  const key = await deriveKey('passwd', toBytes('salt'), {kdf: 'pbkdf2-sha256', iterations: 1});

  expect(toHex(key)).toBe('55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc');
});

test('scrypt matches RFC 7914, section 12', async () => {
  const key = await deriveKey('password', toBytes('NaCl'), {kdf: 'scrypt', n: 1024, r: 8, p: 16});

  expect(toHex(key)).toBe('fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162');
});

test("scrypt accepts a backup's parameters, which exceed the default maxmem", async () => {
  const salt = toBytes('saltsalt');

  const key = await deriveKey('password', salt, {kdf: 'scrypt', n: 32768, r: 8, p: 3});

  const expectedKey = scryptSync('password', salt, 32, {N: 32768, r: 8, p: 3, maxmem: 2 ** 26});
  expect(toHex(key)).toBe(toHex(expectedKey));
});

test('Argon2id receives each parameter and the password as UTF-8', async () => {
  const salt = toBytes('saltsalt');
  const params = {kdf: 'argon2id', memoryKib: 64, iterations: 3, parallelism: 2};

  const key = await deriveKey('pässwörd', salt, params);

  expect(key).toEqual(argon2id(toBytes('pässwörd'), salt, {m: 64, t: 3, p: 2, dkLen: 32}));
});

test('uses only the viewed part of a salt that is a subarray', async () => {
  const salt = toBytes('--salt--').subarray(2, 6);

  const key = await deriveKey('passwd', salt, {kdf: 'pbkdf2-sha256', iterations: 1});

  expect(toHex(key)).toBe('55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc');
});

test.each([
  [{kdf: 'pbkdf2-sha256', iterations: 0}, 'Bad iterations'],
  [{kdf: 'scrypt', n: 1000, r: 8, p: 1}, 'Invalid scrypt cost'],
  [{kdf: 'argon2id', memoryKib: 1, iterations: 1, parallelism: 1}, 'Invalid Argon2 memory'],
])('rejects %j', async (params, expectedMessage) => {
  await expect(deriveKey('password', toBytes('saltsalt'), params)).rejects.toThrow(expectedMessage);
});
