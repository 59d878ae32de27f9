import {createFakeAppState} from '../../test/fakes/fakeAppState';
import {createLockController} from './lockController';

const createPendingPromise = () => new Promise(() => undefined);
const isTrue = result => result;

function startUnlocked(platform) {
  const appState = createFakeAppState(platform);
  const onLock = jest.fn();
  const controller = createLockController(
    {appState, platform, clock: {getTimeMs: () => 0}},
    {isUnlocked: () => true, onLock, onPromptDue: jest.fn()},
  );
  controller.start();
  return {controller, setStatus: appState.setStatus, onLock};
}

/** Returns an operation that reports `status` and resolves before the app is active again. */
const createPromptOperation = (status, setStatus) => async () => {
  setStatus(status);
  return true;
};

test('no prompt opens unless the app is active', async () => {
  const {controller, setStatus} = startUnlocked('android');
  const showPrompt = jest.fn();
  setStatus('background');

  expect(await controller.runAuthentication(showPrompt, isTrue)).toBeNull();
  expect(showPrompt).not.toHaveBeenCalled();
});

test('a lock discards a result that is waiting for active, without waiting itself', async () => {
  const {controller, setStatus} = startUnlocked('ios');
  const result = controller.runAuthentication(createPromptOperation('inactive', setStatus), isTrue);
  await Promise.resolve();

  setStatus('background');

  expect(await result).toBeNull();
});

test("background after Android's credential screen has closed discards its result", async () => {
  const {controller, setStatus} = startUnlocked('android');
  const result = controller.runAuthentication(
    createPromptOperation('background', setStatus),
    isTrue,
  );
  await new Promise(setImmediate);

  setStatus('active');
  setStatus('background');

  expect(await result).toBeNull();
});

test('a prompt from before a lock does not exempt a later inactive', () => {
  const {controller, setStatus, onLock} = startUnlocked('ios');
  void controller.runAuthentication(createPendingPromise, isTrue);
  setStatus('background');
  setStatus('active');

  setStatus('inactive');

  expect(onLock).toHaveBeenCalledTimes(2);
});

test.each(['ios', 'android'])('background during a permission dialog locks on %s', platform => {
  const {controller, setStatus, onLock} = startUnlocked(platform);
  void controller.runPermissionRequest(createPendingPromise);

  setStatus('background');

  expect(onLock).toHaveBeenCalledTimes(1);
});

test('a permission result waits until the app is active', async () => {
  const {controller, setStatus} = startUnlocked('ios');
  const onResult = jest.fn();
  const request = controller
    .runPermissionRequest(createPromptOperation('inactive', setStatus))
    .then(onResult);
  await new Promise(setImmediate);
  expect(onResult).not.toHaveBeenCalled();

  setStatus('active');
  await request;

  expect(onResult).toHaveBeenCalledWith(true);
});
