import {screen} from '@testing-library/react-native';
import {createAccount, RFC_SECRET_BASE32} from '../createAccount';
import {
  advanceTime,
  createDevice,
  fillManualEntry,
  getFieldValue,
  getRowLabels,
  launchApp,
  leaveAndReturn,
  runAction,
  PLATFORMS,
  pressButton,
  queryRenderedCodes,
  renderApp,
} from './renderApp';

const accounts = [createAccount()];
const MINUTE_MS = 60_000;

describe.each(PLATFORMS)('the lock on %s', platform => {
  test('prompts once at launch', async () => {
    const {authenticator} = await launchApp({platform, accounts});

    expect(authenticator.getPromptCount()).toBe(1);
    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('unlocking by passcode does not loop', async () => {
    const {authenticator} = await launchApp({
      platform,
      accounts,
      authenticationOutcome: 'passcode',
    });

    await advanceTime(10_000);

    expect(authenticator.getPromptCount()).toBe(1);
    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('does not prompt again by itself after a cancel', async () => {
    const {authenticator} = await launchApp({platform, accounts, authenticationOutcome: 'cancel'});

    await advanceTime(10_000);

    expect(authenticator.getPromptCount()).toBe(1);
  });

  test('the Unlock button prompts after a cancel', async () => {
    const {authenticator} = await launchApp({platform, accounts, authenticationOutcome: 'cancel'});
    authenticator.setOutcome('biometry');

    await pressButton('Unlock');

    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('prompts again on return from the background', async () => {
    const device = await launchApp({platform, accounts});

    await leaveAndReturn(device);

    expect(device.authenticator.getPromptCount()).toBe(2);
  });

  test('shows the current code, not the last one, after 60 s in the background', async () => {
    const device = await launchApp({platform, accounts});

    await leaveAndReturn(device, 60_000);

    expect(screen.getByText('969 429')).toBeOnTheScreen();
  });

  test('an authentication that finishes after the user left does not unlock later', async () => {
    const device = await launchApp({platform, accounts, authenticationOutcome: 'wait'});
    await runAction(device.appState.leaveApp);
    await runAction(() => device.authenticator.answerPrompt(true));
    device.authenticator.setOutcome('cancel');

    await leaveAndReturn(device, MINUTE_MS);

    expect(queryRenderedCodes()).toEqual([]);
  });

  test('an unfinished form is not rendered while locked', async () => {
    const device = await launchApp({platform});
    await fillManualEntry({secret: RFC_SECRET_BASE32});

    await runAction(device.appState.leaveApp);

    expect(JSON.stringify(screen.toJSON())).not.toContain(RFC_SECRET_BASE32);
  });

  test('an unfinished form reopens within 5 minutes', async () => {
    const device = await launchApp({platform});
    await fillManualEntry({secret: 'GEZD'});

    await leaveAndReturn(device, 5 * MINUTE_MS - 1);

    expect([getFieldValue('Label'), getFieldValue('Secret')]).toEqual(['amy@test', 'GEZD']);
  });

  test('an unfinished form is discarded after 5 minutes', async () => {
    const device = await launchApp({platform});
    await fillManualEntry({secret: 'GEZD'});

    await leaveAndReturn(device, 5 * MINUTE_MS);

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
  });

  test('a cancelled unlock does not restart the timeout of a form', async () => {
    const device = await launchApp({platform});
    await fillManualEntry({secret: 'GEZD'});
    device.authenticator.setOutcome('cancel');
    await leaveAndReturn(device, 4 * MINUTE_MS);
    device.authenticator.setOutcome('biometry');

    await leaveAndReturn(device, 4 * MINUTE_MS);

    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
  });

  test('a form does not time out while the app is unlocked', async () => {
    const device = await launchApp({platform});
    await fillManualEntry({secret: 'GEZD'});
    await leaveAndReturn(device);

    await advanceTime(6 * MINUTE_MS);

    expect(getFieldValue('Secret')).toBe('GEZD');
  });

  test('an unlock returns to the list from a screen without a draft', async () => {
    const device = await launchApp({platform, accounts});
    await pressButton('Settings');

    await leaveAndReturn(device);

    expect(getRowLabels()).toEqual(['amy@test']);
  });
});

describe('a commit that is running when the app locks', () => {
  /** Presses Save and locks while the snapshot's write is held open. */
  async function lockDuringSave() {
    const device = await launchApp({watchControls: {isPaired: true}});
    const finishWrite = device.holdKeystore('writeItem');
    await fillManualEntry({secret: RFC_SECRET_BASE32});
    await pressButton('Save');
    await runAction(device.appState.leaveApp);
    return {device, finishWrite};
  }

  test('is neither shown nor synced while locked', async () => {
    const {device, finishWrite} = await lockDuringSave();

    await finishWrite();

    expect(queryRenderedCodes()).toEqual([]);
    expect(device.watch.getDisplay().kind).toBe('empty');
  });

  test('is in the list after the next unlock', async () => {
    const {device, finishWrite} = await lockDuringSave();
    await finishWrite();

    await runAction(() => device.appState.setStatus('active'));

    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('is in the list after an unlock that began before it finished', async () => {
    const {device, finishWrite} = await lockDuringSave();
    await runAction(() => device.appState.setStatus('active'));

    await finishWrite();

    expect(getRowLabels()).toEqual(['amy@test']);
    expect(device.watch.getDisplay().accounts).toHaveLength(1);
  });
});

test.each(PLATFORMS)(
  'leaving after the prompt but during the load does not unlock, on %s',
  async platform => {
    const device = await createDevice({platform, accounts});
    const finishRead = device.holdKeystore('readItem');
    await renderApp(device);
    device.authenticator.setOutcome('cancel');

    await runAction(device.appState.leaveApp);
    await finishRead();
    expect(queryRenderedCodes()).toEqual([]);
    await runAction(() => device.appState.setStatus('active'));

    expect(queryRenderedCodes()).toEqual([]);
    expect(device.authenticator.getPromptCount()).toBe(2);
  },
);

test('a form survives the recreation of the Android activity', async () => {
  const device = await launchApp({platform: 'android'});
  await fillManualEntry({secret: 'GEZD'});
  await runAction(device.appState.leaveApp);

  screen.unmount();
  await renderApp(device);
  await runAction(() => device.appState.setStatus('active'));

  expect(getFieldValue('Secret')).toBe('GEZD');
});

describe('inactive on iOS', () => {
  test('locks an unlocked app', async () => {
    const {appState, authenticator} = await launchApp({accounts});

    await runAction(() => appState.setStatus('inactive'));
    await runAction(() => appState.setStatus('active'));

    expect(authenticator.getPromptCount()).toBe(2);
  });

  test('does not reopen a cancelled prompt', async () => {
    const {appState, authenticator} = await launchApp({accounts, authenticationOutcome: 'cancel'});

    await runAction(() => appState.setStatus('inactive'));
    await runAction(() => appState.setStatus('active'));

    expect(authenticator.getPromptCount()).toBe(1);
  });

  test('a launch in the background prompts only once the app is active', async () => {
    const device = await createDevice({accounts});
    device.appState.setStatus('background');
    await renderApp(device);
    expect(device.authenticator.getPromptCount()).toBe(0);

    await runAction(() => device.appState.setStatus('active'));

    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('background during the prompt invalidates its result, however soon the user returns', async () => {
    const device = await launchApp({accounts, authenticationOutcome: 'wait'});
    await runAction(device.appState.leaveApp);
    await runAction(() => device.authenticator.answerPrompt(true));
    device.authenticator.setOutcome('cancel');

    await runAction(() => device.appState.setStatus('active'));

    expect(queryRenderedCodes()).toEqual([]);
  });
});

describe("Android's credential screen before a backup", () => {
  async function openCredentialScreen() {
    const device = await launchApp({platform: 'android', accounts});
    device.authenticator.setOutcome('wait');
    await pressButton('Settings');
    await pressButton('Save a backup');
    return device;
  }

  test('hides the app', async () => {
    await openCredentialScreen();

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });

  test('leads to the form without another unlock', async () => {
    const {authenticator} = await openCredentialScreen();

    await runAction(() => authenticator.answerPrompt(true));

    expect(screen.getByLabelText('Repeat password')).toBeOnTheScreen();
    expect(authenticator.getPromptCount()).toBe(2);
  });

  test('drops the accounts at once when the user leaves it', async () => {
    const {appState, authenticator} = await openCredentialScreen();
    await runAction(appState.leaveApp);

    await runAction(() => authenticator.answerPrompt(false));

    expect(queryRenderedCodes()).toEqual([]);
  });

  test('locks the app when it is cancelled', async () => {
    const {authenticator} = await openCredentialScreen();

    await runAction(() => authenticator.answerPrompt(false));

    expect(screen.getByText('Unlock to view codes')).toBeOnTheScreen();
  });
});
