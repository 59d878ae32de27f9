import {createRejectedInput} from './importEntry';
import type {EntryInput} from './importEntry';
import {splitAccountName} from './splitAccountName';
import {parseQuery} from './uri';
import type {Query, Uri} from './uri';

const OTPAUTH_SCHEMES = ['otpauth', 'apple-otpauth'];
const CODE_PARAMETERS = ['secret', 'algorithm', 'digits', 'period'];
/** Old versions of Ente Auth wrote the name of a Dart enum, such as `Algorithm.sha1`. */
const ALGORITHM_PREFIX = /^algorithm\./i;

function hasConflictingValues(query: Query, name: string): boolean {
  return new Set(query.get(name)?.map(value => value.toUpperCase())).size > 1;
}

/** Reads a single-account URI. Any other scheme, or no URI, is rejected as `not_otp_uri`. */
export function readOtpauthUri(uri: Uri | undefined): EntryInput {
  if (uri?.scheme === 'steam') {
    return createRejectedInput('unsupported_type');
  }
  if (uri === undefined || !OTPAUTH_SCHEMES.includes(uri.scheme)) {
    return createRejectedInput('not_otp_uri');
  }
  // Without its delimiter the query is part of the path, which would show the secret as a name.
  if (uri.host === '' || /secret=/i.test(uri.path)) {
    return createRejectedInput('malformed_payload');
  }

  const query = parseQuery(uri.queryText);
  const getValue = (name: string) => query.get(name)?.[0];
  const names = splitAccountName(uri.path, getValue('issuer') ?? '');
  if (CODE_PARAMETERS.some(name => hasConflictingValues(query, name))) {
    return createRejectedInput('malformed_payload', names);
  }
  return {
    ...names,
    type: getValue('encoder')?.toLowerCase() === 'steam' ? 'steam' : uri.host,
    secret: getValue('secret') ?? '',
    algorithm: getValue('algorithm')?.replace(ALGORITHM_PREFIX, ''),
    digits: getValue('digits'),
    period: getValue('period'),
  };
}
