import type {Services} from '../services/services';
import {getCameraPermission, requestCameraPermission} from './cameraPermission';
import {createSharedServices} from './createSharedServices';
import {keystore} from './ios/keystore';
import {hidePrivacyCoverWhenActive} from './ios/privacyCover';
import {ScannerView} from './ios/ScannerView';
import {createWatchLink} from './ios/watchLink';

export function createDeviceServices(): Services {
  const sharedServices = createSharedServices();
  hidePrivacyCoverWhenActive(sharedServices.appState);
  return {
    ...sharedServices,
    platform: 'ios',
    keystore,
    camera: {
      getPermission: getCameraPermission,
      requestPermission: requestCameraPermission,
      ScannerView,
    },
    watchLink: createWatchLink(),
  };
}
