import {pbkdf2Sync, scryptSync} from 'node:crypto';
import {argon2id} from '@noble/hashes/argon2.js';

const KEY_BYTE_COUNT = 32;
const SCRYPT_MAX_MEMORY_BYTE_COUNT = 2 ** 31;

function deriveKeySync(password, salt, params) {
  switch (params.kdf) {
    case 'pbkdf2-sha256':
      return pbkdf2Sync(password, salt, params.iterations, KEY_BYTE_COUNT, 'sha256');
    case 'scrypt':
      return scryptSync(password, salt, KEY_BYTE_COUNT, {
        N: params.n,
        r: params.r,
        p: params.p,
        maxmem: SCRYPT_MAX_MEMORY_BYTE_COUNT,
      });
    case 'argon2id':
      // node:crypto has no Argon2 before Node 24.
      return argon2id(password, salt, {
        m: params.memoryKib,
        t: params.iterations,
        p: params.parallelism,
        dkLen: KEY_BYTE_COUNT,
      });
  }
}

/** A `DeriveKey` for Node. It uses no timer and no thread, so it also works under fake timers. */
export async function nodeDeriveKey(password, salt, params) {
  return new Uint8Array(deriveKeySync(password, salt, params));
}
