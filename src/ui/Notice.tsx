import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {TONES} from './colors';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextButton, type Action} from './TextButton';
import {useTheme} from './theme';
import {useAnnouncement} from './useAnnouncement';

const ICONS = {neutral: Info, warning: TriangleAlert, danger: CircleAlert};

type Props = {message: string; tone?: keyof typeof ICONS; actions?: readonly Action[]};

export function Notice({message, tone = 'neutral', actions = []}: Props) {
  const {colors, isLargeText} = useTheme();
  const {foreground, background} = TONES[tone];
  useAnnouncement(tone === 'neutral' ? null : message);
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      {!isLargeText && <Icon source={ICONS[tone]} color={foreground} size={18} />}
      <View style={styles.content}>
        <Text variant="caption">{message}</Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <TextButton key={action.title} variant="captionStrong" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: 10, padding: 14, borderRadius: 16},
  content: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, marginBottom: -12},
});
