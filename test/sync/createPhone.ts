import {randomBytes} from '@noble/hashes/utils.js';
import {createWatchSync} from '../../src/sync/watchSync';
import {createFakeKeystore} from '../fakes/fakeKeystore';

/** Returns an unlocked phone: the real sync code, driven as the store drives it. */
export function createPhone(watchLink, {vaultId = 'vault-a', accounts = []} = {}) {
  const keystore = createFakeKeystore({platform: 'ios', authenticate: async () => true});
  let snapshot = {vaultId, revision: 1, accounts};
  let status = null;
  let isLocked = true;
  let sync;
  let stopSync;

  function launch() {
    sync = createWatchSync({
      watchLink,
      keystore,
      getRandomBytes: randomBytes,
      onStatusChange: newStatus => (status = newStatus),
    });
    stopSync = sync.start();
  }

  function unlock() {
    isLocked = false;
    sync.setSnapshot(snapshot);
  }

  function lock() {
    isLocked = true;
    status = null;
    sync.setSnapshot(null);
  }

  function terminate() {
    lock();
    stopSync();
  }

  function commit(changes) {
    const replaces = sync.isVaultAcknowledged(vaultId) ? undefined : snapshot.replaces;
    snapshot = {...snapshot, replaces, ...changes, revision: snapshot.revision + 1};
    if (!isLocked) sync.setSnapshot(snapshot);
  }

  launch();
  unlock();
  return {
    keystore,
    launch,
    terminate,
    unlock,
    lock,
    commit,
    syncAgain: () => sync.syncAgain(),
    isVaultAcknowledged: id => sync.isVaultAcknowledged(id),
    getSnapshot: () => snapshot,
    getStatus: () => status,
  };
}
