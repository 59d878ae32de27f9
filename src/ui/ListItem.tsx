import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Tone} from './colors';
import {Icon, IconTile, type IconSource} from './Icon';
import {Text} from './Text';
import {CARD_PADDING, createStylesHook, useTheme} from './theme';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  tone?: Tone;
  /** Without it the item is static text. */
  onPress?: () => unknown;
  hasChevron?: boolean;
};

export function ListItem({title, subtitle, icon, tone, onPress, hasChevron = true}: Props) {
  const styles = useStyles();
  const {isLargeText} = useTheme();
  const content = (
    <>
      {icon && !isLargeText && <IconTile source={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="name" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={[styles.item, styles.staticItem]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [styles.item, pressed && styles.pressed]}
    >
      {content}
      {hasChevron && <Icon source={ChevronRight} color="secondaryText" size={18} />}
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    item: {
      minHeight: 56,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 13,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
    },
    staticItem: {alignItems: 'flex-start'},
    pressed: {backgroundColor: colors.pressed},
    texts: {flex: 1, gap: 1},
  }),
);
