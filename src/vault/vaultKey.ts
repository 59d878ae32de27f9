import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import type {Keystore, VaultKeyReadResult} from '../services/keystore';
import type {VaultServices} from './snapshotItems';

const KEY_BYTE_COUNT = 32;
const UNLOCK_PROMPT_TITLE = 'Unlock to view codes';

/** Shows the unlock prompt if the key exists. */
export function readKey(keystore: Keystore): Promise<VaultKeyReadResult> {
  return keystore.readVaultKey(UNLOCK_PROMPT_TITLE);
}

/** Stores a new key and reads it back, so that nothing is encrypted with an unreadable key. */
export async function createKey(services: VaultServices): Promise<VaultKeyReadResult> {
  const {keystore, getRandomBytes} = services;
  // Android cannot encrypt with an invalidated Keystore key, so a leftover one must go first.
  await keystore.deleteVaultKey();
  const value = toBase64(getRandomBytes(KEY_BYTE_COUNT));
  const outcome = await keystore.writeVaultKey(value, UNLOCK_PROMPT_TITLE);
  return outcome === 'written' ? readKey(keystore) : {status: 'unauthenticated'};
}

/** Returns `null` unless `value` is the Base64 encoding of `KEY_BYTE_COUNT` bytes. */
export function decodeKey(value: string): Uint8Array | null {
  try {
    const key = fromBase64(value);
    return key.length === KEY_BYTE_COUNT ? key : null;
  } catch {
    return null;
  }
}
