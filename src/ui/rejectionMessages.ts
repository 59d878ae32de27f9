import type {RejectionReason} from '../import/importEntry';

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
