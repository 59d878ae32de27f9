import {randomBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import type {KeyPair} from 'hpke';
import {createCipherSuite, HPKE_INFO} from '../../src/sync/hpke';

const KEY_BYTE_COUNT = 32;
const suite = createCipherSuite(randomBytes);

export type WatchKey = {
  /** Base64. */
  publicKey: string;
  /** Resolves with the plaintext, or with `null` if the payload does not decrypt. */
  openPayload: (sealedPayload: string) => Promise<string | null>;
};

/** Returns Base64 of the seed from which `loadWatchKey` derives a key pair. */
export function generatePrivateKey(): string {
  return base64.encode(randomBytes(KEY_BYTE_COUNT));
}

async function openPayload(keyPair: KeyPair, sealedPayload: string): Promise<string | null> {
  try {
    const bytes = base64.decode(sealedPayload);
    const encapsulatedKey = bytes.subarray(0, KEY_BYTE_COUNT);
    const ciphertext = bytes.subarray(KEY_BYTE_COUNT);
    const plaintext = await suite.Open(keyPair, encapsulatedKey, ciphertext, {info: HPKE_INFO});
    return new TextDecoder().decode(plaintext);
  } catch {
    return null;
  }
}

export async function loadWatchKey(privateKey: string): Promise<WatchKey> {
  const keyPair = await suite.DeriveKeyPair(base64.decode(privateKey), true);
  return {
    publicKey: base64.encode(await suite.SerializePublicKey(keyPair.publicKey)),
    openPayload: sealedPayload => openPayload(keyPair, sealedPayload),
  };
}
