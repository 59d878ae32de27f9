/** Percent-decoded parameter values by lower-case name, in order of appearance. */
export type Query = ReadonlyMap<string, readonly string[]>;

export type Uri = {
  /** Lower case. */
  scheme: string;
  host: string;
  /** Percent-decoded, without the leading slash. */
  path: string;
  /** Not decoded. */
  queryText: string;
};

const SCHEME_AND_HOST = /^([a-z][a-z-]{0,31}):\/\/([^/?]*)\/?/i;
/** A question mark that no parameter follows is an unescaped part of the path. */
const QUERY_START = /\?[\w-]*[=&]/;
const PARAMETER_SEPARATOR = /&(?:amp;)?/i;
/** Concatenated files leave no character between the last URI of one and the first of the next. */
const URI_SEPARATOR = /(?:[\s,;]|(?<=\w))(?=(?:apple-)?otpauth(?:-migration)?:\/\/)/i;

const HEX = '[0-9a-f]';
const TAIL = `%[89ab]${HEX}`;
/** One percent-encoded character in well-formed UTF-8 (RFC 3629, section 4). */
const ESCAPED_CHARACTER = new RegExp(
  [
    `%[0-7]${HEX}`,
    `%(?:c[2-9a-f]|d${HEX})${TAIL}`,
    `%(?:e0%[ab]${HEX}|ed%[89]${HEX}|e[1-9abcef]${TAIL})${TAIL}`,
    `%(?:f0%[9ab]${HEX}|f[1-3]${TAIL}|f4%8${HEX})${TAIL}${TAIL}`,
  ].join('|'),
  'gi',
);

/** Decodes once. An invalid escape stays literal. */
function decodePercentEscapes(text: string): string {
  return text.replace(ESCAPED_CHARACTER, decodeURIComponent);
}

/**
 * Splits `scheme://host/path?query`, or returns `undefined` for other text. There is no fragment:
 * services leave `#` unescaped in user names.
 */
export function parseUri(text: string): Uri | undefined {
  const match = SCHEME_AND_HOST.exec(text);
  if (match === null) {
    return undefined;
  }
  const [prefix, scheme = '', host = ''] = match;
  const remainder = text.slice(prefix.length);
  const pathLength = QUERY_START.exec(remainder)?.index ?? remainder.length;
  return {
    scheme: scheme.toLowerCase(),
    host,
    path: decodePercentEscapes(remainder.slice(0, pathLength)),
    queryText: remainder.slice(pathLength + 1),
  };
}

export function splitParameters(queryText: string): string[] {
  return queryText.split(PARAMETER_SEPARATOR);
}

/** Reads `+` in a value as a space. */
export function parseQuery(queryText: string): Query {
  const query = new Map<string, string[]>();
  for (const parameter of splitParameters(queryText)) {
    const nameLength = parameter.indexOf('=');
    const value = parameter.slice(nameLength + 1);
    if (nameLength === -1 || value === '') {
      continue;
    }
    const name = parameter.slice(0, nameLength).trim().toLowerCase();
    const values = query.get(name) ?? [];
    values.push(decodePercentEscapes(value.replaceAll('+', ' ')));
    query.set(name, values);
  }
  return query;
}

/** Separates consecutive OTP URIs, so that the parameters of one never apply to another. */
export function splitOtpUris(text: string): string[] {
  return text
    .split(URI_SEPARATOR)
    .map(part => part.trim())
    .filter(part => part !== '');
}
