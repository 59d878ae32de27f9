import {StyleSheet} from 'react-native';
import {Section} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {CARD_PADDING} from '../../ui/theme';

export function LicenseText({title, text}: {title: string; text: string}) {
  return (
    <Section title={title}>
      <Text selectable variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({text: {padding: CARD_PADDING}});
