import {gcm} from '@noble/ciphers/aes.js';
import type {DeriveKey, KdfParams} from '../services/crypto';
import {ExportFileError} from './exportFileError';
import {
  MAX_ARGON2_WORK_KIB,
  MAX_KDF_MEMORY_KIB,
  MAX_KDF_PARALLELISM,
  MAX_PBKDF2_ITERATION_COUNT,
} from './limits';

export type DecryptionOptions = {password?: string; deriveKey: DeriveKey};

/** One way to open a file with a password. */
export type PasswordSlot = {
  salt: Uint8Array;
  kdfParams: KdfParams;
  /** Returns `undefined` if `key` fails authentication. */
  decrypt: (key: Uint8Array) => Uint8Array | undefined;
};

export const GCM_NONCE_BYTE_COUNT = 12;
export const GCM_TAG_BYTE_COUNT = 16;
const SCRYPT_BLOCK_KIB = 128 / 1024;
/** RFC 9106, section 3.1. */
const MIN_ARGON2_LANE_KIB = 8;

function isWithinLimits(params: KdfParams): boolean {
  switch (params.kdf) {
    case 'pbkdf2-sha256':
      return params.iterations <= MAX_PBKDF2_ITERATION_COUNT;
    case 'scrypt':
      return (
        SCRYPT_BLOCK_KIB * params.r * Math.max(params.n, params.p) <= MAX_KDF_MEMORY_KIB &&
        params.p <= MAX_KDF_PARALLELISM
      );
    case 'argon2id':
      return (
        params.memoryKib <= MAX_KDF_MEMORY_KIB &&
        params.parallelism <= MAX_KDF_PARALLELISM &&
        params.memoryKib * params.iterations <= MAX_ARGON2_WORK_KIB
      );
  }
}

/** Checks the constraints that go beyond "positive integer", which the schemas enforce. */
function isValid(params: KdfParams): boolean {
  switch (params.kdf) {
    case 'pbkdf2-sha256':
      return true;
    case 'scrypt':
      return params.n > 1 && (params.n & (params.n - 1)) === 0;
    case 'argon2id':
      return params.memoryKib >= MIN_ARGON2_LANE_KIB * params.parallelism;
  }
}

/** Keyboards differ in whether they compose accents, and no exporter normalizes its password. */
function listPasswordForms(password: string): string[] {
  return Array.from(new Set([password, password.normalize('NFC'), password.normalize('NFD')]));
}

/**
 * Returns the plaintext of the first slot that the password opens. Unusable parameters are
 * reported before `password_required`, so that no password is requested for such a file.
 */
export async function decryptWithPassword(
  slots: readonly PasswordSlot[],
  {password, deriveKey}: DecryptionOptions,
): Promise<Uint8Array> {
  for (const {kdfParams} of slots) {
    if (!isWithinLimits(kdfParams)) throw new ExportFileError('kdf_limit_exceeded');
    if (!isValid(kdfParams)) throw new ExportFileError('damaged_file');
  }
  if (password === undefined || password === '') {
    throw new ExportFileError('password_required');
  }

  for (const passwordForm of listPasswordForms(password)) {
    for (const {salt, kdfParams, decrypt} of slots) {
      let key: Uint8Array;
      try {
        key = await deriveKey(passwordForm, salt, kdfParams);
      } catch {
        throw new ExportFileError('key_derivation_failed');
      }
      const plaintext = decrypt(key);
      if (plaintext !== undefined) {
        return plaintext;
      }
    }
  }
  throw new ExportFileError('wrong_password');
}

/** Decrypts `sealed`, which is the ciphertext and then the tag. `undefined` means a wrong tag. */
export function decryptGcm(
  key: Uint8Array,
  nonce: Uint8Array,
  sealed: Uint8Array,
  associatedData?: Uint8Array,
): Uint8Array | undefined {
  try {
    return gcm(key, nonce, associatedData).decrypt(sealed);
  } catch {
    return undefined;
  }
}

/** Splits nonce, ciphertext and tag into the `nonce` and `sealed` of `decryptGcm`. */
export function splitGcmNonce(bytes: Uint8Array): {nonce: Uint8Array; sealed: Uint8Array} {
  if (bytes.length < GCM_NONCE_BYTE_COUNT + GCM_TAG_BYTE_COUNT) {
    throw new ExportFileError('damaged_file');
  }
  return {
    nonce: bytes.subarray(0, GCM_NONCE_BYTE_COUNT),
    sealed: bytes.subarray(GCM_NONCE_BYTE_COUNT),
  };
}
