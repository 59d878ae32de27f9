const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not decompose, with the spelling that users type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = /[ßæœøđłıς]/g;

/** Returns `text` in lower case and without accents, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_LETTERS, letter => REPLACEMENTS[letter] ?? letter);
}
