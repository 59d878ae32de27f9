import type {Files} from '../../src/services/files';
import type {Images} from '../../src/services/images';
import type {FakeAppState} from './fakeAppState';

/** `decode` resolves with the image's QR texts, or rejects if the image is unreadable. */
export type FakeImage = {decode: () => Promise<string[]>};
export type FakeFile = {name: string; bytes: Uint8Array};

/** The user in the system's pickers. The defaults cancel. */
export type PickerUser = {
  chooseImages: () => Promise<FakeImage[]>;
  chooseFile: () => Promise<FakeFile | null>;
  saveFile: (file: FakeFile) => Promise<'saved' | 'cancelled'>;
};

export function createFakePickers(appState: FakeAppState) {
  /** Like the real picker, this one copies each image and never deletes the copy. */
  const temporaryCopies = new Map<string, FakeImage>();
  let copyCount = 0;
  let user: PickerUser = {
    chooseImages: () => Promise.resolve([]),
    chooseFile: () => Promise.resolve(null),
    saveFile: () => Promise.resolve('cancelled'),
  };

  function copyImage(image: FakeImage): string {
    const uri = `file:///tmp/image-${++copyCount}`;
    temporaryCopies.set(uri, image);
    return uri;
  }

  const images: Images = {
    pickImages: async () => (await appState.showDialog('picker', user.chooseImages)).map(copyImage),
    decodeImage: uri =>
      temporaryCopies.get(uri)?.decode() ?? Promise.reject(new Error(`No image at ${uri}`)),
    deleteImage(uri) {
      temporaryCopies.delete(uri);
      return Promise.resolve();
    },
  };

  const files: Files = {
    async pickFile(maxByteCount) {
      const file = await appState.showDialog('picker', user.chooseFile);
      if (file === null) return {status: 'cancelled'};
      return file.bytes.length > maxByteCount ? {status: 'too_large'} : {status: 'picked', ...file};
    },
    saveFile: (name, bytes) => appState.showDialog('picker', () => user.saveFile({name, bytes})),
    deleteTemporaryFiles() {
      temporaryCopies.clear();
      return Promise.resolve();
    },
  };

  return {
    images,
    files,
    setUser(changes: Partial<PickerUser>): void {
      user = {...user, ...changes};
    },
    countTemporaryCopies: () => temporaryCopies.size,
  };
}
