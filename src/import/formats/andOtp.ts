import * as v from 'valibot';
import type {AccountNames} from '../../accounts/account';
import {hasItemWithKeys, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import {ItemsSchema, NameSchema, ParameterSchema, SecretSchema, TypeSchema} from '../schemas';

const NAME_SEPARATOR = ' - ';
/** Iteration count, salt, nonce and tag. */
const MIN_ENCRYPTED_BYTE_COUNT = 4 + 12 + 12 + 16;
const MIN_ITERATION_COUNT = 100_000;
const MAX_ITERATION_COUNT = 1_000_000;

const ItemSchema = v.object({
  type: TypeSchema,
  issuer: v.optional(NameSchema),
  label: NameSchema,
  secret: SecretSchema,
  algorithm: ParameterSchema,
  digits: ParameterSchema,
  period: ParameterSchema,
});

/** Old files have no `issuer`, and their `label` is `Issuer - account` or only the account. */
function readNames(issuer: string | undefined, label: string): AccountNames {
  const issuerLength = label.indexOf(NAME_SEPARATOR);
  if (issuer !== undefined || issuerLength === -1) {
    return {issuer: issuer ?? '', label};
  }
  return {
    issuer: label.slice(0, issuerLength),
    label: label.slice(issuerLength + NAME_SEPARATOR.length),
  };
}

export const andOtpJson: JsonFormat = {
  matches: json => hasItemWithKeys(json, 'type', 'label', 'secret'),
  read: json =>
    readItems(v.parse(ItemsSchema, json), ItemSchema, ({issuer, label, ...item}) => ({
      ...item,
      ...readNames(issuer, label),
    })),
};

/** The file has no signature, but starts with a big-endian PBKDF2 iteration count. */
export function isEncryptedAndOtp(bytes: Uint8Array): boolean {
  if (bytes.length < MIN_ENCRYPTED_BYTE_COUNT) {
    return false;
  }
  const iterationCount = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
  return iterationCount >= MIN_ITERATION_COUNT && iterationCount <= MAX_ITERATION_COUNT;
}
