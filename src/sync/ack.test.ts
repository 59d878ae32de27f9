import {mergeWatchStates, parseAck, parseWatchState} from './ack';

const ACK = {
  watchPublicKey: `${'A'.repeat(43)}=`,
  writeCount: 3,
  vaultId: 'vault-a',
  ackRevision: 5,
  accountCount: 2,
};

describe('parseAck', () => {
  test('returns an ack without its unknown fields', () => {
    expect(parseAck({...ACK, id: 'message-id'})).toEqual({ack: ACK});
  });

  test('returns an error code', () => {
    expect(parseAck({errorCode: 'no_passcode'})).toEqual({errorCode: 'no_passcode'});
  });

  test('reads an unknown error code as update_needed', () => {
    expect(parseAck({errorCode: 'new_error'})).toEqual({errorCode: 'update_needed'});
  });

  test.each([
    [null],
    ['text'],
    [{}],
    [{errorCode: 7}],
    [{...ACK, watchPublicKey: 'AAAA'}],
    [{...ACK, writeCount: -1}],
    [{...ACK, ackRevision: 1.5}],
    [{...ACK, accountCount: undefined}],
  ])('ignores %j', message => {
    expect(parseAck(message)).toEqual({});
  });
});

test.each(['', 'null', '{"ack": {}}'])('parseWatchState reads %j as an empty state', json => {
  expect(parseWatchState(json, 'first')).toEqual({});
});

test.each([
  ['first', {ack: ACK}],
  ['second', {}],
  [undefined, {}],
])('parseWatchState keeps the ack of the installation "first" only: %s', (id, expectedState) => {
  const json = JSON.stringify({ack: ACK, installationId: 'first'});

  expect(parseWatchState(json, id)).toEqual(expectedState);
});

describe('mergeWatchStates', () => {
  test('ignores a lower writeCount of the same key', () => {
    const state = {ack: ACK, errorCode: 'storage_error'};

    expect(mergeWatchStates(state, {ack: {...ACK, writeCount: 2}})).toEqual(state);
  });

  test('accepts a lower writeCount of another key', () => {
    const ack = {...ACK, watchPublicKey: `${'B'.repeat(43)}=`, writeCount: 0};

    expect(mergeWatchStates({ack: ACK}, {ack})).toEqual({ack});
  });

  test('keeps the ack when an error arrives', () => {
    const state = mergeWatchStates({ack: ACK}, {errorCode: 'no_passcode'});

    expect(state).toEqual({ack: ACK, errorCode: 'no_passcode'});
  });

  test('clears the error when the same ack arrives again', () => {
    const state = mergeWatchStates({ack: ACK, errorCode: 'storage_error'}, {ack: ACK});

    expect(state).toEqual({ack: ACK});
  });
});
