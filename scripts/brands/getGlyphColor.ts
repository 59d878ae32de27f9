const WHITE = '#FFFFFF';
const NEAR_BLACK = '#101917';
/** Below WCAG's 3:1, which exempts logos: most brands draw theirs in white on a mid tone. */
const MIN_WHITE_CONTRAST = 2.1;

/** WCAG 2 relative luminance of `color` (#RRGGBB). */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

/** Returns white unless its contrast on `tileColor` is below `MIN_WHITE_CONTRAST`. */
export function getGlyphColor(tileColor: string): string {
  const whiteContrast = 1.05 / (getLuminance(tileColor) + 0.05);
  return whiteContrast >= MIN_WHITE_CONTRAST ? WHITE : NEAR_BLACK;
}
