import {bytesToUtf8} from '@noble/ciphers/utils.js';
import {base64nopad} from '@scure/base';
import {createRejectedInput} from './importEntry';
import type {EntryInput} from './importEntry';
import {MAX_BATCH_SIZE} from './limits';
import {decodeProtobuf} from './protobuf';
import type {ProtobufMessage} from './protobuf';
import {splitAccountName} from './splitAccountName';
import {parseQuery} from './uri';
import type {Uri} from './uri';

/** The position of one QR code in a Google Authenticator export. */
export type MigrationBatch = {
  /** Shared by the codes of one export. Version 2 exports have none. */
  id: number | undefined;
  /** Zero-based, less than `size`. */
  index: number;
  /** 1 to `MAX_BATCH_SIZE`. */
  size: number;
};

export const MIGRATION_SCHEME = 'otpauth-migration';

const PAYLOAD_FIELDS = {entries: 1, batchSize: 3, batchIndex: 4, batchId: 5};
const ENTRY_FIELDS = {secret: 1, name: 2, issuer: 3, algorithm: 4, digits: 5, type: 6};

// Indexed by enum value. Zero is "unspecified".
const ALGORITHMS = ['SHA1', 'SHA1', 'SHA256', 'SHA512', 'MD5'];
const DIGIT_COUNTS = ['6', '6', '8'];
const TYPES = ['totp', 'hotp', 'totp'];

/** Accepts both Base64 alphabets, with or without padding. A space was a `+` in the query. */
function decodeData(data: string): Uint8Array {
  return base64nopad.decode(data.replace(/[ -]/g, '+').replaceAll('_', '/').replaceAll('=', ''));
}

function readEntry(bytes: Uint8Array): EntryInput {
  try {
    const entry = decodeProtobuf(bytes);
    const getBytes = (fieldNumber: number) => entry.getBytes(fieldNumber) ?? new Uint8Array();
    const getEnumName = (fieldNumber: number, names: string[]) =>
      names[entry.getInteger(fieldNumber) ?? 0] ?? 'unknown';
    return {
      ...splitAccountName(
        bytesToUtf8(getBytes(ENTRY_FIELDS.name)),
        bytesToUtf8(getBytes(ENTRY_FIELDS.issuer)),
      ),
      // A copy, because a view would retain every other secret of the payload.
      secret: getBytes(ENTRY_FIELDS.secret).slice(),
      type: getEnumName(ENTRY_FIELDS.type, TYPES),
      algorithm: getEnumName(ENTRY_FIELDS.algorithm, ALGORITHMS),
      digits: getEnumName(ENTRY_FIELDS.digits, DIGIT_COUNTS),
    };
  } catch {
    return createRejectedInput('malformed_payload');
  }
}

function readBatch(payload: ProtobufMessage): MigrationBatch | undefined {
  const size = payload.getInteger(PAYLOAD_FIELDS.batchSize) ?? 0;
  const index = payload.getInteger(PAYLOAD_FIELDS.batchIndex) ?? 0;
  const isConsistent = index >= 0 && index < size && size <= MAX_BATCH_SIZE;
  return isConsistent ? {id: payload.getInteger(PAYLOAD_FIELDS.batchId), index, size} : undefined;
}

/** Reads one QR code of a Google Authenticator export. The result has at least one input. */
export function readMigrationUri(uri: Uri): {inputs: EntryInput[]; batch?: MigrationBatch} {
  const malformedResult = {inputs: [createRejectedInput('malformed_payload')]};
  try {
    const payload = decodeProtobuf(decodeData(parseQuery(uri.queryText).get('data')?.[0] ?? ''));
    const inputs = payload.getRepeatedBytes(PAYLOAD_FIELDS.entries).map(readEntry);
    return inputs.length > 0 ? {inputs, batch: readBatch(payload)} : malformedResult;
  } catch {
    return malformedResult;
  }
}
