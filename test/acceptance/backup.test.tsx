import {screen} from '@testing-library/react-native';
import {createAccounts, RFC_SECRET_BASE32} from '../createAccount';
import {
  fillManualEntry,
  getFieldValue,
  getRow,
  getRowLabels,
  launchApp,
  leaveAndReturn,
  PLATFORMS,
  pressButton,
  provideFile,
  relaunchApp,
  typeText,
} from './renderApp';

const PASSWORD = 'twelve chars';
const REMINDER = /in no backup/;

/** Opens the backup form. The save dialog answers with `saveFile`. */
async function openBackupForm({saveFile = async () => 'saved', ...options} = {}) {
  const device = await launchApp({accounts: createAccounts(2), ...options});
  const saveDialog = jest.fn(saveFile);
  device.pickers.setUser({saveFile: saveDialog});
  await pressButton('Settings');
  await pressButton('Save a backup');
  return {...device, saveDialog};
}

async function submitPasswords(password = PASSWORD, confirmation = password) {
  await typeText('Password', password);
  await typeText('Repeat password', confirmation);
  await pressButton('Save backup');
}

describe.each(PLATFORMS)('a backup on %s', platform => {
  test('needs another authentication', async () => {
    const {authenticator} = await launchApp({platform, accounts: createAccounts(1)});
    await pressButton('Settings');
    authenticator.setOutcome('cancel');

    await pressButton('Save a backup');

    expect(authenticator.getPromptCount()).toBe(2);
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  test('is confirmed after the save dialog', async () => {
    await openBackupForm({platform});

    await submitPasswords();

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('keeps its form when the save dialog is cancelled', async () => {
    await openBackupForm({platform, saveFile: async () => 'cancelled'});

    await submitPasswords();

    expect(getFieldValue('Repeat password')).toBe(PASSWORD);
  });

  test('restores the order and pins after the passcode was removed', async () => {
    const accounts = createAccounts(3).map((account, index) => ({
      ...account,
      pinned: index === 1,
      sortIndex: -index,
    }));
    const device = await openBackupForm({platform, accounts});
    await submitPasswords();
    provideFile(device, device.saveDialog.mock.calls[0][0].bytes);
    device.keystore.removePasscode();
    device.keystore.setPasscode();
    await leaveAndReturn(device, 600_000);

    await pressButton('Restore a backup');
    await pressButton('Delete and restore');
    await typeText('Password', PASSWORD);
    await pressButton('Unlock file');
    await pressButton('Import 3');

    expect(getRowLabels()).toEqual(['user1@test', 'user2@test', 'user0@test']);
    expect(getRow('user1@test').props.accessibilityActions).toContainEqual({
      name: 'togglePin',
      label: 'Unpin',
    });
  });
});

test.each([
  ['eleven char', 'eleven char', 'Use at least 12 characters.'],
  [PASSWORD, 'Twelve chars', 'The passwords don’t match.'],
])('the passwords "%s" and "%s" are refused', async (password, confirmation, message) => {
  const {saveDialog} = await openBackupForm();

  await submitPasswords(password, confirmation);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(saveDialog).not.toHaveBeenCalled();
});

test('a failed save is reported', async () => {
  await openBackupForm({saveFile: () => Promise.reject(new Error('The disk is full'))});

  await submitPasswords();

  expect(screen.getByText(/^Couldn’t save the backup/)).toBeOnTheScreen();
});

test('a cancelled save does not count as a backup', async () => {
  const device = await openBackupForm({saveFile: async () => 'cancelled'});
  await submitPasswords();

  await relaunchApp(device);

  expect(screen.getByText(REMINDER)).toBeOnTheScreen();
});

test('Settings shows the date and the accounts added since', async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 12));
  const device = await openBackupForm();
  await submitPasswords();
  await relaunchApp(device);
  await fillManualEntry({secret: RFC_SECRET_BASE32});
  await pressButton('Save');

  await pressButton('Settings');

  expect(screen.getByText(/^Last backup: .*2027.* 1 account added since$/)).toBeOnTheScreen();
});

describe('the reminder on the list', () => {
  test('ends with a backup', async () => {
    const device = await openBackupForm();
    await submitPasswords();

    await relaunchApp(device);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('stays dismissed after a relaunch', async () => {
    const device = await launchApp({accounts: createAccounts(2)});
    await pressButton('Dismiss reminder');

    await relaunchApp(device);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('returns with the next account', async () => {
    await launchApp({accounts: createAccounts(2)});
    await pressButton('Dismiss reminder');

    await fillManualEntry({secret: RFC_SECRET_BASE32});
    await pressButton('Save');

    expect(screen.getByText(/^3 accounts are in no backup/)).toBeOnTheScreen();
  });
});

test('the empty list leads to a restore', async () => {
  const {pickers} = await launchApp();
  const chooseFile = jest.fn(async () => null);
  pickers.setUser({chooseFile});

  await pressButton('Restore or import a file');

  expect(chooseFile).toHaveBeenCalledTimes(1);
});
