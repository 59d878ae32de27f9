import {Pressable, StyleSheet, View} from 'react-native';
import type {ColorName} from './colors';
import {Icon, type IconSource} from './Icon';
import {MIN_TOUCH_SIZE, PRESSED_OPACITY, useTheme} from './theme';

const VARIANTS = {
  primary: {diameter: 50, iconSize: 26, foreground: 'onAccent', background: 'accent'},
  secondary: {diameter: 50, iconSize: 22, foreground: 'text', background: 'field'},
  compact: {diameter: 36, iconSize: 20, foreground: 'secondaryText', background: 'field'},
  plain: {diameter: 36, iconSize: 18, foreground: 'secondaryText', background: null},
} satisfies Record<
  string,
  {diameter: number; iconSize: number; foreground: ColorName; background: ColorName | null}
>;

type Props = {
  icon: IconSource;
  label: string;
  variant: keyof typeof VARIANTS;
  onPress: () => unknown;
};

export function IconButton({icon, label, variant, onPress}: Props) {
  const {colors} = useTheme();
  const {diameter, iconSize, foreground, background} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [styles.centered, styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.centered,
          {width: diameter, height: diameter, borderRadius: diameter / 2},
          background !== null && {backgroundColor: colors[background]},
        ]}
      >
        <Icon source={icon} color={foreground} size={iconSize} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: PRESSED_OPACITY},
});
