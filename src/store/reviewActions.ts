import type {NewAccount} from '../accounts/appendAccounts';
import {setSelection} from '../import/review/importCollection';
import {formatCount} from '../ui/formatCount';
import type {ActionContext} from './actionContext';
import type {BackupActions} from './backupActions';
import type {ReviewDraft, ScanDraft} from './draft';
import {saveNewAccounts, type SaveResult} from './saveNewAccounts';
import {setState} from './state';

export function createReviewActions(context: ActionContext, backup: BackupActions) {
  const {state, drafts} = context;

  return {
    openReview: ({collection}: ScanDraft) => drafts.setDraft({kind: 'review', collection}),

    setSelected(itemIds: readonly string[], isSelected: boolean): void {
      const draft = drafts.getDraftOfKind('review');
      if (draft) {
        drafts.setDraft({
          ...draft,
          collection: setSelection(draft.collection, itemIds, isSelected),
        });
      }
    },

    async importAccounts(draft: ReviewDraft, accounts: readonly NewAccount[]): Promise<SaveResult> {
      const message = `Imported ${formatCount(accounts.length, 'account')}`;
      const result = await saveNewAccounts(context, draft, accounts, message);
      if (result === 'saved') {
        setState(state, {
          plaintextSource: draft.collection.plaintextSource ?? state.plaintextSource,
        });
        await backup.recordRestoredAccounts(draft.collection.backedUpItemIds);
      }
      return result;
    },
  };
}
