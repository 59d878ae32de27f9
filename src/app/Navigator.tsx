import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {AboutScreen} from '../screens/about/AboutScreen';
import {LicenseScreen} from '../screens/about/LicenseScreen';
import {LicensesScreen} from '../screens/about/LicensesScreen';
import {AccountFormScreen} from '../screens/accountForm/AccountFormScreen';
import {AccountListScreen} from '../screens/accountList/AccountListScreen';
import {AddAccountScreen} from '../screens/addAccount/AddAccountScreen';
import {BackupScreen} from '../screens/backup/BackupScreen';
import {EditAccountScreen} from '../screens/editAccount/EditAccountScreen';
import {FileImportScreen} from '../screens/fileImport/FileImportScreen';
import {ImportReviewScreen} from '../screens/importReview/ImportReviewScreen';
import {PhotosScreen} from '../screens/photos/PhotosScreen';
import type {RouteParams} from '../screens/routes';
import {ScanScreen} from '../screens/scan/ScanScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {WatchScreen} from '../screens/watch/WatchScreen';
import {useTheme} from '../ui/theme';
import {useDraftNavigation} from './useDraftNavigation';

const Stack = createNativeStackNavigator<RouteParams>();

/** With `getComponent` and Metro's inline requires, a screen's code loads when it first opens. */
export function Navigator() {
  const {colors, isDark} = useTheme();
  const containerProps = useDraftNavigation();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background: colors.background}};
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="AccountList" component={AccountListScreen} />
        <Stack.Screen name="AddAccount" getComponent={() => AddAccountScreen} />
        <Stack.Screen name="AccountForm" getComponent={() => AccountFormScreen} />
        <Stack.Screen name="EditAccount" getComponent={() => EditAccountScreen} />
        <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
        <Stack.Screen name="Photos" getComponent={() => PhotosScreen} />
        <Stack.Screen name="ImportReview" getComponent={() => ImportReviewScreen} />
        <Stack.Screen name="FileImport" getComponent={() => FileImportScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Watch" getComponent={() => WatchScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
        <Stack.Screen name="License" getComponent={() => LicenseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
