import {equalBytes} from '@noble/ciphers/utils.js';
import {createUuid} from '../../accounts/uuid';
import type {GetRandomBytes} from '../../services/crypto';
import type {ImportEntry} from '../importEntry';
import {parseScannedText, type ScanResult} from '../parseScannedText';
import {recordCode, type BatchProgress} from './batchProgress';

/** Where an import's secrets remain readable after it. */
export type PlaintextSource = 'images' | 'file';

export type ImageCounts = {total: number; withoutCode: number; unreadable: number};

/** Everything gathered for one review, from any mix of sources. It is immutable. */
export type ImportCollection = {
  /** `id` becomes the account's id. */
  items: readonly {id: string; entry: ImportEntry}[];
  /** The user's choices by item id. An item without one follows the default. */
  selection: ReadonlyMap<string, boolean>;
  scannedTexts: readonly string[];
  batches: readonly BatchProgress[];
  imageCounts: ImageCounts;
  plaintextSource: PlaintextSource | null;
  /** The items from an encrypted file, which is a backup of them. */
  backedUpItemIds: readonly string[];
};

export const EMPTY_COLLECTION: ImportCollection = {
  items: [],
  selection: new Map(),
  scannedTexts: [],
  batches: [],
  imageCounts: {total: 0, withoutCode: 0, unreadable: 0},
  plaintextSource: null,
  backedUpItemIds: [],
};

/** Returns the entry of a scan that is not a Google Authenticator export. */
export function getSingleLinkEntry({entries, batch}: ScanResult): ImportEntry | undefined {
  return batch === undefined && entries.length === 1 ? entries[0] : undefined;
}

export function hasValidEntry(collection: ImportCollection): boolean {
  return collection.items.some(({entry}) => entry.status === 'valid');
}

/** Removes the items whose secret is in `scan`, so that a link replaces an earlier copy of itself. */
export function removeSupersededItems(
  collection: ImportCollection,
  scan: ScanResult,
): ImportCollection {
  const secrets = scan.entries.flatMap(entry => (entry.status === 'valid' ? [entry.secret] : []));
  const items = collection.items.filter(
    ({entry}) =>
      entry.status !== 'valid' || !secrets.some(secret => equalBytes(secret, entry.secret)),
  );
  return {...collection, items};
}

export function addEntries(
  collection: ImportCollection,
  entries: readonly ImportEntry[],
  getRandomBytes: GetRandomBytes,
): ImportCollection {
  const items = entries.map(entry => ({id: createUuid(getRandomBytes), entry}));
  return {...collection, items: [...collection.items, ...items]};
}

export function addScan(
  collection: ImportCollection,
  text: string,
  {entries, batch}: ScanResult,
  getRandomBytes: GetRandomBytes,
): ImportCollection {
  const isNewBatchCode = batch !== undefined && !collection.scannedTexts.includes(text);
  return {
    ...addEntries(collection, entries, getRandomBytes),
    scannedTexts: [...collection.scannedTexts, text],
    batches: isNewBatchCode ? recordCode(collection.batches, batch) : collection.batches,
  };
}

/** Adds the QR texts of one image. `texts` is `null` for an unreadable image. */
export function addImage(
  collection: ImportCollection,
  texts: readonly string[] | null,
  getRandomBytes: GetRandomBytes,
): ImportCollection {
  let result = collection;
  for (const text of texts ?? []) {
    result = addScan(result, text, parseScannedText(text), getRandomBytes);
  }
  const {total, withoutCode, unreadable} = collection.imageCounts;
  return {
    ...result,
    plaintextSource: 'images',
    imageCounts: {
      total: total + 1,
      withoutCode: withoutCode + (texts?.length === 0 ? 1 : 0),
      unreadable: unreadable + (texts === null ? 1 : 0),
    },
  };
}

export function setSelection(
  collection: ImportCollection,
  itemIds: readonly string[],
  isSelected: boolean,
): ImportCollection {
  const selection = new Map(collection.selection);
  itemIds.forEach(id => selection.set(id, isSelected));
  return {...collection, selection};
}
