import {gcm} from '@noble/ciphers/aes.js';
import {bytesToHex, equalBytes, utf8ToBytes} from '@noble/ciphers/utils.js';
import {base32nopad, base64} from '@scure/base';
import type {Account} from '../accounts/account';
import {createUuid} from '../accounts/uuid';
import {normalizeNames} from '../accounts/validateAccount';
import {GCM_NONCE_BYTE_COUNT, GCM_TAG_BYTE_COUNT} from '../import/decryption';
import {
  AEGIS_CONTENT_VERSION,
  AEGIS_FILE_VERSION,
  AEGIS_MASTER_KEY_BYTE_COUNT,
  AEGIS_PASSWORD_SLOT_TYPE,
} from '../import/formats/aegis';
import type {ImportEntry} from '../import/importEntry';
import {parseExportFile} from '../import/parseExportFile';
import type {DeriveKey, GetRandomBytes} from '../services/crypto';

export type BackupServices = {deriveKey: DeriveKey; getRandomBytes: GetRandomBytes};

const SCRYPT_PARAMS = {n: 32_768, r: 8, p: 3};
const SALT_BYTE_COUNT = 32;

function createAegisEntry(account: Account) {
  return {
    type: 'totp',
    uuid: account.id,
    name: account.label,
    issuer: account.issuer,
    note: '',
    favorite: account.pinned,
    icon: null,
    info: {
      secret: base32nopad.encode(account.secret),
      algo: account.algorithm,
      digits: account.digits,
      period: account.period,
    },
    groups: [],
  };
}

/** Aegis stores the tag with the nonce, apart from the ciphertext. */
function encryptGcm(key: Uint8Array, plaintext: Uint8Array, getRandomBytes: GetRandomBytes) {
  const nonce = getRandomBytes(GCM_NONCE_BYTE_COUNT);
  const sealed = gcm(key, nonce).encrypt(plaintext);
  return {
    ciphertext: sealed.subarray(0, -GCM_TAG_BYTE_COUNT),
    params: {nonce: bytesToHex(nonce), tag: bytesToHex(sealed.subarray(-GCM_TAG_BYTE_COUNT))},
  };
}

async function createPasswordSlot(
  masterKey: Uint8Array,
  password: string,
  {deriveKey, getRandomBytes}: BackupServices,
) {
  const salt = getRandomBytes(SALT_BYTE_COUNT);
  // Aegis uses the password as typed, and keyboards usually produce composed accents.
  const key = await deriveKey(password.normalize('NFC'), salt, {kdf: 'scrypt', ...SCRYPT_PARAMS});
  const {ciphertext, params} = encryptGcm(key, masterKey, getRandomBytes);
  return {
    type: AEGIS_PASSWORD_SLOT_TYPE,
    uuid: createUuid(getRandomBytes),
    key: bytesToHex(ciphertext),
    key_params: params,
    ...SCRYPT_PARAMS,
    salt: bytesToHex(salt),
    // Tells Aegis that the slot is free of an old defect in its password encoding.
    repaired: true,
    is_backup: false,
  };
}

function matchesAccount(entry: ImportEntry | undefined, account: Account): boolean {
  const {issuer, label} = normalizeNames(account);
  return (
    entry?.status === 'valid' &&
    entry.issuer === issuer &&
    entry.label === label &&
    equalBytes(entry.secret, account.secret) &&
    entry.algorithm === account.algorithm &&
    entry.digits === account.digits &&
    entry.period === account.period &&
    (entry.pinned ?? false) === account.pinned
  );
}

/**
 * Returns `accounts`, in the given order, as an encrypted Aegis vault (docs/backup-format.md).
 * Rejects unless the file restores every account, and so also if `accounts` or `password` is empty.
 */
export async function createBackupFile(
  accounts: readonly Account[],
  password: string,
  services: BackupServices,
): Promise<Uint8Array> {
  const {deriveKey, getRandomBytes} = services;
  const content = {
    version: AEGIS_CONTENT_VERSION,
    entries: accounts.map(createAegisEntry),
    groups: [],
  };
  const masterKey = getRandomBytes(AEGIS_MASTER_KEY_BYTE_COUNT);
  const slot = await createPasswordSlot(masterKey, password, services);
  const {ciphertext, params} = encryptGcm(
    masterKey,
    utf8ToBytes(JSON.stringify(content)),
    getRandomBytes,
  );
  const file = {
    version: AEGIS_FILE_VERSION,
    header: {slots: [slot], params},
    db: base64.encode(ciphertext),
  };
  const bytes = utf8ToBytes(JSON.stringify(file, null, 2));

  // The same path as a restore, including a second key derivation.
  const entries = await parseExportFile(bytes, {password, deriveKey});
  const mismatchIndex = accounts.findIndex(
    (account, index) => !matchesAccount(entries[index], account),
  );
  if (mismatchIndex !== -1) {
    throw new Error(`The backup does not restore the account at index ${mismatchIndex}`);
  }
  return bytes;
}
