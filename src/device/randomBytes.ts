import {getRandomValues} from 'react-native-quick-crypto';

// Both wrap the import, so that inline requires load the library on the first call, not at launch.

export function fillWithRandomBytes(bytes: Uint8Array): Uint8Array {
  getRandomValues(bytes);
  return bytes;
}

export function getRandomBytes(byteCount: number): Uint8Array {
  return fillWithRandomBytes(new Uint8Array(byteCount));
}
