import type {MigrationBatch} from '../parseScannedText';

/** One Google Authenticator export, which may span several QR codes. */
export type BatchProgress = {
  id: number | undefined;
  size: number;
  /** Zero-based. */
  scannedIndexes: readonly number[];
};

export function isComplete(batch: BatchProgress): boolean {
  return batch.scannedIndexes.length === batch.size;
}

/** Returns the one-based numbers that Google Authenticator shows for the missing codes. */
export function getMissingCodeNumbers(batch: BatchProgress): number[] {
  return Array.from({length: batch.size}, (_, index) => index)
    .filter(index => !batch.scannedIndexes.includes(index))
    .map(index => index + 1);
}

/**
 * Records a code that has not been seen before, and moves its export to the end. Version 2
 * exports have no id, so a second code with the same index starts another export.
 */
export function recordCode(
  batches: readonly BatchProgress[],
  {id, size, index}: MigrationBatch,
): BatchProgress[] {
  const match = batches
    .filter(batch => batch.id === id && batch.size === size)
    .filter(batch => !batch.scannedIndexes.includes(index))
    .at(-1);
  const scannedIndexes = [...(match?.scannedIndexes ?? []), index];
  return [...batches.filter(batch => batch !== match), {id, size, scannedIndexes}];
}
