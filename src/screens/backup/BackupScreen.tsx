import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {BackupDraft} from '../../store/draft';
import {useStore} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {StatusView} from '../../ui/StatusView';
import {BackHeader} from '../shared/BackHeader';
import {BusyView} from '../shared/BusyView';
import {createDraftScreen} from '../shared/createDraftScreen';
import {DiscardGuard} from '../shared/DiscardGuard';
import {BackupForm} from './BackupForm';

function BackupStep({draft}: {draft: BackupDraft}) {
  const {backup, discardDraft} = useStore();
  switch (draft.step) {
    case 'editing':
    case 'failed':
      return <BackupForm draft={draft} />;
    case 'encrypting':
      return (
        <BusyView
          title="Encrypting your backup"
          message="It is then opened once, to be sure that it restores."
          onCancel={() => backup.editBackup({})}
        />
      );
    case 'saving':
      return <BusyView title="Choose where to save it" message="The backup is ready." />;
    case 'saved':
      return (
        <>
          <ScreenBody>
            <StatusView
              icon={ShieldCheck}
              title="Backup saved"
              message="Keep a copy away from this phone. To restore it, choose Import a file and enter its password."
            />
          </ScreenBody>
          <ScreenFooter>
            <Button title="Done" onPress={discardDraft} />
          </ScreenFooter>
        </>
      );
  }
}

export const BackupScreen = createDraftScreen('backup', ({draft}) => (
  <Screen>
    <BackHeader title="Save a backup" />
    <BackupStep draft={draft} />
    {draft.password !== '' && (
      <DiscardGuard
        title="Leave without a backup?"
        message="No file has been saved yet."
        cancelTitle="Keep going"
      />
    )}
  </Screen>
));
