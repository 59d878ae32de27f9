import {useState, type ReactNode, type Ref, type ComponentRef} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {Text} from './Text';
import {CARD_PADDING, createStylesHook, MIN_TOUCH_SIZE, useTheme} from './theme';
import {getTextStyle} from './typography';
import {useAnnouncement} from './useAnnouncement';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  error?: string;
  /** A button beside the input. */
  accessory?: ReactNode;
  ref?: Ref<TextFieldHandle>;
};

/** A labelled input for a `Section`. It never corrects, suggests or autofills unless told to. */
export function TextField({label, error, accessory, ...inputProps}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const labelColor = isFocused ? 'accent' : 'secondaryText';
  useAnnouncement(error);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.inputArea}>
          <TextInput
            aria-label={label}
            accessibilityHint={error}
            allowFontScaling={false}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            importantForAutofill="no"
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
            {...inputProps}
          />
          <View aria-hidden style={styles.label}>
            <Text variant="footnote" color={error ? 'danger' : labelColor} numberOfLines={1}>
              {label}
            </Text>
          </View>
        </View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="footnote" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors, fontScale}) => {
  const inputText = getTextStyle('body', fontScale);
  const inputTop = 11 + getTextStyle('footnote', fontScale).lineHeight;
  return StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    inputArea: {flex: 1},
    // The input lies under its label, so that a tap anywhere in the row focuses it.
    label: {
      position: 'absolute',
      top: 10,
      left: CARD_PADDING,
      right: 0,
      pointerEvents: 'none',
    },
    input: {
      minHeight: Math.max(MIN_TOUCH_SIZE, inputTop + inputText.lineHeight + 11),
      paddingTop: inputTop,
      paddingBottom: 10,
      paddingHorizontal: CARD_PADDING,
      fontSize: inputText.fontSize,
      color: colors.text,
    },
    accessory: {paddingRight: 6},
    error: {paddingHorizontal: CARD_PADDING, paddingBottom: 10, marginTop: -4},
  });
});
