import {MAX_ACCOUNT_COUNT} from '../../accounts/account';
import {
  getMissingCodeNumbers,
  isComplete,
  type BatchProgress,
} from '../../import/review/batchProgress';
import type {ImageCounts} from '../../import/review/importCollection';
import {formatCount} from '../../ui/formatCount';
import {ACCOUNT_LIMIT_MESSAGE} from '../shared/messages';

/** Returns "2", "2 and 5" or "2, 5 and 7". */
function formatNumbers(numbers: number[]): string {
  return numbers.join(', ').replace(/, (\d+)$/, ' and $1');
}

export function describeImageCounts({total, withoutCode, unreadable}: ImageCounts): string | null {
  const images = formatCount(total, 'image');
  const parts = [
    withoutCode > 0 && `${withoutCode} of ${images} contained no code`,
    unreadable > 0 && `${unreadable} of ${images} couldn’t be read`,
  ];
  return parts.filter(part => part !== false).join('. ') || null;
}

export function describeMissingCodes(batches: readonly BatchProgress[]): string | null {
  const sentences = batches
    .filter(batch => !isComplete(batch))
    .map(batch => {
      const numbers = getMissingCodeNumbers(batch);
      const [noun, verb] = numbers.length === 1 ? ['Code', 'is'] : ['Codes', 'are'];
      return `${noun} ${formatNumbers(numbers)} of the ${batch.size} in this Google export ${verb} missing.`;
    });
  return sentences.join(' ') || null;
}

/** Confirms that no code of a multi-code export was missed. */
export function describeCompleteExport(batches: readonly BatchProgress[]): string | null {
  const codeCount = batches.reduce((sum, batch) => sum + batch.size, 0);
  return codeCount > 1 && batches.every(isComplete)
    ? `All ${codeCount} codes of the Google export were read`
    : null;
}

export function describeLimit(storedCount: number, selectedCount: number): string | null {
  if (storedCount >= MAX_ACCOUNT_COUNT) {
    return ACCOUNT_LIMIT_MESSAGE;
  }
  const excessCount = storedCount + selectedCount - MAX_ACCOUNT_COUNT;
  return excessCount > 0
    ? `The app holds up to ${MAX_ACCOUNT_COUNT} accounts, and there is room for ${MAX_ACCOUNT_COUNT - storedCount} more. Uncheck ${excessCount} to import the rest.`
    : null;
}
