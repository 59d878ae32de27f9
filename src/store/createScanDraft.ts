import {createForm} from '../accounts/accountForm';
import {createUuid} from '../accounts/uuid';
import type {ScanResult} from '../import/parseScannedText';
import {
  addScan,
  getSingleLinkEntry,
  type ImportCollection,
} from '../import/review/importCollection';
import type {GetRandomBytes} from '../services/crypto';
import type {AccountDraft, ReviewDraft} from './draft';

/** One account by itself goes to Confirm; anything else goes to the review. */
export function createScanDraft(
  collection: ImportCollection,
  text: string,
  scan: ScanResult,
  getRandomBytes: GetRandomBytes,
): AccountDraft | ReviewDraft {
  const entry = getSingleLinkEntry(scan);
  if (entry?.status === 'valid' && collection.items.length === 0) {
    const accountId = createUuid(getRandomBytes);
    return {kind: 'account', accountId, origin: 'link', form: createForm(entry)};
  }
  return {kind: 'review', collection: addScan(collection, text, scan, getRandomBytes)};
}
