import {ExportFileError} from '../import/exportFileError';
import {MAX_FILE_BYTE_COUNT} from '../import/limits';
import {parseExportFile} from '../import/parseExportFile';
import {addEntries, EMPTY_COLLECTION} from '../import/review/importCollection';
import type {ActionContext} from './actionContext';
import type {Draft, FileDraft, PickedFile} from './draft';

export function createFileActions({services, drafts}: ActionContext) {
  const {files, deriveKey, getRandomBytes} = services;

  /** Returns the draft that follows from reading `file`: the review, a password or a failure. */
  async function readFile(file: PickedFile, password?: string): Promise<Draft> {
    try {
      const entries = await parseExportFile(file.bytes, {password, deriveKey});
      const collection = addEntries(EMPTY_COLLECTION, entries, getRandomBytes);
      return {
        kind: 'review',
        collection:
          password === undefined
            ? {...collection, plaintextSource: 'file'}
            : {...collection, backedUpItemIds: collection.items.map(item => item.id)},
      };
    } catch (error) {
      if (!(error instanceof ExportFileError)) {
        return {kind: 'file', step: 'failed', error: 'unreadable'};
      }
      if (error.code === 'password_required' || error.code === 'wrong_password') {
        const isPasswordWrong = error.code === 'wrong_password';
        return {kind: 'file', step: 'password', file, password: password ?? '', isPasswordWrong};
      }
      return {kind: 'file', step: 'failed', error};
    }
  }

  return {
    async importFile(): Promise<void> {
      const picked = await files.pickFile(MAX_FILE_BYTE_COUNT).catch(() => null);
      if (picked === null) {
        drafts.setDraft({kind: 'file', step: 'failed', error: 'unreadable'});
      } else if (picked.status === 'too_large') {
        drafts.setDraft({
          kind: 'file',
          step: 'failed',
          error: new ExportFileError('file_too_large'),
        });
      } else if (picked.status === 'picked') {
        const reading: FileDraft = {kind: 'file', step: 'reading'};
        drafts.setDraft(reading);
        drafts.replaceDraft(reading, await readFile(picked));
      }
    },

    setFilePassword(file: PickedFile, password: string): void {
      drafts.setDraft({kind: 'file', step: 'password', file, password, isPasswordWrong: false});
    },

    /** Cancel is `setFilePassword`: native derivation cannot be stopped, so its result is dropped. */
    async decryptFile(file: PickedFile, password: string): Promise<void> {
      const decrypting: FileDraft = {kind: 'file', step: 'decrypting', file, password};
      drafts.setDraft(decrypting);
      drafts.replaceDraft(decrypting, await readFile(file, password));
    },
  };
}
