import {createNativeError, nativeModules} from '../../test/mockNativeModules';
import {Platform} from 'react-native';
import {files} from './files';

const {RNDocumentPicker, TemporaryFiles} = nativeModules;

describe('pickFile', () => {
  const COPY_URI = 'file:///tmp/Inbox/export.2fas';

  beforeEach(() => RNDocumentPicker.pick.mockResolvedValue([{uri: COPY_URI, name: 'export.2fas'}]));

  test('resolves with the name and the bytes', async () => {
    TemporaryFiles.readFile.mockResolvedValue('AAH/');

    const result = await files.pickFile(100);

    expect(result).toEqual({
      status: 'picked',
      name: 'export.2fas',
      bytes: Uint8Array.of(0, 1, 255),
    });
  });

  test('offers every file type', async () => {
    await files.pickFile(100);

    expect(RNDocumentPicker.pick.mock.calls[0][0].type).toEqual(['public.item']);
  });

  test('resolves with no bytes for an empty file', async () => {
    TemporaryFiles.readFile.mockResolvedValue('');

    expect(await files.pickFile(100)).toMatchObject({status: 'picked', bytes: new Uint8Array()});
  });

  test('reports a file above maxByteCount', async () => {
    TemporaryFiles.readFile.mockResolvedValue(null);

    expect(await files.pickFile(100)).toEqual({status: 'too_large'});
    expect(TemporaryFiles.readFile).toHaveBeenCalledWith(COPY_URI, 100);
  });

  test('reports a cancel', async () => {
    RNDocumentPicker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await files.pickFile(100)).toEqual({status: 'cancelled'});
  });

  test('rejects on any other picker error', async () => {
    const error = createNativeError('NULL_PRESENTER');
    RNDocumentPicker.pick.mockRejectedValue(error);

    await expect(files.pickFile(100)).rejects.toBe(error);
  });

  test.each([
    ['was read', () => Promise.resolve('AAH/')],
    ['is too large', () => Promise.resolve(null)],
    ['is unreadable', () => Promise.reject(createNativeError('E_NATIVE_ERROR'))],
  ])('deletes the copy of a file that %s', async (_description, readFile) => {
    TemporaryFiles.readFile.mockImplementation(readFile);

    await Promise.allSettled([files.pickFile(100)]);

    expect(TemporaryFiles.deleteFile).toHaveBeenCalledWith(COPY_URI);
  });
});

describe('saveFile', () => {
  const COPY_URI = 'file:///tmp/backup.json';
  const BYTES = Uint8Array.of(0, 1, 255);

  beforeEach(() => {
    TemporaryFiles.writeFile.mockResolvedValue(COPY_URI);
    RNDocumentPicker.writeDocuments.mockResolvedValue([{uri: 'file:///saved.json', error: null}]);
  });

  test('offers a copy of the bytes under the given name', async () => {
    const result = await files.saveFile('backup.json', BYTES);

    expect(result).toBe('saved');
    expect(TemporaryFiles.writeFile).toHaveBeenCalledWith('backup.json', 'AAH/');
    expect(RNDocumentPicker.writeDocuments.mock.calls[0][0]).toMatchObject({
      sourceUris: [COPY_URI],
      copy: true,
    });
  });

  test('reports a cancel', async () => {
    RNDocumentPicker.writeDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await files.saveFile('backup.json', BYTES)).toBe('cancelled');
  });

  test.each([
    ['a save', () => Promise.resolve([{error: null}])],
    ['a cancel', () => Promise.reject(createNativeError('OPERATION_CANCELED'))],
    ['an error', () => Promise.reject(createNativeError('NULL_PRESENTER'))],
  ])('deletes the temporary copy after %s', async (_description, writeDocuments) => {
    RNDocumentPicker.writeDocuments.mockImplementation(writeDocuments);

    await Promise.allSettled([files.saveFile('backup.json', BYTES)]);

    expect(TemporaryFiles.deleteFile).toHaveBeenCalledWith(COPY_URI);
  });

  describe('on Android', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
    afterEach(() => jest.restoreAllMocks());

    test('passes the name and the MIME type that the dialog requires', async () => {
      await files.saveFile('backup.json', BYTES);

      expect(RNDocumentPicker.saveDocument.mock.calls[0][0]).toMatchObject({
        fileName: 'backup.json',
        mimeType: 'application/octet-stream',
      });
    });

    test('rejects when the result reports a failed write', async () => {
      RNDocumentPicker.writeDocuments.mockResolvedValue([{error: 'No output stream'}]);

      await expect(files.saveFile('backup.json', BYTES)).rejects.toThrow('No output stream');
    });
  });
});
