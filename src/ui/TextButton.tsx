import {Pressable, StyleSheet} from 'react-native';
import {Text} from './Text';
import {MIN_TOUCH_SIZE, PRESSED_OPACITY} from './theme';
import type {TextVariant} from './typography';

export type Action = {title: string; onPress: () => unknown};

/** A button that is only as wide as its title, for bars and notices. */
export function TextButton({title, onPress, variant}: Action & {variant: TextVariant}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}
    >
      <Text variant={variant} color="accent">
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pressed: {opacity: PRESSED_OPACITY},
});
