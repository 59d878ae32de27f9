import {
  createVaultHarness,
  failOperation,
  getLabels,
  PLATFORMS,
} from '../../test/createVaultHarness';
import versionOneVault from '../../test/fixtures/vault/version-1.json';

describe.each(PLATFORMS)('load on %s', platform => {
  let harness, keystore, vault;

  beforeEach(() => {
    harness = createVaultHarness(platform);
    ({keystore, vault} = harness);
  });

  /** Stores revision 2 with [a] and revision 3 with [a, b]. */
  async function storeTwoRevisions() {
    keystore.setFault(step => step.operation === 'deleteItem' && step.name === 'vault.2');
    await harness.openSession(['a', 'b']);
    keystore.setFault(null);
  }

  async function expectFailureWithoutChange(status) {
    const storageBefore = new Map(harness.storage);
    expect(await vault.load()).toEqual({status});
    expect(harness.storage).toEqual(storageBefore);
  }

  describe('first launch', () => {
    test('opens an empty vault', async () => {
      const {session} = await vault.load();

      expect(session.getSnapshot()).toEqual({
        vaultId: expect.stringMatching(/^[0-9a-f-]{36}$/),
        revision: 1,
        accounts: [],
      });
    });

    test('writes the snapshot as passcode_set, then the flag as device_unlocked', async () => {
      const writeItem = jest.spyOn(keystore, 'writeItem');

      await vault.load();

      expect(writeItem.mock.calls).toEqual([
        ['vault.1', expect.any(String), 'passcode_set'],
        ['vault-initialized', '1', 'device_unlocked'],
      ]);
    });

    test('stores no item when authentication is cancelled', async () => {
      harness.authenticate.mockResolvedValue(false);

      expect(await vault.load()).toEqual({status: 'unauthenticated'});
      expect(await keystore.listItems()).toEqual([]);
    });

    test('keeps a key that an interrupted first launch wrote', async () => {
      keystore.setFault(failOperation('writeItem'));
      await vault.load();
      keystore.setFault(null);
      const keyBefore = await keystore.readVaultKey('');

      expect((await vault.load()).status).toBe('open');
      expect(await keystore.readVaultKey('')).toEqual(keyBefore);
    });

    test('replaces the key of an interrupted first launch after passcode removal', async () => {
      keystore.setFault(failOperation('writeItem'));
      await vault.load();
      keystore.removePasscode();
      keystore.setPasscode();

      expect(await harness.loadAfterRelaunch()).toEqual([]);
    });

    test('creates one vault for two concurrent loads', async () => {
      const [first, second] = await Promise.all([vault.load(), vault.load()]);

      expect(second.session.getSnapshot()).toEqual(first.session.getSnapshot());
    });
  });

  describe('an existing vault', () => {
    test('shows one prompt, titled "Unlock to view codes"', async () => {
      await harness.openSession(['a']);
      harness.authenticate.mockClear();
      const readVaultKey = jest.spyOn(keystore, 'readVaultKey');

      await vault.load();

      expect(harness.authenticate).toHaveBeenCalledTimes(1);
      expect(readVaultKey).toHaveBeenCalledWith('Unlock to view codes');
    });

    test('opens the highest revision and deletes nothing', async () => {
      await storeTwoRevisions();
      const storageBefore = new Map(harness.storage);

      expect(await harness.loadAfterRelaunch()).toEqual(['a', 'b']);
      expect(harness.storage).toEqual(storageBefore);
    });

    test('orders revisions numerically', async () => {
      keystore.setFault(failOperation('deleteItem'));
      await harness.openSession([...'abcdefghi']);

      expect((await vault.load()).session.getSnapshot().revision).toBe(10);
    });

    test('skips a newer snapshot that does not authenticate', async () => {
      await harness.openSession(['a']);
      await keystore.writeItem('vault.3', 'corrupt', 'passcode_set');

      expect(await harness.loadAfterRelaunch()).toEqual(['a']);
    });

    test('ignores items that are not snapshots', async () => {
      await harness.openSession(['a']);
      await keystore.writeItem('watch-state', '{}', 'passcode_set');
      await keystore.writeItem('vault.9.tmp', 'partial', 'passcode_set');

      expect(await harness.loadAfterRelaunch()).toEqual(['a']);
    });

    test('writes the flag if it is missing', async () => {
      await harness.openSession(['a']);
      await keystore.deleteItem('vault-initialized');

      const {session} = await vault.load();

      expect(getLabels(session.getSnapshot())).toEqual(['a']);
      expect(await keystore.listItems()).toContain('vault-initialized');
    });

    // Never regenerate this fixture: it stands for the items on users' phones.
    test('opens the items that schema version 1 stored', async () => {
      await keystore.writeVaultKey(versionOneVault.key, '');
      for (const [name, value] of Object.entries(versionOneVault.items)) {
        await keystore.writeItem(name, value, 'passcode_set');
      }

      const {session} = await vault.load();

      expect(session.getSnapshot()).toEqual({
        vaultId: '3f2b8c1e-7a4d-4e9b-9c55-0d6e1f2a3b4c',
        revision: 7,
        replaces: {vaultId: 'a1b2c3d4-e5f6-4a7b-8c9d-0e1f2a3b4c5d', revision: 42},
        accounts: [
          {
            id: '00000000-0000-4000-8000-000000000001',
            issuer: 'Example',
            label: 'amy@test',
            secret: new TextEncoder().encode('12345678901234567890'),
            algorithm: 'SHA1',
            digits: 6,
            period: 30,
            pinned: false,
            sortIndex: 0,
            createdAt: '2027-01-01T00:00:00.000Z',
            updatedAt: '2027-01-02T00:00:00.000Z',
          },
          {
            id: '00000000-0000-4000-8000-000000000002',
            issuer: '',
            label: 'Zürich 銀行 🔑',
            secret: Uint8Array.of(0, 1, 2, 3, 4, 251, 252, 253, 254, 255),
            algorithm: 'SHA512',
            digits: 8,
            period: 60,
            pinned: true,
            sortIndex: 1,
            createdAt: '2027-01-03T00:00:00.000Z',
            updatedAt: '2027-01-03T00:00:00.000Z',
          },
        ],
      });
    });
  });

  describe('a failure changes nothing', () => {
    test('no device passcode is no_passcode', async () => {
      keystore.removePasscode();

      await expectFailureWithoutChange('no_passcode');
    });

    test('a cancelled prompt is unauthenticated', async () => {
      await harness.openSession(['a']);
      harness.authenticate.mockResolvedValue(false);

      await expectFailureWithoutChange('unauthenticated');
    });

    test('a passcode that was removed and set again is secrets_unavailable', async () => {
      await harness.openSession(['a']);
      keystore.removePasscode();
      keystore.setPasscode();

      await expectFailureWithoutChange('secrets_unavailable');
    });

    test('a snapshot without key and flag is secrets_unavailable', async () => {
      await harness.openSession(['a']);
      await keystore.deleteVaultKey();
      await keystore.deleteItem('vault-initialized');

      await expectFailureWithoutChange('secrets_unavailable');
    });

    test('a key and a flag without a snapshot is damaged', async () => {
      await harness.openSession();
      await keystore.deleteItem('vault.1');

      await expectFailureWithoutChange('damaged');
    });

    test.each([
      ['another key', Buffer.alloc(32, 1).toString('base64')],
      ['a 5-byte key', 'AAAAAAA='],
      ['a key that is not Base64', '*'],
    ])('%s is damaged', async (_description, keyValue) => {
      await harness.openSession(['a']);
      await keystore.writeVaultKey(keyValue, '');

      await expectFailureWithoutChange('damaged');
    });

    test('an authentic but malformed snapshot above a readable one is damaged', async () => {
      await harness.openSession(['a']);
      await harness.writeAuthenticItem(3, {schemaVersion: 1});

      await expectFailureWithoutChange('damaged');
    });

    test('an unknown schemaVersion above a readable snapshot is update_needed', async () => {
      await harness.openSession(['a']);
      await keystore.deleteItem('vault-initialized');
      await harness.writeAuthenticItem(3, {schemaVersion: 2});

      await expectFailureWithoutChange('update_needed');
    });

    test.each(['hasDevicePasscode', 'readVaultKey', 'listItems', 'readItem'])(
      'an error in %s is read_error',
      async operation => {
        await harness.openSession(['a']);
        keystore.setFault(failOperation(operation));

        await expectFailureWithoutChange('read_error');
      },
    );

    test('an unreadable snapshot above a readable one is read_error', async () => {
      await storeTwoRevisions();
      keystore.setFault(step => step.name === 'vault.3');

      await expectFailureWithoutChange('read_error');
    });

    test('an error reading the key of an empty keystore is read_error', async () => {
      keystore.setFault(failOperation('readVaultKey'));

      await expectFailureWithoutChange('read_error');
    });
  });
});
