export const MAX_NAME_LENGTH = 64;
/** Bounds the cost of NFC normalization, which is quadratic in a run of combining marks. */
const MAX_INPUT_LENGTH = 1024;

const LINE_SEPARATORS = /[\t\n\r\u2028\u2029]+/g;
/** Control characters, bidirectional formatting characters and the byte-order mark. */
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- The pattern exists to match control characters.
  /[\u0000-\u001f\u007f-\u009f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** An unpaired surrogate has no UTF-8 encoding, so it could be neither stored nor synced. */
function removeUnpairedSurrogates(text: string): string {
  return text.replace(SURROGATES, match => (match.length === 2 ? match : ''));
}

/** Returns trimmed NFC text without control characters, cut to `MAX_NAME_LENGTH` code points. */
export function normalizeName(text: string): string {
  const name = removeUnpairedSurrogates(text.trimStart().slice(0, MAX_INPUT_LENGTH))
    .replace(LINE_SEPARATORS, ' ')
    .replace(UNSAFE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
  if (name.length <= MAX_NAME_LENGTH) {
    return name;
  }
  const codePoints = Array.from(name.slice(0, 2 * MAX_NAME_LENGTH));
  return codePoints.slice(0, MAX_NAME_LENGTH).join('').trimEnd();
}
