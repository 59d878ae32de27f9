import {decodeBase32} from '../otp/base32';
import {ALGORITHMS, DIGIT_COUNTS, PERIODS} from '../otp/totp';
import type {AccountFields, AccountNames} from './account';
import {normalizeName} from './names';

export const MIN_SECRET_BYTE_COUNT = 10;
export const MAX_SECRET_BYTE_COUNT = 64;
export const DEFAULT_LABEL = 'Account';

/** Unvalidated values. An absent or empty parameter means SHA1, 6 digits or 30 seconds. */
export type AccountInput = {
  issuer: string;
  label: string;
  /** Base32 text or raw bytes. */
  secret: string | Uint8Array;
  algorithm?: string;
  digits?: string | number;
  period?: string | number;
};

export type ValidationFailure =
  | 'unsupported_algorithm'
  | 'unsupported_digits'
  | 'unsupported_period'
  | 'missing_secret'
  | 'invalid_secret'
  | 'secret_too_short'
  | 'secret_too_long';

export type ValidationResult =
  | ({status: 'valid'} & AccountFields)
  | ({status: 'rejected'; reason: ValidationFailure} & AccountNames);

/** Normalizes both names. An empty label takes the issuer, or `DEFAULT_LABEL` without one. */
export function normalizeNames(names: AccountNames): AccountNames {
  const issuer = normalizeName(names.issuer);
  return {issuer, label: normalizeName(names.label) || issuer || DEFAULT_LABEL};
}

function findOption<Option extends string | number>(
  options: readonly Option[],
  value: string | number | undefined,
  defaultOption: Option,
): Option | undefined {
  const text = String(value ?? '').trim();
  return text === '' ? defaultOption : options.find(option => String(option) === text);
}

/** The one validator: every account passes through it, whatever its source. */
export function validateAccount(input: AccountInput): ValidationResult {
  const names = normalizeNames(input);
  const reject = (reason: ValidationFailure) => ({status: 'rejected' as const, reason, ...names});

  const secret = typeof input.secret === 'string' ? decodeBase32(input.secret) : input.secret;
  const algorithmName = input.algorithm?.toUpperCase().replace('SHA-', 'SHA');
  const algorithm = findOption(ALGORITHMS, algorithmName, 'SHA1');
  const digits = findOption(DIGIT_COUNTS, input.digits, 6);
  const period = findOption(PERIODS, input.period, 30);

  if (secret === null) return reject('invalid_secret');
  if (secret.length === 0) return reject('missing_secret');
  if (secret.length < MIN_SECRET_BYTE_COUNT) return reject('secret_too_short');
  if (secret.length > MAX_SECRET_BYTE_COUNT) return reject('secret_too_long');
  if (algorithm === undefined) return reject('unsupported_algorithm');
  if (digits === undefined) return reject('unsupported_digits');
  if (period === undefined) return reject('unsupported_period');
  return {status: 'valid', ...names, secret, algorithm, digits, period};
}
