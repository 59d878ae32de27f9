import {TurboModuleRegistry} from 'react-native';
import {createKeystore} from './keystore';

jest.mock('react-native', () => {
  const createModule = (...methodNames) =>
    Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
  const modules = {
    BiometricPromptAndroid: createModule('hasScreenLock', 'authenticate'),
    KeyWrapperAndroid: createModule('wrapKey', 'unwrapKey', 'deleteWrappingKey'),
    ItemFilesAndroid: createModule('listItems', 'readItem', 'writeItem', 'deleteItem'),
  };
  return {TurboModuleRegistry: {getEnforcing: name => modules[name]}};
});

const biometricPrompt = TurboModuleRegistry.getEnforcing('BiometricPromptAndroid');
const keyWrapper = TurboModuleRegistry.getEnforcing('KeyWrapperAndroid');
const itemFiles = TurboModuleRegistry.getEnforcing('ItemFilesAndroid');

const files = new Map();

beforeEach(() => {
  jest.resetAllMocks();
  files.clear();
  biometricPrompt.authenticate.mockResolvedValue(true);
  keyWrapper.wrapKey.mockImplementation(async value => `wrapped:${value}`);
  keyWrapper.unwrapKey.mockImplementation(async value => value.replace('wrapped:', ''));
  itemFiles.listItems.mockImplementation(async () => [...files.keys()]);
  itemFiles.readItem.mockImplementation(async name => files.get(name) ?? null);
  itemFiles.writeItem.mockImplementation(async (name, value) => void files.set(name, value));
  itemFiles.deleteItem.mockImplementation(async name => void files.delete(name));
});

test.each([true, false])('hasDevicePasscode reports %s', async hasScreenLock => {
  biometricPrompt.hasScreenLock.mockResolvedValue(hasScreenLock);

  expect(await createKeystore().hasDevicePasscode()).toBe(hasScreenLock);
});

describe('readVaultKey', () => {
  beforeEach(() => files.set('vault-key', 'wrapped:a2V5'));

  test('returns the unwrapped key', async () => {
    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'found', value: 'a2V5'});
  });

  test('prompts on every read', async () => {
    const keystore = createKeystore();

    await keystore.readVaultKey('Unlock');
    await keystore.readVaultKey('Back up');

    expect(biometricPrompt.authenticate.mock.calls).toEqual([['Unlock'], ['Back up']]);
  });

  test('does not unwrap after a cancelled prompt', async () => {
    biometricPrompt.authenticate.mockResolvedValue(false);

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'unauthenticated'});
    expect(keyWrapper.unwrapKey).not.toHaveBeenCalled();
  });

  test('does not prompt when no key is stored', async () => {
    files.clear();

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'not_found'});
    expect(biometricPrompt.authenticate).not.toHaveBeenCalled();
  });

  test('reports an I/O error as an error, not as a missing key', async () => {
    itemFiles.readItem.mockRejectedValue(new Error('I/O error.'));

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'error'});
  });

  test('reports a wrapping key that was deleted with the screen lock as invalidated', async () => {
    keyWrapper.unwrapKey.mockResolvedValue(null);

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'invalidated'});
  });

  test('reports a Keystore error as an error, not as an invalidated key', async () => {
    keyWrapper.unwrapKey.mockRejectedValue(new Error('Keystore error.'));

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'error'});
  });

  test('returns the key when only the first lookup reports it as absent', async () => {
    keyWrapper.unwrapKey.mockResolvedValueOnce(null);

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'found', value: 'a2V5'});
  });

  test('reports an error when the lookup that should confirm an absent key fails', async () => {
    keyWrapper.unwrapKey.mockResolvedValueOnce(null).mockRejectedValue(new Error('Keystore error.'));

    expect(await createKeystore().readVaultKey('Unlock')).toEqual({status: 'error'});
  });

  test.each([
    ['is absent', async () => null],
    ['cannot be looked up', () => Promise.reject(new Error('Keystore error.'))],
  ])('replaces and deletes nothing when the wrapping key %s', async (_condition, unwrapKey) => {
    keyWrapper.unwrapKey.mockImplementation(unwrapKey);

    await createKeystore().readVaultKey('Unlock');

    expect(keyWrapper.wrapKey).not.toHaveBeenCalled();
    expect(keyWrapper.deleteWrappingKey).not.toHaveBeenCalled();
    expect([...files]).toEqual([['vault-key', 'wrapped:a2V5']]);
  });
});

describe('writeVaultKey', () => {
  test('stores only the wrapped key', async () => {
    expect(await createKeystore().writeVaultKey('a2V5', 'Unlock')).toBe('written');
    expect([...files]).toEqual([['vault-key', 'wrapped:a2V5']]);
  });

  test('generates no wrapping key after a cancelled prompt', async () => {
    biometricPrompt.authenticate.mockResolvedValue(false);

    expect(await createKeystore().writeVaultKey('a2V5', 'Unlock')).toBe('unauthenticated');
    expect(keyWrapper.wrapKey).not.toHaveBeenCalled();
  });

  test('refuses to replace the wrapping key of a stored vault key', async () => {
    files.set('vault-key', 'wrapped:b2xk');

    await expect(createKeystore().writeVaultKey('a2V5', 'Unlock')).rejects.toThrow('exists');
    expect(keyWrapper.wrapKey).not.toHaveBeenCalled();
  });

  test('rejects on a Keystore error', async () => {
    keyWrapper.wrapKey.mockRejectedValue(new Error('Keystore error.'));

    await expect(createKeystore().writeVaultKey('a2V5', 'Unlock')).rejects.toThrow('Keystore');
  });
});

describe('first launch', () => {
  test('prompts once for the write and its read-back', async () => {
    const keystore = createKeystore();

    await keystore.writeVaultKey('a2V5', 'Unlock');
    const result = await keystore.readVaultKey('Unlock');

    expect(result).toEqual({status: 'found', value: 'a2V5'});
    expect(biometricPrompt.authenticate).toHaveBeenCalledTimes(1);
  });

  test('prompts again for the read after the read-back', async () => {
    const keystore = createKeystore();
    await keystore.writeVaultKey('a2V5', 'Unlock');
    await keystore.readVaultKey('Unlock');
    biometricPrompt.authenticate.mockResolvedValue(false);

    expect(await keystore.readVaultKey('Unlock')).toEqual({status: 'unauthenticated'});
  });

  test('prompts for the read after a write that was stored but reported an error', async () => {
    const keystore = createKeystore();
    itemFiles.writeItem.mockImplementation(async (name, value) => {
      files.set(name, value);
      throw new Error('I/O error.');
    });
    await expect(keystore.writeVaultKey('a2V5', 'Unlock')).rejects.toThrow('I/O error.');
    biometricPrompt.authenticate.mockResolvedValue(false);

    expect(await keystore.readVaultKey('Unlock')).toEqual({status: 'unauthenticated'});
  });
});

test('deleteVaultKey deletes the wrapped key and the wrapping key', async () => {
  files.set('vault-key', 'wrapped:a2V5');

  await createKeystore().deleteVaultKey();

  expect([...files]).toEqual([]);
  expect(keyWrapper.deleteWrappingKey).toHaveBeenCalledTimes(1);
});

describe('items', () => {
  test('listItems omits the vault key', async () => {
    files.set('vault-key', 'wrapped:a2V5').set('vault.1', 'ciphertext');

    expect(await createKeystore().listItems()).toEqual(['vault.1']);
  });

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
