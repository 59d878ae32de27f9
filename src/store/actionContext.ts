import type {Services} from '../services/services';
import type {DraftStore} from './draftStore';
import type {State} from './state';
import type {VaultActions} from './vaultActions';

/** What each group of actions is built from. */
export type ActionContext = {
  services: Services;
  state: State;
  drafts: DraftStore;
  vault: VaultActions;
};
