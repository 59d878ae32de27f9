import {readFileSync} from 'node:fs';
import {TurboModuleRegistry} from 'react-native';
import {createKeystore} from './keystore';

// Only the native modules are replaced: the library's own JavaScript runs.
jest.mock('react-native', () => {
  const createModule = (...methodNames) =>
    Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
  const modules = {
    RNKeychainManager: createModule(
      'isPasscodeAuthAvailable',
      'hasGenericPasswordForOptions',
      'getGenericPasswordForOptions',
      'setGenericPasswordForOptions',
      'resetGenericPasswordForOptions',
    ),
    BiometricPromptAndroid: createModule('authenticate'),
    KeystoreKeysAndroid: createModule('hasValidKey'),
    ItemFilesAndroid: createModule('listItems', 'readItem', 'writeItem', 'deleteItem'),
  };
  return {TurboModuleRegistry: {getEnforcing: name => modules[name]}};
});

const keychain = TurboModuleRegistry.getEnforcing('RNKeychainManager');
const biometricPrompt = TurboModuleRegistry.getEnforcing('BiometricPromptAndroid');
const keystoreKeys = TurboModuleRegistry.getEnforcing('KeystoreKeysAndroid');
const itemFiles = TurboModuleRegistry.getEnforcing('ItemFilesAndroid');

const STATUS_BY_ERROR_CODE = {
  E_AUTH_INVALIDATED: 'invalidated',
  E_AUTH_CANCELED: 'unauthenticated',
  E_AUTH_ERROR: 'unauthenticated',
  E_PASSCODE_NOT_SET: 'unauthenticated',
  E_BIOMETRIC_NOT_ENROLLED: 'unauthenticated',
  E_BIOMETRIC_TIMEOUT: 'unauthenticated',
  E_BIOMETRIC_LOCKOUT: 'unauthenticated',
  E_BIOMETRIC_LOCKOUT_PERMANENT: 'unauthenticated',
  E_BIOMETRIC_TEMPORARILY_UNAVAILABLE: 'unauthenticated',
  E_BIOMETRIC_UNAVAILABLE: 'unauthenticated',
  E_BIOMETRIC_VENDOR_ERROR: 'unauthenticated',
  E_INVALID_PARAMETERS: 'error',
  E_STORAGE_ACCESS_ERROR: 'error',
  E_INTERNAL_ERROR: 'error',
};

function createNativeError(code) {
  return Object.assign(new Error('Native failure.'), {code});
}

beforeEach(() => {
  jest.resetAllMocks();
  biometricPrompt.authenticate.mockResolvedValue(true);
  keystoreKeys.hasValidKey.mockResolvedValue(true);
  keychain.hasGenericPasswordForOptions.mockResolvedValue(true);
  keychain.getGenericPasswordForOptions.mockResolvedValue({
    password: 'a2V5',
    storage: 'KeystoreAESGCM',
  });
  keychain.setGenericPasswordForOptions.mockResolvedValue({storage: 'KeystoreAESGCM'});
});

test.each([true, false])('hasDevicePasscode reports %s', async hasScreenLock => {
  keychain.isPasscodeAuthAvailable.mockResolvedValue(hasScreenLock);

  expect(await createKeystore().hasDevicePasscode()).toBe(hasScreenLock);
});

describe('readVaultKey', () => {
  test('returns the stored key', async () => {
    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'found', value: 'a2V5'});
  });

  test('prompts on every read, although the library would not', async () => {
    const keystore = createKeystore();

    await keystore.readVaultKey('Unlock');
    await keystore.readVaultKey('Back up');

    expect(biometricPrompt.authenticate.mock.calls).toEqual([['Unlock'], ['Back up']]);
  });

  test('does not decrypt after a cancelled prompt', async () => {
    biometricPrompt.authenticate.mockResolvedValue(false);

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'unauthenticated'});
    expect(keychain.getGenericPasswordForOptions).not.toHaveBeenCalled();
  });

  test('does not prompt when no key was ever written', async () => {
    keychain.hasGenericPasswordForOptions.mockResolvedValue(false);

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'not_found'});
    expect(biometricPrompt.authenticate).not.toHaveBeenCalled();
  });

  test('reports a failed existence check as an error, not as a missing key', async () => {
    keychain.hasGenericPasswordForOptions.mockRejectedValue(new Error('I/O error.'));

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'error'});
  });

  test('reports a Keystore key that went with the screen lock as invalidated', async () => {
    keystoreKeys.hasValidKey.mockResolvedValue(false);

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'invalidated'});
  });

  test('keeps the library from replacing its key during a transient Keystore error', async () => {
    keystoreKeys.hasValidKey.mockRejectedValue(createNativeError('EUNSPECIFIED'));

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'error'});
    expect(keychain.getGenericPasswordForOptions).not.toHaveBeenCalled();
  });

  test("looks up the Keystore alias that equals the library's service", async () => {
    await createKeystore().readVaultKey('Unlock');

    expect(keystoreKeys.hasValidKey).toHaveBeenCalledWith('vault-key');
    expect(keychain.getGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({service: 'vault-key'}),
    );
  });

  test('refuses a key from storage without authentication', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValue({
      password: 'a2V5',
      storage: 'KeystoreAESGCM_NoAuth',
    });

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'error'});
  });

  test.each(Object.entries(STATUS_BY_ERROR_CODE))('reports %s as %s', async (code, status) => {
    keychain.getGenericPasswordForOptions.mockRejectedValue(createNativeError(code));

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status});
  });

  test("STATUS_BY_ERROR_CODE covers every error code in the library's Kotlin source", () => {
    const source = readFileSync(
      'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/KeychainModule.kt',
      'utf8',
    );

    const errorCodes = source.match(/(?<=")E_[A-Z_]+(?=")/g);

    expect(new Set(errorCodes)).toEqual(new Set(Object.keys(STATUS_BY_ERROR_CODE)));
  });
});

