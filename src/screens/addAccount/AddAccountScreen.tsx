import FileDown from 'lucide-react-native/icons/file-down';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import {MAX_ACCOUNT_COUNT} from '../../accounts/account';
import {MAX_IMAGE_COUNT} from '../../import/limits';
import {useStore, useStoreState} from '../../store/hooks';
import {ListItem} from '../../ui/ListItem';
import {Notice} from '../../ui/Notice';
import {Screen, ScreenBody} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {useBusyAction} from '../../ui/useBusyAction';
import {BackHeader} from '../shared/BackHeader';
import {ACCOUNT_LIMIT_MESSAGE} from '../shared/messages';

export function AddAccountScreen() {
  const {scan, photos, forms, files} = useStore();
  const isFull = useStoreState(state => state.accounts.length >= MAX_ACCOUNT_COUNT);
  const [, importPhotos] = useBusyAction(photos.importPhotos);
  const [, importFile] = useBusyAction(files.importFile);
  return (
    <Screen>
      <BackHeader title="Add account" backTitle="Cancel" />
      <ScreenBody>
        {isFull && <Notice tone="warning" message={ACCOUNT_LIMIT_MESSAGE} />}
        <Section>
          <ListItem
            icon={ScanQrCode}
            title="Scan QR"
            subtitle="A site’s code or a Google export"
            onPress={scan.openScanner}
          />
          <ListItem
            icon={Images}
            title="Import from photos"
            subtitle={`Up to ${MAX_IMAGE_COUNT} screenshots at once`}
            onPress={importPhotos}
          />
          <ListItem
            icon={Keyboard}
            title="Enter manually"
            subtitle="Type or paste a setup key"
            onPress={forms.openManualEntry}
          />
        </Section>
        <Section
          title="Moving from another app?"
          footnote="Google Authenticator has no file. In its menu, choose Transfer accounts, then Export, and scan the codes it shows or import screenshots of them."
        >
          <ListItem
            icon={FileDown}
            title="Import a file"
            subtitle="A backup or another app’s export"
            onPress={importFile}
          />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
