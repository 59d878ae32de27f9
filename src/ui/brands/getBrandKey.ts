import {foldText} from '../../accounts/foldText';

/** A host name, alone or as the authority of a URL. Group 1 is the host name. */
const HOST_NAME = /^(?:https?:\/\/)?((?:[a-z0-9-]+\.)+[a-z]{2,})(?::\d+)?(?:\/\S*)?$/;
/** Letters of other scripts are not listed, so that "X 銀行" does not reduce to "x". */
const SEPARATORS = /[\s!-/:-@[-`{-~®\u2010-\u2027]/g;

/**
 * Returns the lookup key of `text`: a host name, or a folded name without spaces and punctuation.
 * Only a host name's key contains a dot, so "pay.pal" never equals "PayPal".
 */
export function getBrandKey(text: string): string {
  const foldedText = foldText(text).trim();
  return HOST_NAME.exec(foldedText)?.[1] ?? foldedText.replace(SEPARATORS, '');
}
