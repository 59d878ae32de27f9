import {createUuid} from './uuid';

test.each([
  [0x00, '00000000-0000-4000-8000-000000000000'],
  [0xff, 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
])('random bytes of %i give %s', (byte, expected) => {
  expect(createUuid(byteCount => new Uint8Array(byteCount).fill(byte))).toBe(expected);
});
