import {hasValidEntry, type ImportCollection} from '../../import/review/importCollection';
import {DiscardGuard} from './DiscardGuard';

export function ImportDiscardGuard({collection}: {collection: ImportCollection}) {
  return (
    hasValidEntry(collection) && (
      <DiscardGuard
        title="Discard this import?"
        message="These accounts haven’t been saved yet."
        cancelTitle="Keep importing"
      />
    )
  );
}
