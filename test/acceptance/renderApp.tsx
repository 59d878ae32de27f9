import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {App} from '../../src/app/App';
import {createFakeDevice} from '../fakes/fakeDevice';
import {seedVault} from '../fakes/seedVault';
import {nodeDeriveKey} from '../nodeDeriveKey';

export const PLATFORMS = ['ios', 'android'];
/** At this time the RFC 6238 secret gives 287082, with 20 s remaining; the next code is 359152. */
const START_TIME_MS = 40_000;
/** More timer turns than the longest chain of system dialogs and renders needs. */
const FLUSH_TURN_COUNT = 8;

setUpTests();
// The preset's default is a font scale of 2, at which rows have no icons.
Dimensions.set({window: {width: 393, height: 852, scale: 3, fontScale: 1}});

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME_MS});
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Runs `action`, then everything that is due without the clock advancing. */
export async function runAction(action = () => undefined) {
  await act(async () => {
    action();
  });
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn++) {
    // The asynchronous variant would add 1 ms to a zero timeout that a promise reaction sets.
    await act(async () => jest.advanceTimersByTime(0));
  }
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await runAction();
}

/** Returns a function that delays every call of an operation until its own result is called. */
function createKeystoreHolder(keystore) {
  const holds = {};
  for (const operation of ['readItem', 'writeItem']) {
    const runOperation = keystore[operation];
    keystore[operation] = async (...args) => {
      await holds[operation]?.promise;
      return runOperation(...args);
    };
  }
  return operation => {
    holds[operation] = createDeferred();
    return () => runAction(holds[operation].resolve);
  };
}

/** Creates a phone, without a watch unless `watchControls` is given, that stores `accounts`. */
export async function createDevice({accounts, platform = 'ios', ...options} = {}) {
  const device = createFakeDevice({platform, watchControls: {isPaired: false}, ...options});
  device.services.deriveKey = nodeDeriveKey;
  if (accounts) {
    await seedVault(device.storage, platform, accounts);
  }
  return {...device, holdKeystore: createKeystoreHolder(device.keystore)};
}

export async function renderApp(device) {
  render(<App services={device.services} />);
  await runAction();
  return device;
}

export async function launchApp(options) {
  return renderApp(await createDevice(options));
}

/** Ends the process and starts a new one on the same storage. */
export async function relaunchApp(device, options) {
  screen.unmount();
  return launchApp({platform: device.services.platform, storage: device.storage, ...options});
}

/** Leaves the app for `milliseconds`, during which no timer runs, and returns to it. */
export async function leaveAndReturn(device, milliseconds = 0) {
  await runAction(device.appState.leaveApp);
  jest.setSystemTime(Date.now() + milliseconds);
  await runAction(() => device.appState.setStatus('active'));
}

/** Presses the topmost button whose name is, or contains a text that is, `name`. */
export async function pressButton(name) {
  const button = screen.getAllByRole('button', {name}).at(-1);
  await runAction(() => fireEvent.press(button));
}

export async function pressRadio(name) {
  await runAction(() => fireEvent.press(screen.getByRole('radio', {name})));
}

export async function typeText(label, text) {
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function getFieldValue(label) {
  return screen.getByLabelText(label).props.value;
}

export function getRow(label) {
  return screen.getByRole('button', {name: new RegExp(`${label}, \\d `)});
}

/** Returns the labels of the mounted account rows, in order. */
export function getRowLabels() {
  return screen
    .queryAllByHintText('Copies the code')
    .map(row => row.props.accessibilityLabel.split(', ').at(-2));
}

export async function openRowMenu(label) {
  await runAction(() => fireEvent(getRow(label), 'longPress'));
}

export async function runRowAction(label, actionName) {
  await runAction(() =>
    fireEvent(getRow(label), 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}

/** Finds codes in hidden views too. */
export function queryRenderedCodes() {
  return screen.queryAllByText(/^\d{3,4} \d{3,4}$/, {includeHiddenElements: true});
}

export async function openAddOption(title) {
  await pressButton('Add account');
  await pressButton(title);
}

export async function fillManualEntry({issuer = 'Example', label = 'amy@test', secret}) {
  await openAddOption('Enter manually');
  await typeText('Issuer', issuer);
  await typeText('Label', label);
  await typeText('Secret', secret);
}

export async function scanCode(device, text) {
  await runAction(() => device.camera.showCode(text));
}

/** Each item of `images` is the image's QR texts, or `null` for an unreadable image. */
export function provideImages(device, images) {
  device.pickers.setUser({
    chooseImages: async () =>
      images.map(texts => ({
        decode: async () => texts ?? Promise.reject(new Error('The image is unreadable')),
      })),
  });
}

export function provideFile(device, bytes, name = 'export.json') {
  device.pickers.setUser({chooseFile: async () => ({name, bytes})});
}

/** Returns a promise with its `resolve`, to hold an operation open during a test. */
export function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return {promise, resolve};
}
