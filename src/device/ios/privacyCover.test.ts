import {nativeModules} from '../../../test/mockNativeModules';
import {hidePrivacyCoverWhenActive} from './privacyCover';

const {hide} = nativeModules.PrivacyCover;

/** Returns a function that changes the app's status. */
function startInStatus(initialStatus) {
  const subscribe = jest.fn();
  hidePrivacyCoverWhenActive({getStatus: () => initialStatus, subscribe});
  return subscribe.mock.calls[0][0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps the cover during the first frame after the app becomes active', () => {
  const setStatus = startInStatus('background');

  setStatus('active');
  jest.runOnlyPendingTimers();

  expect(hide).not.toHaveBeenCalled();
});

test('hides the cover once the following frame has rendered', () => {
  const setStatus = startInStatus('background');

  setStatus('active');
  jest.runAllTimers();

  expect(hide).toHaveBeenCalledTimes(1);
});

test('keeps the cover if the app leaves active between the frames', () => {
  const setStatus = startInStatus('background');

  setStatus('active');
  jest.runOnlyPendingTimers();
  setStatus('inactive');
  jest.runAllTimers();

  expect(hide).not.toHaveBeenCalled();
});

test('hides a cover that appeared before JavaScript started', () => {
  startInStatus('active');

  jest.runAllTimers();

  expect(hide).toHaveBeenCalledTimes(1);
});
