import Papa from 'papaparse';
import type {AccountNames} from '../accounts/account';
import {ExportFileError} from './exportFileError';
import {assertEntryCount} from './exportFormat';
import {createRejectedInput} from './importEntry';
import type {EntryInput} from './importEntry';
import {addFallbackNames, readOtpField} from './otpField';

export type CsvRow = {
  /** Takes a lower-case column name. An absent column gives empty text. */
  getCell: (column: string) => string;
  /** The cells beyond the header's last column. */
  extraCells: readonly string[];
};

/** Column names are in lower case. */
export type CsvFormat = {
  titleColumn: string;
  usernameColumn: string;
  otpColumn: string;
  /** Columns that identify the format, besides `titleColumn` and `otpColumn`. */
  signatureColumns?: readonly string[];
  /** Cells that the vendor writes beyond the header's last column. */
  extraCellCount?: number;
  isTrashed?: (row: CsvRow) => boolean;
  /** Applies the vendor's own rules to the OTP cell's content, before names are filled in. */
  adjustInput?: (input: EntryInput, row: CsvRow) => EntryInput;
};

type Header = {format: CsvFormat; columns: string[]; delimiter: string; endOffset: number};

const DELIMITERS = [',', ';', '\t'];
/** Title lines may precede the header, within this many characters. */
const HEADER_SEARCH_LENGTH = 4096;
const QUOTE = '"';

function findHeader(text: string, formats: readonly CsvFormat[]): Header | undefined {
  let endOffset = 0;
  for (const line of text.slice(0, HEADER_SEARCH_LENGTH).split('\n')) {
    endOffset += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const columns = line
        .split(delimiter)
        .map(name => name.replaceAll(QUOTE, '').trim().toLowerCase());
      const format = formats.find(({titleColumn, otpColumn, signatureColumns = []}) =>
        [titleColumn, otpColumn, ...signatureColumns].every(name => columns.includes(name)),
      );
      if (format !== undefined) {
        return {format, columns, delimiter, endOffset};
      }
    }
  }
  return undefined;
}

/**
 * A quoted cell that does not end properly absorbs the rows after it. Papa Parse reports that too,
 * but only after a scan that is quadratic in the number of stray quotes.
 */
function hasUnterminatedCell(text: string, delimiter: string): boolean {
  const isCellBoundary = (index: number) => [undefined, delimiter, '\n'].includes(text[index]);
  let index = text.indexOf(QUOTE);
  while (index !== -1) {
    if (isCellBoundary(index - 1)) {
      index = text.indexOf(QUOTE, index + 1);
      while (index !== -1 && text[index + 1] === QUOTE) {
        index = text.indexOf(QUOTE, index + 2);
      }
      if (index === -1 || !isCellBoundary(index + 1)) {
        return true;
      }
    }
    index = text.indexOf(QUOTE, index + 1);
  }
  return false;
}

function isAligned(cells: readonly string[], {columns, format}: Header): boolean {
  const cellCount = columns.length + (format.extraCellCount ?? 0);
  return cells.length >= columns.length && cells.slice(cellCount).every(cell => cell.trim() === '');
}

/** Returns `undefined` for a row that is not an account. */
function readRow(cells: readonly string[], header: Header): EntryInput | undefined {
  const {format, columns} = header;
  const getCell = (column: string) => cells[columns.indexOf(column)]?.trim() ?? '';
  const otpText = getCell(format.otpColumn);

  // In a shifted row, a password could be read as the secret or shown as the user name.
  if (!isAligned(cells, header)) {
    const hasCode = otpText !== '' || cells.some(cell => /^otpauth:/i.test(cell));
    const names = {issuer: getCell(format.titleColumn), label: ''};
    return hasCode ? createRejectedInput('malformed_payload', names) : undefined;
  }

  const row = {getCell, extraCells: cells.slice(columns.length)};
  if (otpText === '' || format.isTrashed?.(row)) {
    return undefined;
  }
  const names: AccountNames = {
    issuer: getCell(format.titleColumn),
    label: getCell(format.usernameColumn),
  };
  const input = readOtpField(otpText);
  return addFallbackNames(format.adjustInput?.(input, row) ?? input, names);
}

/** Returns `undefined` if no format matches the header. Lines of `text` end with LF. */
export function readCsv(text: string, formats: readonly CsvFormat[]): EntryInput[] | undefined {
  const header = findHeader(text, formats);
  if (header === undefined) {
    return undefined;
  }
  const body = text.slice(header.endOffset);
  if (hasUnterminatedCell(body, header.delimiter)) {
    throw new ExportFileError('damaged_file');
  }

  const inputs: EntryInput[] = [];
  Papa.parse<string[]>(body, {
    delimiter: header.delimiter,
    newline: '\n',
    step: ({data: cells}) => {
      const input = readRow(cells, header);
      if (input !== undefined) {
        inputs.push(input);
        assertEntryCount(inputs.length);
      }
    },
  });
  return inputs;
}
