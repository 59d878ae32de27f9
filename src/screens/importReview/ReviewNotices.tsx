import {StyleSheet, View} from 'react-native';
import type {ImportCollection} from '../../import/review/importCollection';
import {useStore} from '../../store/hooks';
import {Notice} from '../../ui/Notice';
import {useBusyAction} from '../../ui/useBusyAction';
import {describeCompleteExport, describeImageCounts, describeMissingCodes} from './reviewMessages';

/** With more rows than this, the rejected ones start below the viewport. */
const VISIBLE_ROW_COUNT = 5;

type Props = {collection: ImportCollection; rejectionCount: number};

/** Says what the import lacks, so that nothing is left behind unnoticed. */
export function ReviewNotices({collection, rejectionCount}: Props) {
  const {scan, photos} = useStore();
  const [, importPhotos] = useBusyAction(photos.importPhotos);
  const missingCodes = describeMissingCodes(collection.batches);
  const notes = [
    describeCompleteExport(collection.batches),
    describeImageCounts(collection.imageCounts),
  ].filter(note => note !== null);
  const hasHiddenRejections = rejectionCount > 0 && collection.items.length > VISIBLE_ROW_COUNT;

  if (missingCodes === null && notes.length === 0 && !hasHiddenRejections) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {missingCodes !== null && (
        <Notice
          tone="warning"
          message={missingCodes}
          actions={[
            {title: 'Scan more', onPress: scan.openScanner},
            {title: 'Add photos', onPress: importPhotos},
          ]}
        />
      )}
      {notes.map(note => (
        <Notice key={note} message={note} />
      ))}
      {hasHiddenRejections && (
        <Notice
          tone="warning"
          message={`${rejectionCount} of ${collection.items.length} can’t be imported. The end of the list says which, and why.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({notices: {gap: 8, marginBottom: 14}});
