import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {gcm} from '@noble/ciphers/aes.js';
import {bytesToUtf8, concatBytes, utf8ToBytes} from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import {MAX_ACCOUNT_COUNT} from '../accounts/account';
import type {VaultSnapshot} from '../accounts/vaultSnapshot';
import {ALGORITHMS, DIGIT_COUNTS, PERIODS} from '../otp/totp';
import type {GetRandomBytes} from '../services/crypto';

const SCHEMA_VERSION = 1;
const NONCE_BYTE_COUNT = 12;

/** JSON writes `Infinity` as `null`, which would not load. */
const FiniteNumberSchema = v.pipe(v.number(), v.finite());

const VaultVersionSchema = v.object({vaultId: v.string(), revision: FiniteNumberSchema});

/** Checks the shape only: stricter input rules in a later release must not lock out old vaults. */
const StoredAccountSchema = v.object({
  id: v.string(),
  issuer: v.string(),
  label: v.string(),
  secret: v.string(),
  algorithm: v.picklist(ALGORITHMS),
  digits: v.picklist(DIGIT_COUNTS),
  period: v.picklist(PERIODS),
  pinned: v.boolean(),
  sortIndex: FiniteNumberSchema,
  createdAt: v.string(),
  updatedAt: v.string(),
});

const StoredSnapshotSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  ...VaultVersionSchema.entries,
  replaces: v.optional(VaultVersionSchema),
  accounts: v.pipe(v.array(StoredAccountSchema), v.maxLength(MAX_ACCOUNT_COUNT)),
});

const UnknownVersionSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.notValue(SCHEMA_VERSION)),
});

export type DecodeResult =
  | {status: 'decoded'; snapshot: VaultSnapshot}
  /** The value is corrupt, or was encrypted with another key or for another revision. */
  | {status: 'not_authentic'}
  | {status: 'unknown_schema'}
  /** The value is authentic, but its plaintext is not a snapshot. */
  | {status: 'malformed'};

/** The associated data binds a value to the revision in its item's name. */
function createCipher(key: Uint8Array, nonce: Uint8Array, revision: number) {
  return gcm(key, nonce, utf8ToBytes(String(revision)));
}

/** Returns the keystore value for `snapshot`. Throws if `decodeSnapshot` would reject it. */
export function encodeSnapshot(
  snapshot: VaultSnapshot,
  key: Uint8Array,
  getRandomBytes: GetRandomBytes,
): string {
  const parsed = v.safeParse(StoredSnapshotSchema, {
    ...snapshot,
    schemaVersion: SCHEMA_VERSION,
    accounts: snapshot.accounts.map(account => ({
      ...account,
      secret: toBase64(account.secret),
    })),
  });
  if (!parsed.success) {
    // valibot's own error holds its input, which contains the secrets.
    throw new Error(`snapshot does not match schemaVersion ${SCHEMA_VERSION}`);
  }
  const nonce = getRandomBytes(NONCE_BYTE_COUNT);
  const plaintext = utf8ToBytes(JSON.stringify(parsed.output));
  const ciphertext = createCipher(key, nonce, snapshot.revision).encrypt(plaintext);
  return toBase64(concatBytes(nonce, ciphertext));
}

function decryptValue(value: string, key: Uint8Array, revision: number): Uint8Array | null {
  try {
    const bytes = fromBase64(value);
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    return createCipher(key, nonce, revision).decrypt(bytes.subarray(NONCE_BYTE_COUNT));
  } catch {
    return null;
  }
}

function parsePlaintext(plaintext: Uint8Array): DecodeResult {
  try {
    const json: unknown = JSON.parse(bytesToUtf8(plaintext));
    if (v.is(UnknownVersionSchema, json)) {
      return {status: 'unknown_schema'};
    }
    const {schemaVersion, accounts, ...fields} = v.parse(StoredSnapshotSchema, json);
    const decodedAccounts = accounts.map(account => ({
      ...account,
      secret: fromBase64(account.secret),
    }));
    return {status: 'decoded', snapshot: {...fields, accounts: decodedAccounts}};
  } catch {
    return {status: 'malformed'};
  }
}

/** Decodes the keystore value stored for `revision`. Never throws. */
export function decodeSnapshot(value: string, key: Uint8Array, revision: number): DecodeResult {
  const plaintext = decryptValue(value, key, revision);
  return plaintext === null ? {status: 'not_authentic'} : parsePlaintext(plaintext);
}
