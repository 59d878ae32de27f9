import {concatBytes} from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import {
  decryptGcm,
  decryptWithPassword,
  GCM_NONCE_BYTE_COUNT,
  GCM_TAG_BYTE_COUNT,
} from '../decryption';
import type {DecryptionOptions, PasswordSlot} from '../decryption';
import {ExportFileError} from '../exportFileError';
import {assertKnownVersion, hasKeys, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import type {EntryInput} from '../importEntry';
import {MAX_PASSWORD_SLOT_COUNT} from '../limits';
import {
  Base64Schema,
  createArraySchema,
  FlagSchema,
  HexSchema,
  ItemsSchema,
  NameSchema,
  ParameterSchema,
  parseJsonBytes,
  PositiveIntegerSchema,
  SecretSchema,
  TypeSchema,
} from '../schemas';

export const AEGIS_FILE_VERSION = 1;
export const AEGIS_CONTENT_VERSION = 3;
export const AEGIS_PASSWORD_SLOT_TYPE = 1;
export const AEGIS_MASTER_KEY_BYTE_COUNT = 32;

const GcmParamsSchema = v.object({
  nonce: v.pipe(HexSchema, v.length(GCM_NONCE_BYTE_COUNT)),
  tag: v.pipe(HexSchema, v.length(GCM_TAG_BYTE_COUNT)),
});

const SlotSchema = v.object({
  key: v.pipe(HexSchema, v.length(AEGIS_MASTER_KEY_BYTE_COUNT)),
  key_params: GcmParamsSchema,
  salt: HexSchema,
  n: PositiveIntegerSchema,
  r: PositiveIntegerSchema,
  p: PositiveIntegerSchema,
});

const EncryptedFileSchema = v.object({
  header: v.object({
    slots: createArraySchema(v.looseObject({type: v.number()})),
    params: GcmParamsSchema,
  }),
  db: Base64Schema,
});

const EntrySchema = v.object({
  type: TypeSchema,
  issuer: NameSchema,
  name: NameSchema,
  favorite: FlagSchema,
  info: v.nullish(
    v.object({
      secret: SecretSchema,
      algo: ParameterSchema,
      digits: ParameterSchema,
      period: ParameterSchema,
    }),
    {secret: ''},
  ),
});

function readSlot(json: unknown): PasswordSlot {
  const {key: wrappedKey, key_params: params, salt, n, r, p} = v.parse(SlotSchema, json);
  return {
    salt,
    kdfParams: {kdf: 'scrypt', n, r, p},
    decrypt: key => decryptGcm(key, params.nonce, concatBytes(wrappedKey, params.tag)),
  };
}

async function decryptContent(json: unknown, options: DecryptionOptions): Promise<unknown> {
  const {header, db} = v.parse(EncryptedFileSchema, json);
  const slots = header.slots.filter(slot => slot.type === AEGIS_PASSWORD_SLOT_TYPE);
  if (slots.length === 0) throw new ExportFileError('damaged_file');
  if (slots.length > MAX_PASSWORD_SLOT_COUNT) throw new ExportFileError('kdf_limit_exceeded');

  const masterKey = await decryptWithPassword(slots.map(readSlot), options);
  const content = decryptGcm(masterKey, header.params.nonce, concatBytes(db, header.params.tag));
  if (content === undefined) throw new ExportFileError('damaged_file');
  return parseJsonBytes(content);
}

function readContent(content: unknown): EntryInput[] {
  assertKnownVersion(content, AEGIS_CONTENT_VERSION);
  const {entries} = v.parse(v.object({entries: ItemsSchema}), content);
  return readItems(entries, EntrySchema, ({type, issuer, name, favorite, info}) => ({
    type,
    issuer,
    label: name,
    secret: info.secret,
    algorithm: info.algo,
    digits: info.digits,
    period: info.period,
    pinned: favorite,
  }));
}

/** Plain and encrypted Aegis vaults, and so this app's own backups. */
export const aegisJson: JsonFormat = {
  matches: json => hasKeys(json, 'header', 'db'),
  async read(json, options) {
    assertKnownVersion(json, AEGIS_FILE_VERSION);
    const {db} = v.parse(v.object({db: v.unknown()}), json);
    return readContent(typeof db === 'string' ? await decryptContent(json, options) : db);
  },
};
