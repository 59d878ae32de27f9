import {decodeBase32} from './base32';

const decodeToText = text => Buffer.from(decodeBase32(text)).toString();

test.each([
  ['', ''],
  ['MY======', 'f'],
  ['MZXQ====', 'fo'],
  ['MZXW6===', 'foo'],
  ['MZXW6YQ=', 'foob'],
  ['MZXW6YTB', 'fooba'],
  ['MZXW6YTBOI======', 'foobar'],
])('RFC 4648, section 10: "%s" decodes to "%s"', (text, expected) => {
  expect(decodeToText(text)).toBe(expected);
});

test.each([
  ['lower case', 'mzxw6ytboi'],
  ['spaces and line breaks', ' MZXW 6YTB\u00a0OI\r\n'],
  ['hyphens', 'MZXW-6YTB\u2011OI'],
  ['zero-width characters', '\u200eMZXW\u200b6YTBOI'],
  ['non-zero leftover bits', 'MZXW6YTBOL'],
])('ignores %s', (_, text) => {
  expect(decodeToText(text)).toBe('foobar');
});

test.each(['MZXW0', 'MZXW1', 'MZXW8', 'MZXW+', 'MZXWß', 'MZXWı'])('rejects "%s"', text => {
  expect(decodeBase32(text)).toBeNull();
});
