import {gcm} from '@noble/ciphers/aes.js';
import {concatBytes, utf8ToBytes} from '@noble/ciphers/utils.js';
import {base64} from '@scure/base';
import {getRandomBytes} from './fakeCrypto';
import {createFakeKeystore, type KeystoreStorage} from './fakeKeystore';

async function rewriteSnapshots(
  storage: KeystoreStorage,
  createValue: (key: Uint8Array, revision: string) => string,
): Promise<void> {
  const authenticate = () => Promise.resolve(true);
  const keystore = createFakeKeystore({platform: 'ios', storage, authenticate});
  const key = await keystore.readVaultKey('');
  if (key.status !== 'found') {
    throw new Error(`Cannot rewrite the snapshots: the vault key is ${key.status}`);
  }
  for (const name of await keystore.listItems()) {
    const revision = /^vault\.(\d+)$/.exec(name)?.[1];
    if (revision !== undefined) {
      await keystore.writeItem(
        name,
        createValue(base64.decode(key.value), revision),
        'passcode_set',
      );
    }
  }
}

export function damageSnapshot(storage: KeystoreStorage): Promise<void> {
  return rewriteSnapshots(storage, () => base64.encode(getRandomBytes(64)));
}

/** Replaces the snapshot with one that a later release could have written. */
export function upgradeSnapshot(storage: KeystoreStorage): Promise<void> {
  return rewriteSnapshots(storage, (key, revision) => {
    const nonce = getRandomBytes(12);
    const plaintext = utf8ToBytes(JSON.stringify({schemaVersion: 999}));
    return base64.encode(
      concatBytes(nonce, gcm(key, nonce, utf8ToBytes(revision)).encrypt(plaintext)),
    );
  });
}
