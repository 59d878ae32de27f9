import {createAccount, createAccounts} from '../createAccount';
import {createFakeWatch} from '../fakes/fakeWatch';
import {createFakeWatchLink} from '../fakes/fakeWatchLink';
import {createPhone} from './createPhone';

const AMY = createAccount({id: 'amy', label: 'amy', sortIndex: 0});
const BOB = createAccount({id: 'bob', label: 'bob', sortIndex: 1});

function createNamedAccounts(count, names) {
  return createAccounts(count).map(account => ({...account, ...names}));
}

/** The phone's sync code and a watch, connected by the fake link. */
export function describeSyncScenarios(createWatch) {
  let watch;
  let link;
  let phone;

  const getWatchLabels = () => watch.getDisplay().accounts?.map(({label}) => label);
  const getStatusKind = () => phone.getStatus()?.kind;
  const countContexts = () => link.getTraffic().filter(({channel}) => channel === 'context').length;

  /** Runs each step after the devices have finished reacting to the previous one. */
  async function runSteps(...steps) {
    for (const step of steps) {
      await step();
      await link.waitUntilIdle();
    }
  }

  async function connectDevices(controls) {
    watch = await createWatch();
    link = createFakeWatchLink(watch, controls);
    phone = createPhone(link, {accounts: [AMY]});
    await link.waitUntilIdle();
  }

  function replacePhone(vault) {
    phone.terminate();
    phone = createPhone(link, vault);
  }

  describe('first sync', () => {
    test('sends the accounts to an open watch app', async () => {
      await connectDevices();

      expect(getWatchLabels()).toEqual(['amy']);
      expect(getStatusKind()).toBe('synced');
    });

    test.each([
      [{isPaired: false}, 'not_paired'],
      [{isAppInstalled: false}, 'app_not_installed'],
    ])('with %j, sends nothing and reports %s', async (controls, expectedKind) => {
      await connectDevices(controls);

      expect(link.getTraffic()).toEqual([]);
      expect(getStatusKind()).toBe(expectedKind);
    });

    test('awaits the key until a newly installed app is opened', async () => {
      await connectDevices({isAppInstalled: false});

      await runSteps(() => link.setAppInstalled(true));
      expect(getStatusKind()).toBe('awaiting_key');

      await runSteps(link.openWatchApp);
      expect(getStatusKind()).toBe('synced');
    });
  });

  describe('after the first sync', () => {
    beforeEach(() => connectDevices());

    test('sends every field of an account', async () => {
      const fields = {
        id: 'bank',
        issuer: 'Société "Générale" / 銀行',
        label: '👩‍💻 \\ مصرف',
        secret: Uint8Array.from({length: 64}, (_, index) => 255 - index),
        algorithm: 'SHA512',
        digits: 8,
        period: 60,
      };

      await runSteps(() => phone.commit({accounts: [createAccount(fields)]}));

      expect(watch.getDisplay()).toEqual({kind: 'accounts', accounts: [fields]});
    });

    test('lists pinned accounts first', async () => {
      await runSteps(() => phone.commit({accounts: [AMY, {...BOB, pinned: true}]}));

      expect(getWatchLabels()).toEqual(['bob', 'amy']);
    });

    test('removes a deleted account', async () => {
      await runSteps(() => phone.commit({accounts: []}));

      expect(watch.getDisplay()).toEqual({kind: 'empty'});
    });

    test('reports out_of_range until the watch returns', async () => {
      await runSteps(
        () => link.setInRange(false),
        () => phone.commit({accounts: [AMY, BOB]}),
      );
      expect(getStatusKind()).toBe('out_of_range');

      await runSteps(() => link.setInRange(true));
      expect(getStatusKind()).toBe('synced');
    });

    test('delivers a queued revision while both apps are closed', async () => {
      await runSteps(
        link.closeWatchApp,
        () => link.setInRange(false),
        () => phone.commit({accounts: [AMY, BOB]}),
        phone.terminate,
        () => link.setInRange(true),
      );

      expect(getWatchLabels()).toEqual(['amy', 'bob']);
    });

    test('stores a revision that arrived while the watch was locked when its app opens', async () => {
      await runSteps(
        () => watch.setStorageFault('locked'),
        () => phone.commit({accounts: [BOB]}),
        phone.terminate,
        () => watch.setStorageFault(null),
        link.openWatchApp,
      );

      expect(getWatchLabels()).toEqual(['bob']);
    });

    test('sends nothing after a relaunch', async () => {
      const expectedContextCount = countContexts();

      await runSteps(phone.terminate, phone.launch, phone.unlock);

      expect(getStatusKind()).toBe('synced');
      expect(countContexts()).toBe(expectedContextCount);
    });

    test('restores a watch that was reset', async () => {
      await runSteps(watch.reset, link.openWatchApp);

      expect(getWatchLabels()).toEqual(['amy']);
    });

    test('restores a watch that was reset while the phone was locked, after the unlock', async () => {
      await runSteps(phone.lock, watch.reset, link.openWatchApp);
      expect(watch.getDisplay()).toEqual({kind: 'finish_setup'});

      await runSteps(phone.unlock);
      expect(getWatchLabels()).toEqual(['amy']);
    });

    test('reports no_passcode on both devices', async () => {
      await runSteps(() => watch.setHasPasscode(false), link.openWatchApp);

      expect(watch.getDisplay()).toEqual({kind: 'no_passcode'});
      expect(getStatusKind()).toBe('no_passcode');
    });

    test('restores the watch once it has a passcode again', async () => {
      await runSteps(() => watch.setHasPasscode(false), link.openWatchApp);

      await runSteps(() => watch.setHasPasscode(true), link.openWatchApp);

      expect(getWatchLabels()).toEqual(['amy']);
      expect(getStatusKind()).toBe('synced');
    });

    test('reports storage_error until a later write succeeds', async () => {
      await runSteps(
        () => watch.setStorageFault('write_error'),
        () => phone.commit({accounts: [BOB]}),
      );
      expect(getStatusKind()).toBe('storage_error');

      await runSteps(() => watch.setStorageFault(null), phone.syncAgain);
      expect(getStatusKind()).toBe('synced');
    });

    test('syncs the new watch after a watch switch', async () => {
      const firstWatch = watch;
      await runSteps(() => link.switchWatch(createFakeWatch()), link.openWatchApp);
      await runSteps(() => phone.commit({accounts: [BOB]}));

      await runSteps(() => link.switchWatch(firstWatch), link.openWatchApp);

      expect(getWatchLabels()).toEqual(['bob']);
    });

    test('syncs 500 typical accounts', async () => {
      const names = {issuer: 'Amazon Web Services', label: 'firstname.lastname@example.com'};

      await runSteps(() => phone.commit({accounts: createNamedAccounts(500, names)}));

      expect(getWatchLabels()).toHaveLength(500);
      expect(getStatusKind()).toBe('synced');
    });

    test('reports too_large and leaves the watch as it was', async () => {
      const names = {issuer: '🔑'.repeat(64), label: '🔑'.repeat(64)};

      await runSteps(() => phone.commit({accounts: createNamedAccounts(500, names)}));

      expect(getStatusKind()).toBe('too_large');
      expect(getWatchLabels()).toEqual(['amy']);
    });

    test('syncs a new vault to a watch without accounts', async () => {
      await runSteps(
        () => phone.commit({accounts: []}),
        () => replacePhone({vaultId: 'vault-b', accounts: [BOB]}),
      );

      expect(getWatchLabels()).toEqual(['bob']);
    });

    describe('with a new vault', () => {
      beforeEach(() => runSteps(() => replacePhone({vaultId: 'vault-b', accounts: [BOB]})));

      test('reports the vault that the watch holds', () => {
        expect(phone.getStatus()).toEqual({
          kind: 'other_vault',
          version: {vaultId: 'vault-a', revision: 1},
          accountCount: 1,
        });
      });

      test('keeps the accounts on the watch through commits and Sync again', async () => {
        await runSteps(() => phone.commit({accounts: []}), phone.syncAgain, link.openWatchApp);

        expect(getWatchLabels()).toEqual(['amy']);
      });

      test('replaces the accounts after Replace', async () => {
        await runSteps(() => phone.commit({replaces: phone.getStatus().version}));

        expect(getWatchLabels()).toEqual(['bob']);
        expect(getStatusKind()).toBe('synced');
      });

      test('replaces the accounts when a later commit is the first to arrive', async () => {
        await runSteps(
          () => link.setInRange(false),
          () => phone.commit({replaces: phone.getStatus().version}),
          () => phone.commit({accounts: [AMY, BOB]}),
          () => link.setInRange(true),
        );

        expect(getWatchLabels()).toEqual(['amy', 'bob']);
      });
    });
  });
}
