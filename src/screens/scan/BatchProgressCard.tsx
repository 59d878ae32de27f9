import {StyleSheet, View} from 'react-native';
import {getMissingCodeNumbers, type BatchProgress} from '../../import/review/batchProgress';
import {ProgressBar} from '../../ui/ProgressBar';
import {Section} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {CARD_PADDING} from '../../ui/theme';
import {useAnnouncement} from '../../ui/useAnnouncement';

export function BatchProgressCard({batch}: {batch: BatchProgress}) {
  const scannedCount = batch.scannedIndexes.length;
  const title = `${scannedCount} of ${batch.size} scanned`;
  const [nextCodeNumber] = getMissingCodeNumbers(batch);
  useAnnouncement(title);
  return (
    <Section>
      <View style={styles.card}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="secondaryText">
          Show code {nextCodeNumber} in Google Authenticator.
        </Text>
        <ProgressBar label="Codes scanned" completedCount={scannedCount} totalCount={batch.size} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({card: {padding: CARD_PADDING, gap: 2}});
