import {base64} from '@scure/base';
import * as v from 'valibot';
import {MAX_ACCOUNT_COUNT} from '../../src/accounts/account';
import {MAX_NAME_LENGTH} from '../../src/accounts/names';
import {MAX_SECRET_BYTE_COUNT, MIN_SECRET_BYTE_COUNT} from '../../src/accounts/validateAccount';
import {ALGORITHMS, DIGIT_COUNTS, PERIODS} from '../../src/otp/totp';
import type {WatchMessage} from '../../src/services/watchLink';

// The formats and the accept rule of ios/WatchCore. test/sync/ runs against both implementations.

export const SCHEMA_VERSION = 1;

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const IdSchema = v.pipe(v.string(), v.nonEmpty());
const NameSchema = v.pipe(
  v.string(),
  v.check(name => Array.from(name).length <= MAX_NAME_LENGTH),
);
const VersionSchema = v.object({vaultId: IdSchema, revision: CountSchema});

const AccountSchema = v.object({
  id: IdSchema,
  issuer: NameSchema,
  label: v.pipe(NameSchema, v.nonEmpty()),
  algorithm: v.picklist(ALGORITHMS),
  digits: v.picklist(DIGIT_COUNTS),
  period: v.picklist(PERIODS),
  secretB64: v.pipe(
    v.string(),
    v.check(text => {
      const byteCount = base64.decode(text).length;
      return byteCount >= MIN_SECRET_BYTE_COUNT && byteCount <= MAX_SECRET_BYTE_COUNT;
    }),
  ),
});

const SnapshotSchema = v.object({
  ...VersionSchema.entries,
  accounts: v.pipe(
    v.array(AccountSchema),
    v.maxLength(MAX_ACCOUNT_COUNT),
    v.check(accounts => new Set(accounts.map(({id}) => id)).size === accounts.length),
  ),
});

export const PayloadSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  ...SnapshotSchema.entries,
  replaces: v.optional(VersionSchema),
});

export const ItemSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  privateKey: v.string(),
  writeCount: CountSchema,
  snapshot: v.optional(SnapshotSchema),
  minimumRevisions: v.record(v.string(), CountSchema),
});

export type Payload = v.InferOutput<typeof PayloadSchema>;
export type WatchItem = v.InferOutput<typeof ItemSchema>;
export type DecodingFailure = 'invalid' | 'newer_version';

export function decodeJson<Value extends object>(
  schema: v.GenericSchema<Value>,
  json: string,
): Value | DecodingFailure {
  try {
    const value: unknown = JSON.parse(json);
    const {schemaVersion} = v.parse(v.object({schemaVersion: v.number()}), value);
    return schemaVersion > SCHEMA_VERSION ? 'newer_version' : v.parse(schema, value);
  } catch {
    return 'invalid';
  }
}

export function isPayloadAccepted(item: WatchItem, payload: Payload): boolean {
  const {snapshot, minimumRevisions} = item;
  if (snapshot === undefined) {
    return true;
  }
  if (payload.vaultId === snapshot.vaultId) {
    return payload.revision > snapshot.revision;
  }
  const isReplacement =
    payload.replaces?.vaultId === snapshot.vaultId &&
    payload.replaces.revision === snapshot.revision;
  const isOutdated = payload.revision < (minimumRevisions[payload.vaultId] ?? 0);
  return !isOutdated && (snapshot.accounts.length === 0 || isReplacement);
}

export function applyPayload(item: WatchItem, {vaultId, revision, accounts}: Payload): WatchItem {
  const minimumRevisions = {...item.minimumRevisions};
  const previous = item.snapshot;
  if (previous !== undefined && previous.vaultId !== vaultId) {
    minimumRevisions[previous.vaultId] = previous.revision + (previous.accounts.length > 0 ? 1 : 0);
  }
  return {
    ...item,
    writeCount: item.writeCount + 1,
    snapshot: {vaultId, revision, accounts},
    minimumRevisions,
  };
}

export function createAck({writeCount, snapshot}: WatchItem, watchPublicKey: string): WatchMessage {
  return {
    watchPublicKey,
    writeCount,
    accountCount: snapshot?.accounts.length ?? 0,
    ...(snapshot && {vaultId: snapshot.vaultId, ackRevision: snapshot.revision}),
  };
}
