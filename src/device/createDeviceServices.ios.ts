import type {Services} from '../services/services';
import {createSharedServices} from './createSharedServices';
import {getCameraPermission, requestCameraPermission} from './ios/cameraPermission';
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
