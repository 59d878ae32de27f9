import {getMissingCodeNumbers, recordCode} from './batchProgress';

const getMissingAfter = codes => codes.reduce(recordCode, []).map(getMissingCodeNumbers);

test('codes without a batch id belong to one export', () => {
  expect(
    getMissingAfter([
      {index: 2, size: 4},
      {index: 0, size: 4},
    ]),
  ).toEqual([[2, 4]]);
});

test('codes with different batch ids do not complete each other', () => {
  expect(
    getMissingAfter([
      {id: 1, index: 0, size: 2},
      {id: 2, index: 1, size: 2},
    ]),
  ).toEqual([[2], [1]]);
});

test('another code with a known index and no batch id starts a second export', () => {
  expect(
    getMissingAfter([
      {index: 0, size: 2},
      {index: 1, size: 2},
      {index: 0, size: 2},
    ]),
  ).toEqual([[], [2]]);
});
