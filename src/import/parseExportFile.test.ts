import {utf8ToBytes} from '@noble/hashes/utils.js';
import {createAccounts, RFC_SECRET_BASE32} from '../../test/createAccount';
import {encodeMigrationUri} from '../../test/encodeMigrationUri';
import {
  ENCRYPTED_FIXTURES,
  FIXTURE_PASSWORD,
  PLAIN_FIXTURES,
  readFixture,
  readFixtureText,
} from '../../test/exportFixtures';
import {nodeDeriveKey} from '../../test/nodeDeriveKey';
import {
  MAX_ENTRY_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_FILE_URI_LENGTH,
  MAX_JSON_CONTAINER_COUNT,
  MAX_LINE_COUNT,
} from './limits';
import {parseExportFile} from './parseExportFile';

const URI = `otpauth://totp/Example:amy?secret=${RFC_SECRET_BASE32}`;
const APPLE_HEADER = 'Title,URL,Username,Password,Notes,OTPAuth';
const PLAIN_NAMES = Object.keys(PLAIN_FIXTURES);
const ENCRYPTED_NAMES = Object.keys(ENCRYPTED_FIXTURES);

function parseFile(content, options = {}) {
  const bytes = typeof content === 'string' ? utf8ToBytes(content) : content;
  return parseExportFile(bytes, {deriveKey: nodeDeriveKey, ...options});
}

async function getOutcomes(content) {
  return (await parseFile(content)).map(entry => entry.reason ?? 'valid');
}

/** Returns a JSON fixture with the value at the dotted `path` replaced. */
function editFixture(name, path, value) {
  const json = JSON.parse(readFixtureText(name));
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  return JSON.stringify(json);
}

describe('plain files', () => {
  test.each(PLAIN_NAMES)('%s gives its entries in display order', async name => {
    expect(await parseFile(readFixture(name))).toEqual(PLAIN_FIXTURES[name]);
  });

  test.each([
    ['aegis.json', 'db.entries.1'],
    ['2fas.2fas', 'services.4'],
    ['andotp.json', '1'],
    ['bitwarden.json', 'items.3'],
    ['freeotp-plus.json', 'tokens.3'],
    ['lastpass.json', 'accounts.1'],
    ['proton.json', 'entries.1'],
    ['raivo.json', '1'],
    ['stratum.json', 'Authenticators.4'],
  ])('a malformed item in %s is rejected alone', async (name, path) => {
    const otherEntries = PLAIN_FIXTURES[name].filter(entry => entry.issuer !== 'Café Cloud');
    const malformedEntry = expect.objectContaining({reason: 'malformed_payload'});

    const entries = await parseFile(editFixture(name, path, null));

    expect(entries).toHaveLength(PLAIN_FIXTURES[name].length);
    expect(entries).toEqual(expect.arrayContaining([...otherEntries, malformedEntry]));
  });

  test.each([
    ['aegis.json', 'db.entries.0.info.digits', [8], 'unsupported_digits'],
    ['aegis.json', 'db.entries.0.info.period', false, 'unsupported_period'],
    ['aegis.json', 'db.entries.0.info', undefined, 'missing_secret'],
    ['aegis.json', 'db.entries.0.type', undefined, 'unsupported_type'],
    ['aegis.json', 'db.entries.0.type', 'yandex', 'unsupported_type'],
    ['bitwarden.json', 'items.2.login.totp', 7, 'missing_secret'],
    ['freeotp-plus.json', 'tokens.1.secret.0', 300, 'invalid_secret'],
    ['stratum.json', 'Authenticators.2.Algorithm', 3, 'unsupported_algorithm'],
  ])('%s with %s set to %j gives a named rejection', async (name, path, value, reason) => {
    expect(await parseFile(editFixture(name, path, value))).toContainEqual({
      status: 'rejected',
      reason,
      issuer: 'Example Mail',
      label: 'amy@example.com',
    });
  });
});

