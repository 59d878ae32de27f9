import {isPasscodeAuthAvailable} from 'react-native-keychain';
import type {Keystore} from '../../services/keystore';
import NativeItemFiles from '../specs/NativeItemFilesAndroid';
import {createVaultKeyStore} from './vaultKeyStore';

/**
 * Only the vault key is in Android Keystore, which is slow for large values. The other items are
 * files: snapshots arrive encrypted with that key, and the rest hold no secret.
 */
export function createKeystore(): Keystore {
  return {
    ...createVaultKeyStore(),

    hasDevicePasscode: () => isPasscodeAuthAvailable(),

    listItems: () => NativeItemFiles.listItems(),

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
