import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getAllGenericPasswordServices,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  type GetOptions,
  type SetOptions,
} from 'react-native-keychain';
import type {ItemProtection, Keystore, ReadResult} from '../../services/keystore';

/** Each item is a generic password whose service is the item's name. */
const ACCOUNT_ATTRIBUTE = 'watch-2fa';
const VAULT_KEY_NAME = 'vault-key';

const ACCESSIBLE_BY_PROTECTION: Record<ItemProtection, ACCESSIBLE> = {
  passcode_set: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  device_unlocked: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

const UNAUTHENTICATED_ERROR_CODES: unknown[] = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  // The prompt could not appear, for example because the phone was locked at that moment.
  ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
];

function isUnauthenticatedError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    UNAUTHENTICATED_ERROR_CODES.includes(error.code)
  );
}

async function readPassword(options: GetOptions): Promise<ReadResult> {
  const credentials = await getGenericPassword({...options, cloudSync: false});
  if (credentials === false) {
    return {status: 'not_found'};
  }
  // Despite its type, `password` is absent when the stored bytes are not UTF-8.
  return typeof credentials.password === 'string'
    ? {status: 'found', value: credentials.password}
    : {status: 'error'};
}

async function writePassword(value: string, options: SetOptions): Promise<void> {
  await setGenericPassword(ACCOUNT_ATTRIBUTE, value, {...options, cloudSync: false});
}

async function deleteItem(name: string): Promise<void> {
  await resetGenericPassword({service: name, cloudSync: false});
}

export const keystore: Keystore = {
  hasDevicePasscode: () => isPasscodeAuthAvailable(),

  async readVaultKey(promptTitle) {
    try {
      return await readPassword({
        service: VAULT_KEY_NAME,
        authenticationPrompt: {title: promptTitle},
      });
    } catch (error) {
      return {status: isUnauthenticatedError(error) ? 'unauthenticated' : 'error'};
    }
  },

  async writeVaultKey(value) {
    await writePassword(value, {
      service: VAULT_KEY_NAME,
      accessible: ACCESSIBLE_BY_PROTECTION.passcode_set,
      // Any biometry or the passcode. It needs no enrolled biometry and survives a new enrolment.
      accessControl: ACCESS_CONTROL.USER_PRESENCE,
    });
    return 'written';
  },

  deleteVaultKey: () => deleteItem(VAULT_KEY_NAME),

  async listItems() {
    const names = await getAllGenericPasswordServices({skipUIAuth: true});
    return names.filter(name => name !== VAULT_KEY_NAME);
  },

  readItem: name => readPassword({service: name}).catch(() => ({status: 'error'})),

  writeItem: (name, value, protection) =>
    writePassword(value, {service: name, accessible: ACCESSIBLE_BY_PROTECTION[protection]}),

  deleteItem,
};
