import {
  ACCESS_CONTROL,
  ERROR_CODE,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keystore, VaultKeyReadResult} from '../../services/keystore';
import NativeBiometricPrompt from '../specs/NativeBiometricPromptAndroid';
import NativeKeystoreKeys from '../specs/NativeKeystoreKeysAndroid';

type VaultKeyStore = Pick<Keystore, 'readVaultKey' | 'writeVaultKey' | 'deleteVaultKey'>;

/** The library's service name, which it also uses as the alias of the Android Keystore key. */
const VAULT_KEY_NAME = 'vault-key';
const USERNAME = 'watch-2fa';

/** AES-GCM that requires authentication. Left to choose, the library can select one that does not. */
const AUTHENTICATED_STORAGE = STORAGE_TYPE.AES_GCM;

/** Outcomes of the library's own prompt, shown if the last authentication is older than 5 s. */
const UNAUTHENTICATED_ERROR_CODES: unknown[] = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.PASSCODE_NOT_SET,
  ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  ERROR_CODE.BIOMETRIC_TIMEOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT,
  ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE,
  ERROR_CODE.BIOMETRIC_UNAVAILABLE,
  ERROR_CODE.BIOMETRIC_VENDOR_ERROR,
];

function getFailureStatus(error: unknown): 'invalidated' | 'unauthenticated' | 'error' {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  if (code === ERROR_CODE.AUTH_INVALIDATED) {
    return 'invalidated';
  }
  return UNAUTHENTICATED_ERROR_CODES.includes(code) ? 'unauthenticated' : 'error';
}

function getOptions(promptTitle: string) {
  return {
    service: VAULT_KEY_NAME,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: {title: promptTitle},
  };
}

async function decryptVaultKey(promptTitle: string): Promise<VaultKeyReadResult> {
  // If the library fails to look up its Keystore key, even transiently, it generates a new one
  // under the same alias and so destroys the vault. Call it only after a successful lookup.
  if (!(await NativeKeystoreKeys.hasValidKey(VAULT_KEY_NAME))) {
    return {status: 'invalidated'};
  }
  const credentials = await getGenericPassword(getOptions(promptTitle));
  return credentials !== false && credentials.storage === AUTHENTICATED_STORAGE
    ? {status: 'found', value: credentials.password}
    : {status: 'error'};
}

async function encryptVaultKey(value: string, promptTitle: string): Promise<void> {
  const result = await setGenericPassword(USERNAME, value, {
    ...getOptions(promptTitle),
    storage: AUTHENTICATED_STORAGE,
  });
  if (result === false || result.storage !== AUTHENTICATED_STORAGE) {
    await deleteVaultKey();
    throw new Error(`setGenericPassword did not use storage "${AUTHENTICATED_STORAGE}".`);
  }
}

async function deleteVaultKey(): Promise<void> {
  await resetGenericPassword({service: VAULT_KEY_NAME});
}

/**
 * The library's key accepts any authentication of the last 5 s, unlocking the phone included, so
 * the app shows its own prompt first. The key is used as soon as that prompt succeeds, without
 * waiting for the activity that the credential screen paused, to stay within those 5 s.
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
        if (!(await hasGenericPassword({service: VAULT_KEY_NAME}))) {
          return {status: 'not_found'};
        }
        if (!isReadBack && !(await NativeBiometricPrompt.authenticate(promptTitle))) {
          return {status: 'unauthenticated'};
        }
        return await decryptVaultKey(promptTitle);
      } catch (error) {
        return {status: getFailureStatus(error)};
      }
    },

    async writeVaultKey(value, promptTitle) {
      if (!(await NativeBiometricPrompt.authenticate(promptTitle))) {
        return 'unauthenticated';
      }
      try {
        await encryptVaultKey(value, promptTitle);
      } catch (error) {
        if (getFailureStatus(error) === 'unauthenticated') {
          return 'unauthenticated';
        }
        throw error;
      }
      isReadBackPending = true;
      return 'written';
    },

    deleteVaultKey,
  };
}
