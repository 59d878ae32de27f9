import {errorCodes, isErrorWithCode, pick, saveDocuments} from '@react-native-documents/picker';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {Files} from '../services/files';
import NativeTemporaryFiles from './specs/NativeTemporaryFiles';

/** The picker reports a cancel by rejecting. */
async function resolveNullOnCancel<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const files: Files = {
  async pickFile(maxByteCount) {
    // No type filter: exports have extensions such as .2fas that the system does not know.
    // iOS hands over a temporary copy, Android the original's content URI.
    const pickedFiles = await resolveNullOnCancel(pick({mode: 'import'}));
    if (pickedFiles === null) {
      return {status: 'cancelled'};
    }
    const [{uri, name}] = pickedFiles;
    try {
      const base64 = await NativeTemporaryFiles.readFile(uri, maxByteCount);
      // iOS resolves a native nil as undefined.
      return typeof base64 === 'string'
        ? {status: 'picked', name: name ?? '', bytes: toByteArray(base64)}
        : {status: 'too_large'};
    } finally {
      await NativeTemporaryFiles.deleteFile(uri);
    }
  },

  async saveFile(name, bytes) {
    const uri = await NativeTemporaryFiles.writeFile(name, fromByteArray(bytes));
    try {
      const savedFiles = await resolveNullOnCancel(
        saveDocuments({
          sourceUris: [uri],
          fileName: name,
          // Android needs a type, and appends the extension of any more specific one to `name`.
          mimeType: 'application/octet-stream',
          copy: true,
        }),
      );
      if (savedFiles === null) {
        return 'cancelled';
      }
      // Android reports a failed write in the result instead of rejecting.
      const [{error}] = savedFiles;
      if (error) {
        throw new Error(`saveDocuments failed: ${error}`);
      }
      return 'saved';
    } finally {
      await NativeTemporaryFiles.deleteFile(uri);
    }
  },

  deleteTemporaryFiles: () => NativeTemporaryFiles.deleteAllFiles(),
};
