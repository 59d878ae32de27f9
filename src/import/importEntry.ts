import type {AccountFields, AccountNames} from '../accounts/account';
import {normalizeNames, validateAccount} from '../accounts/validateAccount';
import type {AccountInput, ValidationFailure} from '../accounts/validateAccount';

export type RejectionReason =
  ValidationFailure | 'hotp' | 'unsupported_type' | 'malformed_payload' | 'not_otp_uri';

export type ValidEntry = {status: 'valid'; pinned?: boolean} & AccountFields;
export type RejectedEntry = {status: 'rejected'; reason: RejectionReason} & AccountNames;
export type ImportEntry = ValidEntry | RejectedEntry;

/** What a source says about one entry, before validation. */
export type EntryInput = AccountInput & {
  /** The source's name for the OTP type, in any case. Absent means TOTP. */
  type?: string;
  pinned?: boolean;
  /** Set where the source's own parser already found the entry unusable. */
  rejection?: RejectionReason;
};

export function createRejectedInput(
  rejection: RejectionReason,
  names: AccountNames = {issuer: '', label: ''},
): EntryInput {
  return {...names, secret: '', rejection};
}

function findTypeRejection(type = 'totp'): RejectionReason | undefined {
  switch (type.toLowerCase()) {
    case 'totp':
      return undefined;
    case 'hotp':
      return 'hotp';
    default:
      return 'unsupported_type';
  }
}

export function createEntry(input: EntryInput): ImportEntry {
  const reason = input.rejection ?? findTypeRejection(input.type);
  if (reason !== undefined) {
    return {status: 'rejected', reason, ...normalizeNames(input)};
  }
  const entry = validateAccount(input);
  return entry.status === 'valid' && input.pinned ? {...entry, pinned: true} : entry;
}
