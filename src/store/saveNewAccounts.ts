import {appendAccounts, type NewAccount} from '../accounts/appendAccounts';
import type {ActionContext} from './actionContext';
import type {Draft} from './draft';
import {getIsoTime} from './getIsoTime';
import {setState, showToast} from './state';

export type SaveResult = 'saved' | 'failed';

/** Stores `newAccounts` in one commit. On success it closes `draft`; on failure it keeps it. */
export async function saveNewAccounts(
  {services, state, drafts, vault}: ActionContext,
  draft: Draft,
  newAccounts: readonly NewAccount[],
  successMessage: string,
): Promise<SaveResult> {
  const createdAt = getIsoTime(services.clock);
  const {status} = await vault.commitAccounts<'limit_exceeded'>(accounts =>
    appendAccounts(accounts, newAccounts, createdAt),
  );
  if (status !== 'committed') {
    return 'failed';
  }
  drafts.closeSavedDraft(draft);
  setState(state, {addedAccountId: newAccounts[0]?.id ?? null});
  showToast(state, {tone: 'success', message: successMessage});
  return 'saved';
}
