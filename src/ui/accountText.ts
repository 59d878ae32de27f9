import type {AccountNames} from '../accounts/account';

/** An account without an issuer, or named after it, shows one line. */
export function getDisplayNames({issuer, label}: AccountNames): {title: string; subtitle: string} {
  return issuer === '' || issuer === label
    ? {title: label, subtitle: ''}
    : {title: issuer, subtitle: label};
}

/** Names an account in running text, such as "GitHub (amy-dev)". */
export function formatAccountName(names: AccountNames): string {
  const {title, subtitle} = getDisplayNames(names);
  return subtitle === '' ? title : `${title} (${subtitle})`;
}

/** Splits a code in half. The no-break space also keeps the halves in order in right-to-left text. */
export function formatCode(code: string): string {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)}\u00a0${code.slice(middleIndex)}`;
}

/** Separates the digits, so that a screen reader speaks them one by one. */
export function formatSpokenCode(code: string): string {
  return code.split('').join(' ');
}
