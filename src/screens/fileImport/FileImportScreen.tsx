import FileX from 'lucide-react-native/icons/file-x';
import type {FileDraft} from '../../store/draft';
import {useStore} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {StatusView} from '../../ui/StatusView';
import {useBusyAction} from '../../ui/useBusyAction';
import {BackHeader} from '../shared/BackHeader';
import {BusyView} from '../shared/BusyView';
import {createDraftScreen} from '../shared/createDraftScreen';
import {describeFileError} from './fileMessages';
import {FilePasswordForm} from './FilePasswordForm';

function FileImportStep({draft}: {draft: FileDraft}) {
  const {files} = useStore();
  const [, importFile] = useBusyAction(files.importFile);
  switch (draft.step) {
    case 'reading':
      return <BusyView title="Reading the file" message="It never leaves this phone." />;
    case 'password':
      return <FilePasswordForm draft={draft} />;
    case 'decrypting':
      return (
        <BusyView
          title="Unlocking the file"
          message="Strong encryption can take several seconds."
          onCancel={() => files.setFilePassword(draft.file, draft.password)}
        />
      );
    case 'failed':
      return (
        <>
          <ScreenBody>
            <StatusView icon={FileX} tone="warning" {...describeFileError(draft.error)} />
          </ScreenBody>
          <ScreenFooter>
            <Button title="Choose another file" onPress={importFile} />
          </ScreenFooter>
        </>
      );
  }
}

export const FileImportScreen = createDraftScreen('file', ({draft}) => (
  <Screen>
    <BackHeader title="Import a file" />
    <FileImportStep draft={draft} />
  </Screen>
));
