import {createBrandsModule} from '../../scripts/brands/createBrandsModule';
import {getGlyphColor} from '../../scripts/brands/getGlyphColor';

const HEADER = 'name,iconSet,icon,color,domains,aliases\n';

test.each([
  ['an unknown icon', 'Acme,simple-icons,no-such-icon,,,', 'has no icon "no-such-icon"'],
  ['an icon with its own license', 'Debian,simple-icons,debian,,,', 'expected CC0-1.0'],
  ['an oversized path', 'Razer,simple-icons,razer,,,', 'has path length'],
  ['an icon without a color', 'Slack,bootstrap-icons,slack,,,', 'needs a color'],
  [
    'an alias of two services',
    'GitHub,simple-icons,github,,,Git\nGitLab,simple-icons,gitlab,,,Git',
    'duplicate key "git"',
  ],
])('rejects %s', (_title, rows, expectedMessage) => {
  expect(() => createBrandsModule(HEADER + rows)).toThrow(expectedMessage);
});

test.each([
  ['#181717', '#FFFFFF'],
  ['#F38020', '#FFFFFF'],
  ['#FFFC00', '#101917'],
])('a %s tile has a %s glyph', (tileColor, expectedColor) => {
  expect(getGlyphColor(tileColor)).toBe(expectedColor);
});
