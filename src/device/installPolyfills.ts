import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {fillWithRandomBytes} from './randomBytes';

/** Adds the web APIs that the app's libraries use and Hermes may lack. */
export function installPolyfills(globalObject: object): void {
  // Hermes's native TextDecoder is an optional extension of the engine. Where it is present it is
  // faster, and inline requires leave the polyfill unevaluated.
  if (!('TextDecoder' in globalObject)) {
    Object.assign(globalObject, {TextDecoder});
  }
  Object.assign(globalObject, {crypto: {getRandomValues: fillWithRandomBytes}});
}
