import {screen} from '@testing-library/react-native';
import {createAccount, createAccounts, RFC_SECRET_BASE32} from '../createAccount';
import {encodeMigrationUri} from '../encodeMigrationUri';
import {
  fillManualEntry,
  getFieldValue,
  getRow,
  getRowLabels,
  launchApp,
  leaveAndReturn,
  openAddOption,
  openRowMenu,
  pressButton,
  pressRadio,
  queryRenderedCodes,
  relaunchApp,
  typeText,
} from './renderApp';

const secret = RFC_SECRET_BASE32;
const accounts = [createAccount()];

describe('manual entry', () => {
  test('stores an account that a relaunch shows', async () => {
    const device = await launchApp();
    await fillManualEntry({secret: 'gezd gnbv gy3t qojq gezd gnbv gy3t qojq'});

    await pressButton('Save');
    await relaunchApp(device);

    expect(getRow('amy@test')).toHaveAccessibleName('Example, amy@test, 2 8 7 0 8 2');
  });

  test('stores the chosen parameters', async () => {
    jest.setSystemTime(119_000);
    await launchApp();
    await fillManualEntry({secret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQGEZA'});
    await pressRadio('Digits 8');
    await pressRadio('Period 60 s');
    await pressRadio('Algorithm SHA256');

    await pressButton('Save');

    expect(screen.getByText('4611 9246')).toBeOnTheScreen();
  });

  test.each([
    [{label: ' ', secret}, 'Enter a label, such as your email or username.'],
    [{issuer: 'x'.repeat(65), secret}, 'Use 64 characters or fewer.'],
    [{secret: ''}, 'Enter the setup key that the site shows.'],
    [{secret: 'GEZDGNBVGY3TQOJ'}, 'Too short. A setup key has at least 16 characters.'],
    [{secret: 'GEZDGNBVGY3TQOJ0'}, 'A setup key has only the letters A–Z and the digits 2–7.'],
  ])('Save with %j shows its error', async (values, message) => {
    await launchApp();
    await fillManualEntry(values);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('shows no error for a secret that is still being typed', async () => {
    await launchApp();

    await fillManualEntry({secret: 'GEZD'});

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains a duplicate', async () => {
    await launchApp({accounts});

    await fillManualEntry({secret});

    expect(screen.getByText(/already on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('explains the 501st account', async () => {
    await launchApp({accounts: createAccounts(500)});

    await fillManualEntry({secret});

    expect(screen.getByText(/^You have 500 accounts/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('a failed save keeps what was typed', async () => {
    const {keystore} = await launchApp();
    await fillManualEntry({secret});
    keystore.setFault(step => step.operation === 'writeItem');

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getFieldValue('Secret')).toBe(secret);
  });

  test('repeating a save that failed after its write adds the account once', async () => {
    const {keystore} = await launchApp();
    await fillManualEntry({secret});
    keystore.setFault(step => step.operation === 'writeItem' && step.phase === 'end');
    await pressButton('Save');
    keystore.setFault(null);

    await pressButton('Save');

    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('typing during a save does not keep the saved form open', async () => {
    const device = await launchApp();
    await fillManualEntry({secret});
    const finishWrite = device.holdKeystore('writeItem');
    await pressButton('Save');

    await typeText('Label', 'amy@test2');
    await finishWrite();

    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('Back leaves an empty form without a question', async () => {
    await launchApp();
    await openAddOption('Enter manually');

    await pressButton('Back');

    expect(screen.getByText('Scan QR')).toBeOnTheScreen();
  });

  test('Keep editing keeps what was typed', async () => {
    await launchApp();
    await fillManualEntry({secret});

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getFieldValue('Secret')).toBe(secret);
  });

  test('a discarded form does not reopen after an unlock', async () => {
    const device = await launchApp();
    await fillManualEntry({secret});

    await pressButton('Back');
    await pressButton('Discard');
    await leaveAndReturn(device);

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
  });

  test('a form that was left empty does not reopen after an unlock', async () => {
    const device = await launchApp();
    await openAddOption('Enter manually');

    await pressButton('Back');
    await leaveAndReturn(device);

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
  });
});

describe('a link in the secret field', () => {
  const link = `otpauth://totp/Site:ben?secret=${secret}&digits=8`;

  test('fills the form', async () => {
    await launchApp();

    await fillManualEntry({secret: link});

    expect(['Issuer', 'Label', 'Secret'].map(getFieldValue)).toEqual(['Site', 'ben', secret]);
    expect(screen.getByRole('radio', {name: 'Digits 8'})).toBeChecked();
  });

  test('is not read while it is typed character by character', async () => {
    await launchApp();
    await openAddOption('Enter manually');

    for (let length = 1; length <= link.length; length++) {
      await typeText('Secret', link.slice(0, length));
    }

    expect(getFieldValue('Secret')).toBe(link);
    expect(queryRenderedCodes()).toEqual([]);
  });

  test('is not read when a character of a typed link is deleted', async () => {
    await launchApp();
    await fillManualEntry({secret: 'otpauth:'});
    await typeText('Secret', link);

    await typeText('Secret', link.slice(0, -12));

    expect(queryRenderedCodes()).toEqual([]);
  });

  test('gives the reason when it is not supported', async () => {
    await launchApp();

    await fillManualEntry({secret: `otpauth://hotp/ben?secret=${secret}`});

    expect(screen.getByRole('alert')).toHaveTextContent('Counter-based codes not supported');
  });

  test('opens the review when it is a Google export', async () => {
    await launchApp();

    await fillManualEntry({secret: encodeMigrationUri(createAccounts(2))});

    expect(screen.getByRole('button', {name: 'Import 2'})).toBeOnTheScreen();
  });
});

describe('Edit', () => {
  async function openEdit() {
    const device = await launchApp({accounts});
    await openRowMenu('amy@test');
    await pressButton('Edit');
    return device;
  }

  test('renames the account and keeps its code', async () => {
    await openEdit();

    await typeText('Issuer', ' Work ');
    await typeText('Label', 'ben@test');
    await pressButton('Save');

    expect(getRow('ben@test')).toHaveAccessibleName('Work, ben@test, 2 8 7 0 8 2');
  });

  test('does not show the secret', async () => {
    await openEdit();

    expect(JSON.stringify(screen.toJSON())).not.toContain(secret);
  });

  test('requires a label', async () => {
    await openEdit();

    await typeText('Label', '');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a label/);
  });

  test('Delete returns to the list without the account', async () => {
    await openEdit();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
  });
});
