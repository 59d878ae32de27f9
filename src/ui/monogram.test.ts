import {getMonogram} from './monogram';

test.each([
  ['office', 'O'],
  ['(work) mail', 'W'],
  ['示例', '示'],
  ['🚀 Launch', '🚀'],
  ['***', '#'],
])('the initial of "%s" is %s', (name, initial) => {
  expect(getMonogram(name).initial).toBe(initial);
});

test('the colour ignores case and accents', () => {
  expect(getMonogram('CAFÉ').color).toBe(getMonogram('cafe').color);
});