describe('files as editors and spreadsheets save them', () => {
  const csvNames = PLAIN_NAMES.filter(name => name.endsWith('.csv'));
  const lineBasedNames = PLAIN_NAMES.filter(name => /\.(csv|txt)$/.test(name));

  describe.each([
    ['a byte-order mark', PLAIN_NAMES, text => `\ufeff${text}`],
    ['CRLF', PLAIN_NAMES, text => text.replaceAll('\n', '\r\n')],
    ['blank lines', PLAIN_NAMES, text => `\n${text.replaceAll('\n', '\n \n')}`],
    ['a title line', lineBasedNames, text => `My "2FA codes, 2027\n${text}`],
    ['semicolons', csvNames, text => text.replaceAll(',', ';')],
    ['tabs', csvNames, text => text.replaceAll(',', '\t')],
    ['an upper-case header', csvNames, text => text.replace(/.*/, line => line.toUpperCase())],
  ])('with %s', (_, names, transform) => {
    test.each(names)('%s gives the same entries', async name => {
      expect(await parseFile(transform(readFixtureText(name)))).toEqual(PLAIN_FIXTURES[name]);
    });
  });

  test.each(['utf16le', 'latin1'])('names in %s are refused', async encoding => {
    const byteOrderMark = encoding === 'utf16le' ? '\ufeff' : '';
    const bytes = Buffer.from(byteOrderMark + readFixtureText('keepassxc.csv'), encoding);

    await expect(parseFile(bytes)).rejects.toMatchObject({variant: 'text_encoding'});
  });

  test('another encoding is harmless in a column that is not read', async () => {
    const bytes = Buffer.from(`${APPLE_HEADER}\nExample,,amy,,Café,${URI}`, 'latin1');

    expect(await getOutcomes(bytes)).toEqual(['valid']);
  });
});

describe('CSV', () => {
  test('a shifted row is rejected, although its password is valid Base32', async () => {
    const text = `${APPLE_HEADER}\nA,B,C,,amy,${RFC_SECRET_BASE32},,${URI}\nExample,,,,,${URI}`;

    expect(await parseFile(text)).toMatchObject([
      {reason: 'malformed_payload', issuer: 'A', label: 'A'},
      {status: 'valid'},
    ]);
  });

  test('a shifted Bitwarden row is not read as a row with extra cells', async () => {
    const header = 'name,login_username,login_password,login_totp';
    const text = `${header}\nExample, Inc,amy,${RFC_SECRET_BASE32},${URI}`;

    expect(await getOutcomes(text)).toEqual(['malformed_payload']);
  });

  test('a cell with two URIs is rejected without showing a secret as a name', async () => {
    const text = `${APPLE_HEADER}\nExample,,amy,,,"${URI}&issuer=Example ${URI}&digits=8"`;

    expect(await parseFile(text)).toEqual([
      {status: 'rejected', reason: 'malformed_payload', issuer: 'Example', label: 'amy'},
    ]);
  });

  test('a row that ends within its secret is rejected', async () => {
    const text = `Title,OTPAuth,Archived\nExample,${URI.slice(0, -8)}`;

    expect(await getOutcomes(text)).toEqual(['malformed_payload']);
  });

  test('a quote inside an unquoted cell is literal', async () => {
    expect(await getOutcomes(`${APPLE_HEADER}\nExample,,amy,pass"word,,${URI}`)).toEqual(['valid']);
  });

  test('a bare Bitwarden Authenticator secret takes its parameters from the extra cells', async () => {
    const text = `name,login_totp\nExample,${RFC_SECRET_BASE32},Example,60,8`;

    expect(await parseFile(text)).toMatchObject([{period: 60, digits: 8}]);
  });

  test('the placeholder names of KeePassXC are not imported', async () => {
    const uri = `otpauth://totp/Example:none?secret=${RFC_SECRET_BASE32}`;

    const entries = await parseFile(`Group,Title,Username,TOTP\nRoot,Example,,${uri}`);

    expect(entries).toMatchObject([{issuer: 'Example', label: 'Example'}]);
  });
});

describe('URI lists', () => {
  test.each([
    ['other text after a URI is rejected', `${URI}\nMy work codes`, ['valid', 'not_otp_uri']],
    ['a wrapped URI is rejected', `${URI}\nGEZDGNBV`, ['malformed_payload', 'not_otp_uri']],
    ['a damaged first URI is not a title', `${URI.slice(1)}\n${URI}`, ['not_otp_uri', 'valid']],
    ['a first Steam URI is not a title', `steam://AAAA\n${URI}`, ['unsupported_type', 'valid']],
    ['concatenated files give both entries', `${URI}&issuer=Example${URI}`, ['valid', 'valid']],
    ['a commented URI is skipped', `# ${URI}\n${URI}`, ['valid']],
    ['URIs on one line are separate entries', `${URI},${URI} ${URI}`, ['valid', 'valid', 'valid']],
    ['a quoted line is unquoted', `"${URI}"`, ['valid']],
    ['invalid Ente display data is ignored', `${URI}&codeDisplay=%7B`, ['valid']],
  ])('%s', async (_, text, expected) => {
    expect(await getOutcomes(text)).toEqual(expected);
  });

  test('a migration URI may be longer than a QR code', async () => {
    expect(await parseFile(encodeMigrationUri(createAccounts(500)))).toHaveLength(500);
  });

  test('a URI over MAX_FILE_URI_LENGTH is rejected alone', async () => {
    const longUri = `${URI}&note=`.padEnd(MAX_FILE_URI_LENGTH + 1, 'x');

    expect(await getOutcomes(`${longUri}\n${URI}`)).toEqual(['malformed_payload', 'valid']);
  });
});

