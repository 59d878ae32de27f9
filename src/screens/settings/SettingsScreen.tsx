import FileDown from 'lucide-react-native/icons/file-down';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';
import {useStore, useStoreState} from '../../store/hooks';
import {ListItem} from '../../ui/ListItem';
import {Screen, ScreenBody} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {useBusyAction} from '../../ui/useBusyAction';
import type {ScreenProps} from '../routes';
import {BackHeader} from '../shared/BackHeader';
import {summarizeWatchStatus} from '../watch/summarizeWatchStatus';
import {describeBackupState} from './describeBackupState';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {backup, files} = useStore();
  const accounts = useStoreState(state => state.accounts);
  const backupState = useStoreState(state => state.backupState);
  const watchStatus = useStoreState(state => state.watchStatus);
  const [, openBackup] = useBusyAction(backup.openBackup);
  const [, importFile] = useBusyAction(files.importFile);

  return (
    <Screen>
      <BackHeader title="Settings" />
      <ScreenBody>
        <Section
          title="Backup"
          footnote="Your phone’s own backup doesn’t include your accounts, and removing its passcode erases them. A backup file brings them back."
        >
          {accounts.length > 0 ? (
            <ListItem
              icon={ShieldCheck}
              title="Save a backup"
              subtitle={backupState ? describeBackupState(accounts, backupState) : undefined}
              onPress={openBackup}
            />
          ) : (
            <ListItem
              icon={ShieldCheck}
              tone="neutral"
              title="Save a backup"
              subtitle="Add an account first"
            />
          )}
          <ListItem
            icon={FileDown}
            title="Restore a backup"
            subtitle="Or import another app’s export"
            onPress={importFile}
          />
        </Section>
        <Section>
          <ListItem
            icon={Watch}
            title="Watch"
            subtitle={summarizeWatchStatus(watchStatus).label}
            onPress={() => navigation.navigate('Watch')}
          />
          <ListItem
            icon={Info}
            title="About"
            subtitle="Privacy, clock and licences"
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
