import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import {useStore, useStoreState} from '../../store/hooks';
import {AppIcon} from '../../ui/AppIcon';
import {Button} from '../../ui/Button';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {StatusView} from '../../ui/StatusView';
import {LOCK_ICON_SIZE} from './PrivacyCover';

export function LockScreen() {
  const {vault, services} = useStore();
  const isBusy = useStoreState(state => state.isVaultBusy);
  return (
    <Screen>
      <ScreenBody>
        <StatusView
          picture={<AppIcon size={LOCK_ICON_SIZE} />}
          title="Watch 2FA"
          message="Unlock to view codes"
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          title="Unlock"
          icon={services.platform === 'ios' ? ScanFace : Fingerprint}
          isBusy={isBusy}
          onPress={vault.unlock}
        />
      </ScreenFooter>
    </Screen>
  );
}
