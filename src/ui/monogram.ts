import {foldText} from '../accounts/foldText';
import {MONOGRAM_COLORS} from './colors';

/** ASCII punctuation and spaces, which make poor initials. */
const LEADING_PUNCTUATION = /^[\s!-/:-@[-`{-~]+/;

/** Returns the initial of `name` and a colour that is the same for the same name. */
export function getMonogram(name: string): {initial: string; color: string} {
  const [firstCharacter = '#'] = name.replace(LEADING_PUNCTUATION, '');
  let hash = 0;
  for (const character of foldText(name)) {
    hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  }
  return {
    initial: firstCharacter.toUpperCase(),
    color: MONOGRAM_COLORS[hash % MONOGRAM_COLORS.length] ?? MONOGRAM_COLORS[0],
  };
}
