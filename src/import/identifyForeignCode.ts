export type ForeignCodeKind =
  'passkey' | 'microsoft' | 'duo' | 'okta' | 'lastpass' | 'web_link' | 'unknown';

/** The first match wins. */
const SIGNATURES: readonly [ForeignCodeKind, RegExp][] = [
  ['passkey', /^fido:\//i],
  ['microsoft', /^(?:phonefactor|ms-msa|msauth):/i],
  ['microsoft', /^https:\/\/login\.microsoftonline\.com\/authenticatorApp\//i],
  ['duo', /^duo:/i],
  ['duo', /^https:\/\/[\w-]+\.duosecurity\.com\//i],
  // An activation code, then the Base64 of a host name that starts with `api-`.
  ['duo', /^\w{20}-YXBpL[\w+/=]+$/],
  ['okta', /^oktaverify:/i],
  ['lastpass', /^lpaauth(?:-migration)?:/i],
  ['web_link', /^https?:\/\//i],
];

/** Classifies the text of a QR code that `parseScannedText` rejected as `not_otp_uri`. */
export function identifyForeignCode(text: string): ForeignCodeKind {
  const code = text.trim();
  return SIGNATURES.find(([, signature]) => signature.test(code))?.[0] ?? 'unknown';
}
