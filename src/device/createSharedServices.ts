import {Linking} from 'react-native';
import type {Services} from '../services/services';
import {appState} from './appState';
import {clipboard} from './clipboard';
import {deriveKey} from './deriveKey';
import {files} from './files';
import {haptics} from './haptics';
import {createImages} from './images';
import {incomingLinks} from './incomingLinks';
import {getRandomBytes} from './randomBytes';

type SharedServices = Omit<Services, 'platform' | 'keystore' | 'camera' | 'watchLink'>;

/** The services that are the same on iOS and Android. */
export function createSharedServices(): SharedServices {
  return {
    clipboard,
    images: createImages(),
    files,
    deriveKey,
    getRandomBytes,
    clock: {getTimeMs: () => Date.now()},
    appState,
    incomingLinks,
    haptics,
    openSystemSettings: () => void Linking.openSettings(),
  };
}
