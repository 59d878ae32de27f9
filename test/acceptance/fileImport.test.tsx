import {screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {FIXTURE_PASSWORD} from '../exportFixtures';
import {nodeDeriveKey} from '../nodeDeriveKey';
import {
  createDeferred,
  createDevice,
  getFieldValue,
  getRowLabels,
  launchApp,
  leaveAndReturn,
  openAddOption,
  runAction,
  PLATFORMS,
  pressButton,
  provideFile,
  renderApp,
  typeText,
} from './renderApp';

const readFixture = name =>
  new Uint8Array(readFileSync(join(__dirname, '../fixtures/exports', name)));
const encodeText = text => new TextEncoder().encode(text);

async function importFile(bytes, {deriveKey = nodeDeriveKey, ...options} = {}) {
  const device = await createDevice(options);
  device.services.deriveKey = deriveKey;
  provideFile(device, bytes);
  await renderApp(device);
  await openAddOption('Import a file');
  return device;
}

async function enterPassword(password) {
  await typeText('Password', password);
  await pressButton('Unlock file');
}

describe.each(PLATFORMS)('a file on %s', platform => {
  test('that is plain is imported, with a reminder to delete it', async () => {
    await importFile(readFixture('aegis.json'), {platform});

    await pressButton('Import 2');

    expect(getRowLabels()).toEqual(['amy@example.com', 'zoë']);
    expect(screen.getByText(/^The file you imported isn’t encrypted/)).toBeOnTheScreen();
  });

  test('that is encrypted is imported without that reminder', async () => {
    await importFile(readFixture('2fas-encrypted.2fas'), {platform});

    await enterPassword(FIXTURE_PASSWORD);
    await pressButton('Import 2');

    expect(getRowLabels()).toHaveLength(2);
    expect(screen.queryByText(/isn’t encrypted/)).toBeNull();
  });

  test('survives a lock while its password is fetched', async () => {
    const device = await importFile(readFixture('2fas-encrypted.2fas'), {platform});

    await leaveAndReturn(device, 60_000);
    await enterPassword(FIXTURE_PASSWORD);

    expect(screen.getByText('Review import')).toBeOnTheScreen();
  });
});

test('accounts from an encrypted file need no backup reminder', async () => {
  await importFile(readFixture('2fas-encrypted.2fas'));
  await enterPassword(FIXTURE_PASSWORD);

  await pressButton('Import 2');

  expect(getRowLabels()).toHaveLength(2);
  expect(screen.queryByText(/in no backup/)).toBeNull();
});

test('a wrong password can be corrected without picking the file again', async () => {
  await importFile(readFixture('2fas-encrypted.2fas'));
  await enterPassword('wrong');
  expect(screen.getByRole('alert')).toHaveTextContent('Wrong password. Try again.');

  await enterPassword(FIXTURE_PASSWORD);

  expect(screen.getByText('Review import')).toBeOnTheScreen();
});

test('Cancel during key derivation returns to the password and drops the result', async () => {
  const derivation = createDeferred();
  const deriveKey = (...args) => derivation.promise.then(() => nodeDeriveKey(...args));
  await importFile(readFixture('2fas-encrypted.2fas'), {deriveKey});
  await enterPassword(FIXTURE_PASSWORD);

  await pressButton('Cancel');
  await runAction(derivation.resolve);

  expect(getFieldValue('Password')).toBe(FIXTURE_PASSWORD);
});

test.each([
  ['Not a format this app knows', () => encodeText('{"hello": "world"}')],
  ['This kind of export can’t be read', () => encodeText('{"encrypted": true, "items": []}')],
  ['This file is damaged', () => readFixture('aegis.json').slice(0, -40)],
  ['No accounts in this file', () => encodeText('{"encrypted": false, "items": []}')],
  ['This file is too large', () => new Uint8Array(20 * 1024 * 1024 + 1)],
  ['This file is too large', () => encodeText('Title,OTPAuth\r' + ',\r'.repeat(200_000))],
  ['Too many entries', () => encodeText('otpauth://totp/a?secret=GEZDGNBVGY3TQOJQ\n'.repeat(5001))],
])('a file is refused with "%s"', async (title, createBytes) => {
  await importFile(createBytes());

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a file that cannot be read is reported', async () => {
  const {pickers} = await launchApp();
  pickers.setUser({chooseFile: () => Promise.reject(new Error('The provider is offline'))});

  await openAddOption('Import a file');

  expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
});
