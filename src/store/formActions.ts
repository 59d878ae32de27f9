import type {Account, AccountFields, AccountNames} from '../accounts/account';
import {createForm, EMPTY_FORM, type AccountForm} from '../accounts/accountForm';
import {createUuid} from '../accounts/uuid';
import {normalizeNames} from '../accounts/validateAccount';
import type {RejectionReason} from '../import/importEntry';
import {parseScannedText} from '../import/parseScannedText';
import {EMPTY_COLLECTION, getSingleLinkEntry} from '../import/review/importCollection';
import type {ActionContext} from './actionContext';
import {createScanDraft} from './createScanDraft';
import type {AccountDraft, EditDraft} from './draft';
import {getIsoTime} from './getIsoTime';
import {saveNewAccounts, type SaveResult} from './saveNewAccounts';
import {showToast} from './state';

/** Actions of the manual entry, Confirm and Edit forms. */
export function createFormActions(context: ActionContext) {
  const {services, state, drafts, vault} = context;

  return {
    openManualEntry(): void {
      const accountId = createUuid(services.getRandomBytes);
      drafts.setDraft({kind: 'account', accountId, origin: 'manual', form: EMPTY_FORM});
    },

    updateForm(changes: Partial<AccountForm>): void {
      const draft = drafts.getDraftOfKind('account');
      if (draft) {
        drafts.setDraft({...draft, form: {...draft.form, ...changes}});
      }
    },

    /** Fills the form from a link, or opens the review for an export. Returns why it could not. */
    pasteLink(draft: AccountDraft, text: string): RejectionReason | null {
      const scan = parseScannedText(text);
      const entry = getSingleLinkEntry(scan);
      if (entry?.status === 'rejected') {
        return entry.reason;
      }
      drafts.setDraft(
        entry
          ? {...draft, form: createForm(entry)}
          : createScanDraft(EMPTY_COLLECTION, text, scan, services.getRandomBytes),
      );
      return null;
    },

    saveAccount(draft: AccountDraft, fields: AccountFields): Promise<SaveResult> {
      return saveNewAccounts(context, draft, [{...fields, id: draft.accountId}], 'Account added');
    },

    openEdit({secret, ...account}: Account): void {
      drafts.setDraft({
        kind: 'edit',
        account,
        names: {issuer: account.issuer, label: account.label},
      });
    },

    updateNames(changes: Partial<AccountNames>): void {
      const draft = drafts.getDraftOfKind('edit');
      if (draft) {
        drafts.setDraft({...draft, names: {...draft.names, ...changes}});
      }
    },

    async saveNames(draft: EditDraft): Promise<SaveResult> {
      const updatedAt = getIsoTime(services.clock);
      const {status} = await vault.commitAccounts(accounts =>
        accounts.map(account =>
          account.id === draft.account.id
            ? {...account, ...normalizeNames(draft.names), updatedAt}
            : account,
        ),
      );
      if (status !== 'committed') {
        return 'failed';
      }
      drafts.closeSavedDraft(draft);
      showToast(state, {tone: 'success', message: 'Changes saved'});
      return 'saved';
    },
  };
}
