import {VisionCamera} from 'react-native-vision-camera';
import type {CameraPermission} from '../../services/camera';

const PERMISSION_BY_STATUS = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const;

export function getCameraPermission(): Promise<CameraPermission> {
  return Promise.resolve(PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus]);
}

export async function requestCameraPermission(): Promise<CameraPermission> {
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}
