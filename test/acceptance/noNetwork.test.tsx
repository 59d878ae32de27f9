import {screen} from '@testing-library/react-native';
import {Socket} from 'node:net';
import {createAccount, createAccounts} from '../createAccount';
import {encodeOtpauthUri} from '../encodeOtpauthUri';
import {
  launchApp,
  leaveAndReturn,
  PLATFORMS,
  pressButton,
  provideFile,
  provideImages,
  runRowAction,
  scanCode,
  typeText,
} from './renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const PASSWORD = 'twelve chars';

/** Replaces every way out of the process with `recordRequest`. */
function monitorNetwork() {
  const recordRequest = jest.fn();
  NETWORK_GLOBALS.forEach(name => (globalThis[name] = recordRequest));
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(recordRequest);
  return recordRequest;
}

/** Presses each button in turn; the last step must lead to a screen that shows `text`. */
async function visitScreen(text, buttonNames) {
  for (const name of buttonNames) {
    await pressButton(name);
  }
  expect(screen.getByText(text)).toBeOnTheScreen();
}

test.each(PLATFORMS)('11. No network, on %s', async platform => {
  const recordRequest = monitorNetwork();
  const device = await launchApp({
    platform,
    accounts: createAccounts(2),
    watchControls: {isPaired: true},
    authenticationOutcome: 'cancel',
  });
  device.authenticator.setOutcome('biometry');
  await visitScreen('Codes', ['Unlock']);
  await runRowAction('user0@test', 'copy');
  await runRowAction('user0@test', 'edit');
  await visitScreen('Account deleted', ['Delete', 'Delete']);
  await visitScreen('New account', ['Add account', 'Enter manually']);
  await visitScreen('Point the camera at the QR code', ['Back', 'Scan QR']);
  await scanCode(device, encodeOtpauthUri(createAccount({issuer: 'GitHub'})));
  await visitScreen('Account added', ['Save']);
  provideImages(device, [[encodeOtpauthUri(createAccount())]]);
  await visitScreen('Imported 1 account', ['Add account', 'Import from photos', 'Import 1']);
  await visitScreen('Watch', [/^(Watch synced|No watch)$/]);
  await visitScreen('Licence', ['Back', 'Settings', 'About', 'Third-party licences', 'valtio']);
  await visitScreen(/can’t be recovered/, ['Back', 'Back', 'Back', 'Save a backup']);
  device.pickers.setUser({
    saveFile: async ({bytes}) => {
      provideFile(device, bytes);
      return 'saved';
    },
  });
  await typeText('Password', PASSWORD);
  await typeText('Repeat password', PASSWORD);
  await visitScreen('Backup saved', ['Save backup']);
  await leaveAndReturn(device);
  await visitScreen('This file is encrypted', ['Done', 'Add account', 'Import a file']);
  await typeText('Password', PASSWORD);
  await visitScreen('Review import', ['Unlock file']);
  device.keystore.removePasscode();
  await leaveAndReturn(device);
  device.keystore.setPasscode();
  await visitScreen(/^Secrets unavailable/, ['Retry']);

  expect(recordRequest).not.toHaveBeenCalled();
});
