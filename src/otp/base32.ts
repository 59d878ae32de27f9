const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
/** Whitespace, hyphens, padding and the invisible characters that web pages add to copied keys. */
const IGNORED_CHARACTERS = /[\s=\-\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060-\u2069]/g;
const BASE32_TEXT = /^[A-Za-z2-7]*$/;

/**
 * Decodes a setup key, or returns `null` if `text` has a character outside the alphabet.
 * Leftover bits are dropped: strict decoders reject them, yet most 26-character keys have some.
 */
export function decodeBase32(text: string): Uint8Array | null {
  const characters = text.replace(IGNORED_CHARACTERS, '');
  if (!BASE32_TEXT.test(characters)) {
    return null;
  }

  const bytes = new Uint8Array(Math.floor((characters.length * 5) / 8));
  let byteIndex = 0;
  let bits = 0;
  let bitCount = 0;
  for (const character of characters.toUpperCase()) {
    bits = (bits << 5) | ALPHABET.indexOf(character);
    bitCount += 5;
    if (bitCount >= 8) {
      bitCount -= 8;
      bytes[byteIndex++] = (bits >>> bitCount) & 0xff;
    }
  }
  return bytes;
}
