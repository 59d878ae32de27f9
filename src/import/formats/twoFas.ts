import * as v from 'valibot';
import {
  decryptGcm,
  decryptWithPassword,
  GCM_NONCE_BYTE_COUNT,
  GCM_TAG_BYTE_COUNT,
} from '../decryption';
import type {DecryptionOptions} from '../decryption';
import {assertKnownVersion, hasKeys, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import {
  Base64Schema,
  ItemsSchema,
  NameSchema,
  ParameterSchema,
  parseJsonBytes,
  PositionSchema,
  SecretSchema,
} from '../schemas';
import {splitAccountName} from '../splitAccountName';

const MAX_SCHEMA_VERSION = 4;
const PBKDF2_ITERATION_COUNT = 10_000;

const FileSchema = v.object({services: v.unknown(), servicesEncrypted: v.nullish(v.string(), '')});

/** Ciphertext with its tag, salt and nonce. */
const EncryptedPartsSchema = v.tuple([
  v.pipe(Base64Schema, v.minLength(GCM_TAG_BYTE_COUNT)),
  Base64Schema,
  v.pipe(Base64Schema, v.length(GCM_NONCE_BYTE_COUNT)),
]);

const ServiceSchema = v.object({
  name: NameSchema,
  secret: SecretSchema,
  order: v.fallback(v.object({position: PositionSchema}), {position: undefined}),
  otp: v.nullish(
    v.object({
      issuer: NameSchema,
      account: NameSchema,
      label: NameSchema,
      tokenType: ParameterSchema,
      algorithm: ParameterSchema,
      digits: ParameterSchema,
      period: ParameterSchema,
    }),
    {issuer: '', account: '', label: ''},
  ),
});

async function decryptServices(text: string, options: DecryptionOptions): Promise<unknown> {
  const [sealed, salt, nonce] = v.parse(EncryptedPartsSchema, text.split(':', 3));
  const plaintext = await decryptWithPassword(
    [
      {
        salt,
        kdfParams: {kdf: 'pbkdf2-sha256', iterations: PBKDF2_ITERATION_COUNT},
        decrypt: key => decryptGcm(key, nonce, sealed),
      },
    ],
    options,
  );
  return parseJsonBytes(plaintext);
}

export const twoFasJson: JsonFormat = {
  matches: json => hasKeys(json, 'schemaVersion', 'services'),
  async read(json, options) {
    assertKnownVersion(json, MAX_SCHEMA_VERSION, 'schemaVersion');
    const {services, servicesEncrypted} = v.parse(FileSchema, json);
    const items = servicesEncrypted ? await decryptServices(servicesEncrypted, options) : services;
    return readItems(v.parse(ItemsSchema, items), ServiceSchema, ({name, secret, order, otp}) => ({
      type: otp.tokenType || 'totp',
      issuer: name || otp.issuer,
      label: otp.account || splitAccountName(otp.label, otp.issuer).label,
      secret,
      algorithm: otp.algorithm,
      digits: otp.digits,
      period: otp.period,
      position: order.position,
    }));
  },
};
