import {VisionCamera} from 'react-native-vision-camera';
import {getCameraPermission, requestCameraPermission} from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
}));

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the status %s is the permission %s', async (status, expectedPermission) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await getCameraPermission()).toBe(expectedPermission);
});

test('an accepted request is granted', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true);

  expect(await requestCameraPermission()).toBe('granted');
});

test('a refused request is denied', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await requestCameraPermission()).toBe('denied');
});
