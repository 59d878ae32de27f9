import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from './Text';
import {CARD_PADDING, createStylesHook, MIN_TOUCH_SIZE, PRESSED_OPACITY} from './theme';

type Props<Option> = {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
  formatOption?: (option: Option) => string;
};

/** A labelled choice among a few options, for a `Section`. */
export function SegmentedField<Option extends string | number>(props: Props<Option>) {
  const {label, options, value, onChange, formatOption = String} = props;
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="callout">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        <View style={styles.track} />
        {options.map(option => (
          <Pressable
            key={option}
            role="radio"
            aria-label={`${label} ${formatOption(option)}`}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={({pressed}) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, option === value && styles.selectedSegment]}>
              <Text
                variant="badge"
                align="center"
                color={option === value ? 'text' : 'secondaryText'}
              >
                {formatOption(option)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    field: {
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 5,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    options: {flexDirection: 'row', paddingHorizontal: 2},
    // The track is drawn shorter than the touch targets on it.
    track: {
      position: 'absolute',
      top: 5,
      bottom: 5,
      left: 0,
      right: 0,
      borderRadius: 11,
      backgroundColor: colors.field,
    },
    target: {height: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: 7},
    pressed: {opacity: PRESSED_OPACITY},
    segment: {flex: 1, paddingHorizontal: 8, borderRadius: 9, justifyContent: 'center'},
    selectedSegment: {backgroundColor: colors.raised},
  }),
);
