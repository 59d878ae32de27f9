const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Replaces each network API with a function that throws and cannot be reassigned. */
export function disableNetworkApis(globalObject: object): void {
  for (const apiName of NETWORK_API_NAMES) {
    Object.defineProperty(globalObject, apiName, {
      // Not an arrow function, so that `new` throws this error too.
      value: function throwNetworkDisabledError(): never {
        throw new Error(`${apiName} is disabled: the app makes no network requests.`);
      },
      writable: false,
      configurable: false,
    });
  }
}
