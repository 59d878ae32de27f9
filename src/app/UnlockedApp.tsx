import {useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../store/hooks';
import {Navigator} from './Navigator';
import {ToastHost} from './ToastHost';

/** Mounted only while the vault is open, so that a lock releases every rendered code. */
export function UnlockedApp() {
  const {vault, backup} = useStore();
  const insets = useSafeAreaInsets();

  // Neither may delay the first codes, so both start after the first render.
  useEffect(() => {
    vault.startWatchSync();
    void backup.loadBackupState();
  }, [vault, backup]);

  return (
    // The keyboard covers the bottom inset, for which each screen has already padded.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={styles.fill}>
        <Navigator />
        <ToastHost />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
