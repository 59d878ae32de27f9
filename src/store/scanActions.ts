import type {RejectionReason} from '../import/importEntry';
import {parseScannedText} from '../import/parseScannedText';
import {isComplete} from '../import/review/batchProgress';
import {getSingleLinkEntry} from '../import/review/importCollection';
import type {ActionContext} from './actionContext';
import {createScanDraft} from './createScanDraft';
import {getOpenCollection} from './openCollection';

export function createScanActions(context: ActionContext) {
  const {services, drafts, vault} = context;

  return {
    openScanner: () => drafts.setDraft({kind: 'scan', collection: getOpenCollection(context)}),

    requestCameraPermission: () => vault.runPermissionRequest(services.camera.requestPermission),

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

      services.haptics.play('success');
      const next = createScanDraft(draft.collection, text, scan, services.getRandomBytes);
      const isBatchUnfinished =
        next.kind === 'review' && scan.batch && !next.collection.batches.every(isComplete);
      drafts.setDraft(isBatchUnfinished ? {...draft, collection: next.collection} : next);
      return null;
    },
  };
}
