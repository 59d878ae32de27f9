export type ExportFileErrorCode =
  | 'password_required'
  | 'wrong_password'
  | 'unknown_format'
  | 'unsupported_variant'
  | 'damaged_file'
  | 'no_accounts'
  | 'file_too_large'
  | 'too_many_entries'
  | 'kdf_limit_exceeded'
  | 'key_derivation_failed';

export type UnsupportedVariant =
  | 'bitwarden_account_restricted'
  | 'stratum_legacy'
  | 'andotp_encrypted'
  | 'zip_archive'
  | 'newer_version'
  /** Text that an editor or spreadsheet saved in an encoding other than UTF-8. */
  | 'text_encoding';

/** Has no `cause`, because the errors of parsers quote their input, which contains secrets. */
export class ExportFileError extends Error {
  override readonly name = 'ExportFileError';
  readonly code: ExportFileErrorCode;
  /** Defined if and only if `code` is `unsupported_variant`. */
  readonly variant: UnsupportedVariant | undefined;

  constructor(code: Exclude<ExportFileErrorCode, 'unsupported_variant'>);
  constructor(code: 'unsupported_variant', variant: UnsupportedVariant);
  constructor(code: ExportFileErrorCode, variant?: UnsupportedVariant) {
    super(`Cannot parse the export file: ${code}${variant ? ` (${variant})` : ''}`);
    this.code = code;
    this.variant = variant;
  }
}
