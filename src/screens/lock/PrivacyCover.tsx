import {StyleSheet, View} from 'react-native';
import {AppIcon} from '../../ui/AppIcon';
import {createStylesHook} from '../../ui/theme';

export const LOCK_ICON_SIZE = 104;

/** Hides the app while it is not active. Natively the same is done earlier, for the app switcher. */
export function PrivacyCover() {
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, useStyles().cover]}>
      <AppIcon size={LOCK_ICON_SIZE} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    // The padding puts the icon where the lock screen and the native cover have it.
    cover: {
      paddingBottom: 140,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  }),
);
