import {bytesToUtf8} from '@noble/ciphers/utils.js';
import {base64, hex} from '@scure/base';
import * as v from 'valibot';

// Fields of an item. They accept any value, so that a rejected entry still has its names.

const ScalarSchema = v.pipe(v.union([v.string(), v.number()]), v.transform(String));

export const NameSchema = v.fallback(ScalarSchema, '');
export const SecretSchema = v.fallback(v.string(), '');
export const TypeSchema = v.fallback(ScalarSchema, 'unknown');
export const FlagSchema = v.fallback(v.boolean(), false);
export const PositionSchema = v.fallback(v.optional(v.number()), undefined);
/** An absent value selects the default. A value of another type must not, so it becomes invalid. */
export const ParameterSchema = v.nullish(v.fallback(ScalarSchema, 'invalid'), '');

// Fields of a container. A mismatch throws, which `parseExportFile` reports as `damaged_file`.

export const ItemsSchema = v.array(v.unknown());
export const PositiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
export const Base64Schema = v.pipe(
  v.string(),
  v.transform((text): Uint8Array => base64.decode(text)),
);
export const HexSchema = v.pipe(
  v.string(),
  v.transform((text): Uint8Array => hex.decode(text)),
);

/** Stops at the first invalid element: an issue for each of millions would exhaust the memory. */
export function createArraySchema<Element>(elementSchema: v.GenericSchema<unknown, Element>) {
  return v.config(v.array(elementSchema), {abortEarly: true});
}

export function parseJsonBytes(bytes: Uint8Array): unknown {
  return JSON.parse(bytesToUtf8(bytes));
}
