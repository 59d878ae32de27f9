import {useMemo, useState} from 'react';
import {isSelected, reviewItems} from '../../import/review/reviewItems';
import type {ReviewDraft} from '../../store/draft';
import {useStore, useStoreState} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Confirmation} from '../../ui/Confirmation';
import {Notice} from '../../ui/Notice';
import {Screen, ScreenFooter} from '../../ui/Screen';
import {Sheet} from '../../ui/Sheet';
import {BackHeader} from '../shared/BackHeader';
import {createDraftScreen} from '../shared/createDraftScreen';
import {ImportDiscardGuard} from '../shared/ImportDiscardGuard';
import {SAVE_FAILED_MESSAGE} from '../shared/messages';
import {useSave} from '../shared/useSave';
import {NoCodesFound} from './NoCodesFound';
import {ReviewList} from './ReviewList';
import {describeLimit, describeMissingCodes} from './reviewMessages';
import {ReviewNotices} from './ReviewNotices';

function ImportReview({draft}: {draft: ReviewDraft}) {
  const {collection} = draft;
  const {review, discardDraft} = useStore();
  const accounts = useStoreState(state => state.accounts);
  const [isConfirming, setIsConfirming] = useState(false);
  const {candidates, rejections} = useMemo(
    () => reviewItems(collection.items, accounts),
    [collection.items, accounts],
  );
  const selected = candidates.filter(candidate => isSelected(candidate, collection.selection));
  const isAllSelected = selected.length === candidates.length;
  const limitMessage = describeLimit(accounts.length, selected.length);
  const missingCodes = describeMissingCodes(collection.batches);
  const {isSaving, hasFailed, save} = useSave(() => {
    setIsConfirming(false);
    return review.importAccounts(draft, selected);
  });

  const selectAll = {
    title: isAllSelected ? 'Clear all' : 'Select all',
    onPress: () =>
      review.setSelected(
        candidates.map(candidate => candidate.id),
        !isAllSelected,
      ),
  };

  return (
    <Screen>
      <BackHeader
        title="Review import"
        backTitle="Cancel"
        rightAction={candidates.length > 0 ? selectAll : undefined}
      />
      <ReviewList
        candidates={candidates}
        rejections={rejections}
        selection={collection.selection}
        header={<ReviewNotices collection={collection} rejectionCount={rejections.length} />}
      />
      <ScreenFooter>
        {limitMessage !== null && <Notice tone="warning" message={limitMessage} />}
        {hasFailed && <Notice tone="danger" message={SAVE_FAILED_MESSAGE} />}
        {candidates.length > 0 ? (
          <Button
            title={`Import ${selected.length}`}
            isBusy={isSaving}
            isDisabled={selected.length === 0 || limitMessage !== null}
            onPress={missingCodes === null ? save : () => setIsConfirming(true)}
          />
        ) : (
          <Button title="Close" variant="secondary" onPress={discardDraft} />
        )}
      </ScreenFooter>
      {isConfirming && missingCodes !== null && (
        <Sheet onClose={() => setIsConfirming(false)}>
          <Confirmation
            title="Import part of the export?"
            message={`${missingCodes} Keep Google Authenticator until you have moved those accounts too.`}
            isDestructive={false}
            confirm={{title: `Import ${selected.length} anyway`, onPress: save}}
            cancel={{title: 'Not yet', onPress: () => setIsConfirming(false)}}
          />
        </Sheet>
      )}
      {selected.length > 0 && <ImportDiscardGuard collection={collection} />}
    </Screen>
  );
}

export const ImportReviewScreen = createDraftScreen('review', ({draft}) =>
  draft.collection.items.length === 0 ? (
    <NoCodesFound imageCounts={draft.collection.imageCounts} />
  ) : (
    <ImportReview draft={draft} />
  ),
);
