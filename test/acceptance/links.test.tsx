import {screen} from '@testing-library/react-native';
import {createAccount, createAccounts, RFC_SECRET_BASE32} from '../createAccount';
import {encodeMigrationUri} from '../encodeMigrationUri';
import {encodeOtpauthUri} from '../encodeOtpauthUri';
import {
  createDevice,
  fillManualEntry,
  getFieldValue,
  launchApp,
  runAction,
  PLATFORMS,
  pressButton,
  queryRenderedCodes,
  relaunchApp,
  renderApp,
  runRowAction,
  typeText,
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
    await runAction(() => device.openLink(LINK));
    expect(queryRenderedCodes()).toEqual([]);
    device.authenticator.setOutcome('biometry');

    await pressButton('Unlock');

    expect(getFieldValue('Label')).toBe('amy@test');
  });

  test('that arrives after an hour in the background is kept', async () => {
    const device = await launchApp({platform});
    await fillManualEntry({secret: 'GEZD'});
    await runAction(device.appState.leaveApp);
    jest.setSystemTime(Date.now() + 3_600_000);

    await runAction(() => device.openLink(LINK));
    await runAction(() => device.appState.setStatus('active'));

    expect(screen.getByText('Confirm account')).toBeOnTheScreen();
  });
});

test('a link stores nothing before Save', async () => {
  const device = await launchApp();
  await runAction(() => device.openLink(LINK));

  await relaunchApp(device);

  expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
});

test('a Google export link goes to the review', async () => {
  const device = await launchApp();

  await runAction(() => device.openLink(encodeMigrationUri(createAccounts(1))));

  expect(screen.getByRole('button', {name: 'Import 1'})).toBeOnTheScreen();
});

test('an unsupported link shows its reason', async () => {
  const device = await launchApp();

  await runAction(() => device.openLink(encodeOtpauthUri(createAccount({digits: 7}))));

  expect(screen.getByText('Only 6- and 8-digit codes are supported')).toBeOnTheScreen();
});

test('a second link does not displace an unsaved account', async () => {
  const device = await launchApp();
  const [first, second] = createAccounts(2).map(encodeOtpauthUri);
  await runAction(() => device.openLink(first));

  await runAction(() => device.openLink(second));

  expect(screen.getByRole('button', {name: 'Import 2'})).toBeOnTheScreen();
});

test('the same link twice stays on Confirm', async () => {
  const device = await launchApp();
  await runAction(() => device.openLink(LINK));

  await runAction(() => device.openLink(LINK));

  expect(screen.getByText('Confirm account')).toBeOnTheScreen();
});

test("a link's parameters replace those of the same key typed by hand", async () => {
  const device = await launchApp();
  await fillManualEntry({secret: RFC_SECRET_BASE32});

  await runAction(() => device.openLink(encodeOtpauthUri(createAccount({digits: 8}))));

  expect(screen.getByText('9428 7082')).toBeOnTheScreen();
});

test('an unsupported link keeps an unfinished form', async () => {
  const device = await launchApp();
  await fillManualEntry({secret: 'GEZD'});

  await runAction(() => device.openLink(encodeOtpauthUri(createAccount({type: 'hotp'}))));

  expect(getFieldValue('Secret')).toBe('GEZD');
  expect(screen.getByText('Counter-based codes not supported')).toBeOnTheScreen();
});

test('a link waits until an edit is saved', async () => {
  const device = await launchApp({accounts: createAccounts(1)});
  await runRowAction('user0@test', 'edit');
  await typeText('Label', 'renamed');
  await runAction(() => device.openLink(LINK));
  expect(getFieldValue('Label')).toBe('renamed');

  await pressButton('Save');

  expect(getFieldValue('Label')).toBe('amy@test');
});
