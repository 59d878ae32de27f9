import {createAccounts} from '../../test/createAccount';
import {encodeOtpauthUri} from '../../test/encodeOtpauthUri';
import {createFakeDevice} from '../../test/fakes/fakeDevice';
import {seedVault} from '../../test/fakes/seedVault';
import {getStore} from './store';

const FIVE_MINUTES_MS = 300_000;
const [LINK, OTHER_LINK] = createAccounts(2).map(encodeOtpauthUri);

async function runDueTasks() {
  for (let turn = 0; turn < 5; turn++) {
    await jest.advanceTimersByTimeAsync(0);
  }
}

async function startStore(options = {}) {
  const device = createFakeDevice(options);
  await seedVault(device.storage, device.services.platform, createAccounts(2));
  const store = getStore(device.services);
  await runDueTasks();
  return {...device, store, state: store.state};
}

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

describe('a lock', () => {
  test('drops the accounts from the state', async () => {
    const {state, appState} = await startStore();
    expect(state.accounts).toHaveLength(2);

    appState.leaveApp();

    expect(state.accounts).toEqual([]);
  });

  test('stops the ticker', async () => {
    const {state, appState} = await startStore();

    appState.leaveApp();
    await jest.advanceTimersByTimeAsync(3000);

    expect(state.unixSeconds).toBe(0);
  });

  test('takes the accounts from the watch sync', async () => {
    const {store, appState, watch} = await startStore();
    store.vault.startWatchSync();
    await runDueTasks();
    expect(watch.getDisplay().kind).toBe('accounts');

    appState.leaveApp();
    watch.reset();
    await runDueTasks();

    expect(watch.getDisplay().kind).toBe('finish_setup');
  });

  test('during an open prompt leaves Unlock usable', async () => {
    const {state, appState} = await startStore({authenticationOutcome: 'wait'});

    appState.leaveApp();

    expect(state.isVaultBusy).toBe(false);
  });
});

test('a second Unlock during the first opens no second prompt', async () => {
  const {store, authenticator} = await startStore({authenticationOutcome: 'cancel'});
  authenticator.setOutcome('biometry');

  void store.vault.unlock();
  void store.vault.unlock();
  await runDueTasks();

  expect(authenticator.getPromptCount()).toBe(2);
});

test('the time is read again after a prompt during which timers were suspended', async () => {
  const {store, state, authenticator} = await startStore({platform: 'android'});
  authenticator.setOutcome('wait');
  void store.backup.openBackup();
  await runDueTasks();
  jest.setSystemTime(90_000);

  authenticator.answerPrompt(true);
  await runDueTasks();

  expect(state.unixSeconds).toBe(90);
});

describe('while locked', () => {
  test('a draft is released after 5 minutes without an unlock', async () => {
    const {store, state, appState} = await startStore();
    store.forms.openManualEntry();
    appState.leaveApp();

    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

    expect(state.draft).toBeNull();
  });

  test('a link is released after 5 minutes', async () => {
    const {state, openLink} = await startStore({authenticationOutcome: 'cancel'});
    openLink(LINK);
    expect(state.draft.kind).toBe('account');

    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

    expect(state.draft).toBeNull();
  });

  test('a link does not join an expired draft', async () => {
    const {state, openLink} = await startStore({authenticationOutcome: 'cancel'});
    openLink(LINK);
    jest.setSystemTime(FIVE_MINUTES_MS);

    openLink(OTHER_LINK);

    expect(state.draft).toMatchObject({kind: 'account', form: {label: 'user1@test'}});
  });
});
