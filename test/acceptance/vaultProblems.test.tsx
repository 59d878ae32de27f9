import {screen} from '@testing-library/react-native';
import {createAccount} from '../createAccount';
import {damageSnapshot, upgradeSnapshot} from '../fakes/tamperWithVault';
import {
  createDevice,
  getRowLabels,
  leaveAndReturn,
  PLATFORMS,
  pressButton,
  renderApp,
} from './renderApp';

const accounts = [createAccount()];
const DELETE_BUTTON = {name: 'Delete these accounts'};

async function launchAfter(prepareDevice, platform = 'ios') {
  const device = await createDevice({platform, accounts});
  await prepareDevice(device);
  return renderApp(device);
}

function replacePasscode({keystore}) {
  keystore.removePasscode();
  keystore.setPasscode();
}

function failReads({keystore}) {
  keystore.setFault(step => step.operation === 'readItem');
}

describe.each(PLATFORMS)('on %s', platform => {
  test('a phone without a passcode is blocked and stores nothing', async () => {
    const device = await createDevice({platform});
    device.keystore.removePasscode();

    await renderApp(device);

    expect(screen.getByText('Set a device passcode to use the app.')).toBeOnTheScreen();
    expect(await device.keystore.listItems()).toEqual([]);
  });

  test('setting a passcode and returning opens the app', async () => {
    const device = await createDevice({platform});
    device.keystore.removePasscode();
    await renderApp(device);

    device.keystore.setPasscode();
    await leaveAndReturn(device);

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
  });

  test('a removed passcode ends in Secrets unavailable', async () => {
    await launchAfter(replacePasscode, platform);

    expect(screen.getByText('Secrets unavailable — passcode was removed')).toBeOnTheScreen();
  });

  test('deleting the affected accounts opens an empty list', async () => {
    await launchAfter(replacePasscode, platform);

    await pressButton('Delete these accounts');
    await pressButton('Delete');

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
  });
});

test('cancelling a reset deletes nothing', async () => {
  const device = await launchAfter(({storage}) => damageSnapshot(storage));
  const storedEntries = new Map(device.storage);

  await pressButton('Delete these accounts');
  await pressButton('Cancel');

  expect(device.storage).toEqual(storedEntries);
});

test('a failed reset is reported', async () => {
  const {keystore} = await launchAfter(({storage}) => damageSnapshot(storage));
  keystore.setFault(step => step.operation === 'deleteItem');

  await pressButton('Delete these accounts');
  await pressButton('Delete');

  expect(screen.getByText('Couldn’t delete them. Try again.')).toBeOnTheScreen();
});

test('a first read error offers no reset', async () => {
  await launchAfter(failReads);

  expect(screen.getByText('Couldn’t read your accounts')).toBeOnTheScreen();
  expect(screen.queryByRole('button', DELETE_BUTTON)).toBeNull();
});

test('Retry opens the vault once reads succeed', async () => {
  const {keystore} = await launchAfter(failReads);
  keystore.setFault(null);

  await pressButton('Retry');

  expect(getRowLabels()).toEqual(['amy@test']);
});

test('a failed Retry offers a reset', async () => {
  await launchAfter(failReads);

  await pressButton('Retry');

  expect(screen.getByRole('button', DELETE_BUTTON)).toBeOnTheScreen();
});

test('a cancelled Retry offers no reset', async () => {
  const {authenticator} = await launchAfter(failReads);
  authenticator.setOutcome('cancel');

  await pressButton('Retry');

  expect(screen.queryByRole('button', DELETE_BUTTON)).toBeNull();
});

test('a vault from a newer release asks for an update and offers no reset', async () => {
  await launchAfter(({storage}) => upgradeSnapshot(storage));

  expect(screen.getByText('Update the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', DELETE_BUTTON)).toBeNull();
});
