import {bytesToUtf8} from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import type {KdfParams} from '../../services/crypto';
import {decryptGcm, decryptWithPassword, splitGcmNonce} from '../decryption';
import type {DecryptionOptions} from '../decryption';
import {ExportFileError} from '../exportFileError';
import {hasKeys, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import type {EntryInput} from '../importEntry';
import {
  ItemsSchema,
  NameSchema,
  ParameterSchema,
  parseJsonBytes,
  PositionSchema,
  SecretSchema,
  TypeSchema,
} from '../schemas';

const SIGNATURE = 'AUTHENTICATORPRO';
const LEGACY_SIGNATURE = 'AuthenticatorPro';
const SALT_BYTE_COUNT = 16;
const KDF_PARAMS: KdfParams = {kdf: 'argon2id', memoryKib: 65_536, iterations: 3, parallelism: 4};

// Indexed by enum value.
const TYPES = ['unknown', 'hotp', 'totp'];
const ALGORITHMS = ['SHA1', 'SHA256', 'SHA512'];

const AuthenticatorSchema = v.object({
  Type: TypeSchema,
  Issuer: NameSchema,
  Username: NameSchema,
  Secret: SecretSchema,
  Algorithm: ParameterSchema,
  Digits: ParameterSchema,
  Period: ParameterSchema,
  Ranking: PositionSchema,
});

function readPlainFile(json: unknown): EntryInput[] {
  const {Authenticators: items} = v.parse(v.object({Authenticators: ItemsSchema}), json);
  return readItems(items, AuthenticatorSchema, item => ({
    type: TYPES[Number(item.Type)] ?? 'unknown',
    issuer: item.Issuer,
    label: item.Username,
    secret: item.Secret,
    algorithm: ALGORITHMS[Number(item.Algorithm)] ?? 'unknown',
    digits: item.Digits,
    period: item.Period,
    position: item.Ranking,
  }));
}

export const stratumJson: JsonFormat = {
  matches: json => hasKeys(json, 'Authenticators'),
  read: readPlainFile,
};

function readSignature(bytes: Uint8Array): string {
  return bytesToUtf8(bytes.subarray(0, SIGNATURE.length));
}

export function isEncryptedStratum(bytes: Uint8Array): boolean {
  return [SIGNATURE, LEGACY_SIGNATURE].includes(readSignature(bytes));
}

export async function readEncryptedStratum(
  bytes: Uint8Array,
  options: DecryptionOptions,
): Promise<EntryInput[]> {
  if (readSignature(bytes) === LEGACY_SIGNATURE) {
    throw new ExportFileError('unsupported_variant', 'stratum_legacy');
  }
  const saltEndOffset = SIGNATURE.length + SALT_BYTE_COUNT;
  const salt = bytes.slice(SIGNATURE.length, saltEndOffset);
  const {nonce, sealed} = splitGcmNonce(bytes.subarray(saltEndOffset));
  const decrypt = (key: Uint8Array) => decryptGcm(key, nonce, sealed);
  const plaintext = await decryptWithPassword([{salt, kdfParams: KDF_PARAMS, decrypt}], options);
  return readPlainFile(parseJsonBytes(plaintext));
}
