import type {DigitCount} from '../otp/totp';
import {RING_SIZE} from './Ring';
import {CARD_PADDING, SCREEN_MARGIN, type Theme} from './theme';
import {getTextStyle} from './typography';

export const CODE_LINE_GAP = 10;

const FONT_SIZES = {6: 33, 8: 29};
/** Upper bounds, in ems, for a semibold tabular digit and a space of the system fonts. */
const DIGIT_WIDTH = 0.66;
const SPACE_WIDTH = 0.3;

export type CodeLayout = {
  fontSize: number;
  /** Of the line with the code and the ring. */
  lineHeight: number;
  /** The next code has its own line, because it does not fit beside the code. */
  isStacked: boolean;
  /** Includes the next code's line, so that the height is the same with and without that code. */
  height: number;
};

/** Sizes a code so that it is never truncated or wrapped in a full-width card. */
export function getCodeLayout(
  digits: DigitCount,
  {windowWidth, fontScale, isLargeText}: Pick<Theme, 'windowWidth' | 'fontScale' | 'isLargeText'>,
): CodeLayout {
  const freeWidth = windowWidth - 2 * (SCREEN_MARGIN + CARD_PADDING) - RING_SIZE - CODE_LINE_GAP;
  const codeWidthEm = digits * DIGIT_WIDTH + SPACE_WIDTH;
  const fontSize = Math.floor(Math.min(FONT_SIZES[digits] * fontScale, freeWidth / codeWidthEm));
  const lineHeight = Math.max(RING_SIZE + 2, Math.ceil(fontSize * 1.2));

  const nextCode = getTextStyle('captionStrong', fontScale);
  const isStacked = isLargeText || (fontSize + nextCode.fontSize) * codeWidthEm > freeWidth;
  return {
    fontSize,
    lineHeight,
    isStacked,
    height: lineHeight + (isStacked ? nextCode.lineHeight : 0),
  };
}
