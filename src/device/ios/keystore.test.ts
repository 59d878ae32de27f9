import {readFileSync} from 'node:fs';
import {createNativeError, nativeModules} from '../../../test/mockNativeModules';
import {keystore} from './keystore';

const nativeKeychain = nativeModules.RNKeychainManager;

const NON_AUTHENTICATION_ERROR_CODES = [
  'E_STORAGE_ACCESS_ERROR',
  'E_INVALID_PARAMETERS',
  'E_INTERNAL_ERROR',
];
const AUTHENTICATION_ERROR_CODES = [
  'E_AUTH_CANCELED',
  'E_AUTH_ERROR',
  'E_AUTH_INTERACTION_NOT_ALLOWED',
];

function getWriteOptions() {
  return nativeKeychain.setGenericPasswordForOptions.mock.calls[0][0];
}

describe('the vault key', () => {
  test('is bound to the passcode and this device, and never synced', async () => {
    await keystore.writeVaultKey('a2V5', 'Unlock');

    expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        service: 'vault-key',
        accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
        cloudSync: false,
      }),
      'watch-2fa',
      'a2V5',
    );
  });

  test('requires user presence, which a newly enrolled fingerprint does not invalidate', async () => {
    await keystore.writeVaultKey('a2V5', 'Unlock');

    expect(getWriteOptions().accessControl).toBe('UserPresence');
  });

  test('is read behind a prompt with the given title', async () => {
    nativeKeychain.getGenericPasswordForOptions.mockResolvedValue({password: 'a2V5'});

    const result = await keystore.readVaultKey('Unlock to view codes');

    expect(result).toEqual({status: 'found', value: 'a2V5'});
    expect(nativeKeychain.getGenericPasswordForOptions).toHaveBeenCalledWith({
      service: 'vault-key',
      cloudSync: false,
      authenticationPrompt: {title: 'Unlock to view codes', cancel: 'Cancel'},
    });
  });

  test('is not found when the library resolves false', async () => {
    nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await keystore.readVaultKey('Unlock')).toEqual({status: 'not_found'});
  });

  test.each(AUTHENTICATION_ERROR_CODES)('is unauthenticated after %s', async code => {
    nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(createNativeError(code));

    expect(await keystore.readVaultKey('Unlock')).toEqual({status: 'unauthenticated'});
  });

  test.each(NON_AUTHENTICATION_ERROR_CODES)('is a read error after %s', async code => {
    nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(createNativeError(code));

    expect(await keystore.readVaultKey('Unlock')).toEqual({status: 'error'});
  });

  test('is not written without a passcode', async () => {
    const error = createNativeError('E_PASSCODE_NOT_SET');
    nativeKeychain.setGenericPasswordForOptions.mockRejectedValue(error);

    await expect(keystore.writeVaultKey('a2V5', 'Unlock')).rejects.toBe(error);
  });

  test('is deleted by its name', async () => {
    await keystore.deleteVaultKey();

    expect(nativeKeychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
      service: 'vault-key',
      cloudSync: false,
    });
  });
});

describe('an item', () => {
  test.each([
    ['passcode_set', 'AccessibleWhenPasscodeSetThisDeviceOnly'],
    ['device_unlocked', 'AccessibleWhenUnlockedThisDeviceOnly'],
  ])('with the protection %s is stored as %s and never synced', async (protection, accessible) => {
    await keystore.writeItem('vault.1', 'value', protection);

    expect(getWriteOptions()).toMatchObject({service: 'vault.1', accessible, cloudSync: false});
  });

  test('has no access control, so reading it never prompts', async () => {
    await keystore.writeItem('vault.1', 'value', 'passcode_set');

    expect(getWriteOptions()).not.toHaveProperty('accessControl');
  });

  test('is read by its name', async () => {
    nativeKeychain.getGenericPasswordForOptions.mockImplementation(async ({service}) =>
      service === 'vault.1' ? {password: 'value'} : false,
    );

    expect(await keystore.readItem('vault.1')).toEqual({status: 'found', value: 'value'});
  });

  test.each([...AUTHENTICATION_ERROR_CODES, ...NON_AUTHENTICATION_ERROR_CODES])(
    'is a read error, never not found, after %s',
    async code => {
      nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(createNativeError(code));

      expect(await keystore.readItem('vault.1')).toEqual({status: 'error'});
    },
  );

  test('is a read error when its bytes are not UTF-8', async () => {
    nativeKeychain.getGenericPasswordForOptions.mockResolvedValue({username: 'watch-2fa'});

    expect(await keystore.readItem('vault.1')).toEqual({status: 'error'});
  });

  test('that cannot be deleted rejects', async () => {
    const error = createNativeError('E_STORAGE_ACCESS_ERROR');
    nativeKeychain.resetGenericPasswordForOptions.mockRejectedValue(error);

    await expect(keystore.deleteItem('vault.1')).rejects.toBe(error);
  });
});

describe('listItems', () => {
  test('never prompts', async () => {
    nativeKeychain.getAllGenericPasswordServices.mockResolvedValue([]);

    await keystore.listItems();

    expect(nativeKeychain.getAllGenericPasswordServices).toHaveBeenCalledWith({skipUIAuth: true});
  });

  test('omits the vault key', async () => {
    nativeKeychain.getAllGenericPasswordServices.mockResolvedValue(['vault-key', 'vault.3']);

    expect(await keystore.listItems()).toEqual(['vault.3']);
  });

  test('rejects on an error instead of reporting an empty keystore', async () => {
    const error = createNativeError('E_AUTH_INTERACTION_NOT_ALLOWED');
    nativeKeychain.getAllGenericPasswordServices.mockRejectedValue(error);

    await expect(keystore.listItems()).rejects.toBe(error);
  });
});

test.each([true, false])('hasDevicePasscode reports %s', async hasPasscode => {
  nativeKeychain.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);

  expect(await keystore.hasDevicePasscode()).toBe(hasPasscode);
});

// The native code replaces an option value that it does not know with a weaker default.
describe("the library's native source", () => {
  const nativeSource = readFileSync(
    'node_modules/react-native-keychain/ios/RNKeychainManager/RNKeychainManager.mm',
    'utf8',
  ).replace(/\s+/g, ' ');

  test.each([
    '@"AccessibleWhenPasscodeSetThisDeviceOnly": (__bridge NSString *)kSecAttrAccessibleWhenPasscodeSetThisDeviceOnly',
    '@"AccessibleWhenUnlockedThisDeviceOnly": (__bridge NSString *)kSecAttrAccessibleWhenUnlockedThisDeviceOnly',
    '#define kAccessControlUserPresence @"UserPresence"',
    'kAccessControlUserPresence]) { return kSecAccessControlUserPresence;',
    '[options[@"skipUIAuth"] boolValue]) { [query setObject:(__bridge id)kSecUseAuthenticationUISkip',
    'case errSecUserCanceled: return @{ @"code": RNKeychainErrorAuthCanceled',
    'case errSecAuthFailed: return @{ @"code": RNKeychainErrorAuthError',
    'case errSecInteractionNotAllowed: return @{ @"code": RNKeychainErrorAuthInteractionNotAllowed',
  ])('contains %s', expectedText => {
    expect(nativeSource.includes(expectedText)).toBe(true);
  });
});
