import {createAccount, createAccounts} from '../../test/createAccount';
import {
  appendAccount,
  createVaultHarness,
  failOperation,
  getLabels,
  PLATFORMS,
} from '../../test/createVaultHarness';

describe.each(PLATFORMS)('commit on %s', platform => {
  let harness, keystore, vault, session;

  // The session starts at revision 2 with [a].
  beforeEach(async () => {
    harness = createVaultHarness(platform);
    ({keystore, vault} = harness);
    session = await harness.openSession(['a']);
  });

  async function expectFailureWithoutChange(update) {
    const storageBefore = new Map(harness.storage);
    const snapshotBefore = session.getSnapshot();
    expect(await session.commit(update)).toEqual({status: 'failed'});
    expect(harness.storage).toEqual(storageBefore);
    expect(session.getSnapshot()).toBe(snapshotBefore);
  }

  describe('one session', () => {
    test('stores a snapshot that the next load returns', async () => {
      const replaces = {vaultId: 'other', revision: 9};
      const accounts = createAccounts(3);
      const {vaultId} = session.getSnapshot();

      await session.commit(() => ({accounts, replaces}));

      const reloaded = (await harness.relaunchVault().load()).session.getSnapshot();
      expect(reloaded).toEqual({vaultId, revision: 3, replaces, accounts});
    });

    test('deletes the lower revision', async () => {
      await session.commit(appendAccount('b'));

      expect((await keystore.listItems()).sort()).toEqual(['vault-initialized', 'vault.3']);
    });

    test('keeps the Account objects that update returned', async () => {
      const account = createAccount();

      await session.commit(() => ({accounts: [account]}));
      await session.commit(appendAccount('b'));

      expect(session.getSnapshot().accounts[0]).toBe(account);
    });

    test('sets vaultId and revision itself', async () => {
      const {vaultId} = session.getSnapshot();

      await session.commit(snapshot => ({...snapshot, vaultId: 'other', revision: 1}));

      expect(session.getSnapshot()).toMatchObject({vaultId, revision: 3});
    });

    test('composes concurrent commits in call order', async () => {
      await Promise.all(['b', 'c', 'd'].map(label => session.commit(appendAccount(label))));

      expect(await harness.loadAfterRelaunch()).toEqual(['a', 'b', 'c', 'd']);
    });

    test('returns a refusal and stores nothing', async () => {
      const storageBefore = new Map(harness.storage);

      const result = await session.commit(() => 'duplicate');

      expect(result).toEqual({status: 'refused', reason: 'duplicate'});
      expect(harness.storage).toEqual(storageBefore);
    });

    test('fails when update throws', async () => {
      await expectFailureWithoutChange(() => {
        throw new Error('update failed');
      });
    });

    test('fails on content that load would reject', async () => {
      await expectFailureWithoutChange(() => ({accounts: [createAccount({digits: 7})]}));
    });

    test('fails after the passcode was removed', async () => {
      keystore.removePasscode();

      await expectFailureWithoutChange(appendAccount('b'));
    });

    test('makes the same keystore calls for 5 and 500 accounts', async () => {
      const recordOperations = async accountCount => {
        const steps = await harness.recordSteps(async () => {
          const result = await session.commit(() => ({accounts: createAccounts(accountCount)}));
          expect(result).toEqual({status: 'committed'});
          await vault.load();
        });
        return steps.map(step => step.operation);
      };

      expect(await recordOperations(500)).toEqual(await recordOperations(5));
    });
  });

  describe('unexpected stored items', () => {
    test('keeps the old list when the stored value differs from the written one', async () => {
      const {writeItem} = keystore;
      keystore.writeItem = (name, value, protection) => writeItem(name, value.slice(4), protection);

      expect(await session.commit(appendAccount('b'))).toEqual({status: 'failed'});
      expect(await harness.loadAfterRelaunch()).toEqual(['a']);
    });

    test('builds on a failed commit whose write was stored', async () => {
      keystore.setFault(failOperation('writeItem', 'end'));
      expect(await session.commit(appendAccount('b'))).toEqual({status: 'failed'});
      keystore.setFault(null);

      await session.commit(appendAccount('c'));

      expect(await harness.loadAfterRelaunch()).toEqual(['a', 'b', 'c']);
    });

    test('writes above a snapshot that does not authenticate, then deletes it', async () => {
      await keystore.writeItem('vault.7', 'corrupt', 'passcode_set');

      await session.commit(appendAccount('b'));

      expect((await keystore.listItems()).sort()).toEqual(['vault-initialized', 'vault.8']);
      expect(await harness.loadAfterRelaunch()).toEqual(['a', 'b']);
    });

    test('fails below a snapshot with an unknown schemaVersion', async () => {
      await harness.writeAuthenticItem(3, {schemaVersion: 2});

      await expectFailureWithoutChange(appendAccount('b'));
    });

    test('fails when the loaded revision is gone and has no successor', async () => {
      await keystore.deleteItem('vault.2');
      await keystore.writeItem('vault.1', 'corrupt', 'passcode_set');

      await expectFailureWithoutChange(appendAccount('b'));
    });
  });

  describe('overlapping sessions', () => {
    test('a load that starts during a commit includes it', async () => {
      const runningCommit = session.commit(appendAccount('b'));

      const newSession = await harness.openSession();

      expect(await runningCommit).toEqual({status: 'committed'});
      expect(getLabels(newSession.getSnapshot())).toEqual(['a', 'b']);
    });

    test('interleaved commits keep the changes of both sessions', async () => {
      const newSession = await harness.openSession();

      await Promise.all([
        newSession.commit(appendAccount('b')),
        session.commit(appendAccount('c')),
        newSession.commit(appendAccount('d')),
      ]);

      expect(await harness.loadAfterRelaunch()).toEqual(['a', 'b', 'c', 'd']);
    });

    test('a session reloads although its own revision is still stored', async () => {
      keystore.setFault(failOperation('deleteItem'));
      await harness.openSession(['b']);

      await session.commit(appendAccount('c'));

      expect(await harness.loadAfterRelaunch()).toEqual(['a', 'b', 'c']);
    });

    test('a reload does not prompt', async () => {
      await harness.openSession(['b']);
      harness.authenticate.mockClear();

      expect(await session.commit(appendAccount('c'))).toEqual({status: 'committed'});
      expect(harness.authenticate).not.toHaveBeenCalled();
    });

    test('a refused commit still exposes the reloaded snapshot', async () => {
      await harness.openSession(['b']);

      await session.commit(() => 'duplicate');

      expect(getLabels(session.getSnapshot())).toEqual(['a', 'b']);
    });

    test("a commit fails when the other session's snapshot cannot be read", async () => {
      keystore.setFault(failOperation('deleteItem'));
      await harness.openSession(['b']);
      keystore.setFault(step => step.name === 'vault.3');

      await expectFailureWithoutChange(appendAccount('c'));
    });
  });
});
