import {RFC_SECRET_BASE32} from '../../test/createAccount';
import {validateAccount} from './validateAccount';

const INPUT = {issuer: 'Example', label: 'amy', secret: RFC_SECRET_BASE32};

test('absent parameters mean SHA1, 6 digits and 30 seconds', () => {
  expect(validateAccount(INPUT)).toEqual({
    status: 'valid',
    issuer: 'Example',
    label: 'amy',
    secret: new TextEncoder().encode('12345678901234567890'),
    algorithm: 'SHA1',
    digits: 6,
    period: 30,
  });
});

test.each([
  ['empty parameters', {algorithm: '', digits: ' ', period: ''}, {digits: 6, period: 30}],
  ['numbers as text', {digits: '8', period: ' 60 '}, {digits: 8, period: 60}],
  ['a lower-case, hyphenated algorithm', {algorithm: 'sha-512'}, {algorithm: 'SHA512'}],
  ['a 10-byte secret', {secret: new Uint8Array(10)}, {secret: new Uint8Array(10)}],
  ['a 64-byte secret', {secret: new Uint8Array(64)}, {secret: new Uint8Array(64)}],
  ['a blank label, which takes the issuer', {label: ' '}, {label: 'Example'}],
  ['no names', {issuer: '', label: ''}, {issuer: '', label: 'Account'}],
])('accepts %s', (_, overrides, expected) => {
  expect(validateAccount({...INPUT, ...overrides})).toMatchObject({status: 'valid', ...expected});
});

test.each([
  ['missing_secret', {secret: ' = '}],
  ['invalid_secret', {secret: 'GEZDGNBVGY3TQOJ0'}],
  ['secret_too_short', {secret: new Uint8Array(9)}],
  ['secret_too_long', {secret: new Uint8Array(65)}],
  ['unsupported_algorithm', {algorithm: 'SHA224'}],
  ['unsupported_digits', {digits: 7}],
  ['unsupported_digits', {digits: 0}],
  ['unsupported_period', {period: '30s'}],
])('rejects with %s, keeping only the names (case %#)', (reason, overrides) => {
  expect(validateAccount({...INPUT, ...overrides})).toEqual({
    status: 'rejected',
    reason,
    issuer: 'Example',
    label: 'amy',
  });
});
