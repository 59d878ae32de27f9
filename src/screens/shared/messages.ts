import {MAX_ACCOUNT_COUNT} from '../../accounts/account';
import {MAX_NAME_LENGTH} from '../../accounts/names';
import type {RejectionReason} from '../../import/importEntry';

export const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  hotp: 'Counter-based codes not supported',
  unsupported_type: 'Steam and other special codes not supported',
  unsupported_algorithm: 'Only SHA1, SHA256 and SHA512 are supported',
  unsupported_digits: 'Only 6- and 8-digit codes are supported',
  unsupported_period: 'Only 30- and 60-second codes are supported',
  missing_secret: 'The secret is missing',
  invalid_secret: 'The secret has characters that aren’t allowed',
  secret_too_short: 'The secret is too short',
  secret_too_long: 'The secret is too long',
  malformed_payload: 'Damaged or incomplete',
  not_otp_uri: 'Not a two-factor setup code',
};

export const NAME_MESSAGES = {
  missing_label: 'Enter a label, such as your email or username.',
  name_too_long: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
};

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Everything here is kept, so you can try again.';

export const ACCOUNT_LIMIT_MESSAGE = `You have ${MAX_ACCOUNT_COUNT} accounts, the most the app can hold. Delete one to add another.`;
