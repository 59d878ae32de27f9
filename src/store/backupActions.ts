import type {Account} from '../accounts/account';
import {readBackupState, writeBackupState, type BackupState} from '../backup/backupState';
import {createBackupFile} from '../backup/createBackupFile';
import type {ActionContext} from './actionContext';
import type {BackupDraft} from './draft';
import {getIsoTime} from './getIsoTime';
import {setState, showToast} from './state';

const getIds = (accounts: readonly Account[]) => accounts.map(account => account.id);

export type BackupActions = ReturnType<typeof createBackupActions>;

export function createBackupActions({services, state, drafts, vault}: ActionContext) {
  const {keystore, files, clock} = services;

  async function storeBackupState(backupState: BackupState): Promise<void> {
    setState(state, {backupState});
    await writeBackupState(keystore, backupState);
  }

  /** Resolves with the step that the form shows afterwards. */
  async function saveFile(bytes: Uint8Array, accountIds: string[]): Promise<BackupDraft['step']> {
    const savedAt = getIsoTime(clock);
    const name = `watch-2fa-backup-${savedAt.slice(0, 10)}.json`;
    const result = await files.saveFile(name, bytes).catch(() => 'failed' as const);
    if (result === 'saved') {
      await storeBackupState({savedAt, savedAccountIds: accountIds, dismissedAccountIds: []});
    }
    return result === 'cancelled' ? 'editing' : result;
  }

  return {
    async loadBackupState(): Promise<void> {
      if (state.backupState === null) {
        setState(state, {backupState: await readBackupState(keystore)});
      }
    },

    async dismissBackupReminder(): Promise<void> {
      if (state.backupState !== null) {
        await storeBackupState({...state.backupState, dismissedAccountIds: getIds(state.accounts)});
      }
    },

    /** An account from an encrypted file is already in a backup, so it needs no reminder. */
    async recordRestoredAccounts(restoredIds: readonly string[]): Promise<void> {
      if (state.backupState !== null && state.vaultStatus === 'open' && restoredIds.length > 0) {
        const coveredIds = new Set([...state.backupState.savedAccountIds, ...restoredIds]);
        const savedAccountIds = getIds(state.accounts).filter(id => coveredIds.has(id));
        await storeBackupState({...state.backupState, savedAccountIds});
      }
    },

    async openBackup(): Promise<void> {
      const status = await vault.reauthenticate('Confirm to save a backup');
      if (status === 'found') {
        drafts.setDraft({kind: 'backup', step: 'editing', password: '', confirmation: ''});
      } else if (status !== 'unauthenticated') {
        showToast(state, {tone: 'error', message: 'Couldn’t confirm it’s you. Try again.'});
      }
    },

    /** Also cancels a running encryption, whose result is then dropped. */
    editBackup(changes: Partial<Pick<BackupDraft, 'password' | 'confirmation'>>): void {
      const draft = drafts.getDraftOfKind('backup');
      if (draft) {
        drafts.setDraft({...draft, ...changes, step: 'editing'});
      }
    },

    async saveBackup(draft: BackupDraft): Promise<void> {
      const encrypting: BackupDraft = {...draft, step: 'encrypting'};
      drafts.setDraft(encrypting);
      // Only the ids are kept: this function outlives the lock behind Android's save dialog.
      const accountIds = getIds(state.accounts);
      const bytes = await createBackupFile(state.accounts, draft.password, services).catch(
        () => null,
      );
      if (bytes === null || state.vaultStatus !== 'open') {
        // The save dialog never opens over the lock screen; the form waits with its password.
        drafts.replaceDraft(encrypting, {...draft, step: bytes === null ? 'failed' : 'editing'});
        return;
      }

      const saving: BackupDraft = {...draft, step: 'saving'};
      if (drafts.replaceDraft(encrypting, saving)) {
        const step = await saveFile(bytes, accountIds);
        const passwords = step === 'saved' ? {password: '', confirmation: ''} : draft;
        drafts.replaceDraft(saving, {...draft, ...passwords, step});
      }
    },
  };
}
