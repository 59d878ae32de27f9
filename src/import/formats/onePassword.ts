import type {CsvFormat} from '../csv';

/** Archived items are not trashed, so they are listed for review like the others. */
export const onePasswordCsv: CsvFormat = {
  titleColumn: 'title',
  usernameColumn: 'username',
  otpColumn: 'otpauth',
  signatureColumns: ['archived'],
  adjustInput: (input, row) => ({
    ...input,
    pinned: row.getCell('favorite').toLowerCase() === 'true',
  }),
};
