import {useEffect, type ReactNode} from 'react';
import {Keyboard, Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, SCREEN_MARGIN} from './theme';
import {useEntranceStyle} from './useEntranceStyle';

/** A modal panel at the bottom of the window, shown while it is mounted. */
export function Sheet({onClose, children}: {onClose: () => void; children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrimStyle = useEntranceStyle(0);
  const panelStyle = useEntranceStyle(60);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <View style={[styles.container, {paddingTop: insets.top + SCREEN_MARGIN}]}>
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + 10}]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({colors, isDark}) =>
  StyleSheet.create({
    scrim: {flex: 1, backgroundColor: colors.scrim},
    container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: 28,
      borderTopRightRadius: 28,
      borderTopWidth: isDark ? 1 : 0,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    content: {padding: SCREEN_MARGIN, paddingTop: 20, gap: 10},
  }),
);
