import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {LockScreen} from '../screens/lock/LockScreen';
import {PrivacyCover} from '../screens/lock/PrivacyCover';
import {VaultProblemScreen} from '../screens/lock/VaultProblemScreen';
import type {Services} from '../services/services';
import {getStore} from '../store/store';
import {StoreContext, useStoreState} from '../store/hooks';
import {ThemeProvider, useTheme} from '../ui/theme';
import {UnlockedApp} from './UnlockedApp';

function VaultGate() {
  const vaultStatus = useStoreState(state => state.vaultStatus);
  if (vaultStatus === 'open') return <UnlockedApp />;
  if (vaultStatus === 'locked') return <LockScreen />;
  return <VaultProblemScreen problem={vaultStatus} />;
}

function AppWindow() {
  const {colors, isDark} = useTheme();
  const isAppActive = useStoreState(state => state.isAppActive);
  return (
    <GestureHandlerRootView style={[styles.fill, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {/* Never flattened: a change of aria-hidden would otherwise reparent the native stack. */}
      <View collapsable={false} aria-hidden={!isAppActive} style={styles.fill}>
        <VaultGate />
      </View>
      {!isAppActive && <PrivacyCover />}
    </GestureHandlerRootView>
  );
}

export function App({services}: {services: Services}) {
  const store = getStore(services);
  return (
    <StoreContext value={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <AppWindow />
        </ThemeProvider>
      </SafeAreaProvider>
    </StoreContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
