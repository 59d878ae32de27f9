import * as v from 'valibot';

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const AckSchema = v.object({
  /** Base64 of a 32-byte X25519 key. */
  watchPublicKey: v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{43}=$/)),
  /** Orders the acks of one key. */
  writeCount: CountSchema,
  vaultId: v.optional(v.string()),
  ackRevision: v.optional(CountSchema),
  accountCount: CountSchema,
});

const ErrorCodeSchema = v.picklist(['no_passcode', 'storage_error', 'update_needed']);

const ErrorAckSchema = v.object({
  // Only a newer watch app sends a code that this version does not know.
  errorCode: v.pipe(v.string(), v.fallback(ErrorCodeSchema, 'update_needed')),
});

const WatchStateSchema = v.object({
  ack: v.optional(AckSchema),
  errorCode: v.optional(ErrorCodeSchema),
});

const StoredStateSchema = v.object({...WatchStateSchema.entries, installationId: v.string()});

/** What the watch has stored. */
export type Ack = v.InferOutput<typeof AckSchema>;
export type WatchErrorCode = v.InferOutput<typeof ErrorCodeSchema>;
/** The latest ack, and the error that the watch reported after it. */
export type WatchState = v.InferOutput<typeof WatchStateSchema>;

/** Returns what `message` reports, or an empty state if it is not an ack. */
export function parseAck(message: unknown): WatchState {
  const errorAck = v.safeParse(ErrorAckSchema, message);
  if (errorAck.success) {
    return errorAck.output;
  }
  const ack = v.safeParse(AckSchema, message);
  return ack.success ? {ack: ack.output} : {};
}

/**
 * Returns an empty state if `json` is invalid or was stored for another `installationId`. The watch
 * is then asked for a new ack.
 */
export function parseWatchState(json: string, installationId: string | undefined): WatchState {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), StoredStateSchema), json);
  if (!result.success || result.output.installationId !== installationId) {
    return {};
  }
  return {ack: result.output.ack, errorCode: result.output.errorCode};
}

function isOlderAck(ack: Ack, otherAck: Ack | undefined): boolean {
  return ack.watchPublicKey === otherAck?.watchPublicKey && ack.writeCount < otherAck.writeCount;
}

/** Applies an `update` that arrived after `state`, but that the watch may have sent before it. */
export function mergeWatchStates(state: WatchState, update: WatchState): WatchState {
  if (update.ack !== undefined && !isOlderAck(update.ack, state.ack)) {
    return update;
  }
  return {ack: state.ack, errorCode: update.errorCode ?? state.errorCode};
}
