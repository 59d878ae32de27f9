import {appendAccount, createVaultHarness, PLATFORMS} from '../../test/createVaultHarness';

describe.each(PLATFORMS)('reset on %s', platform => {
  let harness, keystore, vault, session;

  beforeEach(async () => {
    harness = createVaultHarness(platform);
    ({keystore, vault} = harness);
    session = await harness.openSession(['a']);
  });

  test('deletes the snapshots, the key and the flag', async () => {
    expect(await vault.reset()).toBe('done');
    expect(harness.storage.size).toBe(0);
  });

  test('leads to a vault with a new vaultId', async () => {
    await vault.reset();

    const newSession = await harness.openSession();

    expect(newSession.getSnapshot().vaultId).not.toBe(session.getSnapshot().vaultId);
  });

  test('recovers from passcode removal', async () => {
    keystore.removePasscode();
    keystore.setPasscode();

    await vault.reset();

    expect(await harness.loadAfterRelaunch()).toEqual([]);
  });

  test('waits for a running commit', async () => {
    const results = await Promise.all([session.commit(appendAccount('b')), vault.reset()]);

    expect(results).toEqual([{status: 'committed'}, 'done']);
    expect(harness.storage.size).toBe(0);
  });

  test('revokes an earlier session, even when the new vault reaches its revision', async () => {
    await vault.reset();
    await harness.openSession(['new']);

    expect(await session.commit(appendAccount('b'))).toEqual({status: 'failed'});
    expect(await harness.loadAfterRelaunch()).toEqual(['new']);
  });
});
