import * as v from 'valibot';
import {hasItemWithKeys, hasKeys, readItems} from '../exportFormat';
import type {JsonFormat} from '../exportFormat';
import {createRejectedInput} from '../importEntry';
import {createArraySchema, ItemsSchema, NameSchema, ParameterSchema, TypeSchema} from '../schemas';

const FileSchema = v.object({tokens: ItemsSchema, tokenOrder: v.fallback(ItemsSchema, [])});

const SignedByteSchema = v.pipe(v.number(), v.integer(), v.minValue(-128), v.maxValue(127));

const TokenSchema = v.object({
  type: TypeSchema,
  issuerExt: NameSchema,
  issuerInt: NameSchema,
  label: NameSchema,
  secret: v.fallback(v.nullable(createArraySchema(SignedByteSchema)), null),
  algo: ParameterSchema,
  digits: ParameterSchema,
  period: ParameterSchema,
});

export const freeOtpPlusJson: JsonFormat = {
  matches: json =>
    hasKeys(json, 'tokens', 'tokenOrder') ||
    (v.is(v.object({tokens: v.unknown()}), json) && hasItemWithKeys(json.tokens, 'issuerExt')),
  read(json) {
    const {tokens, tokenOrder} = v.parse(FileSchema, json);
    const positions = new Map(tokenOrder.map((tokenId, index) => [tokenId, index]));
    return readItems(tokens, TokenSchema, ({issuerExt, issuerInt, label, secret, ...token}) => {
      const names = {issuer: issuerExt || issuerInt, label};
      if (secret === null) {
        return createRejectedInput('invalid_secret', names);
      }
      const tokenIds = [`${issuerExt}:${label}`, `${issuerInt}:${label}`, label];
      return {
        ...names,
        type: token.type,
        secret: Uint8Array.from(secret),
        algorithm: token.algo,
        digits: token.digits,
        period: token.period,
        position: tokenIds.map(id => positions.get(id)).find(position => position !== undefined),
      };
    });
  },
};
