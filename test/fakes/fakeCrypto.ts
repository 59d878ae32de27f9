import {argon2idAsync} from '@noble/hashes/argon2.js';
import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {scryptAsync} from '@noble/hashes/scrypt.js';
import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';
import type {DeriveKey, GetRandomBytes} from '../../src/services/crypto';

const KEY_BYTE_COUNT = 32;

/** The real algorithms in JavaScript: the same keys as on the phone, derived more slowly. */
export const deriveKey: DeriveKey = (password, salt, params) => {
  const dkLen = KEY_BYTE_COUNT;
  switch (params.kdf) {
    case 'pbkdf2-sha256':
      return pbkdf2Async(sha256, password, salt, {c: params.iterations, dkLen});
    case 'scrypt':
      return scryptAsync(password, salt, {N: params.n, r: params.r, p: params.p, dkLen});
    case 'argon2id':
      return argon2idAsync(password, salt, {
        m: params.memoryKib,
        t: params.iterations,
        p: params.parallelism,
        dkLen,
      });
  }
};

export const getRandomBytes: GetRandomBytes = byteCount => randomBytes(byteCount);
