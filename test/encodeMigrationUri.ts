import {base32nopad, base64} from '@scure/base';
import {PbfWriter} from 'pbf';

const ALGORITHM_VALUES = {SHA1: 1, SHA256: 2, SHA512: 3, MD5: 4};
const DIGIT_COUNT_VALUES = {6: 1, 8: 2};
const TYPE_VALUES = {hotp: 1, totp: 2};

type MigrationAccount = {
  issuer: string;
  label: string;
  /** Bytes or Base32 text. */
  secret: Uint8Array | string;
  algorithm?: keyof typeof ALGORITHM_VALUES;
  digits?: keyof typeof DIGIT_COUNT_VALUES;
  type?: keyof typeof TYPE_VALUES;
};

type Batch = {id?: number; index: number; size: number; version?: number};

function writeAccount(account: MigrationAccount, writer: PbfWriter): void {
  const {issuer, label, secret, algorithm = 'SHA1', digits = 6, type = 'totp'} = account;
  writer.writeBytesField(1, typeof secret === 'string' ? base32nopad.decode(secret) : secret);
  writer.writeStringField(2, `${issuer}:${label}`);
  writer.writeStringField(3, issuer);
  writer.writeVarintField(4, ALGORITHM_VALUES[algorithm]);
  writer.writeVarintField(5, DIGIT_COUNT_VALUES[digits]);
  writer.writeVarintField(6, TYPE_VALUES[type]);
}

/** Returns the URI that carries the protobuf message `payload`. */
export function encodeMigrationPayload(payload: Uint8Array): string {
  return `otpauth-migration://offline?data=${encodeURIComponent(base64.encode(payload))}`;
}

/** Returns one QR code text of a Google Authenticator export. */
export function encodeMigrationUri(
  accounts: readonly MigrationAccount[],
  batch: Batch = {index: 0, size: 1},
): string {
  const writer = new PbfWriter();
  for (const account of accounts) {
    writer.writeMessage(1, writeAccount, account);
  }
  writer.writeVarintField(2, batch.version ?? 1);
  writer.writeVarintField(3, batch.size);
  writer.writeVarintField(4, batch.index);
  if (batch.id !== undefined) {
    writer.writeVarintField(5, batch.id);
  }
  return encodeMigrationPayload(writer.finish());
}
