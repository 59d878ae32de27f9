import {PermissionsAndroid} from 'react-native';
import {createCamera} from './camera';

function setSystemPermission({isGranted = false, requestResult = 'denied'}) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(requestResult);
}

test.each([
  [true, 'granted'],
  [false, 'undetermined'],
])('before a request, a system check of %s is %s', async (isGranted, expected) => {
  setSystemPermission({isGranted});

  expect(await createCamera().getPermission()).toBe(expected);
  expect(PermissionsAndroid.check).toHaveBeenLastCalledWith('android.permission.CAMERA');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'denied'],
])('the request result %s is %s', async (requestResult, expected) => {
  setSystemPermission({requestResult});

  expect(await createCamera().requestPermission()).toBe(expected);
  expect(PermissionsAndroid.request).toHaveBeenLastCalledWith('android.permission.CAMERA');
});

test('a refusal is remembered, so that the scan screen does not request again', async () => {
  const camera = createCamera();
  setSystemPermission({requestResult: 'denied'});

  await camera.requestPermission();

  expect(await camera.getPermission()).toBe('denied');
});

test('a grant in the system settings overrides a refusal', async () => {
  const camera = createCamera();
  setSystemPermission({requestResult: 'never_ask_again'});
  await camera.requestPermission();

  setSystemPermission({isGranted: true});

  expect(await camera.getPermission()).toBe('granted');
});
