import {disableNetworkApis} from './disableNetworkApis';

function createDisabledGlobal() {
  const globalObject = {fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn()};
  disableNetworkApis(globalObject);
  return globalObject;
}

test('calling fetch throws', () => {
  expect(() => createDisabledGlobal().fetch()).toThrow('fetch is disabled');
});

test.each(['XMLHttpRequest', 'WebSocket'])('constructing %s throws', apiName => {
  const globalObject = createDisabledGlobal();

  expect(() => new globalObject[apiName]()).toThrow(`${apiName} is disabled`);
});

test('a library cannot put a working fetch back', () => {
  const globalObject = createDisabledGlobal();

  expect(Reflect.set(globalObject, 'fetch', jest.fn())).toBe(false);
  expect(Reflect.defineProperty(globalObject, 'fetch', {value: jest.fn()})).toBe(false);
});

test("replaces React Native's lazy getter without loading the implementation", () => {
  const loadFetch = jest.fn();
  const globalObject = Object.defineProperty({}, 'fetch', {get: loadFetch, configurable: true});

  disableNetworkApis(globalObject);

  expect(() => globalObject.fetch()).toThrow('fetch is disabled');
  expect(loadFetch).not.toHaveBeenCalled();
});
