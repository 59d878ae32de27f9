import {createUuid} from '../accounts/uuid';
import type {VaultSnapshot} from '../accounts/vaultSnapshot';
import type {GetRandomBytes} from '../services/crypto';
import type {WatchMessage} from '../services/watchLink';
import {sealPayload} from './hpke';
import {encodePayload} from './payload';

/** WatchConnectivity's limits, as developers report them; Apple documents none. */
export const MAX_MESSAGE_BYTE_COUNT = 65_536;
export const MAX_CONTEXT_BYTE_COUNT = 262_144;
/** Allows for the property-list encoding and the system's own headers. */
const ENCODING_OVERHEAD_BYTE_COUNT = 1024;

/** Returns the sealed snapshot, or a request for an ack if `watchPublicKey` is unknown. */
export async function createOutgoingMessage(
  snapshot: VaultSnapshot,
  watchPublicKey: string | undefined,
  getRandomBytes: GetRandomBytes,
): Promise<WatchMessage> {
  if (watchPublicKey === undefined) {
    // The system does not deliver a context that equals the previous one.
    return {requestAck: true, requestId: createUuid(getRandomBytes)};
  }
  const plaintext = encodePayload(snapshot);
  try {
    return {sealedPayload: await sealPayload(plaintext, watchPublicKey, getRandomBytes)};
  } finally {
    plaintext.fill(0);
  }
}

/** Returns an upper bound of the encoded size. Every value of an outgoing message is ASCII. */
export function estimateByteCount(message: WatchMessage): number {
  return JSON.stringify(message).length + ENCODING_OVERHEAD_BYTE_COUNT;
}
