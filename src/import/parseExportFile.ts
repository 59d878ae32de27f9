import {bytesToUtf8} from '@noble/ciphers/utils.js';
import {utf8} from '@scure/base';
import {readCsv} from './csv';
import type {DecryptionOptions} from './decryption';
import {ExportFileError} from './exportFileError';
import {aegisJson} from './formats/aegis';
import {andOtpJson, isEncryptedAndOtp} from './formats/andOtp';
import {applePasswordsCsv} from './formats/applePasswords';
import {bitwardenAuthenticatorCsv, bitwardenCsv, bitwardenJson} from './formats/bitwarden';
import {encryptedBitwardenJson} from './formats/bitwardenEncrypted';
import {enteJson} from './formats/ente';
import {freeOtpPlusJson} from './formats/freeOtpPlus';
import {keePassXcCsv} from './formats/keePassXc';
import {lastPassJson} from './formats/lastPass';
import {onePasswordCsv} from './formats/onePassword';
import {encryptedProtonJson, protonJson} from './formats/proton';
import {raivoJson} from './formats/raivo';
import {isEncryptedStratum, readEncryptedStratum, stratumJson} from './formats/stratum';
import {twoFasJson} from './formats/twoFas';
import {isUriList, readUriList} from './formats/uriList';
import {createEntry} from './importEntry';
import type {EntryInput, ImportEntry} from './importEntry';
import {MAX_FILE_BYTE_COUNT, MAX_JSON_CONTAINER_COUNT, MAX_LINE_COUNT} from './limits';

const JSON_FORMATS = [
  aegisJson,
  twoFasJson,
  enteJson,
  protonJson,
  encryptedProtonJson,
  bitwardenJson,
  encryptedBitwardenJson,
  stratumJson,
  lastPassJson,
  freeOtpPlusJson,
  raivoJson,
  andOtpJson,
];
/** The first match wins, so a format precedes any whose columns it includes. */
const CSV_FORMATS = [
  bitwardenCsv,
  bitwardenAuthenticatorCsv,
  onePasswordCsv,
  applePasswordsCsv,
  keePassXcCsv,
];

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const UTF16_BYTE_ORDER_MARKS = [
  [0xff, 0xfe],
  [0xfe, 0xff],
];
/** The start of an object with a key, or of an array of objects. */
const JSON_START = /^(?:\{\s*"|\[\s*\{)/;
/** Any sequence of line breaks other than a single LF. */
const IRREGULAR_LINE_BREAKS = /[\r\n]{2,}|\r/g;
const EMPTY_CONTENT = /^(?:\[\s*\])?$/;

function startsWith(bytes: Uint8Array, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Throws if any one of `separators` splits `text` into more than `maxPartCount` parts. */
function assertPartCount(text: string, separators: string[], maxPartCount: number): void {
  if (separators.some(separator => text.split(separator, maxPartCount + 1).length > maxPartCount)) {
    throw new ExportFileError('file_too_large');
  }
}

async function readText(text: string, options: DecryptionOptions): Promise<EntryInput[]> {
  const trimmedText = text.trim();
  if (EMPTY_CONTENT.test(trimmedText)) {
    return [];
  }

  assertPartCount(text, ['{', '['], MAX_JSON_CONTAINER_COUNT);
  const json = parseJson(trimmedText);
  const jsonFormat = JSON_FORMATS.find(format => format.matches(json));
  if (jsonFormat !== undefined) {
    return jsonFormat.read(json, options);
  }
  if (JSON_START.test(trimmedText)) {
    throw new ExportFileError(json === undefined ? 'damaged_file' : 'unknown_format');
  }

  assertPartCount(text, ['\n', '\r'], MAX_LINE_COUNT);
  const lines = text.replace(IRREGULAR_LINE_BREAKS, '\n');
  const inputs = readCsv(lines, CSV_FORMATS) ?? (isUriList(lines) ? readUriList(lines) : undefined);
  if (inputs === undefined) {
    throw new ExportFileError('unknown_format');
  }
  return inputs;
}

function hasReplacementCharacter({issuer, label}: EntryInput): boolean {
  return (issuer + label).includes('\ufffd');
}

function isUtf8(bytes: Uint8Array): boolean {
  try {
    utf8.encode(bytes);
    return true;
  } catch {
    return false;
  }
}

async function readFile(bytes: Uint8Array, options: DecryptionOptions): Promise<EntryInput[]> {
  if (isEncryptedStratum(bytes)) {
    return readEncryptedStratum(bytes, options);
  }
  if (isEncryptedAndOtp(bytes)) {
    throw new ExportFileError('unsupported_variant', 'andotp_encrypted');
  }
  if (startsWith(bytes, ZIP_SIGNATURE)) {
    throw new ExportFileError('unsupported_variant', 'zip_archive');
  }
  if (UTF16_BYTE_ORDER_MARKS.some(mark => startsWith(bytes, mark))) {
    throw new ExportFileError('unsupported_variant', 'text_encoding');
  }

  const inputs = await readText(bytesToUtf8(bytes), options);
  // Another encoding matters only where it garbles a name; passwords and notes are not read.
  if (inputs.some(hasReplacementCharacter) && !isUtf8(bytes)) {
    throw new ExportFileError('unsupported_variant', 'text_encoding');
  }
  return inputs;
}

/**
 * Recognizes an export by its content and returns its entries in the vendor's display order.
 * Rejects only with `ExportFileError`; `password_required` comes before any key derivation.
 */
export async function parseExportFile(
  bytes: Uint8Array,
  options: DecryptionOptions,
): Promise<ImportEntry[]> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new ExportFileError('file_too_large');
  }
  const inputs = await readFile(bytes, options).catch((error: unknown) => {
    // JSON, schema and Base64 errors mean a recognized format with invalid content.
    throw error instanceof ExportFileError ? error : new ExportFileError('damaged_file');
  });
  if (inputs.length === 0) {
    throw new ExportFileError('no_accounts');
  }
  return inputs.map(createEntry);
}
