import type {Services} from '../services/services';
import {createBackupActions} from './backupActions';
import {createDraftStore} from './draftStore';
import {createFileActions} from './fileActions';
import {createFormActions} from './formActions';
import {handleIncomingLink} from './handleIncomingLink';
import {createListActions} from './listActions';
import {createPhotoActions} from './photoActions';
import {createReviewActions} from './reviewActions';
import {createScanActions} from './scanActions';
import {createState, setState, showToast, type Toast} from './state';
import {createVaultActions} from './vaultActions';

export type Store = ReturnType<typeof createStore>;

function createStore(services: Services) {
  const state = createState(services.appState.getStatus() === 'active');
  const drafts = createDraftStore(state, services.clock);
  const vault = createVaultActions(services, state, drafts);
  const context = {services, state, drafts, vault};
  const backup = createBackupActions(context);

  return {
    services,
    state,
    vault,
    scan: createScanActions(context),
    list: createListActions(context),
    forms: createFormActions(context),
    photos: createPhotoActions(context),
    files: createFileActions(context),
    review: createReviewActions(context, backup),
    backup,
    openLink: (uri: string) => handleIncomingLink(context, uri),
    discardDraft: () => drafts.setDraft(null),
    showToast: (toast: Toast) => showToast(state, toast),
    setToastInset: (toastInset: number) => setState(state, {toastInset}),
    hideToast: () => setState(state, {toast: null}),
  };
}

/** Subscribes to the device for the life of the process, and opens the first unlock prompt. */
function startStore({services, state, vault, openLink}: Store): void {
  services.appState.subscribe(status => setState(state, {isAppActive: status === 'active'}));
  services.incomingLinks.subscribe(openLink);
  vault.start();
  // A failed clean-up is repeated at the next launch.
  services.files.deleteTemporaryFiles().catch(() => undefined);
}

const stores = new WeakMap<Services, Store>();

/**
 * Returns the running store of `services`. It outlives the React tree, which Android remounts
 * when it recreates the activity: a second store would lose the draft and race for the vault.
 */
export function getStore(services: Services): Store {
  let store = stores.get(services);
  if (store === undefined) {
    store = createStore(services);
    stores.set(services, store);
    startStore(store);
  }
  return store;
}
