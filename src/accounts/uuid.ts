import {bytesToHex} from '@noble/hashes/utils.js';
import type {GetRandomBytes} from '../services/crypto';

/** Creates a version 4 UUID (RFC 9562, section 5.4). */
export function createUuid(getRandomBytes: GetRandomBytes): string {
  const bytes = getRandomBytes(16).map((byte, index) => {
    if (index === 6) return (byte & 0x0f) | 0x40;
    if (index === 8) return (byte & 0x3f) | 0x80;
    return byte;
  });
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
