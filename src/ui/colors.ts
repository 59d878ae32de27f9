export const LIGHT_COLORS = {
  background: '#F2F5F4',
  surface: '#FFFFFF',
  field: '#E4EAE8',
  border: '#E1E7E5',
  /** The selected segment, on `field`. */
  raised: '#FFFFFF',
  /** A `surface` while it is pressed. */
  pressed: '#EEF2F1',
  text: '#101917',
  secondaryText: '#5A6865',
  accent: '#0B7A6B',
  onAccent: '#FFFFFF',
  accentBackground: '#E0F3EF',
  warning: '#B4500A',
  warningBackground: '#FDF1E3',
  danger: '#C02B2B',
  dangerBackground: '#FBE9E9',
  scrim: '#10191766',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B100F',
  surface: '#18201E',
  field: '#202A27',
  border: '#26312E',
  raised: '#3A4844',
  pressed: '#222C29',
  text: '#F1F6F5',
  secondaryText: '#98A8A4',
  accent: '#43D9BC',
  onAccent: '#05221D',
  accentBackground: '#12322C',
  warning: '#FFB454',
  warningBackground: '#33260F',
  danger: '#FF7B7B',
  dangerBackground: '#381A1A',
  scrim: '#000000A6',
};

/** Tiles behind a white initial, for issuers without a brand icon. */
export const MONOGRAM_COLORS = [
  '#3B5BDB',
  '#7048E8',
  '#9C36B5',
  '#C2255C',
  '#C4420C',
  '#8F6400',
  '#26803A',
  '#0B7285',
  '#1864AB',
  '#52606D',
] as const;
export const ON_MONOGRAM_COLOR = '#FFFFFF';

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const TONES: Record<Tone, {foreground: ColorName; background: ColorName}> = {
  neutral: {foreground: 'secondaryText', background: 'field'},
  accent: {foreground: 'accent', background: 'accentBackground'},
  warning: {foreground: 'warning', background: 'warningBackground'},
  danger: {foreground: 'danger', background: 'dangerBackground'},
};
