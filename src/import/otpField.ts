import type {AccountNames} from '../accounts/account';
import {createRejectedInput} from './importEntry';
import type {EntryInput} from './importEntry';
import {MAX_FILE_URI_LENGTH} from './limits';
import {readOtpauthUri} from './otpauthUri';
import {parseUri} from './uri';

/** Reads the one-time-code field of a password manager, which is a URI or a bare secret. */
export function readOtpField(text: string): EntryInput {
  if (text.length > MAX_FILE_URI_LENGTH) {
    return createRejectedInput('malformed_payload');
  }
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
