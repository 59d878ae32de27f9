import {cbc} from '@noble/ciphers/aes.js';
import {concatBytes, equalBytes, utf8ToBytes} from '@noble/ciphers/utils.js';
import {expand} from '@noble/hashes/hkdf.js';
import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import * as v from 'valibot';
import {decryptWithPassword} from '../decryption';
import type {PasswordSlot} from '../decryption';
import {ExportFileError} from '../exportFileError';
import {assertKnownVersion, hasKeys} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import {Base64Schema, parseJsonBytes, PositiveIntegerSchema} from '../schemas';
import {readBitwardenItems} from './bitwarden';

const PBKDF2_KDF_TYPE = 0;
const ARGON2ID_KDF_TYPE = 1;
const CIPHER_STRING_PREFIX = '2.';
const IV_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
const MAC_BYTE_COUNT = 32;

/** IV, ciphertext and MAC. */
const CipherStringSchema = v.pipe(
  v.string(),
  v.startsWith(CIPHER_STRING_PREFIX),
  v.transform(text => text.slice(CIPHER_STRING_PREFIX.length).split('|', 3)),
  v.tuple([
    v.pipe(Base64Schema, v.length(IV_BYTE_COUNT)),
    Base64Schema,
    v.pipe(Base64Schema, v.length(MAC_BYTE_COUNT)),
  ]),
);

const FileSchema = v.object({
  data: CipherStringSchema,
  encKeyValidation_DO_NOT_EDIT: CipherStringSchema,
});

const KdfSchema = v.variant('kdfType', [
  v.object({
    kdfType: v.literal(PBKDF2_KDF_TYPE),
    salt: v.string(),
    kdfIterations: PositiveIntegerSchema,
  }),
  v.object({
    kdfType: v.literal(ARGON2ID_KDF_TYPE),
    salt: v.string(),
    kdfIterations: PositiveIntegerSchema,
    kdfMemory: PositiveIntegerSchema,
    kdfParallelism: PositiveIntegerSchema,
  }),
]);

function readKdf(json: unknown): Omit<PasswordSlot, 'decrypt'> {
  assertKnownVersion(json, ARGON2ID_KDF_TYPE, 'kdfType');
  const kdf = v.parse(KdfSchema, json);
  // The salt looks like Base64 but is used as text.
  const salt = utf8ToBytes(kdf.salt);
  if (kdf.kdfType === PBKDF2_KDF_TYPE) {
    return {salt, kdfParams: {kdf: 'pbkdf2-sha256', iterations: kdf.kdfIterations}};
  }
  return {
    salt: sha256(salt),
    kdfParams: {
      kdf: 'argon2id',
      memoryKib: kdf.kdfMemory * 1024,
      iterations: kdf.kdfIterations,
      parallelism: kdf.kdfParallelism,
    },
  };
}

function decryptCipherString(
  key: Uint8Array,
  [iv, ciphertext, mac]: v.InferOutput<typeof CipherStringSchema>,
): Uint8Array | undefined {
  const expandKey = (info: string) => expand(sha256, key, utf8ToBytes(info), KEY_BYTE_COUNT);
  const expectedMac = hmac(sha256, expandKey('mac'), concatBytes(iv, ciphertext));
  return equalBytes(expectedMac, mac) ? cbc(expandKey('enc'), iv).decrypt(ciphertext) : undefined;
}

export const encryptedBitwardenJson: JsonFormat = {
  matches: json =>
    v.is(v.object({encrypted: v.literal(true)}), json) &&
    (hasKeys(json, 'encKeyValidation_DO_NOT_EDIT') || hasKeys(json, 'items')),
  async read(json, options) {
    if (!v.is(v.object({passwordProtected: v.literal(true)}), json)) {
      throw new ExportFileError('unsupported_variant', 'bitwarden_account_restricted');
    }
    const kdf = readKdf(json);
    const {data, encKeyValidation_DO_NOT_EDIT: keyValidation} = v.parse(FileSchema, json);

    function decrypt(key: Uint8Array): Uint8Array | undefined {
      const plaintext = decryptCipherString(key, data);
      if (plaintext === undefined && decryptCipherString(key, keyValidation) !== undefined) {
        throw new ExportFileError('damaged_file');
      }
      return plaintext;
    }

    return readBitwardenItems(
      parseJsonBytes(await decryptWithPassword([{...kdf, decrypt}], options)),
    );
  },
};
