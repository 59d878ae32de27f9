import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import type {ColorName} from './colors';
import {Icon, type IconSource} from './Icon';
import {Text} from './Text';
import {BUTTON_HEIGHT, PRESSED_OPACITY, useTheme} from './theme';

const VARIANTS = {
  primary: {foreground: 'onAccent', background: 'accent'},
  secondary: {foreground: 'text', background: 'field'},
  destructive: {foreground: 'danger', background: 'dangerBackground'},
  plain: {foreground: 'accent', background: null},
  plainDestructive: {foreground: 'danger', background: null},
} satisfies Record<string, {foreground: ColorName; background: ColorName | null}>;

const DISABLED = {foreground: 'secondaryText', background: 'field'} as const;

type Props = {
  title: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function Button({title, onPress, variant = 'primary', icon, isBusy, isDisabled}: Props) {
  const {colors, isLargeText} = useTheme();
  const {foreground, background} = isDisabled ? DISABLED : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy === true || isDisabled === true}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        background !== null && {backgroundColor: colors[background]},
        pressed && styles.pressed,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !isLargeText && icon && <Icon source={icon} color={foreground} />}
      <Text variant="headline" color={foreground} align="center" style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  title: {flexShrink: 1},
  pressed: {opacity: PRESSED_OPACITY},
});
