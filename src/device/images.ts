import {launchImageLibrary} from 'react-native-image-picker';
import type {Images} from '../services/images';
import NativeQrDecoder from './specs/NativeQrDecoder';
import NativeTemporaryFiles from './specs/NativeTemporaryFiles';

export function createImages(): Images {
  let undeletedUris = new Set<string>();

  /** The picker also makes copies that it does not report: on Android, a second one of each image. */
  async function deleteUnreportedCopiesIfDone(): Promise<void> {
    if (undeletedUris.size === 0) {
      await NativeTemporaryFiles.deleteAllFiles();
    }
  }

  return {
    async pickImages(maxImageCount) {
      const {assets = [], errorCode} = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxImageCount,
        // The original bytes: recompression blurs a dense code and turns transparency black.
        quality: 1,
        assetRepresentationMode: 'current',
      });
      // A failed copy still has a URI, but its file is missing (iOS) or empty (Android).
      const uris = assets.map(({uri, fileSize}) => (uri && fileSize ? uri : null));
      undeletedUris = new Set(uris.filter(uri => uri !== null));
      await deleteUnreportedCopiesIfDone();
      if (errorCode !== undefined) {
        throw new Error(`launchImageLibrary failed with errorCode "${errorCode}".`);
      }
      return uris;
    },

    decodeImage: uri => NativeQrDecoder.decodeImage(uri),

    async deleteImage(uri) {
      undeletedUris.delete(uri);
      await NativeTemporaryFiles.deleteFile(uri);
      await deleteUnreportedCopiesIfDone();
    },
  };
}
