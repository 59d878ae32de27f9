import type {CsvFormat} from '../csv';

export const applePasswordsCsv: CsvFormat = {
  titleColumn: 'title',
  usernameColumn: 'username',
  otpColumn: 'otpauth',
};
