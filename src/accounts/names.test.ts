import fc from 'fast-check';
import {normalizeName} from './names';

test.each([
  ['trims', ' \u00a0Example\n', 'Example'],
  ['composes accents', 'Cafe\u0301', 'Caf\u00e9'],
  ['replaces line breaks and tabs with a space', 'a\r\nb\tc', 'a b c'],
  ['removes control characters', 'a\u0000b\u009fc', 'abc'],
  ['removes bidirectional formatting', '\u202eExample\u2066\u200f', 'Example'],
  ['keeps ZWJ and ZWNJ', 'a\u200db\u200cc', 'a\u200db\u200cc'],
  ['removes unpaired surrogates', 'a\ud83db\udd11🔑', 'ab🔑'],
  ['cuts to 64 code points', '🔑'.repeat(65), '🔑'.repeat(64)],
  ['cuts after composing', 'e\u0301'.repeat(65), '\u00e9'.repeat(64)],
  ['trims after cutting', `${'a'.repeat(63)} b`, 'a'.repeat(63)],
  ['finds a name after any amount of whitespace', `${' '.repeat(5000)}amy`, 'amy'],
])('%s', (_, text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

test('is idempotent', () => {
  const property = fc.property(fc.string({unit: 'grapheme', maxLength: 100, size: 'max'}), text => {
    const name = normalizeName(text);

    expect(normalizeName(name)).toBe(name);
  });

  fc.assert(property, {seed: 6238, numRuns: 1000});
});
