import {nativeModules} from '../../test/mockNativeModules';
import {createImages} from './images';

const {ImagePicker, QrDecoder, TemporaryFiles} = nativeModules;

const FIRST_ASSET = {uri: 'file:///tmp/1.png', fileSize: 100};
const SECOND_ASSET = {uri: 'file:///tmp/2.png', fileSize: 200};

function setPickerResponse(response) {
  ImagePicker.launchImageLibrary.mockImplementation((_options, callback) => callback(response));
}

test('asks for the original bytes and for nothing that needs a photo permission', async () => {
  setPickerResponse({didCancel: true});

  await createImages().pickImages(20);

  expect(ImagePicker.launchImageLibrary.mock.calls[0][0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 20,
    quality: 1,
    maxWidth: 0,
    maxHeight: 0,
    assetRepresentationMode: 'current',
    includeBase64: false,
    includeExtra: false,
  });
});

test('resolves with the URI of each copy', async () => {
  setPickerResponse({assets: [FIRST_ASSET, SECOND_ASSET]});

  expect(await createImages().pickImages(20)).toEqual(['file:///tmp/1.png', 'file:///tmp/2.png']);
});

test('resolves with no URI on cancel', async () => {
  setPickerResponse({didCancel: true});

  expect(await createImages().pickImages(20)).toEqual([]);
});

test.each([
  ['missing, as on iOS', {uri: 'file:///tmp/2.png'}],
  ['empty, as on Android', {uri: 'file:///tmp/2.png', fileSize: 0}],
])('reports null for a copy that is %s', async (_description, failedAsset) => {
  setPickerResponse({assets: [FIRST_ASSET, failedAsset]});

  expect(await createImages().pickImages(20)).toEqual(['file:///tmp/1.png', null]);
});

test('deletes the copies made so far and rejects when the picker fails', async () => {
  setPickerResponse({errorCode: 'others'});

  await expect(createImages().pickImages(20)).rejects.toThrow('errorCode "others"');
  expect(TemporaryFiles.deleteAllFiles).toHaveBeenCalledTimes(1);
});

test('deletes only the given copy while others remain to be decoded', async () => {
  const images = createImages();
  setPickerResponse({assets: [FIRST_ASSET, SECOND_ASSET]});
  await images.pickImages(20);

  await images.deleteImage('file:///tmp/1.png');

  expect(TemporaryFiles.deleteFile.mock.calls).toEqual([['file:///tmp/1.png']]);
  expect(TemporaryFiles.deleteAllFiles).not.toHaveBeenCalled();
});

test("deletes the picker's unreported copies with the last image", async () => {
  const images = createImages();
  setPickerResponse({assets: [FIRST_ASSET, SECOND_ASSET]});
  await images.pickImages(20);

  await images.deleteImage('file:///tmp/1.png');
  await images.deleteImage('file:///tmp/2.png');

  expect(TemporaryFiles.deleteAllFiles).toHaveBeenCalledTimes(1);
});

test('decodes an image with the native decoder', async () => {
  QrDecoder.decodeImage.mockImplementation(async uri => [`code in ${uri}`]);

  expect(await createImages().decodeImage('file:///tmp/1.png')).toEqual([
    'code in file:///tmp/1.png',
  ]);
});
