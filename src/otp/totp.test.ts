import {hexToBytes} from '@noble/hashes/utils.js';
import {createAccount} from '../../test/createAccount';
import vectors from '../../test/fixtures/totp-vectors.json';
import {createCodeGenerator, generateCode, getExpiryTimeMs, getRemainingSeconds} from './totp';

test.each(vectors)('$source: $algorithm at $unixSeconds s gives $code', vector => {
  const params = {...vector, secret: hexToBytes(vector.secretHex)};

  expect(generateCode(params, vector.unixSeconds)).toBe(vector.code);
});

test('a reused generator gives the codes of RFC 4226, Appendix D', () => {
  const generate = createCodeGenerator(createAccount());

  expect([0, 1, 2, 0].map(generate)).toEqual(['755224', '287082', '359152', '755224']);
});

test.each([
  [30, 0, 30],
  [30, 29.9, 1],
  [30, 30, 30],
  [60, 30, 30],
])('a %i s period at %d s has %i s remaining', (period, unixSeconds, expected) => {
  expect(getRemainingSeconds(period, unixSeconds)).toBe(expected);
});

test.each([
  [30, 59, 60_000],
  [30, 60, 90_000],
  [60, 61, 120_000],
])('a %i s code at %i s expires at %i ms', (period, unixSeconds, expected) => {
  expect(getExpiryTimeMs(period, unixSeconds)).toBe(expected);
});
