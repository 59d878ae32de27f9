import {getEvaluatedPaths, hasPackage} from './evaluatedModules';

const DEFERRED_PACKAGES = [
  '@react-native-documents/picker',
  'react-native-image-picker',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-vision-camera',
];

/** Runs what index.js runs before it renders the app. */
function createServices(platform) {
  jest.resetModules();
  const {TurboModuleRegistry} = jest.requireActual('react-native');
  const nativeModule = new Proxy({}, {get: () => jest.fn()});
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
  jest.requireActual('../../src/device/setUpRuntime');
  const servicesModule = jest.requireActual(`../../src/device/createDeviceServices.${platform}`);
  return servicesModule.createDeviceServices();
}

describe.each(['ios', 'android'])('the device services of %s', platform => {
  test('evaluate no camera, picker or native crypto library when created', () => {
    createServices(platform);

    const paths = getEvaluatedPaths();
    expect(DEFERRED_PACKAGES.filter(name => hasPackage(paths, name))).toEqual([]);
  });

  test('evaluate the image picker on its first use', async () => {
    const services = createServices(platform);

    // The call fails without the library's native module.
    await services.images.pickImages(1).catch(() => undefined);

    expect(hasPackage(getEvaluatedPaths(), 'react-native-image-picker')).toBe(true);
  });
});
