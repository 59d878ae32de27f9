import type {Services} from '../services/services';
import {createCamera} from './android/camera';
import {createKeystore} from './android/keystore';
import {createSharedServices} from './createSharedServices';

export function createDeviceServices(): Services {
  return {
    ...createSharedServices(),
    platform: 'android',
    keystore: createKeystore(),
    camera: createCamera(),
    watchLink: null,
  };
}
