import {argon2, pbkdf2, scrypt} from 'react-native-quick-crypto';
import type {DeriveKey} from '../services/crypto';

const KEY_BYTE_COUNT = 32;

/** What OpenSSL allocates for scrypt. It refuses more than `maxmem`, which defaults to 32 MiB. */
function getScryptByteCount({n, r, p}: {n: number; r: number; p: number}): number {
  return 128 * r * (n + p + 2);
}

export const deriveKey: DeriveKey = (password, salt, params) =>
  new Promise((resolve, reject) => {
    function settle(error: Error | null, key?: Uint8Array): void {
      if (error === null && key !== undefined) {
        // A copy, because the library's Buffer subclass gives `slice` another meaning.
        resolve(new Uint8Array(key));
      } else {
        reject(error ?? new Error(`${params.kdf} returned no key.`));
      }
    }

    switch (params.kdf) {
      case 'pbkdf2-sha256':
        pbkdf2(password, salt, params.iterations, KEY_BYTE_COUNT, 'sha256', settle);
        break;
      case 'scrypt':
        scrypt(
          password,
          salt,
          KEY_BYTE_COUNT,
          {N: params.n, r: params.r, p: params.p, maxmem: getScryptByteCount(params)},
          settle,
        );
        break;
      case 'argon2id':
        argon2(
          'argon2id',
          {
            message: password,
            nonce: salt,
            tagLength: KEY_BYTE_COUNT,
            memory: params.memoryKib,
            passes: params.iterations,
            parallelism: params.parallelism,
          },
          settle,
        );
        break;
    }
  });
