import {createRejectedInput} from './importEntry';
import type {EntryInput} from './importEntry';
import {splitAccountName} from './splitAccountName';
import {parseQuery, splitParameters} from './uri';
import type {Query, Uri} from './uri';

const OTPAUTH_SCHEMES = ['otpauth', 'apple-otpauth'];
const CODE_PARAMETERS = ['secret', 'algorithm', 'digits', 'period'];
/** Old versions of Ente Auth wrote the name of a Dart enum, such as `Algorithm.sha1`. */
const ALGORITHM_PREFIX = /^algorithm\./i;
/** A second URI, or a code parameter after a delimiter other than `&`. */
const EMBEDDED_PARAMETER =
  /otpauth(?:-migration)?:\/\/|(?:[?;,\s]|\\u0026)(?:secret|algorithm|digits|period)=/i;

/** Ignoring such a parameter would give wrong codes, and could put a secret in the issuer. */
function hasEmbeddedParameter(queryText: string): boolean {
  return splitParameters(queryText).some(parameter => EMBEDDED_PARAMETER.test(parameter.trim()));
}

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
  if (hasEmbeddedParameter(uri.queryText)) {
    return createRejectedInput('malformed_payload', splitAccountName(uri.path, ''));
  }

  const query = parseQuery(uri.queryText);
  const getValue = (name: string) => query.get(name)?.[0];
  const names = splitAccountName(uri.path, getValue('issuer') ?? '');
  if (CODE_PARAMETERS.some(name => hasConflictingValues(query, name))) {
    return createRejectedInput('malformed_payload', names);
  }
  // Steam's own URI has the type `totp`; only its issuer shows that the codes are not decimal.
  const isSteam = [getValue('encoder'), names.issuer].some(text => text?.toLowerCase() === 'steam');
  return {
    ...names,
    type: isSteam ? 'steam' : uri.host,
    secret: getValue('secret') ?? '',
    algorithm: getValue('algorithm')?.replace(ALGORITHM_PREFIX, ''),
    digits: getValue('digits'),
    period: getValue('period'),
  };
}
