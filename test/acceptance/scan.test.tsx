import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createAccount, createAccounts} from '../createAccount';
import {encodeMigrationUri} from '../encodeMigrationUri';
import {encodeOtpauthUri} from '../encodeOtpauthUri';
import {
  getFieldValue,
  launchApp,
  leaveAndReturn,
  openAddOption,
  PLATFORMS,
  pressButton,
  scanCode,
} from './renderApp';

const LINK = encodeOtpauthUri(createAccount());
/** A version 2 export, which has no batch id: 80 accounts in 8 codes. */
const EXPORT_CODES = Array.from({length: 8}, (_, index) =>
  encodeMigrationUri(createAccounts(80).slice(10 * index, 10 * index + 10), {
    index,
    size: 8,
    version: 2,
  }),
);

async function openScanner({conditions = {}, ...options} = {}) {
  const device = await launchApp(options);
  device.camera.setConditions(conditions);
  await openAddOption('Scan QR');
  return device;
}

async function scanExportCodes(device, indexes) {
  for (const index of indexes) {
    await scanCode(device, EXPORT_CODES[index]);
  }
}

describe.each(PLATFORMS)('the camera permission on %s', platform => {
  test('is explained before it is requested', async () => {
    const {camera} = await openScanner({platform, conditions: {permission: 'undetermined'}});

    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
    expect(camera.getRequestCount()).toBe(0);
  });

  test('once granted leads to the camera', async () => {
    await openScanner({platform, conditions: {permission: 'undetermined'}});

    await pressButton('Continue');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('once refused is not requested again', async () => {
    const conditions = {permission: 'undetermined', answerRequest: async () => 'denied'};
    const {camera} = await openScanner({platform, conditions});

    await pressButton('Continue');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(camera.getRequestCount()).toBe(1);
  });
});

test('the permission dialog does not lock on iOS', async () => {
  const {authenticator} = await openScanner({conditions: {permission: 'undetermined'}});

  await pressButton('Continue');

  expect(authenticator.getPromptCount()).toBe(1);
});

test('a denied permission leads to the system settings', async () => {
  const device = await openScanner({conditions: {permission: 'denied'}});
  const openSettings = jest.fn();
  device.subscribeToSettingsRequests(openSettings);

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a missing camera is explained', async () => {
  await openScanner({conditions: {isAvailable: false}});

  expect(screen.getByText('No camera available')).toBeOnTheScreen();
});

test('the torch button turns the torch on', async () => {
  await openScanner();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('camera-with-torch')).toBeOnTheScreen();
});

test.each([
  ['FIDO:/0123456789', /passkey/],
  ['phonefactor://activate_account?code=1', /Microsoft Authenticator/],
  ['duo://code', /Duo Mobile/],
  ['oktaverify://amy/?t=1', /Okta Verify/],
  ['https://example.com', /web link/],
  [encodeOtpauthUri(createAccount({type: 'hotp'})), 'Counter-based codes not supported'],
])('the code %s is explained', async (text, message) => {
  const device = await openScanner();

  await scanCode(device, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('scanning goes on after a code that is not an account', async () => {
  const device = await openScanner();
  await scanCode(device, 'https://example.com');

  await scanCode(device, LINK);

  expect(screen.getByText('Confirm account')).toBeOnTheScreen();
});

test('Confirm masks the secret until it is asked for', async () => {
  await scanCode(await openScanner(), LINK);
  expect(getFieldValue('Secret')).toBe('•••• •••• •••• ••••');

  await pressButton('Show secret');

  expect(getFieldValue('Secret')).toBe('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ');
});

describe('a Google export of several codes', () => {
  test('stays in the camera and announces its progress', async () => {
    await scanExportCodes(await openScanner(), [0, 1, 2, 3, 4]);

    expect(screen.getByText('5 of 8 scanned')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('5 of 8 scanned');
  });

  test('ignores a repeated code', async () => {
    const device = await openScanner();

    await scanExportCodes(device, [0, 0, 1, 0]);

    expect(screen.getByRole('button', {name: 'Review 20 accounts'})).toBeOnTheScreen();
    expect(device.playedHaptics).toEqual(['success', 'success']);
  });

  test('imports every account after the last code, in any order', async () => {
    await scanExportCodes(await openScanner(), [7, 0, 1, 2, 3, 6, 5, 4]);
    expect(screen.getByText('All 8 codes of the Google export were read')).toBeOnTheScreen();

    await pressButton('Import 80');

    expect(screen.getByText('Imported 80 accounts')).toBeOnTheScreen();
  });

  test('names the missing codes before a partial import', async () => {
    await scanExportCodes(await openScanner(), [0, 2, 3, 5, 6]);
    await pressButton('Review 50 accounts');

    await pressButton('Import 50');

    expect(
      screen.getByText(/^Codes 2, 5 and 8 of the 8 .* Keep Google Authenticator/),
    ).toBeOnTheScreen();
  });

  test('Scan more adds to the same review', async () => {
    const device = await openScanner();
    await scanExportCodes(device, [0, 1, 2, 3, 4, 5, 6]);
    await pressButton('Review 70 accounts');

    await pressButton('Scan more');
    await scanExportCodes(device, [7]);

    expect(screen.getByRole('button', {name: 'Import 80'})).toBeOnTheScreen();
  });

  test('survives a lock', async () => {
    const device = await openScanner();
    await scanExportCodes(device, [0, 1]);

    await leaveAndReturn(device);

    expect(screen.getByText('2 of 8 scanned')).toBeOnTheScreen();
  });
});
