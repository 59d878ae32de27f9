import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useEffect, useMemo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {countUnsavedAccounts, isReminderDue} from '../../backup/backupState';
import {useStore, useStoreState} from '../../store/hooks';
import {formatCount} from '../../ui/formatCount';
import {Icon, type IconSource} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {Text} from '../../ui/Text';
import type {Action} from '../../ui/TextButton';
import {MIN_TOUCH_SIZE, PRESSED_OPACITY, SCREEN_MARGIN, useTheme} from '../../ui/theme';
import {useBusyAction} from '../../ui/useBusyAction';

const PLAINTEXT_MESSAGES = {
  images: 'Your screenshots still hold these secrets. Delete them from your photos.',
  file: 'The file you imported isn’t encrypted and still holds these secrets. Delete it.',
};

type ReminderProps = {icon: IconSource; message: string; action?: Action; onDismiss: () => unknown};

function Reminder({icon, message, action, onDismiss}: ReminderProps) {
  const {isLargeText} = useTheme();
  const {setToastInset} = useStore();
  useEffect(() => () => setToastInset(0), [setToastInset]);
  return (
    <View
      style={styles.reminder}
      onLayout={event => setToastInset(event.nativeEvent.layout.height)}
    >
      {!isLargeText && <Icon source={icon} color="warning" size={18} />}
      <Pressable
        role={action && 'button'}
        onPress={action && (() => action.onPress())}
        style={({pressed}) => [styles.target, pressed && action && styles.pressed]}
      >
        <Text variant="barNote" color="secondaryText">
          {message}
          {action && (
            <Text variant="barNote" color="accent" style={styles.actionTitle}>
              {` ${action.title}`}
            </Text>
          )}
        </Text>
      </Pressable>
      <IconButton variant="plain" icon={X} label="Dismiss reminder" onPress={onDismiss} />
    </View>
  );
}

/** One reminder at a time. It is below the list, so that its late appearance moves no row. */
export function ListReminder() {
  const {list, backup} = useStore();
  const accounts = useStoreState(state => state.accounts);
  const backupState = useStoreState(state => state.backupState);
  const plaintextSource = useStoreState(state => state.plaintextSource);
  const [, openBackup] = useBusyAction(backup.openBackup);
  const unsavedCount = useMemo(
    () =>
      backupState && isReminderDue(accounts, backupState)
        ? countUnsavedAccounts(accounts, backupState)
        : 0,
    [accounts, backupState],
  );

  if (plaintextSource !== null) {
    return (
      <Reminder
        icon={TriangleAlert}
        message={PLAINTEXT_MESSAGES[plaintextSource]}
        onDismiss={list.dismissPlaintextReminder}
      />
    );
  }
  return (
    unsavedCount > 0 && (
      <Reminder
        icon={ShieldAlert}
        message={`${formatCount(unsavedCount, 'account')} ${unsavedCount === 1 ? 'is' : 'are'} in no backup, not even your phone’s own.`}
        action={{title: 'Save\u00a0a\u00a0backup', onPress: openBackup}}
        onDismiss={backup.dismissBackupReminder}
      />
    )
  );
}

const styles = StyleSheet.create({
  reminder: {
    paddingLeft: SCREEN_MARGIN + 6,
    paddingRight: SCREEN_MARGIN + 3,
    paddingTop: 6,
    marginBottom: -4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  target: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pressed: {opacity: PRESSED_OPACITY},
  actionTitle: {fontWeight: '600'},
});
