import {bytesToHex} from '@noble/hashes/utils.js';
import {createAccount, RFC_SECRET_BASE32} from '../../test/createAccount';
import {encodeMigrationPayload, encodeMigrationUri} from '../../test/encodeMigrationUri';
import links from '../../test/fixtures/links.json';
import {generateCode} from '../otp/totp';
import {MAX_SCANNED_TEXT_LENGTH} from './limits';
import {parseScannedText} from './parseScannedText';

const SECRET = `secret=${RFC_SECRET_BASE32}`;

const getOutcomes = text => parseScannedText(text).entries.map(entry => entry.reason ?? 'valid');

function summarizeAccount({status, secret, ...fields}) {
  return {
    ...fields,
    secretHex: bytesToHex(secret),
    codeAt1700000000: generateCode({...fields, secret}, 1_700_000_000),
  };
}

test.each(links)('$name', ({input, expected}) => {
  const {entries} = parseScannedText(input);

  expect({
    accounts: entries.filter(entry => entry.status === 'valid').map(summarizeAccount),
    rejected: entries.filter(entry => entry.status === 'rejected').map(entry => entry.reason),
  }).toEqual({accounts: expected.accounts, rejected: expected.rejected});
});

describe('otpauth URIs', () => {
  test.each([
    ['an invalid escape stays literal', '100%:a%zz%40b', '100%', 'a%zz@b'],
    ['an escape that is not UTF-8 stays literal', 'Caf%E9%20Z:zo%C3%AB', 'Caf%E9 Z', 'zoë'],
    ['an unescaped number sign is part of the label', 'Chat:lou#0042', 'Chat', 'lou#0042'],
    ['an unescaped question mark is part of the label', 'Who?:amy', 'Who?', 'amy'],
    ['without names the label is "Account"', '', '', 'Account'],
  ])('%s', (_, path, issuer, label) => {
    const {entries} = parseScannedText(`otpauth://totp/${path}?${SECRET}`);

    expect(entries).toMatchObject([{status: 'valid', issuer, label}]);
  });

  test.each([
    ['the apple-otpauth scheme', `apple-otpauth://totp/amy?${SECRET}&digits=8`],
    ['upper-case parameter names', `otpauth://totp/amy?${SECRET.toUpperCase()}&DIGITS=8`],
    ['no slash after the type', `otpauth://totp?${SECRET}&digits=8`],
    ['a parameter repeated with one value', `otpauth://totp/amy?digits=8&${SECRET}&digits=8`],
    ['a byte-order mark and spaces', `\ufeff otpauth://totp/amy?${SECRET}&digits=8 `],
  ])('accepts %s', (_, text) => {
    expect(parseScannedText(text).entries).toMatchObject([{status: 'valid', digits: 8}]);
  });

  test.each([
    ['encoder=steam', `otpauth://totp/amy?${SECRET}&encoder=Steam`, 'unsupported_type'],
    ['the steam scheme', `steam://${RFC_SECRET_BASE32}`, 'unsupported_type'],
    ["Steam's own URI", `otpauth://totp/Steam:amy?${SECRET}&issuer=Steam`, 'unsupported_type'],
    ['two secrets', `otpauth://totp/amy?${SECRET}&secret=JBSWY3DPEHPK3PXP`, 'malformed_payload'],
    ['two periods', `otpauth://totp/amy?${SECRET}&period=30&period=60`, 'malformed_payload'],
    ['no type', `otpauth:///amy?${SECRET}`, 'malformed_payload'],
    ['a bare secret', RFC_SECRET_BASE32, 'not_otp_uri'],
    ['empty text', '', 'not_otp_uri'],
  ])('rejects %s', (_, text, expected) => {
    expect(getOutcomes(text)).toEqual([expected]);
  });

  test.each([';', '?', ' ', '&amp;amp;', '&#38;', '\\u0026'])(
    'rejects a digits parameter that follows %j instead of an ampersand',
    delimiter => {
      const text = `otpauth://totp/amy?${SECRET}&issuer=Example${delimiter}digits=8`;

      expect(getOutcomes(text)).toEqual(['malformed_payload']);
    },
  );

  test('a URI with an escaped query delimiter does not show its secret as a name', () => {
    expect(parseScannedText(`otpauth://totp/amy%3F${SECRET}`).entries).toEqual([
      {status: 'rejected', reason: 'malformed_payload', issuer: '', label: 'Account'},
    ]);
  });

  test('a rejected entry keeps its names', () => {
    expect(parseScannedText(`otpauth://hotp/Example:amy?${SECRET}`).entries).toEqual([
      {status: 'rejected', reason: 'hotp', issuer: 'Example', label: 'amy'},
    ]);
  });

  test.each(['\n', ''])('two URIs joined by %j keep their own parameters', separator => {
    const text = `otpauth://totp/a?${SECRET}&issuer=A${separator}otpauth://totp/b?${SECRET}&digits=8`;

    expect(parseScannedText(text).entries).toMatchObject([
      {issuer: 'A', label: 'a', digits: 6},
      {issuer: '', label: 'b', digits: 8},
    ]);
  });

  test.each([
    [MAX_SCANNED_TEXT_LENGTH, 'valid'],
    [MAX_SCANNED_TEXT_LENGTH + 1, 'malformed_payload'],
  ])('a URI of %i characters is %s', (length, expected) => {
    const text = `otpauth://totp/amy?${SECRET}&image=`.padEnd(length, 'x');

    expect(getOutcomes(text)).toEqual([expected]);
  });
});

describe('migration URIs', () => {
  const secretField = [0x0a, 10, ...new Uint8Array(10)];
  const encodeEntries = (...entries) =>
    encodeMigrationPayload(
      Uint8Array.from(entries.flatMap(entry => [0x0a, entry.length, ...entry])),
    );

  test.each([
    {id: 7, index: 0, size: 1},
    {id: -1_234_567_890, index: 4, size: 8},
    {id: undefined, index: 499, size: 500},
  ])('reports the batch $index of $size with id $id', batch => {
    expect(parseScannedText(encodeMigrationUri([createAccount()], batch)).batch).toEqual(batch);
  });

  test.each([
    {index: 0, size: 0},
    {index: 2, size: 2},
    {index: -1, size: 2},
    {index: 0, size: 501},
  ])('keeps the entries but reports no batch for index $index and size $size', batch => {
    expect(parseScannedText(encodeMigrationUri([createAccount()], batch))).toEqual({
      entries: [expect.objectContaining({status: 'valid'})],
    });
  });

  test.each([
    ['an unknown algorithm', [...secretField, 0x20, 9], 'unsupported_algorithm'],
    ['an unknown digit count', [...secretField, 0x28, 3], 'unsupported_digits'],
    ['an unknown type', [...secretField, 0x30, 3], 'unsupported_type'],
    ['a secret longer than its entry', [0x0a, 20, ...new Uint8Array(12)], 'malformed_payload'],
    ['a digit count of the wrong wire type', [...secretField, 0x2a, 1, 2], 'malformed_payload'],
    ['no fields', [], 'missing_secret'],
  ])('an entry with %s is rejected alone', (_, entry, expected) => {
    expect(getOutcomes(encodeEntries(entry, secretField))).toEqual([expected, 'valid']);
  });

  test('a payload without entries is malformed', () => {
    expect(getOutcomes(encodeMigrationUri([]))).toEqual(['malformed_payload']);
  });
});
