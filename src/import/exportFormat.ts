import * as v from 'valibot';
import type {DecryptionOptions} from './decryption';
import {ExportFileError} from './exportFileError';
import {createRejectedInput} from './importEntry';
import type {EntryInput} from './importEntry';
import {MAX_ENTRY_COUNT} from './limits';

export type JsonFormat = {
  matches: (json: unknown) => boolean;
  /** Any error other than an `ExportFileError` means that the file is damaged. */
  read: (json: unknown, options: DecryptionOptions) => EntryInput[] | Promise<EntryInput[]>;
};

/** `position` is the vendor's sort index. */
export type PositionedInput = EntryInput & {position?: number};

export function hasKeys(json: unknown, ...keys: string[]): boolean {
  return typeof json === 'object' && json !== null && keys.every(key => key in json);
}

/** One intact item identifies the format, even if the others are malformed. */
export function hasItemWithKeys(items: unknown, ...keys: string[]): boolean {
  return Array.isArray(items) && items.some(item => hasKeys(item, ...keys));
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ExportFileError('too_many_entries');
  }
}

/** Call it before parsing the rest of `json`, which a newer version may have changed. */
export function assertKnownVersion(json: unknown, maxVersion: number, key = 'version'): void {
  if (v.is(v.object({[key]: v.pipe(v.number(), v.gtValue(maxVersion))}), json)) {
    throw new ExportFileError('unsupported_variant', 'newer_version');
  }
}

/** A stable sort. Inputs without a position come last. */
export function sortByPosition(inputs: PositionedInput[]): EntryInput[] {
  const getPosition = (input: PositionedInput) => input.position ?? Number.MAX_SAFE_INTEGER;
  return inputs.sort((left, right) => getPosition(left) - getPosition(right));
}

/** Returns one input per item, in display order. An item that fails `schema` is rejected alone. */
export function readItems<Item>(
  items: readonly unknown[],
  schema: v.GenericSchema<unknown, Item>,
  readItem: (item: Item) => PositionedInput,
): EntryInput[] {
  assertEntryCount(items.length);
  return sortByPosition(
    items.map(item => {
      const result = v.safeParse(schema, item, {abortEarly: true});
      return result.success ? readItem(result.output) : createRejectedInput('malformed_payload');
    }),
  );
}
