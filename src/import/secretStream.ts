import {poly1305} from '@noble/ciphers/_poly1305.js';
import {chacha20, hchacha} from '@noble/ciphers/chacha.js';
import {concatBytes, equalBytes, u32, u8, utf8ToBytes} from '@noble/ciphers/utils.js';

export const STREAM_HEADER_BYTE_COUNT = 24;
const HCHACHA_NONCE_BYTE_COUNT = 16;
const BLOCK_BYTE_COUNT = 64;
const KEY_BYTE_COUNT = 32;
const MAC_BYTE_COUNT = 16;
/** The encrypted stream tag and the MAC. */
export const STREAM_OVERHEAD_BYTE_COUNT = 1 + MAC_BYTE_COUNT;
const FIRST_MESSAGE_COUNTER = Uint8Array.of(1, 0, 0, 0);

/** Copies `bytes`, because a view of 32-bit words must be aligned. */
function toWords(bytes: Uint8Array): Uint32Array {
  return u32(Uint8Array.from(bytes));
}

function deriveSubkey(key: Uint8Array, nonce: Uint8Array): Uint8Array {
  const subkey = new Uint32Array(KEY_BYTE_COUNT / Uint32Array.BYTES_PER_ELEMENT);
  hchacha(toWords(utf8ToBytes('expand 32-byte k')), toWords(key), toWords(nonce), subkey);
  return u8(subkey);
}

/** Two little-endian uint64 values: the associated data length, which is 0, and `byteCount`. */
function encodeLengths(byteCount: number): Uint8Array {
  const lengths = new Uint8Array(16);
  new DataView(lengths.buffer).setUint32(8, byteCount, true);
  return lengths;
}

/**
 * Decrypts the first message of libsodium's crypto_secretstream_xchacha20poly1305, which differs
 * from the AEAD of the same name. Returns `undefined` if the MAC is wrong.
 */
export function decryptSecretStream(
  key: Uint8Array,
  header: Uint8Array,
  message: Uint8Array,
): Uint8Array | undefined {
  const subkey = deriveSubkey(key, header.subarray(0, HCHACHA_NONCE_BYTE_COUNT));
  const nonce = concatBytes(FIRST_MESSAGE_COUNTER, header.subarray(HCHACHA_NONCE_BYTE_COUNT));
  const ciphertext = message.subarray(1, -MAC_BYTE_COUNT);

  // Keystream block 0 keys the MAC, block 1 encrypts the stream tag, and the rest the message.
  const keystream = chacha20(subkey, nonce, new Uint8Array(2 * BLOCK_BYTE_COUNT));
  const macInput = concatBytes(
    message.subarray(0, 1),
    keystream.subarray(BLOCK_BYTE_COUNT + 1),
    ciphertext,
    // libsodium pads with the remainder itself, not up to a multiple of 16.
    new Uint8Array(ciphertext.length % 16),
    encodeLengths(BLOCK_BYTE_COUNT + ciphertext.length),
  );
  const expectedMac = poly1305(macInput, keystream.subarray(0, KEY_BYTE_COUNT));
  if (!equalBytes(expectedMac, message.subarray(-MAC_BYTE_COUNT))) {
    return undefined;
  }
  return chacha20(subkey, nonce, ciphertext, undefined, 2);
}
