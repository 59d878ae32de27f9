import {fireEvent, screen} from '@testing-library/react-native';
import {createAccount, createAccounts, RFC_SECRET_BASE32} from '../createAccount';
import {encodeMigrationUri} from '../encodeMigrationUri';
import {encodeOtpauthUri} from '../encodeOtpauthUri';
import {
  advanceTime,
  fillManualEntry,
  getFieldValue,
  getRow,
  getRowLabels,
  launchApp,
  leaveAndReturn,
  openAddOption,
  openRowMenu,
  runAction,
  PLATFORMS,
  pressButton,
  pressRadio,
  provideImages,
  queryRenderedCodes,
  scanCode,
} from './renderApp';

describe.each(PLATFORMS)('acceptance checks on %s', platform => {
  test('1. Empty start', async () => {
    await launchApp({platform});

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add account'})).toBeOnTheScreen();
  });

  test('2. Reference vector', async () => {
    jest.setSystemTime(59_000);
    await launchApp({platform});

    await fillManualEntry({secret: RFC_SECRET_BASE32});
    await pressRadio('Digits 8');

    expect(screen.getByText('9428 7082')).toBeOnTheScreen();
  });

  test('3. Scan link', async () => {
    const device = await launchApp({platform});
    await openAddOption('Scan QR');

    await scanCode(device, `otpauth://totp/Example:amy@test?secret=${RFC_SECRET_BASE32}`);
    expect([getFieldValue('Issuer'), getFieldValue('Label')]).toEqual(['Example', 'amy@test']);
    await pressButton('Save');

    expect(getRow('amy@test')).toHaveAccessibleName('Example, amy@test, 2 8 7 0 8 2');
  });

  test('4. Migration import', async () => {
    const device = await launchApp({platform});
    const hotpAccount = createAccount({label: 'counter@test', type: 'hotp'});
    await openAddOption('Scan QR');

    await scanCode(device, encodeMigrationUri([...createAccounts(3), hotpAccount]));
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(3);
    expect(screen.getAllByText('Counter-based codes not supported')).toHaveLength(1);
    await pressButton('Import 3');

    expect(getRowLabels()).toEqual(['user0@test', 'user1@test', 'user2@test']);
  });

  test('5. Photo batch', async () => {
    const device = await launchApp({platform});
    const [first, second] = createAccounts(2).map(encodeOtpauthUri);
    provideImages(device, [[first], [], [second], []]);

    await openAddOption('Import from photos');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(screen.getByText('2 of 4 images contained no code')).toBeOnTheScreen();
  });

  test('6. Copy expiry', async () => {
    jest.setSystemTime(50_000);
    const {clipboard} = await launchApp({platform, accounts: [createAccount()]});

    await runAction(() => fireEvent.press(getRow('amy@test')));
    expect(clipboard.pasteText()).toBe('287082');
    await advanceTime(12_000);

    expect(clipboard.pasteText()).toBe('');
  });

  test('7. Lock', async () => {
    const device = await launchApp({platform, accounts: [createAccount()]});
    expect(queryRenderedCodes()).toHaveLength(1);
    device.authenticator.setOutcome('cancel');

    await leaveAndReturn(device);

    expect(queryRenderedCodes()).toEqual([]);
    expect(screen.getByText('Unlock to view codes')).toBeOnTheScreen();
  });

  test('8. Switcher cover', async () => {
    const {appState} = await launchApp({platform, accounts: [createAccount()]});

    await runAction(() => appState.setStatus(platform === 'ios' ? 'inactive' : 'background'));

    expect(screen.getByTestId('privacy-cover')).toHaveStyle({backgroundColor: '#F2F5F4'});
    expect(queryRenderedCodes()).toEqual([]);
  });
});

describe('acceptance checks with a watch', () => {
  test('9. Watch sync', async () => {
    const {watch, watchLink} = await launchApp({watchControls: {isPaired: true}});
    await runAction(() => watchLink.setInRange(false));
    await fillManualEntry({secret: RFC_SECRET_BASE32});
    await pressButton('Save');
    expect(screen.getByText('Watch pending')).toBeOnTheScreen();
    expect(watch.getDisplay().kind).toBe('empty');

    await runAction(() => watchLink.setInRange(true));

    expect(watch.getDisplay().accounts).toMatchObject([
      {issuer: 'Example', label: 'amy@test', secret: createAccount().secret, period: 30},
    ]);
    expect(screen.getByText('Watch synced')).toBeOnTheScreen();
  });

  test('10. Delete propagation', async () => {
    const {watch} = await launchApp({watchControls: {isPaired: true}, accounts: createAccounts(2)});
    expect(watch.getDisplay().accounts).toHaveLength(2);

    await openRowMenu('user0@test');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(watch.getDisplay().accounts).toMatchObject([{label: 'user1@test'}]);
  });
});
