import {hmac} from '@noble/hashes/hmac.js';
import {sha1} from '@noble/hashes/legacy.js';
import {useCode} from '../../src/store/useCode';
import {createAccounts} from '../createAccount';
import {useRowActions} from '../../src/screens/accountList/useRowActions';
import {advanceTime, createDevice, getRowLabels, launchApp, renderApp} from './renderApp';

// Each spy wraps a hook that its component calls once per render.
jest.mock('../../src/store/useCode', () => ({
  useCode: jest.fn(jest.requireActual('../../src/store/useCode').useCode),
}));
jest.mock('../../src/screens/accountList/useRowActions', () => ({
  useRowActions: jest.fn(
    jest.requireActual('../../src/screens/accountList/useRowActions').useRowActions,
  ),
}));

const computeHmac = jest.spyOn(
  Object.getPrototypeOf(hmac.create(sha1, new Uint8Array(1))),
  'digestInto',
);
const SECOND_MS = 1000;

/** Returns the work of the tick that follows `remainingSeconds` in a list of 500 accounts. */
async function measureTick(remainingSeconds) {
  jest.setSystemTime(30_000);
  await launchApp({accounts: createAccounts(500)});
  await advanceTime((30 - remainingSeconds) * SECOND_MS);
  jest.clearAllMocks();

  await advanceTime(SECOND_MS);

  return {
    listRenderCount: useRowActions.mock.calls.length,
    rowRenderCount: useCode.mock.calls.length,
    hmacCount: computeHmac.mock.calls.length,
  };
}

test('an unlock of 500 accounts computes only the codes of the mounted rows', async () => {
  const device = await createDevice({accounts: createAccounts(500)});
  computeHmac.mockClear();

  await renderApp(device);

  expect(getRowLabels()).toHaveLength(7);
  expect(computeHmac).toHaveBeenCalledTimes(7);
});

test.each([25, 12, 10, 5, 2])(
  'the tick after %i s renders no row and computes no HMAC',
  async remainingSeconds => {
    expect(await measureTick(remainingSeconds)).toEqual({
      listRenderCount: 0,
      rowRenderCount: 0,
      hmacCount: 0,
    });
  },
);

test.each([
  ['10 s', 11, 7],
  ['5 s', 6, 0],
  ['rollover', 1, 0],
])('the tick at %s renders only the mounted rows', async (_, remainingSeconds, hmacCount) => {
  expect(await measureTick(remainingSeconds)).toEqual({
    listRenderCount: 0,
    rowRenderCount: 7,
    hmacCount,
  });
});
