import type {Keystore} from '../../services/keystore';
import NativeBiometricPrompt from '../specs/NativeBiometricPromptAndroid';
import NativeItemFiles from '../specs/NativeItemFilesAndroid';
import {createVaultKeyStore, VAULT_KEY_NAME} from './vaultKeyStore';

/**
 * Each item is a file. Android Keystore, which is slow for large values, encrypts only the vault
 * key: snapshots arrive encrypted with that key, and the other items hold no secret.
 */
export function createKeystore(): Keystore {
  return {
    ...createVaultKeyStore(),

    hasDevicePasscode: () => NativeBiometricPrompt.hasScreenLock(),

    async listItems() {
      const names = await NativeItemFiles.listItems();
      return names.filter(name => name !== VAULT_KEY_NAME);
    },

    async readItem(name) {
      try {
        const value = await NativeItemFiles.readItem(name);
        return value === null ? {status: 'not_found'} : {status: 'found', value};
      } catch {
        return {status: 'error'};
      }
    },

    writeItem: (name, value) => NativeItemFiles.writeItem(name, value),

    deleteItem: name => NativeItemFiles.deleteItem(name),
  };
}
