import type {AppState, AppStatus, Platform} from '../../src/services/system';
import {createEmitter} from './createEmitter';

export type SystemDialog = 'biometric_prompt' | 'credential_screen' | 'permission' | 'picker';

/** What each platform reports while a system dialog is in front of the app. */
const DIALOG_STATUSES: Record<Platform, Record<SystemDialog, AppStatus>> = {
  ios: {
    biometric_prompt: 'inactive',
    credential_screen: 'inactive',
    permission: 'inactive',
    picker: 'active',
  },
  android: {
    biometric_prompt: 'active',
    credential_screen: 'background',
    permission: 'background',
    picker: 'background',
  },
};

export type FakeAppState = AppState & {
  setStatus: (status: AppStatus) => void;
  /** Sends the app to the background, through `inactive` on iOS. */
  leaveApp: () => void;
  /** Reports the dialog's status until `waitForUser` settles. The result precedes `active`. */
  showDialog: <Result>(dialog: SystemDialog, waitForUser: () => Promise<Result>) => Promise<Result>;
};

export function createFakeAppState(platform: Platform): FakeAppState {
  const changes = createEmitter<AppStatus>();
  let status: AppStatus = 'active';
  let departureCount = 0;

  function setStatus(newStatus: AppStatus): void {
    if (newStatus !== status) {
      status = newStatus;
      changes.emit(status);
    }
  }

  return {
    getStatus: () => status,
    subscribe: changes.subscribe,
    setStatus,
    leaveApp() {
      departureCount += 1;
      if (platform === 'ios') setStatus('inactive');
      setStatus('background');
    },
    async showDialog(dialog, waitForUser) {
      const departureCountAtStart = departureCount;
      const dialogStatus = DIALOG_STATUSES[platform][dialog];
      setStatus(dialogStatus);
      try {
        return await waitForUser();
      } finally {
        setTimeout(() => {
          if (departureCount === departureCountAtStart && status === dialogStatus) {
            setStatus('active');
          }
        }, 0);
      }
    },
  };
}
