import type {Services} from '../services/services';
import type {Unsubscribe} from '../services/system';
import {createBackupActions} from './backupActions';
import {createDraftStore} from './draftStore';
import {createFileActions} from './fileActions';
import {createFormActions} from './formActions';
import {createListActions} from './listActions';
import {createPhotoActions} from './photoActions';
import {createReviewActions} from './reviewActions';
import {createScanActions} from './scanActions';
import {createState, setState, showToast, type Toast} from './state';
import {createVaultActions} from './vaultActions';

export type Store = ReturnType<typeof createStore>;

export function createStore(services: Services) {
  const state = createState(services.appState.getStatus() === 'active');
  const drafts = createDraftStore(state, services.clock);
  const vault = createVaultActions(services, state, drafts);
  const context = {services, state, drafts, vault};
  const scan = createScanActions(context);

  return {
    services,
    state,
    vault,
    scan,
    list: createListActions(context),
    forms: createFormActions(context),
    photos: createPhotoActions(context),
    files: createFileActions(context),
    review: createReviewActions(context),
    backup: createBackupActions(context),
    discardDraft: () => drafts.setDraft(null),
    showToast: (toast: Toast) => showToast(state, toast),
    hideToast: () => setState(state, {toast: null}),

    /** Subscribes to the device and opens the first unlock prompt. */
    start(): Unsubscribe {
      const updateAppStatus = () =>
        setState(state, {isAppActive: services.appState.getStatus() === 'active'});
      updateAppStatus();
      const unsubscribers = [
        services.appState.subscribe(updateAppStatus),
        services.incomingLinks.subscribe(scan.handleIncomingLink),
        vault.start(),
      ];
      // A failed clean-up is repeated at the next launch.
      services.files.deleteTemporaryFiles().catch(() => undefined);
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
