import {TextDecoder as PolyfillTextDecoder} from '@exodus/bytes/encoding-lite.js';
import {installPolyfills} from './installPolyfills';

jest.mock('@exodus/bytes/encoding-lite.js', () => ({TextDecoder: jest.fn()}));
jest.mock('react-native-quick-crypto', () => ({getRandomValues: bytes => bytes.fill(7)}));

test('installs TextDecoder in an engine that lacks it', () => {
  const globalObject = {};

  installPolyfills(globalObject);

  expect(globalObject.TextDecoder).toBe(PolyfillTextDecoder);
});

test("keeps the engine's own TextDecoder", () => {
  const globalObject = {TextDecoder};

  installPolyfills(globalObject);

  expect(globalObject.TextDecoder).toBe(TextDecoder);
});

test('crypto.getRandomValues fills and returns its argument from the native generator', () => {
  const globalObject = {};
  const bytes = new Uint8Array(3);
  installPolyfills(globalObject);

  const result = globalObject.crypto.getRandomValues(bytes);

  expect(result).toBe(bytes);
  expect(bytes).toEqual(Uint8Array.of(7, 7, 7));
});
