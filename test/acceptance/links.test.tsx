import {screen} from '@testing-library/react-native';
import {createAccount, createAccounts} from '../createAccount';
import {encodeMigrationUri} from '../encodeMigrationUri';
import {encodeOtpauthUri} from '../encodeOtpauthUri';
import {
  createDevice,
  fillManualEntry,
  getFieldValue,
  launchApp,
  perform,
  PLATFORMS,
  press,
  queryRenderedCodes,
  relaunchApp,
  renderApp,
} from './renderApp';

const LINK = encodeOtpauthUri(createAccount());

describe.each(PLATFORMS)('a link on %s', platform => {
  test('that launches the app goes to Confirm', async () => {
    const device = await createDevice({platform});
    device.openLink(LINK);

    await renderApp(device);

    expect(screen.getByText('Confirm account')).toBeOnTheScreen();
  });

  test('waits for the unlock', async () => {
    const device = await launchApp({platform, authenticationOutcome: 'cancel'});
    await perform(() => device.openLink(LINK));
    expect(queryRenderedCodes()).toEqual([]);
    device.authenticator.setOutcome('biometry');

    await press('Unlock');

    expect(getFieldValue('Label')).toBe('amy@test');
  });

  test('that arrives after a long absence is kept', async () => {
    const device = await launchApp({platform});
    await fillManualEntry({secret: 'GEZD'});
    await perform(device.appState.leaveApp);
    jest.setSystemTime(Date.now() + 3_600_000);

    await perform(() => device.openLink(LINK));
    await perform(() => device.appState.setStatus('active'));

    expect(screen.getByText('Confirm account')).toBeOnTheScreen();
  });
});

test('a link stores nothing before Save', async () => {
  const device = await launchApp();
  await perform(() => device.openLink(LINK));

  await relaunchApp(device);

  expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
});

test('a Google export link goes to the review', async () => {
  const device = await launchApp();

  await perform(() => device.openLink(encodeMigrationUri(createAccounts(1))));

  expect(screen.getByRole('button', {name: 'Import 1'})).toBeOnTheScreen();
});

test('an unsupported link shows its reason', async () => {
  const device = await launchApp();

  await perform(() => device.openLink(encodeOtpauthUri(createAccount({digits: 7}))));

  expect(screen.getByText('Only 6- and 8-digit codes are supported')).toBeOnTheScreen();
});

test('a second link does not displace an unsaved account', async () => {
  const device = await launchApp();
  const [first, second] = createAccounts(2).map(encodeOtpauthUri);
  await perform(() => device.openLink(first));

  await perform(() => device.openLink(second));

  expect(screen.getByRole('button', {name: 'Import 2'})).toBeOnTheScreen();
});

test('the same link twice stays on Confirm', async () => {
  const device = await launchApp();
  await perform(() => device.openLink(LINK));

  await perform(() => device.openLink(LINK));

  expect(screen.getByText('Confirm account')).toBeOnTheScreen();
});
