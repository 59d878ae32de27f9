import * as v from 'valibot';
import type {CsvFormat} from '../csv';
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

export const bitwardenCsv: CsvFormat = {
  titleColumn: 'name',
  usernameColumn: 'login_username',
  otpColumn: 'login_totp',
  // Bitwarden Authenticator appends issuer, period and digits, which its header does not name.
  extraCellCount: 3,
  adjustInput(input, {getCell, extraCells: [, period, digits]}) {
    const isBareSecret = input.type === undefined;
    return {
      ...input,
      ...(isBareSecret && {period, digits}),
      pinned: Number(getCell('favorite')) === 1,
    };
  },
};
