import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';

export const FIXTURE_PASSWORD = 'correct horse battery';

const MAIL = {
  status: 'valid',
  issuer: 'Example Mail',
  label: 'amy@example.com',
  secret: utf8ToBytes('12345678901234567890'),
  algorithm: 'SHA1',
  digits: 6,
  period: 30,
};
const PINNED_MAIL = {...MAIL, pinned: true};
const CAFE = {
  status: 'valid',
  issuer: 'Café Cloud',
  label: 'zoë',
  secret: hexToBytes('fffefdfcfbfaf9f8f7f600010203040506070809'),
  algorithm: 'SHA256',
  digits: 8,
  period: 60,
};
const BANK = {
  status: 'rejected',
  reason: 'unsupported_digits',
  issuer: 'Example Bank',
  label: 'ben',
};
const HOTP = {status: 'rejected', reason: 'hotp', issuer: 'Example VPN', label: 'cal'};
const STEAM = {
  status: 'rejected',
  reason: 'unsupported_type',
  issuer: 'Example Games',
  label: 'dee',
};
const PROTON_STEAM = {...STEAM, issuer: '', label: 'Example Games'};

/** Expected entries by file name in test/fixtures/exports. */
export const PLAIN_FIXTURES = {
  '1password.csv': [PINNED_MAIL, CAFE, BANK],
  '2fas.2fas': [MAIL, CAFE, BANK, HOTP, STEAM],
  'aegis.json': [PINNED_MAIL, CAFE, BANK, HOTP, STEAM],
  'andotp.json': [MAIL, CAFE, BANK, HOTP, STEAM],
  'apple-passwords.csv': [MAIL, CAFE, BANK],
  'bitwarden-authenticator.csv': [MAIL, CAFE, BANK],
  'bitwarden.csv': [PINNED_MAIL, CAFE, BANK, STEAM],
  'bitwarden.json': [PINNED_MAIL, CAFE, BANK, STEAM],
  'ente.txt': [PINNED_MAIL, CAFE, BANK, HOTP, STEAM],
  'freeotp-plus.json': [MAIL, CAFE, BANK, HOTP],
  'keepassxc.csv': [MAIL, CAFE, BANK, STEAM],
  'lastpass.json': [PINNED_MAIL, CAFE, BANK],
  'migration-list.txt': [MAIL, HOTP],
  'proton.json': [MAIL, CAFE, BANK, PROTON_STEAM],
  'raivo.json': [PINNED_MAIL, CAFE, BANK, HOTP],
  'stratum.json': [MAIL, CAFE, BANK, HOTP, STEAM],
  'uri-list.txt': [MAIL, CAFE, BANK, HOTP, STEAM],
};

/** These open with `FIXTURE_PASSWORD`. */
export const ENCRYPTED_FIXTURES = {
  '2fas-encrypted.2fas': PLAIN_FIXTURES['2fas.2fas'],
  'aegis-encrypted.json': PLAIN_FIXTURES['aegis.json'],
  'backup-v1.json': [PINNED_MAIL, CAFE],
  'bitwarden-argon2id.json': PLAIN_FIXTURES['bitwarden.json'],
  'bitwarden-pbkdf2.json': PLAIN_FIXTURES['bitwarden.json'],
  'ente-encrypted.json': PLAIN_FIXTURES['ente.txt'],
  'proton-encrypted.json': PLAIN_FIXTURES['proton.json'],
  'stratum-encrypted.stratum': PLAIN_FIXTURES['stratum.json'],
};

export function readFixture(name) {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures', 'exports', name)));
}

export function readFixtureText(name) {
  return new TextDecoder().decode(readFixture(name));
}
