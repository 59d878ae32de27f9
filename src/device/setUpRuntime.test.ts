import {disableNetworkApis} from './disableNetworkApis';

jest.mock('./disableNetworkApis');
jest.mock('./installPolyfills', () => ({installPolyfills: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['release', false, 1],
  ['debug', true, 0],
])('a %s build (__DEV__ is %s) disables the network APIs %i times', (_name, isDev, callCount) => {
  jest.mocked(disableNetworkApis).mockClear();
  jest.replaceProperty(globalThis, '__DEV__', isDev);

  jest.isolateModules(() => jest.requireActual('./setUpRuntime'));

  expect(disableNetworkApis).toHaveBeenCalledTimes(callCount);
});
