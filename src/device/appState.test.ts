import {AppState} from 'react-native';
import {appState} from './appState';

const STATUS_CASES = [
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'background'],
  [null, 'background'],
];

test.each(STATUS_CASES)('the current state %s is the status %s', (state, expectedStatus) => {
  AppState.currentState = state;

  expect(appState.getStatus()).toBe(expectedStatus);
});

test.each(STATUS_CASES)('a change to %s is reported as %s', (state, expectedStatus) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});

test('unsubscribing removes the listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
