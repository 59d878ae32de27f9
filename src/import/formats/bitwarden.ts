import * as v from 'valibot';
import type {CsvFormat, CsvRow} from '../csv';
import {assertEntryCount, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import type {EntryInput} from '../importEntry';
import {addFallbackNames, readOtpField} from '../otpField';
import {FlagSchema, ItemsSchema, NameSchema, SecretSchema} from '../schemas';

const FileSchema = v.object({encrypted: v.optional(v.literal(false)), items: ItemsSchema});

const ItemSchema = v.object({
  name: NameSchema,
  favorite: FlagSchema,
  login: v.object({username: NameSchema, totp: SecretSchema}),
});

/** A trashed item, a note or card, or a login without a code. */
const NonAccountSchema = v.union([
  v.object({deletedDate: v.string()}),
  v.object({
    type: v.unknown(),
    login: v.nullish(v.object({totp: v.nullish(v.pipe(v.string(), v.regex(/^\s*$/)))})),
  }),
]);

export function readBitwardenItems(json: unknown): EntryInput[] {
  const items: unknown[] = [];
  for (const item of v.parse(FileSchema, json).items) {
    if (!v.is(NonAccountSchema, item)) {
      items.push(item);
      assertEntryCount(items.length);
    }
  }
  return readItems(items, ItemSchema, ({name, favorite, login}) => ({
    ...addFallbackNames(readOtpField(login.totp), {issuer: name, label: login.username}),
    pinned: favorite,
  }));
}

export const bitwardenJson: JsonFormat = {
  matches: json => v.is(v.object({encrypted: v.literal(false), items: v.unknown()}), json),
  read: readBitwardenItems,
};

function addPinnedFlag(input: EntryInput, row: CsvRow): EntryInput {
  return {...input, pinned: Number(row.getCell('favorite')) === 1};
}

export const bitwardenCsv: CsvFormat = {
  titleColumn: 'name',
  usernameColumn: 'login_username',
  otpColumn: 'login_totp',
  signatureColumns: ['login_password'],
  adjustInput: addPinnedFlag,
};

/** Each row appends issuer, period and digits, which the header does not name. */
export const bitwardenAuthenticatorCsv: CsvFormat = {
  ...bitwardenCsv,
  signatureColumns: [],
  extraCellCount: 3,
  adjustInput(input, row) {
    const [, period, digits] = row.extraCells;
    const isBareSecret = input.type === undefined;
    return addPinnedFlag(isBareSecret ? {...input, period, digits} : input, row);
  },
};
