import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, TextInput, View} from 'react-native';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {createStylesHook, SCREEN_MARGIN, useTheme} from '../../ui/theme';
import {getTextStyle} from '../../ui/typography';

const BAR_HEIGHT = 50;

type Props = {query: string; onChangeQuery: (query: string) => void; onAdd: () => void};

export function SearchBar({query, onChangeQuery, onAdd}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextInput
          aria-label="Search"
          placeholder="Search"
          value={query}
          onChangeText={onChangeQuery}
          allowFontScaling={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          style={styles.input}
        />
        <View style={styles.icon}>
          <Icon source={Search} color="secondaryText" size={18} />
        </View>
        {query !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label="Clear search"
            onPress={() => onChangeQuery('')}
          />
        )}
      </View>
      <IconButton variant="primary" icon={Plus} label="Add account" onPress={onAdd} />
    </View>
  );
}

const useStyles = createStylesHook(({colors, fontScale}) =>
  StyleSheet.create({
    bar: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10, flexDirection: 'row', gap: 10},
    field: {
      flex: 1,
      paddingRight: 4,
      borderRadius: BAR_HEIGHT / 2,
      backgroundColor: colors.field,
      flexDirection: 'row',
      alignItems: 'center',
    },
    icon: {position: 'absolute', left: 18, pointerEvents: 'none'},
    input: {
      flex: 1,
      minWidth: 0,
      height: BAR_HEIGHT,
      paddingLeft: 44,
      paddingVertical: 0,
      fontSize: getTextStyle('barButton', fontScale).fontSize,
      color: colors.text,
    },
  }),
);
