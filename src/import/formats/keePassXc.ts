import type {CsvFormat} from '../csv';

/** The group path starts with the root group. KeePassXC translates the name; this is English. */
const RECYCLE_BIN_PATH = /^[^/]*\/Recycle Bin(?:\/|$)/;

export const keePassXcCsv: CsvFormat = {
  titleColumn: 'title',
  usernameColumn: 'username',
  otpColumn: 'totp',
  signatureColumns: ['group'],
  isTrashed: row => RECYCLE_BIN_PATH.test(row.getCell('group')),
  // The URI repeats the title and user name, with placeholders for empty ones.
  adjustInput: input => ({...input, issuer: '', label: ''}),
};
