import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {Platform} from '../../services/system';
import type {VaultStatus} from '../../store/state';
import type {Status} from '../../ui/StatusView';

export type VaultProblem = Exclude<VaultStatus, 'open' | 'locked'>;

export function describeVaultProblem(problem: VaultProblem, platform: Platform): Status {
  const isIos = platform === 'ios';
  switch (problem) {
    case 'no_passcode':
      return {
        icon: LockKeyhole,
        title: 'Set a device passcode to use the app.',
        message: `Your passcode is what protects your accounts. Set one in ${isIos ? 'Settings, under Face ID & Passcode' : 'Settings, under Security and Screen lock'}, then come back.`,
      };
    case 'secrets_unavailable':
      return {
        icon: ShieldAlert,
        tone: 'danger',
        title: 'Secrets unavailable — passcode was removed',
        message: `The phone destroyed the key to your accounts when its passcode was removed.${isIos ? ' Your watch may still show codes: use them to sign in and set the accounts up again.' : ''}`,
      };
    case 'read_error':
      return {
        icon: CircleAlert,
        tone: 'warning',
        title: 'Couldn’t read your accounts',
        message:
          'The phone’s secure storage didn’t answer. Nothing was changed. If trying again doesn’t help, restart the phone.',
      };
    case 'damaged':
      return {
        icon: FileX,
        tone: 'danger',
        title: 'Your accounts can’t be opened',
        message: `The copy stored on this phone is damaged.${isIos ? ' Your watch may still show codes.' : ''}`,
      };
    case 'update_needed':
      return {
        icon: CircleArrowUp,
        title: 'Update the app',
        message:
          'Your accounts were saved by a newer version of Watch 2FA. They are safe, and will open once you update.',
      };
  }
}
