import fc from 'fast-check';
import {normalizeName} from '../src/accounts/names';

const nameArbitrary = fc
  .oneof(
    fc.string({unit: 'grapheme', maxLength: 80}),
    fc.string({unit: fc.constantFrom(...'ab :+%&?#=/,;"\\')}),
  )
  .map(normalizeName);

/** Any valid `AccountFields`, with names that favour the delimiters of URIs, CSV and JSON. */
export const accountFieldsArbitrary = fc.record({
  issuer: nameArbitrary,
  label: nameArbitrary.filter(label => label !== ''),
  secret: fc.uint8Array({minLength: 10, maxLength: 64, size: 'max'}),
  algorithm: fc.constantFrom('SHA1', 'SHA256', 'SHA512'),
  digits: fc.constantFrom(6, 8),
  period: fc.constantFrom(30, 60),
});
