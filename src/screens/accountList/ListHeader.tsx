import Settings from 'lucide-react-native/icons/settings';
import Watch from 'lucide-react-native/icons/watch';
import {Pressable, StyleSheet, View} from 'react-native';
import {useStoreState} from '../../store/hooks';
import {TONES} from '../../ui/colors';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {Text} from '../../ui/Text';
import {MIN_TOUCH_SIZE, PRESSED_OPACITY, SCREEN_MARGIN, useTheme} from '../../ui/theme';
import {summarizeWatchStatus} from '../watch/summarizeWatchStatus';

export function ListHeader(props: {onOpenWatch: () => void; onOpenSettings: () => void}) {
  const {colors} = useTheme();
  const {label, tone} = summarizeWatchStatus(useStoreState(state => state.watchStatus));
  const {foreground, background} = TONES[tone];
  return (
    <View style={styles.header}>
      <Text role="heading" variant="largeTitle" style={styles.title}>
        Codes
      </Text>
      <View style={styles.buttons}>
        <Pressable
          role="button"
          onPress={props.onOpenWatch}
          style={({pressed}) => [styles.watchTarget, pressed && styles.pressed]}
        >
          <View style={[styles.watchBadge, {backgroundColor: colors[background]}]}>
            <Icon source={Watch} color={foreground} size={15} />
            <Text variant="badge" color={foreground}>
              {label}
            </Text>
          </View>
        </Pressable>
        <IconButton
          variant="compact"
          icon={Settings}
          label="Settings"
          onPress={props.onOpenSettings}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SCREEN_MARGIN + 4,
    paddingRight: SCREEN_MARGIN - 4,
    paddingTop: 4,
    paddingBottom: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {letterSpacing: -0.8},
  buttons: {flexDirection: 'row', gap: 2},
  watchTarget: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  watchBadge: {
    height: 36,
    paddingLeft: 10,
    paddingRight: 12,
    borderRadius: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  pressed: {opacity: PRESSED_OPACITY},
});
