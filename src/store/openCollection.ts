import {validateAccount} from '../accounts/validateAccount';
import {
  addEntries,
  EMPTY_COLLECTION,
  type ImportCollection,
} from '../import/review/importCollection';
import type {ActionContext} from './actionContext';

/** Returns the unsaved accounts of the open draft, which new input must not displace. */
export function getOpenCollection({services, drafts}: ActionContext): ImportCollection {
  const draft = drafts.getDraft();
  if (draft?.kind === 'account') {
    const entry = validateAccount(draft.form);
    return addEntries(
      EMPTY_COLLECTION,
      entry.status === 'valid' ? [entry] : [],
      services.getRandomBytes,
    );
  }
  return draft !== null && 'collection' in draft ? draft.collection : EMPTY_COLLECTION;
}
