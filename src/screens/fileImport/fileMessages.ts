import type {ExportFileError, UnsupportedVariant} from '../../import/exportFileError';
import {MAX_ENTRY_COUNT, MAX_FILE_BYTE_COUNT} from '../../import/limits';

type Description = {title: string; message: string};

const VARIANT_MESSAGES: Record<UnsupportedVariant, string> = {
  bitwarden_account_restricted:
    'Only your Bitwarden account can open it. Export again and choose “Password protected”.',
  stratum_legacy:
    'It uses Authenticator Pro’s older encryption. Update to Stratum and back up again, or back up without a password.',
  andotp_encrypted:
    'It looks like an encrypted andOTP backup. In andOTP, choose a plain-text backup.',
  zip_archive: 'It is a ZIP archive. Unzip it, then choose the JSON or CSV file inside.',
  newer_version:
    'It uses a newer format than this app knows. Update this app, or export as plain text.',
  text_encoding: 'It was saved in an unusual text encoding. Save it as UTF-8, or export it again.',
};

export function describeFileError(error: ExportFileError | 'unreadable'): Description {
  if (error !== 'unreadable' && error.variant !== undefined) {
    return {title: 'This kind of export can’t be read', message: VARIANT_MESSAGES[error.variant]};
  }
  switch (error === 'unreadable' ? error : error.code) {
    case 'unknown_format':
      return {
        title: 'Not a format this app knows',
        message:
          'Choose a Watch 2FA backup, a list of otpauth links, or an export from Aegis, 2FAS, Ente, Proton, Bitwarden, Stratum, LastPass, andOTP, FreeOTP+, Raivo, Apple Passwords, 1Password or KeePassXC.',
      };
    case 'damaged_file':
      return {
        title: 'This file is damaged',
        message: 'Part of it is missing or was changed. Export it again, or try another copy.',
      };
    case 'no_accounts':
      return {
        title: 'No accounts in this file',
        message: 'It opened, but nothing in it has a two-factor code.',
      };
    case 'file_too_large':
      return {
        title: 'This file is too large',
        message: `It is over ${MAX_FILE_BYTE_COUNT / 1024 / 1024} MB, or has far more items than any export. Export fewer items, or leave out icons and attachments.`,
      };
    case 'too_many_entries':
      return {
        title: 'Too many entries',
        message: `A file can have up to ${MAX_ENTRY_COUNT} entries with a code. Export fewer at a time.`,
      };
    case 'kdf_limit_exceeded':
      return {
        title: 'Too demanding to unlock',
        message:
          'Its encryption needs more memory or time than a phone can spare. Export it again with the standard settings.',
      };
    case 'key_derivation_failed':
      return {
        title: 'Couldn’t unlock this file',
        message: 'The phone may be short of memory. Close other apps and try again.',
      };
    default:
      return {
        title: 'Couldn’t open this file',
        message: 'If it is stored online, download it to this phone first, then try again.',
      };
  }
}
