import {identifyForeignCode, type ForeignCodeKind} from '../../import/identifyForeignCode';
import type {RejectionReason} from '../../import/importEntry';
import {REJECTION_MESSAGES} from '../../ui/rejectionMessages';

const FOREIGN_CODE_MESSAGES: Record<ForeignCodeKind, string> = {
  passkey: 'This code signs in with a passkey. Scan it with your phone’s Camera app.',
  microsoft:
    'This code only activates Microsoft Authenticator. On the site, choose “I want to use a different authenticator app”.',
  duo: 'This code only activates Duo Mobile. Ask the site for a standard authenticator app code.',
  okta: 'This code only activates Okta Verify. On the site, choose Google Authenticator instead.',
  lastpass: 'This is a LastPass transfer code. Export to a file there, then use Import a file.',
  web_link: 'This code is a web link, not an account. Look for the site’s two-factor setup code.',
  unknown: 'This code isn’t an account. Look for the site’s two-factor setup code.',
};

export function describeRejectedScan(text: string, reason: RejectionReason): string {
  return reason === 'not_otp_uri'
    ? FOREIGN_CODE_MESSAGES[identifyForeignCode(text)]
    : REJECTION_MESSAGES[reason];
}
