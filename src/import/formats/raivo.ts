import * as v from 'valibot';
import {hasItemWithKeys, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import {ItemsSchema, NameSchema, ParameterSchema, SecretSchema, TypeSchema} from '../schemas';

const ItemSchema = v.object({
  kind: TypeSchema,
  issuer: NameSchema,
  account: NameSchema,
  secret: SecretSchema,
  algorithm: ParameterSchema,
  digits: ParameterSchema,
  timer: ParameterSchema,
  pinned: v.optional(v.unknown()),
});

/** The JSON file inside Raivo's ZIP archive. All of its values are strings. */
export const raivoJson: JsonFormat = {
  matches: json => hasItemWithKeys(json, 'kind', 'timer'),
  read: json =>
    readItems(
      v.parse(ItemsSchema, json),
      ItemSchema,
      ({kind, account, timer, pinned, ...item}) => ({
        ...item,
        type: kind,
        label: account,
        period: timer,
        pinned: pinned === 'true',
      }),
    ),
};
