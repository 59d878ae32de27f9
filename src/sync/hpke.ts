import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {
  AEAD_ChaCha20Poly1305,
  KDF_HKDF_SHA256,
  KEM_DHKEM_X25519_HKDF_SHA256,
} from '@panva/hpke-noble';
import {CipherSuite, concat, encode, type KEM} from 'hpke';
import type {GetRandomBytes} from '../services/crypto';

/** The `info` parameter of RFC 9180, section 5.1. The watch uses the same value. */
export const HPKE_INFO = encode('org.watch2fa.sync');

/** Returns the suite that CryptoKit names `Curve25519_SHA256_ChachaPoly`. */
export function createCipherSuite(getRandomBytes: GetRandomBytes): CipherSuite {
  const libraryKem = KEM_DHKEM_X25519_HKDF_SHA256();
  const kem: KEM = {
    ...libraryKem,
    // The library's own method does the same with the `crypto` global, which Hermes lacks.
    GenerateKeyPair: isExtractable =>
      libraryKem.DeriveKeyPair(getRandomBytes(libraryKem.Nsk), isExtractable),
  };
  return new CipherSuite(() => kem, KDF_HKDF_SHA256, AEAD_ChaCha20Poly1305);
}

/** Resolves with Base64 of the 32-byte encapsulated key followed by the ciphertext. */
export async function sealPayload(
  plaintext: Uint8Array,
  watchPublicKey: string,
  getRandomBytes: GetRandomBytes,
): Promise<string> {
  const suite = createCipherSuite(getRandomBytes);
  const publicKey = await suite.DeserializePublicKey(fromBase64(watchPublicKey));
  const {encapsulatedSecret, ciphertext} = await suite.Seal(publicKey, plaintext, {
    info: HPKE_INFO,
  });
  return toBase64(concat(encapsulatedSecret, ciphertext));
}
