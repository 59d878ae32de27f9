import type {Keystore} from '../services/keystore';
import type {LockController} from './lockController';

/** Returns `keystore` with its prompts under the lock's rules. An invalidated result is a cancel. */
export function guardKeystore(keystore: Keystore, {runAuthentication}: LockController): Keystore {
  return {
    ...keystore,

    async readVaultKey(promptTitle) {
      const result = await runAuthentication(
        () => keystore.readVaultKey(promptTitle),
        ({status}) => status === 'found',
      );
      return result ?? {status: 'unauthenticated'};
    },

    async writeVaultKey(value, promptTitle) {
      const result = await runAuthentication(
        () => keystore.writeVaultKey(value, promptTitle),
        status => status === 'written',
      );
      return result ?? 'unauthenticated';
    },
  };
}