describe('writeVaultKey', () => {
  test('forces the storage that requires a biometric or the screen lock', async () => {
    expect(await createKeystore().writeVaultKey('a2V5', 'Unlock')).toBe('written');
    expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
      {
        service: 'vault-key',
        storage: 'KeystoreAESGCM',
        accessControl: 'BiometryAnyOrDevicePasscode',
        authenticationPrompt: {title: 'Unlock', cancel: 'Cancel'},
      },
      'watch-2fa',
      'a2V5',
    );
  });

  test('writes nothing after a cancelled prompt', async () => {
    biometricPrompt.authenticate.mockResolvedValue(false);

    expect(await createKeystore().writeVaultKey('a2V5', 'Unlock')).toBe('unauthenticated');
    expect(keychain.setGenericPasswordForOptions).not.toHaveBeenCalled();
  });

  test("reports a cancel of the library's own prompt as unauthenticated", async () => {
    keychain.setGenericPasswordForOptions.mockRejectedValue(createNativeError('E_AUTH_CANCELED'));

    expect(await createKeystore().writeVaultKey('a2V5', 'Unlock')).toBe('unauthenticated');
  });

  test('rejects on a Keystore error', async () => {
    keychain.setGenericPasswordForOptions.mockRejectedValue(createNativeError('E_INTERNAL_ERROR'));

    await expect(createKeystore().writeVaultKey('a2V5', 'Unlock')).rejects.toMatchObject({
      code: 'E_INTERNAL_ERROR',
    });
  });

  test('deletes a key that was stored without authentication', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue({storage: 'KeystoreAESGCM_NoAuth'});

    await expect(createKeystore().writeVaultKey('a2V5', 'Unlock')).rejects.toThrow('did not use');
    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({service: 'vault-key'});
  });
});

describe('first launch', () => {
  test('prompts once for the write and its read-back', async () => {
    const keystore = createKeystore();

    await keystore.writeVaultKey('a2V5', 'Unlock');
    const result = await keystore.readVaultKey('Unlock');

    expect(result.status).toBe('found');
    expect(biometricPrompt.authenticate).toHaveBeenCalledTimes(1);
  });

  test('prompts again for the read after the read-back', async () => {
    const keystore = createKeystore();
    await keystore.writeVaultKey('a2V5', 'Unlock');
    await keystore.readVaultKey('Unlock');
    biometricPrompt.authenticate.mockResolvedValue(false);

    expect(await keystore.readVaultKey('Unlock')).toEqual({status: 'unauthenticated'});
  });

  test('prompts for the read after a failed write', async () => {
    const keystore = createKeystore();
    keychain.setGenericPasswordForOptions.mockRejectedValue(createNativeError('E_AUTH_CANCELED'));
    await keystore.writeVaultKey('a2V5', 'Unlock');
    biometricPrompt.authenticate.mockResolvedValue(false);

    expect(await keystore.readVaultKey('Unlock')).toEqual({status: 'unauthenticated'});
  });
});

test("deleteVaultKey resets the library's service", async () => {
  await createKeystore().deleteVaultKey();

  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({service: 'vault-key'});
});

describe('items', () => {
  test.each([
    ['ciphertext', {status: 'found', value: 'ciphertext'}],
    ['', {status: 'found', value: ''}],
    [null, {status: 'not_found'}],
  ])('readItem reports the file content %j as %j', async (content, expected) => {
    itemFiles.readItem.mockResolvedValue(content);

    expect(await createKeystore().readItem('vault.1')).toEqual(expected);
  });

  test('readItem reports an I/O error as an error, not as a missing item', async () => {
    itemFiles.readItem.mockRejectedValue(new Error('I/O error.'));

    expect(await createKeystore().readItem('vault.1')).toEqual({status: 'error'});
  });

  test('writeItem passes the name and value, as the native method has no third parameter', async () => {
    await createKeystore().writeItem('vault.1', 'ciphertext', 'passcode_set');

    expect(itemFiles.writeItem.mock.calls).toEqual([['vault.1', 'ciphertext']]);
  });

  test.each(['listItems', 'writeItem', 'deleteItem'])('%s rejects on an I/O error', async name => {
    itemFiles[name].mockRejectedValue(new Error('I/O error.'));

    await expect(createKeystore()[name]('vault.1', '')).rejects.toThrow('I/O error.');
  });
});
