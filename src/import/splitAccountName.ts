import type {AccountNames} from '../accounts/account';

/** Interprets `name`, which is `account` or `Issuer:account`. A non-blank `issuer` wins. */
export function splitAccountName(name: string, issuer: string): AccountNames {
  const knownIssuer = issuer.trim();
  const text = name.trimStart();
  // The issuer itself can contain a colon, as in `example.com:8443`.
  const hasIssuerPrefix = text
    .replaceAll('+', ' ')
    .startsWith(`${knownIssuer.replaceAll('+', ' ')}:`);
  const prefixLength = hasIssuerPrefix ? knownIssuer.length : text.indexOf(':');
  if (prefixLength === -1) {
    return {issuer: knownIssuer, label: text};
  }
  return {issuer: knownIssuer || text.slice(0, prefixLength), label: text.slice(prefixLength + 1)};
}
