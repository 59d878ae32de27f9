import {base32nopad} from '@scure/base';

/**
 * Returns the `otpauth://` URI of `{issuer, label, secret, algorithm?, digits?, period?, type?}`.
 * `secret` is bytes or Base32 text.
 */
export function encodeOtpauthUri({
  issuer,
  label,
  secret,
  algorithm,
  digits,
  period,
  type = 'totp',
}) {
  const secretText = typeof secret === 'string' ? secret : base32nopad.encode(secret);
  const query = Object.entries({secret: secretText, issuer, algorithm, digits, period})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `otpauth://${type}/${encodeURIComponent(issuer)}:${encodeURIComponent(label)}?${query}`;
}
