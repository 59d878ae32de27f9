import {toBase64} from '@exodus/bytes/base64.js';
import type {Account} from '../accounts/account';
import {sortAccounts} from '../accounts/ordering';
import type {VaultSnapshot, VaultVersion} from '../accounts/vaultSnapshot';

const PAYLOAD_SCHEMA_VERSION = 1;

export type PayloadAccount = Pick<
  Account,
  'id' | 'issuer' | 'label' | 'algorithm' | 'digits' | 'period'
> & {secretB64: string};

export type WatchPayload = VaultVersion & {
  schemaVersion: number;
  replaces?: VaultVersion;
  /** In display order: pinned accounts first, then the user's order. */
  accounts: PayloadAccount[];
};

function createPayloadAccount(account: Account): PayloadAccount {
  const {id, issuer, label, algorithm, digits, period, secret} = account;
  return {id, issuer, label, algorithm, digits, period, secretB64: toBase64(secret)};
}

/** Returns the plaintext that is sealed to the watch's key: a `WatchPayload` as UTF-8 JSON. */
export function encodePayload(snapshot: VaultSnapshot): Uint8Array {
  const payload: WatchPayload = {
    schemaVersion: PAYLOAD_SCHEMA_VERSION,
    vaultId: snapshot.vaultId,
    revision: snapshot.revision,
    replaces: snapshot.replaces,
    accounts: sortAccounts(snapshot.accounts).map(createPayloadAccount),
  };
  return new TextEncoder().encode(JSON.stringify(payload));
}
