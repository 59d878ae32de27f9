import {createEntry, createRejectedInput} from './importEntry';
import type {ImportEntry} from './importEntry';
import {MAX_SCANNED_TEXT_LENGTH} from './limits';
import {MIGRATION_SCHEME, readMigrationUri} from './migrationUri';
import type {MigrationBatch} from './migrationUri';
import {readOtpauthUri} from './otpauthUri';
import {parseUri, splitOtpUris} from './uri';

export type {MigrationBatch};

export type ScanResult = {entries: ImportEntry[]; batch?: MigrationBatch};

function parseSingleUri(text: string): ScanResult {
  const uri = parseUri(text);
  if (uri?.scheme !== MIGRATION_SCHEME) {
    return {entries: [createEntry(readOtpauthUri(uri))]};
  }
  const {inputs, batch} = readMigrationUri(uri);
  return {entries: inputs.map(createEntry), ...(batch && {batch})};
}

/** Parses the text of a QR code, link or paste. It never throws and returns at least one entry. */
export function parseScannedText(text: string): ScanResult {
  if (text.length > MAX_SCANNED_TEXT_LENGTH) {
    return {entries: [createEntry(createRejectedInput('malformed_payload'))]};
  }
  const parts = splitOtpUris(text);
  if (parts.length > 1) {
    return {entries: parts.flatMap(part => parseSingleUri(part).entries)};
  }
  return parseSingleUri(parts[0] ?? '');
}
