import {screen} from '@testing-library/react-native';
import {createAccounts} from '../createAccount';
import {
  fillManualEntry,
  launchApp,
  leaveAndReturn,
  runAction,
  pressButton,
  runRowAction,
} from './renderApp';

const launchWithWatch = () =>
  launchApp({watchControls: {isPaired: true}, accounts: createAccounts(2)});
const getWatchLabels = ({watch}) => watch.getDisplay().accounts.map(account => account.label);

/** Starts an empty vault on a phone whose watch still holds the previous vault's accounts. */
async function launchWithOtherVault() {
  const device = await launchWithWatch();
  device.keystore.removePasscode();
  device.keystore.setPasscode();
  await leaveAndReturn(device);
  await pressButton('Delete these accounts');
  await pressButton('Delete');
  await pressButton('Watch pending');
  return device;
}

test.each([
  ['No watch is paired', 'No watch', ({watchLink}) => watchLink.setPaired(false)],
  ['Install the watch app', 'No watch', ({watchLink}) => watchLink.setAppInstalled(false)],
  ['Set a watch passcode', 'Watch pending', ({watch}) => watch.setHasPasscode(false)],
  ['Waiting for your watch', 'Watch pending', ({watchLink}) => watchLink.setInRange(false)],
  [
    'Too large for the watch',
    'Watch pending',
    ({watchLink}) => {
      watchLink.closeWatchApp();
      watchLink.setContextFailure('too_large');
    },
  ],
  ['Your watch is up to date', 'Watch synced', () => undefined],
])('"%s" is behind the header’s "%s"', async (title, headerLabel, changeWatch) => {
  const device = await launchWithWatch();
  await runAction(() => changeWatch(device));
  await runRowAction('user1@test', 'togglePin');

  await pressButton(headerLabel);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a newly installed watch app has to be opened once', async () => {
  const device = await launchApp({
    watchControls: {isAppInstalled: false},
    accounts: createAccounts(1),
  });
  await runAction(() => device.watchLink.setAppInstalled(true));
  await pressButton('Watch pending');
  expect(screen.getByText('Open the app on your watch')).toBeOnTheScreen();

  await runAction(device.watchLink.openWatchApp);

  expect(getWatchLabels(device)).toEqual(['user0@test']);
});

test('the watch shows pinned accounts first', async () => {
  const device = await launchWithWatch();

  await runRowAction('user1@test', 'togglePin');

  expect(getWatchLabels(device)).toEqual(['user1@test', 'user0@test']);
});

test('an erased watch is filled again without a tap', async () => {
  const device = await launchWithWatch();

  await runAction(device.watch.reset);

  expect(getWatchLabels(device)).toEqual(['user0@test', 'user1@test']);
});

test('Sync again recovers from a failed send', async () => {
  const device = await launchWithWatch();
  await runAction(device.watchLink.closeWatchApp);
  device.watchLink.setContextFailure('send_failed');
  await runRowAction('user1@test', 'togglePin');
  device.watchLink.setContextFailure(null);
  await pressButton('Watch pending');

  await pressButton('Sync again');

  expect(screen.getByText('Your watch is up to date')).toBeOnTheScreen();
});

test('Keep leaves another vault’s accounts on the watch', async () => {
  const device = await launchWithOtherVault();

  await pressButton('Keep');

  expect(getWatchLabels(device)).toHaveLength(2);
});

test('Replace sends this phone’s list after a confirmation', async () => {
  const {watch} = await launchWithOtherVault();

  await pressButton('Replace');
  await pressButton('Replace accounts');

  expect(watch.getDisplay().kind).toBe('empty');
  expect(screen.getByText('Your watch is up to date')).toBeOnTheScreen();
});

test('Replace still applies when a later commit supersedes its payload', async () => {
  const device = await launchWithOtherVault();
  await runAction(() => device.watchLink.setInRange(false));
  await pressButton('Replace');
  await pressButton('Replace accounts');
  await pressButton('Back');
  await fillManualEntry({secret: 'GEZDGNBVGY3TQOJQ'});
  await pressButton('Save');

  await runAction(() => device.watchLink.setInRange(true));

  expect(getWatchLabels(device)).toEqual(['amy@test']);
});

test('Android explains "No watch" without steps that do not apply', async () => {
  await launchApp({platform: 'android'});

  await pressButton('No watch');

  expect(screen.getByText('No watch on Android')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Sync again'})).toBeNull();
});
