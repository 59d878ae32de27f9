import type {VaultSnapshot, VaultVersion} from '../accounts/vaultSnapshot';
import type {SendFailure, WatchLinkState} from '../services/watchLink';
import type {Ack, WatchState} from './ack';

export type WatchStatus =
  | {
      kind:
        | 'unsupported'
        | 'not_paired'
        | 'app_not_installed'
        /** The watch app has not reported its key; it may have to be opened once. */
        | 'awaiting_key'
        | 'no_passcode'
        /** The payload is queued: the watch is out of range, or its app is closed. */
        | 'out_of_range'
        | 'sending'
        | 'too_large'
        | 'send_failed'
        /** The watch could not read or write its keychain item. */
        | 'storage_error'
        /** The two apps have incompatible versions. */
        | 'update_needed'
        | 'synced';
    }
  /** The watch holds another vault's accounts, which it keeps until the user replaces them. */
  | {kind: 'other_vault'; version: VaultVersion; accountCount: number};

export type WatchStatusInput = {
  linkState: WatchLinkState;
  watchState: WatchState;
  snapshot: VaultSnapshot;
  sendFailure: SendFailure | null;
};

function isVersionAcknowledged(ack: Ack | undefined, version: VaultVersion | undefined): boolean {
  return (
    version !== undefined &&
    ack?.vaultId === version.vaultId &&
    ack.ackRevision === version.revision
  );
}

export function isSynced({ack, errorCode}: WatchState, version: VaultVersion): boolean {
  return errorCode === undefined && isVersionAcknowledged(ack, version);
}

function findOtherVault(ack: Ack, snapshot: VaultSnapshot): WatchStatus | null {
  const {vaultId, ackRevision, accountCount} = ack;
  if (vaultId === undefined || ackRevision === undefined || vaultId === snapshot.vaultId) {
    return null;
  }
  if (accountCount === 0 || isVersionAcknowledged(ack, snapshot.replaces)) {
    return null;
  }
  return {kind: 'other_vault', version: {vaultId, revision: ackRevision}, accountCount};
}

export function getWatchStatus(input: WatchStatusInput): WatchStatus {
  const {linkState, watchState, snapshot, sendFailure} = input;
  const {ack, errorCode} = watchState;

  if (!linkState.isPaired) return {kind: 'not_paired'};
  if (!linkState.isAppInstalled) return {kind: 'app_not_installed'};
  if (errorCode !== undefined) return {kind: errorCode};
  if (ack === undefined) return {kind: 'awaiting_key'};
  if (isSynced(watchState, snapshot)) return {kind: 'synced'};

  const pendingKind = sendFailure ?? (linkState.isReachable ? 'sending' : 'out_of_range');
  return findOtherVault(ack, snapshot) ?? {kind: pendingKind};
}
