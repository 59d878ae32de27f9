import * as v from 'valibot';
import {assertEntryCount, sortByPosition} from '../exportFormat';
import type {PositionedInput} from '../exportFormat';
import {createRejectedInput} from '../importEntry';
import type {EntryInput} from '../importEntry';
import {MAX_FILE_URI_LENGTH} from '../limits';
import {MIGRATION_SCHEME, readMigrationUri} from '../migrationUri';
import {readOtpauthUri} from '../otpauthUri';
import {FlagSchema, PositionSchema} from '../schemas';
import {parseQuery, parseUri, splitOtpUris} from '../uri';

const LINE_WITH_URI = /^[ \t]*"?(?:apple-)?otpauth(?:-migration)?:\/\//im;
const NON_EMPTY_LINE = /[^\n]+/g;
/** What distinguishes a damaged or unsupported first URI from a title line. */
const URI_FRAGMENT = /otpauth(?:-migration)?:|steam:\/\/|[?&](?:secret|data)=/i;
/** One word without a scheme: what follows a line break inside a URI. */
const URI_REMAINDER = /^(?!.*:\/\/)\S+$/;
const BLANK_OR_COMMENT = /^(?:$|#)/;

/** The `codeDisplay` parameter of Ente Auth. */
const DisplaySchema = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.object({pinned: FlagSchema, trashed: FlagSchema, position: PositionSchema}),
  ),
  {pinned: false, trashed: false, position: undefined},
);

function readUri(text: string): PositionedInput[] {
  if (text.length > MAX_FILE_URI_LENGTH) {
    return [createRejectedInput('malformed_payload')];
  }
  const uri = parseUri(text);
  if (uri?.scheme === MIGRATION_SCHEME) {
    return readMigrationUri(uri).inputs;
  }
  const displayText = parseQuery(uri?.queryText ?? '').get('codedisplay')?.[0];
  const {pinned, trashed, position} = v.parse(DisplaySchema, displayText);
  return trashed ? [] : [{...readOtpauthUri(uri), pinned, position}];
}

/** A spreadsheet quotes a line that contains its delimiter. */
function removeQuotes(line: string): string {
  return line.startsWith('"') && line.endsWith('"') ? line.slice(1, -1) : line;
}

export function isUriList(text: string): boolean {
  return LINE_WITH_URI.test(text);
}

/**
 * Reads `otpauth` and Google migration URIs, one per line. Blank lines, `#` comments and the title
 * before the first URI are skipped; any other line is a rejected entry.
 */
export function readUriList(text: string): EntryInput[] {
  const inputs: PositionedInput[] = [];
  let isInTitle = true;
  let lastUriInputs: PositionedInput[] = [];
  for (const [match] of text.matchAll(NON_EMPTY_LINE)) {
    const line = removeQuotes(match.trim());
    if (BLANK_OR_COMMENT.test(line) || (isInTitle && !URI_FRAGMENT.test(line))) {
      continue;
    }
    isInTitle = false;
    if (URI_REMAINDER.test(line)) {
      // The first part of a wrapped URI can look valid with a truncated secret or no `digits`.
      lastUriInputs.forEach(input => (input.rejection ??= 'malformed_payload'));
    }
    for (const uriText of splitOtpUris(line)) {
      lastUriInputs = readUri(uriText);
      lastUriInputs.forEach(input => inputs.push(input));
      assertEntryCount(inputs.length);
    }
  }
  return sortByPosition(inputs);
}
