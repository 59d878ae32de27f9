import {PermissionsAndroid} from 'react-native';
import type {Camera} from '../../services/camera';
import {ScannerView} from './ScannerView';

export function createCamera(): Camera {
  // Android reports only whether the permission is granted. Each request, even one that the system
  // refuses without a dialog, pauses the activity and locks the app, so it must not be repeated.
  let wasRefused = false;

  return {
    async getPermission() {
      if (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.CAMERA)) {
        return 'granted';
      }
      return wasRefused ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
      wasRefused = result !== PermissionsAndroid.RESULTS.GRANTED;
      return wasRefused ? 'denied' : 'granted';
    },

    ScannerView,
  };
}