describe('encrypted files', () => {
  const password = FIXTURE_PASSWORD;
  const deriveWrongKey = async () => new Uint8Array(32);

  test.each(ENCRYPTED_NAMES)('%s gives its entries', async name => {
    expect(await parseFile(readFixture(name), {password})).toEqual(ENCRYPTED_FIXTURES[name]);
  });

  test.each(ENCRYPTED_NAMES)('%s asks for a password before any key derivation', async name => {
    const deriveKey = jest.fn();

    const result = parseFile(readFixture(name), {deriveKey});

    await expect(result).rejects.toMatchObject({code: 'password_required'});
    expect(deriveKey).not.toHaveBeenCalled();
  });

  test.each(ENCRYPTED_NAMES)('%s reports a wrong password', async name => {
    const result = parseFile(readFixture(name), {password, deriveKey: deriveWrongKey});

    await expect(result).rejects.toMatchObject({code: 'wrong_password'});
  });

  test('a composed password opens a file that was encrypted with its decomposed form', async () => {
    const options = {password: 'd\u00e9composed password'};

    expect(await parseFile(readFixture('aegis-encrypted.json'), options)).toHaveLength(5);
  });

  test('a failed key derivation is not a wrong password', async () => {
    const deriveKey = () => Promise.reject(new Error('Out of memory'));

    const result = parseFile(readFixture('ente-encrypted.json'), {password, deriveKey});

    await expect(result).rejects.toMatchObject({code: 'key_derivation_failed'});
  });

  test.each([
    ['aegis-encrypted.json', 'db', 'AAAA'],
    ['bitwarden-pbkdf2.json', 'data', `2.${'A'.repeat(22)}==|AAAA|${'A'.repeat(43)}=`],
  ])('%s with altered content is damaged, not a wrong password', async (name, path, value) => {
    const result = parseFile(editFixture(name, path, value), {password});

    await expect(result).rejects.toMatchObject({code: 'damaged_file'});
  });

  test.each([
    ['aegis-encrypted.json', 'header.slots.1.n', 2 ** 21, 'kdf_limit_exceeded'],
    ['aegis-encrypted.json', 'header.slots.1.n', 2 ** 20, 'password_required'],
    ['aegis-encrypted.json', 'header.slots.1.p', 17, 'kdf_limit_exceeded'],
    ['aegis-encrypted.json', 'header.slots', Array(5).fill({type: 1}), 'kdf_limit_exceeded'],
    ['bitwarden-pbkdf2.json', 'kdfIterations', 2_000_001, 'kdf_limit_exceeded'],
    ['bitwarden-pbkdf2.json', 'kdfIterations', 2_000_000, 'password_required'],
    ['bitwarden-argon2id.json', 'kdfMemory', 1025, 'kdf_limit_exceeded'],
    ['bitwarden-argon2id.json', 'kdfMemory', 1024, 'password_required'],
    ['bitwarden-argon2id.json', 'kdfParallelism', 17, 'kdf_limit_exceeded'],
    ['ente-encrypted.json', 'kdfParams.opsLimit', 10_241, 'kdf_limit_exceeded'],
    ['ente-encrypted.json', 'kdfParams.opsLimit', 10_240, 'password_required'],
    ['aegis-encrypted.json', 'header.slots.1.n', 1000, 'damaged_file'],
    ['aegis-encrypted.json', 'header.slots', [], 'damaged_file'],
    ['bitwarden-pbkdf2.json', 'kdfIterations', 0, 'damaged_file'],
    ['ente-encrypted.json', 'kdfParams.memLimit', 1024, 'damaged_file'],
    ['2fas-encrypted.2fas', 'servicesEncrypted', 'AAAA:AAAA', 'damaged_file'],
    ['proton-encrypted.json', 'content', 'AAAA', 'damaged_file'],
  ])('without a password, %s with %s set to %j gives %s', async (name, path, value, code) => {
    await expect(parseFile(editFixture(name, path, value))).rejects.toMatchObject({code});
  });
});

