import type {Account} from '../accounts/account';
import {moveAccount} from '../accounts/ordering';
import {generateCode, getExpiryTimeMs, getRemainingSeconds} from '../otp/totp';
import type {ActionContext} from './actionContext';
import {setState, showToast, type Toast} from './state';

const EXPIRY_WARNING_SECONDS = 3;

function getCopyToast(remainingSeconds: number): Toast {
  const message = `Copied — expires in ${remainingSeconds}s`;
  return remainingSeconds < EXPIRY_WARNING_SECONDS
    ? {tone: 'warning', message: 'Code changes soon', detail: message}
    : {tone: 'success', message};
}

/** Actions on stored accounts. Each reports its own failure in a toast. */
export function createListActions({services, state, drafts, vault}: ActionContext) {
  async function commitChange(update: (accounts: readonly Account[]) => Account[]) {
    const {status} = await vault.commitAccounts(update);
    if (status === 'failed') {
      showToast(state, {tone: 'error', message: 'Couldn’t save the change. Try again.'});
    }
    return status === 'committed';
  }

  return {
    async copyCode(account: Account): Promise<boolean> {
      // One fresh reading serves the row, the code and its expiry, however late the last tick was.
      const unixSeconds = Math.floor(services.clock.getTimeMs() / 1000);
      setState(state, {unixSeconds});
      try {
        await services.clipboard.copyText(
          generateCode(account, unixSeconds),
          getExpiryTimeMs(account.period, unixSeconds),
        );
      } catch {
        showToast(state, {tone: 'error', message: 'Couldn’t copy the code. Try again.'});
        return false;
      }
      const toast = getCopyToast(getRemainingSeconds(account.period, unixSeconds));
      services.haptics.play(toast.tone === 'warning' ? 'warning' : 'success');
      showToast(state, toast);
      return true;
    },

    async setPinned(accountId: string, pinned: boolean): Promise<void> {
      const isSaved = await commitChange(accounts =>
        accounts.map(account => (account.id === accountId ? {...account, pinned} : account)),
      );
      if (isSaved) {
        showToast(state, {tone: 'success', message: pinned ? 'Pinned to the top' : 'Unpinned'});
      }
    },

    moveAccount(accountId: string, targetIndex: number): Promise<boolean> {
      return commitChange(accounts => moveAccount(accounts, accountId, targetIndex));
    },

    async deleteAccount(accountId: string): Promise<void> {
      const isSaved = await commitChange(accounts =>
        accounts.filter(account => account.id !== accountId),
      );
      if (isSaved) {
        showToast(state, {tone: 'success', message: 'Account deleted'});
        if (drafts.getDraftOfKind('edit')?.account.id === accountId) {
          drafts.setDraft(null);
        }
      }
    },

    clearAddedAccount: () => setState(state, {addedAccountId: null}),
    dismissPlaintextReminder: () => setState(state, {plaintextSource: null}),
  };
}
