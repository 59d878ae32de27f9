import {nativeModules} from '../../test/mockNativeModules';
import {createSharedServices} from './createSharedServices';

jest.mock('react-native-quick-crypto', () => ({getRandomValues: bytes => bytes.fill(7)}));

test('the clipboard passes the code and its expiry in milliseconds to the native module', async () => {
  await createSharedServices().clipboard.copyText('492039', 1_800_000_030_000);

  expect(nativeModules.ExpiringClipboard.copyText).toHaveBeenCalledWith(
    '492039',
    1_800_000_030_000,
  );
});

test('haptics pass their kind to the native module', () => {
  createSharedServices().haptics.play('warning');

  expect(nativeModules.Haptics.play).toHaveBeenCalledWith('warning');
});

test('getRandomBytes returns byteCount bytes from the native generator', () => {
  expect(createSharedServices().getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});