describe('refusals', () => {
  test.each([
    ['prose', 'Dear Amy', 'unknown_format'],
    ['other JSON', '{"version": 1, "entries": [{"title": "Diary"}]}', 'unknown_format'],
    ['other CSV', 'name,url,username,password\na,b,c,d', 'unknown_format'],
    ['a PNG image', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a), 'unknown_format'],
    ['truncated JSON', readFixtureText('aegis.json').slice(0, -9), 'damaged_file'],
    ['a vault without entries', editFixture('aegis.json', 'db.entries', 1), 'damaged_file'],
    ['an unclosed CSV quote', `${APPLE_HEADER}\n"A,,,,,${URI}\nB,,,,,${URI}`, 'damaged_file'],
    ['a stray CSV quote', `${APPLE_HEADER}\n"A,,,,,${URI}\n"B",,,,,${URI}`, 'damaged_file'],
    ['a truncated Stratum file', 'AUTHENTICATORPRO1234', 'damaged_file'],
    ['an empty file', '', 'no_accounts'],
    ['an empty array', '[]', 'no_accounts'],
    ['an empty vault', editFixture('aegis.json', 'db.entries', []), 'no_accounts'],
    ['an empty LastPass file', editFixture('lastpass.json', 'accounts', []), 'no_accounts'],
    ['passwords without codes', `${APPLE_HEADER}\nExample,,amy,password,,`, 'no_accounts'],
    ['an oversized file', new Uint8Array(MAX_FILE_BYTE_COUNT + 1), 'file_too_large'],
    ['too many lines', URI + '\n'.repeat(MAX_LINE_COUNT), 'file_too_large'],
    ['too many JSON objects', `[${'{},'.repeat(MAX_JSON_CONTAINER_COUNT)}{}]`, 'file_too_large'],
  ])('%s', async (_, content, code) => {
    await expect(parseFile(content)).rejects.toMatchObject({code});
  });

  test.each([
    ['bitwarden_account_restricted', '{"encrypted": true, "items": []}'],
    ['stratum_legacy', 'AuthenticatorPro'.padEnd(100, 'x')],
    ['andotp_encrypted', Uint8Array.of(0x00, 0x02, 0x49, 0xf0, ...Array(60).fill(0xaa))],
    ['zip_archive', 'PK\u0003\u0004'],
  ])('the variant %s is recognized', async (variant, content) => {
    await expect(parseFile(content)).rejects.toMatchObject({code: 'unsupported_variant', variant});
  });

  test.each([
    ['aegis.json', 'version', 2],
    ['aegis.json', 'db.version', 4],
    ['2fas.2fas', 'schemaVersion', 5],
    ['bitwarden-pbkdf2.json', 'kdfType', 2],
    ['ente-encrypted.json', 'version', 2],
    ['proton.json', 'version', 2],
    ['proton-encrypted.json', 'version', 2],
  ])('%s with %s %i is a newer version', async (name, path, version) => {
    const result = parseFile(editFixture(name, path, version));

    await expect(result).rejects.toMatchObject({variant: 'newer_version'});
  });

  describe.each([
    ['a URI list', count => `${URI}\n`.repeat(count)],
    ['CSV', count => `${APPLE_HEADER}\n${`A,,,,,${URI}\nNo code,,,,,\n`.repeat(count)}`],
    ['JSON', count => JSON.stringify({Authenticators: Array(count).fill({})})],
  ])('%s', (_, createFile) => {
    test('may have MAX_ENTRY_COUNT entries', async () => {
      expect(await parseFile(createFile(MAX_ENTRY_COUNT))).toHaveLength(MAX_ENTRY_COUNT);
    });

    test('may not have one more', async () => {
      const result = parseFile(createFile(MAX_ENTRY_COUNT + 1));

      await expect(result).rejects.toMatchObject({code: 'too_many_entries'});
    });
  });

  test('an error does not quote the file', async () => {
    const error = await parseFile(editFixture('aegis.json', 'db.entries', URI)).catch(
      error => error,
    );

    expect(error.message).toBe('Cannot parse the export file: damaged_file');
    expect(error.cause).toBeUndefined();
  });
});
