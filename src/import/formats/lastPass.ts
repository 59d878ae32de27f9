import * as v from 'valibot';
import {hasItemWithKeys, hasKeys, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import {MAX_ENTRY_COUNT} from '../limits';
import {
  createArraySchema,
  FlagSchema,
  ItemsSchema,
  NameSchema,
  ParameterSchema,
  SecretSchema,
} from '../schemas';

const FileSchema = v.object({
  accounts: ItemsSchema,
  folders: v.fallback(createArraySchema(v.object({id: v.number()})), []),
});

const AccountSchema = v.object({
  issuerName: NameSchema,
  userName: NameSchema,
  secret: SecretSchema,
  algorithm: ParameterSchema,
  digits: ParameterSchema,
  timeStep: ParameterSchema,
  isFavorite: FlagSchema,
  folderData: v.fallback(v.object({folderId: v.number(), position: v.number()}), {
    folderId: 0,
    position: 0,
  }),
});

export const lastPassJson: JsonFormat = {
  matches: json =>
    hasKeys(json, 'accounts', 'deviceName', 'folders') ||
    (v.is(v.object({accounts: v.unknown()}), json) && hasItemWithKeys(json.accounts, 'issuerName')),
  read(json) {
    const {accounts, folders} = v.parse(FileSchema, json);
    const folderIndexes = new Map(folders.map((folder, index) => [folder.id, index]));
    return readItems(accounts, AccountSchema, ({folderData, ...account}) => ({
      issuer: account.issuerName,
      label: account.userName,
      secret: account.secret,
      algorithm: account.algorithm,
      digits: account.digits,
      period: account.timeStep,
      pinned: account.isFavorite,
      // Positions restart in each folder.
      position:
        (folderIndexes.get(folderData.folderId) ?? 0) * MAX_ENTRY_COUNT + folderData.position,
    }));
  },
};
