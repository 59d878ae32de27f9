import {nodeDeriveKey} from './nodeDeriveKey';
import {deriveKey} from './fakes/fakeCrypto';

test.each([
  {kdf: 'pbkdf2-sha256', iterations: 10},
  {kdf: 'scrypt', n: 16, r: 2, p: 3},
  {kdf: 'argon2id', memoryKib: 64, iterations: 3, parallelism: 2},
])('deriveKey agrees with nodeDeriveKey on $kdf', async params => {
  const salt = new Uint8Array(16).fill(7);

  expect(await deriveKey('pässword', salt, params)).toEqual(
    await nodeDeriveKey('pässword', salt, params),
  );
});
