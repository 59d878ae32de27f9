import type {AccountNames} from '../accounts/account';
import type {EntryInput} from './importEntry';
import {readOtpauthUri} from './otpauthUri';
import {parseUri} from './uri';

/** Reads the one-time-code field of a password manager, which is a URI or a bare secret. */
export function readOtpField(text: string): EntryInput {
  const uri = parseUri(text.trim());
  return uri === undefined ? {issuer: '', label: '', secret: text} : readOtpauthUri(uri);
}

/** Fills the names that `input` lacks from the item that contains it. */
export function addFallbackNames(input: EntryInput, names: AccountNames): EntryInput {
  return {
    ...input,
    issuer: input.issuer.trim() || names.issuer,
    label: input.label.trim() || names.label,
  };
}
