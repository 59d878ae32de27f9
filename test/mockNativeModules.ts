import {NativeModules} from 'react-native';

/**
 * Mocks of the native halves of the device libraries, so that their JavaScript runs unchanged.
 * Import this before the adapter under test: the libraries look their modules up on import.
 */
export const nativeModules = {
  ExpiringClipboard: {copyText: jest.fn()},
  Haptics: {play: jest.fn()},
  ImagePicker: {launchImageLibrary: jest.fn()},
  PrivacyCover: {hide: jest.fn()},
  QrDecoder: {decodeImage: jest.fn()},
  QuickBase64: {
    base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: text => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
  },
  RNDocumentPicker: {pick: jest.fn(), saveDocument: jest.fn(), writeDocuments: jest.fn()},
  RNKeychainManager: {
    getAllGenericPasswordServices: jest.fn(),
    getGenericPasswordForOptions: jest.fn(),
    isPasscodeAuthAvailable: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  },
  TemporaryFiles: {
    deleteAllFiles: jest.fn(),
    deleteFile: jest.fn(),
    readFile: jest.fn(),
    writeFile: jest.fn(),
  },
};

Object.assign(NativeModules, nativeModules);

beforeEach(() => {
  Object.values(nativeModules)
    .flatMap(nativeModule => Object.values(nativeModule))
    .filter(method => jest.isMockFunction(method))
    .forEach(method => method.mockReset());
});

/** The rejection of a native promise, as JavaScript receives it. */
export function createNativeError(code) {
  return Object.assign(new Error('Native failure'), {code});
}
