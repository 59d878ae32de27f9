import type {TextStyle} from 'react-native';

/** Body text grows to 200% (WCAG 1.4.4); text that is already large grows less. */
const VARIANTS = {
  largeTitle: {size: 34, weight: '700', maxScale: 1.2},
  title: {size: 24, weight: '700', maxScale: 1.5},
  headline: {size: 17, weight: '600', maxScale: 2},
  body: {size: 17, weight: '400', maxScale: 2},
  name: {size: 16, weight: '600', maxScale: 2},
  callout: {size: 16, weight: '400', maxScale: 2},
  caption: {size: 14, weight: '400', maxScale: 2},
  captionStrong: {size: 14, weight: '600', maxScale: 2},
  footnote: {size: 13, weight: '500', maxScale: 2},
  /** In bars, whose width is fixed. */
  barTitle: {size: 17, weight: '600', maxScale: 1.3},
  barButton: {size: 17, weight: '400', maxScale: 1.3},
  barNote: {size: 13, weight: '500', maxScale: 1.3},
  badge: {size: 13, weight: '600', maxScale: 1.3},
} as const;

const LINE_HEIGHT_RATIO = 1.28;

export type TextVariant = keyof typeof VARIANTS;
export type VariantStyle = Pick<TextStyle, 'fontWeight'> & {fontSize: number; lineHeight: number};

/** The app scales text itself, because the list needs each row's height before layout. */
export function getTextStyle(variant: TextVariant, fontScale: number): VariantStyle {
  const {size, weight, maxScale} = VARIANTS[variant];
  const fontSize = Math.round(size * Math.min(fontScale, maxScale));
  return {fontSize, fontWeight: weight, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO)};
}
