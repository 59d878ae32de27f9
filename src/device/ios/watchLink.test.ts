import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';

// The library's JavaScript runs as shipped. The native modules follow its WatchConnectivity.mm.

const CONNECTED_STATE = {isPaired: true, isAppInstalled: true, isReachable: true, installationId: 'first'};

let session;
let listener;
let link;
let unsubscribe;

NativeModules.WatchConnectivity = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  dequeueUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
  sendMessage: jest.fn(),
  getQueuedUserInfo: async () => session.queuedUserInfo,
  getIsPaired: async () => session.isActivated,
  getIsWatchAppInstalled: async () => session.isActivated,
  getReachability: async () => session.isActivated && session.isReachable,
};
NativeModules.WatchSession = {
  activateSession: jest.fn(),
  isActivated: async () => session.isActivated,
  getInstallationId: async () => session.installationId,
};

async function subscribe(sessionOverrides = {}) {
  session = {isActivated: true, isReachable: true, installationId: 'first', queuedUserInfo: {}, ...sessionOverrides};
  unsubscribe = link.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
}

async function emitEvent(name, body) {
  DeviceEventEmitter.emit(name, body);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // The library needs its native module at import.
  link = jest.requireActual('./watchLink').createWatchLink();
  listener = {
    onStateChange: jest.fn(),
    onWatchSwitch: jest.fn(),
    onMessage: jest.fn(),
    onContextError: jest.fn(),
  };
});

afterEach(() => {
  unsubscribe();
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('reports the state only once the session is activated', async () => {
  await subscribe({isActivated: false});
  await jest.advanceTimersByTimeAsync(500);
  session.isActivated = true;

  await jest.advanceTimersByTimeAsync(100);

  expect(listener.onStateChange.mock.calls).toEqual([[CONNECTED_STATE]]);
});

test('reports no watch if the session does not activate within 10 seconds', async () => {
  await subscribe({isActivated: false});

  await jest.advanceTimersByTimeAsync(10_000);

  expect(listener.onStateChange.mock.calls).toEqual([
    [{isPaired: false, isAppInstalled: false, isReachable: false}],
  ]);
});

test.each(['WatchReachabilityChanged', 'WatchPairStatusChanged', 'WatchInstallStatusChanged'])(
  'reads the state again after %s',
  async eventName => {
    await subscribe({isReachable: false});
    session.isReachable = true;

    await emitEvent(eventName, {});

    expect(listener.onStateChange).toHaveBeenLastCalledWith(CONNECTED_STATE);
  },
);

test('reads the state again when the app becomes active', async () => {
  await subscribe();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  session.installationId = 'second';

  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.onStateChange).toHaveBeenLastCalledWith({
    ...CONNECTED_STATE,
    installationId: 'second',
  });
});

test('reactivates the session after a watch switch', async () => {
  await subscribe();
  session.isActivated = false;
  NativeModules.WatchSession.activateSession.mockImplementationOnce(() => {
    setTimeout(() => Object.assign(session, {isActivated: true, isReachable: false}), 50);
  });

  await emitEvent('WatchSessionDidDeactivate', {});
  await jest.advanceTimersByTimeAsync(100);

  expect(listener.onWatchSwitch).toHaveBeenCalledTimes(1);
  expect(listener.onStateChange).toHaveBeenLastCalledWith({...CONNECTED_STATE, isReachable: false});
});

test('reports a message', async () => {
  await subscribe();

  await emitEvent('WatchReceiveMessage', {writeCount: 1});

  expect(listener.onMessage.mock.calls).toEqual([[{writeCount: 1}]]);
});

test('reports user info', async () => {
  await subscribe();

  await emitEvent('WatchUserInfoReceived', {id: '1', timestamp: 1, userInfo: {writeCount: 1}});

  expect(listener.onMessage.mock.calls).toEqual([[{writeCount: 1}]]);
});

test('reports each user info that arrived before the subscription', async () => {
  await subscribe({queuedUserInfo: {1000: {writeCount: 1}, 2000: {writeCount: 2}}});

  expect(listener.onMessage.mock.calls).toEqual([[{writeCount: 1}], [{writeCount: 2}]]);
});

test.each([
  [7009, 'too_large'],
  [7004, 'send_failed'],
])('reports the context error %i as %s', async (code, expectedFailure) => {
  await subscribe();

  await emitEvent('WatchApplicationContextError', {context: {}, error: {code}});

  expect(listener.onContextError.mock.calls).toEqual([[expectedFailure]]);
});

test('passes a context to the library', async () => {
  await subscribe();

  link.updateContext({requestAck: true});

  expect(NativeModules.WatchConnectivity.updateApplicationContext.mock.calls).toEqual([
    [{requestAck: true}],
  ]);
});

test('logs nothing when a message fails', async () => {
  await subscribe();
  const warn = jest.spyOn(console, 'warn');
  NativeModules.WatchConnectivity.sendMessage.mockRejectedValueOnce(new Error('Not reachable'));

  link.sendMessage({requestAck: true});
  await jest.advanceTimersByTimeAsync(0);

  expect(NativeModules.WatchConnectivity.sendMessage).toHaveBeenCalledWith({requestAck: true});
  expect(warn).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', async () => {
  await subscribe({isActivated: false});

  unsubscribe();
  session.isActivated = true;
  await emitEvent('WatchReceiveMessage', {writeCount: 1});
  await jest.advanceTimersByTimeAsync(100);

  expect(listener.onStateChange).not.toHaveBeenCalled();
  expect(listener.onMessage).not.toHaveBeenCalled();
});
