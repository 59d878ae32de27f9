import {subscribeKey} from 'valtio/vanilla/utils';
import {parseScannedText} from '../import/parseScannedText';
import {getSingleLinkEntry, removeSupersededItems} from '../import/review/importCollection';
import {REJECTION_MESSAGES} from '../ui/rejectionMessages';
import type {ActionContext} from './actionContext';
import {createScanDraft} from './createScanDraft';
import type {Draft} from './draft';
import {getOpenCollection} from './openCollection';
import {showToast} from './state';

/** True for unfinished work that is not about new accounts, so that a link cannot join it. */
function isUnrelatedWork(draft: Draft | null): boolean {
  if (draft?.kind === 'backup') return draft.step !== 'saved';
  if (draft?.kind === 'file') return draft.step !== 'failed';
  return draft?.kind === 'edit';
}

/** Opens Confirm or the review for `uri`. While locked, that draft waits for the unlock. */
export function handleIncomingLink(context: ActionContext, uri: string): void {
  const {services, state, drafts} = context;
  const draft = drafts.getDraft();
  const scan = parseScannedText(uri);
  const entry = getSingleLinkEntry(scan);

  if (draft !== null && entry?.status === 'rejected') {
    const detail = REJECTION_MESSAGES[entry.reason];
    showToast(state, {tone: 'error', message: 'Couldn’t use that link', detail});
  } else if (isUnrelatedWork(draft)) {
    showToast(state, {tone: 'warning', message: 'Your link opens when you finish here'});
    const unsubscribe = subscribeKey(state, 'draft', nextDraft => {
      if (!isUnrelatedWork(nextDraft)) {
        unsubscribe();
        handleIncomingLink(context, uri);
      }
    });
  } else {
    const collection = removeSupersededItems(getOpenCollection(context), scan);
    drafts.setDraft(createScanDraft(collection, uri, scan, services.getRandomBytes));
  }
}
