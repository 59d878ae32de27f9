import {getCodeLayout} from './codeLayout';

const getLayout = (digits, windowWidth, fontScale) =>
  getCodeLayout(digits, {windowWidth, fontScale, isLargeText: fontScale > 1.3});

test.each([
  [6, 33],
  [8, 29],
])('%i digits are %i pt beside the next code on a regular phone', (digits, fontSize) => {
  expect(getLayout(digits, 393, 1)).toMatchObject({fontSize, isStacked: false});
});

test('the next code of 8 digits has its own line on a 320 pt phone', () => {
  expect(getLayout(8, 320, 1)).toMatchObject({fontSize: 29, isStacked: true});
});

test('at the largest text size a code grows only as far as it fits', () => {
  expect(getLayout(8, 320, 3.1)).toMatchObject({fontSize: 37, isStacked: true});
});
