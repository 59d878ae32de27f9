import type {Account} from './account';

export type VaultVersion = {
  /** A UUID, new with every first launch or reset. */
  vaultId: string;
  revision: number;
};

/** What a commit may change. */
export type VaultContent = {
  accounts: readonly Account[];
  /** Another vault on the watch that the user agreed to replace. */
  replaces?: VaultVersion;
};

/** One committed revision. It is immutable. */
export type VaultSnapshot = VaultVersion & VaultContent;
