import {utf8ToBytes} from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import type {KdfParams} from '../../services/crypto';
import {decryptGcm, decryptWithPassword, splitGcmNonce} from '../decryption';
import {assertKnownVersion, hasItemWithKeys, hasKeys, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import {createRejectedInput} from '../importEntry';
import type {EntryInput} from '../importEntry';
import {addFallbackNames, readOtpField} from '../otpField';
import {
  Base64Schema,
  ItemsSchema,
  NameSchema,
  parseJsonBytes,
  SecretSchema,
  TypeSchema,
} from '../schemas';

const MAX_VERSION = 1;
const SALT_BYTE_COUNT = 16;
const KDF_PARAMS: KdfParams = {kdf: 'argon2id', memoryKib: 19_456, iterations: 2, parallelism: 1};
const ASSOCIATED_DATA = 'proton.authenticator.export.v1';

const PlainFileSchema = v.object({version: v.unknown(), entries: ItemsSchema});

const EncryptedFileSchema = v.object({
  salt: v.pipe(Base64Schema, v.length(SALT_BYTE_COUNT)),
  content: Base64Schema,
});

const EntrySchema = v.object({
  content: v.object({entry_type: TypeSchema, uri: SecretSchema, name: NameSchema}),
});

function readPlainFile(json: unknown): EntryInput[] {
  assertKnownVersion(json, MAX_VERSION);
  return readItems(v.parse(PlainFileSchema, json).entries, EntrySchema, ({content}) => {
    const names = {issuer: '', label: content.name};
    return content.entry_type.toLowerCase() === 'totp'
      ? addFallbackNames(readOtpField(content.uri), names)
      : createRejectedInput('unsupported_type', names);
  });
}

export const protonJson: JsonFormat = {
  // Other apps use these two keys as well, so the items must match too.
  matches: json =>
    v.is(PlainFileSchema, json) &&
    (json.entries.length === 0 || hasItemWithKeys(json.entries, 'content')),
  read: readPlainFile,
};

export const encryptedProtonJson: JsonFormat = {
  matches: json => hasKeys(json, 'version', 'salt', 'content'),
  async read(json, options) {
    assertKnownVersion(json, MAX_VERSION);
    const {salt, content} = v.parse(EncryptedFileSchema, json);
    const {nonce, sealed} = splitGcmNonce(content);
    const decrypt = (key: Uint8Array) =>
      decryptGcm(key, nonce, sealed, utf8ToBytes(ASSOCIATED_DATA));
    const plaintext = await decryptWithPassword([{salt, kdfParams: KDF_PARAMS, decrypt}], options);
    return readPlainFile(parseJsonBytes(plaintext));
  },
};
