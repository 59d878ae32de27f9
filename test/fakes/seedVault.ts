import type {Account} from '../../src/accounts/account';
import type {Platform} from '../../src/services/system';
import {createVault} from '../../src/vault/vault';
import {getRandomBytes} from './fakeCrypto';
import {createFakeKeystore, type KeystoreStorage} from './fakeKeystore';

/** Commits `accounts` to the vault in `storage` through the real vault code, without a prompt. */
export async function seedVault(
  storage: KeystoreStorage,
  platform: Platform,
  accounts: readonly Account[],
): Promise<void> {
  const keystore = createFakeKeystore({
    platform,
    storage,
    authenticate: () => Promise.resolve(true),
  });
  const loaded = await createVault({keystore, getRandomBytes}).load();
  const result =
    loaded.status === 'open' ? await loaded.session.commit(() => ({accounts})) : loaded;
  if (result.status !== 'committed') {
    throw new Error(`Cannot seed the vault: ${result.status}`);
  }
}
