import {createForm} from '../accounts/accountForm';
import {createUuid} from '../accounts/uuid';
import {validateAccount} from '../accounts/validateAccount';
import type {RejectionReason} from '../import/importEntry';
import {parseScannedText, type ScanResult} from '../import/parseScannedText';
import {
  addEntries,
  addScan,
  EMPTY_COLLECTION,
  getSingleLinkEntry,
  hasEverySecret,
  type ImportCollection,
} from '../import/review/importCollection';
import {isComplete} from '../import/review/batchProgress';
import type {ActionContext} from './actionContext';
import type {Draft} from './draft';

/** Actions for text that arrives from the camera or as a link. */
export function createScanActions({services, drafts, vault}: ActionContext) {
  const {camera, getRandomBytes, haptics} = services;

  /** Returns the unsaved accounts of the open draft, which new input must not displace. */
  function getOpenCollection(): ImportCollection {
    const draft = drafts.getDraft();
    if (draft?.kind === 'account') {
      const entry = validateAccount(draft.form);
      return addEntries(EMPTY_COLLECTION, entry.status === 'valid' ? [entry] : [], getRandomBytes);
    }
    return draft !== null && 'collection' in draft ? draft.collection : EMPTY_COLLECTION;
  }

  /** One account by itself goes to Confirm; anything else goes to the review. */
  function createDraft(collection: ImportCollection, text: string, scan: ScanResult): Draft {
    const entry = getSingleLinkEntry(scan);
    if (entry?.status === 'valid' && collection.items.length === 0) {
      const accountId = createUuid(getRandomBytes);
      return {kind: 'account', accountId, origin: 'link', form: createForm(entry)};
    }
    return {kind: 'review', collection: addScan(collection, text, scan, getRandomBytes)};
  }

  return {
    openScanner: () => drafts.setDraft({kind: 'scan', collection: getOpenCollection()}),

    requestCameraPermission: () => vault.runPermissionRequest(camera.requestPermission),

    /** Returns the reason if `text` holds nothing to import, in which case scanning goes on. */
    handleScannedText(text: string): RejectionReason | null {
      const draft = drafts.getDraftOfKind('scan');
      if (draft === null || draft.collection.scannedTexts.includes(text)) {
        return null;
      }
      const scan = parseScannedText(text);
      const entry = getSingleLinkEntry(scan);
      if (entry?.status === 'rejected') {
        return entry.reason;
      }

      haptics.play('success');
      const next = createDraft(draft.collection, text, scan);
      const isBatchUnfinished =
        next.kind === 'review' && scan.batch && !next.collection.batches.every(isComplete);
      drafts.setDraft(isBatchUnfinished ? {...draft, collection: next.collection} : next);
      return null;
    },

    /** Also runs while locked: the draft then waits for the unlock. */
    handleIncomingLink(uri: string): void {
      const collection = getOpenCollection();
      const scan = parseScannedText(uri);
      if (!hasEverySecret(collection, scan)) {
        drafts.setDraft(createDraft(collection, uri, scan));
      }
    },
  };
}
