import type {Camera} from './camera';
import type {DeriveKey, GetRandomBytes} from './crypto';
import type {Files} from './files';
import type {Images} from './images';
import type {Keystore} from './keystore';
import type {AppState, Clipboard, Clock, Haptics, IncomingLinks, Platform} from './system';
import type {WatchLink} from './watchLink';

/** Everything the app uses of the device. */
export type Services = {
  platform: Platform;
  keystore: Keystore;
  /** `null` on Android, which has no watch app. */
  watchLink: WatchLink | null;
  clipboard: Clipboard;
  camera: Camera;
  images: Images;
  files: Files;
  deriveKey: DeriveKey;
  getRandomBytes: GetRandomBytes;
  clock: Clock;
  appState: AppState;
  incomingLinks: IncomingLinks;
  haptics: Haptics;
  /** Opens the app's page in the system settings. */
  openSystemSettings: () => void;
};
