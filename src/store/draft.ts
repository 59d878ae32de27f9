import type {Account, AccountNames} from '../accounts/account';
import type {AccountForm} from '../accounts/accountForm';
import type {ExportFileError} from '../import/exportFileError';
import type {ImportCollection} from '../import/review/importCollection';

export type AccountDraft = {
  kind: 'account';
  /** The id that the account gets when it is saved. */
  accountId: string;
  origin: 'manual' | 'link';
  form: AccountForm;
};

export type EditDraft = {
  kind: 'edit';
  /** As stored, but without the secret: a draft outlives a lock. */
  account: Omit<Account, 'secret'>;
  names: AccountNames;
};

export type ScanDraft = {kind: 'scan'; collection: ImportCollection};

export type PhotosDraft = {
  kind: 'photos';
  collection: ImportCollection;
  decodedImageCount: number;
  imageCount: number;
};

export type ReviewDraft = {kind: 'review'; collection: ImportCollection};

export type PickedFile = {name: string; bytes: Uint8Array};

export type FileDraft = {kind: 'file'} & (
  | {step: 'reading'}
  | {step: 'password'; file: PickedFile; password: string; isPasswordWrong: boolean}
  | {step: 'decrypting'; file: PickedFile; password: string}
  | {step: 'failed'; error: ExportFileError | 'unreadable'}
);

export type BackupDraft = {
  kind: 'backup';
  step: 'editing' | 'encrypting' | 'saving' | 'saved' | 'failed';
  password: string;
  confirmation: string;
};

/** Unfinished work. Each kind has one screen, which is open exactly while the draft exists. */
export type Draft =
  AccountDraft | EditDraft | ScanDraft | PhotosDraft | ReviewDraft | FileDraft | BackupDraft;

export type DraftOfKind<Kind extends Draft['kind']> = Extract<Draft, {kind: Kind}>;

export function isDraftOfKind<Kind extends Draft['kind']>(
  draft: Draft | null,
  kind: Kind,
): draft is DraftOfKind<Kind> {
  return draft?.kind === kind;
}

/** Returns a value that stays the same while the user types in a draft or checks its rows. */
export function getDraftIdentity(draft: Draft): unknown {
  if (draft.kind === 'account') return draft.accountId;
  if (draft.kind === 'edit') return draft.account;
  if (draft.kind === 'review') return draft.collection.items;
  return draft;
}
