import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore, useStoreState} from '../store/hooks';
import type {Toast} from '../store/state';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {SCREEN_MARGIN, useTheme} from '../ui/theme';
import {useEntranceStyle} from '../ui/useEntranceStyle';

/** Clears the bottom bar of every screen. */
const BOTTOM_OFFSET = 80;

const TONES = {
  success: {icon: CircleCheck, background: 'text', durationMs: 2000},
  warning: {icon: Timer, background: 'warning', durationMs: 3000},
  error: {icon: CircleAlert, background: 'danger', durationMs: 5000},
} as const;

function ToastView({toast}: {toast: Toast}) {
  const {hideToast} = useStore();
  const {colors} = useTheme();
  const entranceStyle = useEntranceStyle(12);
  const {icon, background, durationMs} = TONES[toast.tone];

  useEffect(() => {
    const announcement = [toast.message, toast.detail].filter(Boolean).join('. ');
    AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, hideToast]);

  return (
    <Animated.View style={[styles.toast, {backgroundColor: colors[background]}, entranceStyle]}>
      <Icon source={icon} color="background" size={18} />
      <View style={styles.texts}>
        <Text variant="captionStrong" color="background">
          {toast.message}
        </Text>
        {toast.detail !== undefined && (
          <Text variant="footnote" color="background">
            {toast.detail}
          </Text>
        )}
      </View>
    </Animated.View>
  );
}

export function ToastHost() {
  const toast = useStoreState(state => state.toast);
  const toastInset = useStoreState(state => state.toastInset);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, {bottom: insets.bottom + BOTTOM_OFFSET + toastInset}]}>
      {toast && <ToastView toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingLeft: 16,
    paddingRight: 20,
    paddingVertical: 12,
    borderRadius: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    boxShadow: '0 6px 20px #00000040',
  },
  texts: {flexShrink: 1},
});
