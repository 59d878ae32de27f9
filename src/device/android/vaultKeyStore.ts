import type {Keystore} from '../../services/keystore';
import NativeBiometricPrompt from '../specs/NativeBiometricPromptAndroid';
import NativeItemFiles from '../specs/NativeItemFilesAndroid';
import NativeKeyWrapper from '../specs/NativeKeyWrapperAndroid';

type VaultKeyStore = Pick<Keystore, 'readVaultKey' | 'writeVaultKey' | 'deleteVaultKey'>;

/** The item that holds the wrapped vault key. */
export const VAULT_KEY_NAME = 'vault-key';

/**
 * Android 11 also reports the wrapping key as absent if the Keystore service dies during the
 * lookup, so the key counts as lost only when a second lookup agrees.
 */
async function unwrapKey(wrappedValue: string): Promise<string | null> {
  const value = await NativeKeyWrapper.unwrapKey(wrappedValue);
  return value ?? NativeKeyWrapper.unwrapKey(wrappedValue);
}

/**
 * The wrapping key accepts any recent authentication, unlocking the phone included, so each use
 * shows the prompt first. The key is used as soon as the prompt succeeds, without waiting for the
 * activity that the credential screen paused, to stay within the key's authentication timeout.
 */
export function createVaultKeyStore(): VaultKeyStore {
  // A key that was written but not yet read back protects no account, so its first read may rely
  // on the write's authentication. First launch then prompts once.
  let isReadBackPending = false;

  return {
    async readVaultKey(promptTitle) {
      const isReadBack = isReadBackPending;
      isReadBackPending = false;
      try {
        const wrappedValue = await NativeItemFiles.readItem(VAULT_KEY_NAME);
        if (wrappedValue === null) {
          return {status: 'not_found'};
        }
        if (!isReadBack && !(await NativeBiometricPrompt.authenticate(promptTitle))) {
          return {status: 'unauthenticated'};
        }
        const value = await unwrapKey(wrappedValue);
        return value === null ? {status: 'invalidated'} : {status: 'found', value};
      } catch {
        return {status: 'error'};
      }
    },

    async writeVaultKey(value, promptTitle) {
      // `wrapKey` replaces the wrapping key, which would make a stored vault key unreadable.
      if ((await NativeItemFiles.readItem(VAULT_KEY_NAME)) !== null) {
        throw new Error(`Item "${VAULT_KEY_NAME}" exists; call deleteVaultKey first.`);
      }
      if (!(await NativeBiometricPrompt.authenticate(promptTitle))) {
        return 'unauthenticated';
      }
      await NativeItemFiles.writeItem(VAULT_KEY_NAME, await NativeKeyWrapper.wrapKey(value));
      isReadBackPending = true;
      return 'written';
    },

    async deleteVaultKey() {
      await NativeItemFiles.deleteItem(VAULT_KEY_NAME);
      await NativeKeyWrapper.deleteWrappingKey();
    },
  };
}
