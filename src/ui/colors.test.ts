import {DARK_COLORS, LIGHT_COLORS, MONOGRAM_COLORS, ON_MONOGRAM_COLOR, TONES} from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2.2, "relative luminance". */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combine(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

/** Each text colour with each background on which it is drawn. */
const TEXT_PAIRS = [
  ...combine(
    ['text', 'secondaryText', 'accent', 'warning', 'danger'],
    ['background', 'surface', 'pressed'],
  ),
  ...combine(['text'], ['field', 'raised', 'warningBackground', 'dangerBackground']),
  ...Object.values(TONES).map(({foreground, background}) => [foreground, background]),
  ['accent', 'warningBackground'],
  ['onAccent', 'accent'],
];

test('black on white has the contrast that WCAG defines', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s is readable', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(MONOGRAM_COLORS)('an initial on %s is readable', color => {
  expect(getContrast(ON_MONOGRAM_COLOR, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
