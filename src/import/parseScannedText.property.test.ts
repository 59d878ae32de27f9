import fc from 'fast-check';
import {accountFieldsArbitrary} from '../../test/accountArbitrary';
import {encodeMigrationPayload, encodeMigrationUri} from '../../test/encodeMigrationUri';
import {encodeOtpauthUri} from '../../test/encodeOtpauthUri';
import {parseScannedText} from './parseScannedText';

const OPTIONS = {seed: 6238, numRuns: 1000};

// The migration format has no period.
const migrationAccountsArbitrary = fc.array(
  accountFieldsArbitrary.map(fields => ({...fields, period: 30})),
  {minLength: 1, maxLength: 5},
);

const toValidEntry = fields => ({status: 'valid', ...fields});

test('any valid account survives an otpauth URI', () => {
  const property = fc.property(accountFieldsArbitrary, fields => {
    expect(parseScannedText(encodeOtpauthUri(fields))).toEqual({entries: [toValidEntry(fields)]});
  });

  fc.assert(property, OPTIONS);
});

test('any valid accounts survive a migration URI', () => {
  const property = fc.property(migrationAccountsArbitrary, accounts => {
    const {entries} = parseScannedText(encodeMigrationUri(accounts));

    expect(entries).toEqual(accounts.map(toValidEntry));
  });

  fc.assert(property, OPTIONS);
});

test('any text gives at least one entry', () => {
  const tokens = ['?', '&', '=', ':', '/', '%', '%C3', '%ED%A0%80', '\ud800', 'secret=', 'data='];
  const textArbitrary = fc.tuple(
    fc.constantFrom('', 'otpauth://', 'otpauth://totp/', 'otpauth-migration://offline?data='),
    fc.string({unit: fc.oneof(fc.constantFrom(...tokens), fc.string({unit: 'binary'}))}),
  );
  const property = fc.property(textArbitrary, ([prefix, suffix]) => {
    expect(parseScannedText(prefix + suffix).entries).not.toHaveLength(0);
  });

  fc.assert(property, OPTIONS);
});

test('any migration payload gives at least one entry', () => {
  const byteArbitrary = fc.oneof(fc.constantFrom(0x0a, 0x12, 0x20, 0xff), fc.nat(15), fc.nat(255));
  const property = fc.property(fc.array(byteArbitrary, {maxLength: 60, size: 'max'}), bytes => {
    const {entries} = parseScannedText(encodeMigrationPayload(Uint8Array.from(bytes)));

    expect(entries).not.toHaveLength(0);
  });

  fc.assert(property, OPTIONS);
});

test('a truncated otpauth URI gives exactly one entry', () => {
  const property = fc.property(accountFieldsArbitrary, fc.nat(), (fields, length) => {
    const uri = encodeOtpauthUri(fields);

    expect(parseScannedText(uri.slice(0, length % uri.length)).entries).toHaveLength(1);
  });

  fc.assert(property, OPTIONS);
});

test('a truncated migration URI never gives an altered account', () => {
  const property = fc.property(migrationAccountsArbitrary, fc.nat(), (accounts, length) => {
    const uri = encodeMigrationUri(accounts);

    const {entries} = parseScannedText(uri.slice(0, length % uri.length));

    const validEntries = entries.filter(entry => entry.status === 'valid');
    expect(validEntries).toEqual(accounts.slice(0, validEntries.length).map(toValidEntry));
  });

  fc.assert(property, OPTIONS);
});
