import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import reactNativeConfig from '../../react-native.config';

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/org/watch2fa/app`;
const SPEC_DIRECTORY = 'src/device/specs';

/** Each element is an array of objects, whose attributes have no namespace prefix. */
function readXml(path) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readFileSync(path, 'utf8'), true);
}

function readManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest[0];
}

/** Reads Kotlin or Groovy without its line comments, so that disabled code does not count. */
function readCode(path) {
  return readFileSync(path, 'utf8').replace(/^\s*\/\/.*$/gm, '');
}

function getPermissions(sourceSet, mergeRule) {
  const permissions = readManifest(sourceSet)['uses-permission'];
  return permissions
    .filter(({node = 'merge'}) => node === mergeRule)
    .map(({name}) => name.replace('android.permission.', ''));
}

describe('permissions', () => {
  test.each([
    ['main', ['CAMERA', 'USE_BIOMETRIC']],
    ['debug', ['INTERNET']],
    ['release', []],
  ])('the %s manifest requests exactly %j', (sourceSet, expected) => {
    expect(getPermissions(sourceSet, 'merge')).toEqual(expected);
  });

  test('the release manifest removes network permissions that a library declares', () => {
    expect(getPermissions('release', 'remove')).toEqual(['INTERNET', 'ACCESS_NETWORK_STATE']);
  });
});

describe('application', () => {
  const [application] = readManifest('main').application;

  test('backup is off', () => {
    expect(application.allowBackup).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', section => {
    const rulesPath = application.dataExtractionRules.replace('@', `${MAIN_DIRECTORY}/res/`);
    const [rules] = readXml(`${rulesPath}.xml`)['data-extraction-rules'];

    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules[section]).toEqual([{exclude: domains.map(domain => ({domain, path: '.'}))}]);
  });

  test('links with an account scheme open the app, also from a browser', () => {
    expect(application.activity[0]['intent-filter']).toContainEqual({
      action: [{name: 'android.intent.action.VIEW'}],
      category: [
        {name: 'android.intent.category.DEFAULT'},
        {name: 'android.intent.category.BROWSABLE'},
      ],
      data: [{scheme: 'otpauth'}, {scheme: 'otpauth-migration'}],
    });
  });

  test('the activity sets FLAG_SECURE before it creates any view', () => {
    const code = readCode(`${KOTLIN_DIRECTORY}/MainActivity.kt`);

    expect(code).toMatch(/fun onCreate\(.*\{\s+blockScreenCapture\(\)/);
    expect(code).toMatch(/fun blockScreenCapture\(\) \{\s+window\.addFlags\(FLAG_SECURE\)/);
  });

  test("React Native's Modal copies FLAG_SECURE to its window", () => {
    const code = readCode(
      'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/views/modal/ReactModalHostView.kt',
    );

    expect(code).toMatch(/window\.setFlags\(\s+WindowManager\.LayoutParams\.FLAG_SECURE/);
  });
});

describe('privacy cover', () => {
  test.each([
    ['MainActivity.kt', 'PrivacyCover.addWindow(window)'],
    ['MainApplication.kt', 'reactHost.addReactInstanceEventListener(PrivacyCover)'],
  ])('%s contains %j', (fileName, call) => {
    expect(readCode(`${KOTLIN_DIRECTORY}/${fileName}`)).toContain(call);
  });
});

describe('resources', () => {
  const xmlPaths = readdirSync(MAIN_DIRECTORY, {recursive: true})
    .filter(path => path.endsWith('.xml'))
    .map(path => `${MAIN_DIRECTORY}/${path}`);

  test.each(xmlPaths)('%s is well-formed', path => {
    expect(() => readXml(path)).not.toThrow();
  });

  test('every referenced drawable, mipmap and XML resource exists', () => {
    const references = xmlPaths.flatMap(
      path => readFileSync(path, 'utf8').match(/(?<=@)(drawable|mipmap|xml)\/(?!abc_)\w+/g) ?? [],
    );

    const missingPaths = references
      .map(name => `${MAIN_DIRECTORY}/res/${name.replace('mipmap', 'mipmap-anydpi')}.xml`)
      .filter(path => !existsSync(path));

    expect(references).toContain('drawable/ic_launcher_monochrome');
    expect(missingPaths).toEqual([]);
  });
});

describe('Gradle', () => {
  test.each([
    ['android/build.gradle', 'minSdkVersion = 30'],
    ['android/app/build.gradle', 'applicationId "org.watch2fa.app"'],
    ['android/app/build.gradle', 'apply from: "forbidden-dependencies.gradle"'],
    ['android/gradle.properties', '\nedgeToEdgeEnabled=true'],
  ])('%s contains %j', (path, setting) => {
    expect(readCode(path)).toContain(setting);
  });

  test('no build type is configured with the debug key', () => {
    expect(readCode('android/app/build.gradle')).not.toContain('signingConfigs.debug');
  });
});

describe('native modules', () => {
  const moduleSpecNames = readdirSync(SPEC_DIRECTORY)
    .filter(fileName => /^Native\w+(?<!IOS)\.ts$/.test(fileName))
    .map(fileName => fileName.replace('.ts', ''));

  function getModuleClassName(specName) {
    return `${specName.replace(/^Native|Android$/g, '')}Module`;
  }

  test.each(moduleSpecNames)('AppPackage registers a module for %s', specName => {
    expect(readCode(`${KOTLIN_DIRECTORY}/AppPackage.kt`)).toContain(
      `${specName}Spec.NAME to ::${getModuleClassName(specName)},`,
    );
  });

  test.each(moduleSpecNames)('the module for %s overrides each method of the spec', specName => {
    const spec = readCode(`${SPEC_DIRECTORY}/${specName}.ts`);
    const module = readCode(`${KOTLIN_DIRECTORY}/modules/${getModuleClassName(specName)}.kt`);

    const specMethods = spec.match(/(?<=^ {2})\w+(?=\()/gm);
    const overriddenMethods = module.match(/(?<=^ {2}override fun )\w+/gm);

    expect(overriddenMethods).toEqual(specMethods);
  });

  test('react-native-keychain is not linked', () => {
    expect(reactNativeConfig.dependencies['react-native-keychain'].platforms.android).toBeNull();
  });

  test('AppPackage registers the scanner view', () => {
    expect(readCode(`${KOTLIN_DIRECTORY}/AppPackage.kt`)).toContain('QrScannerViewManager()');
  });

  test('the scanner view emits each event of its spec', () => {
    const spec = readCode(`${SPEC_DIRECTORY}/QrScannerViewNativeComponent.ts`);
    const view = readCode(`${KOTLIN_DIRECTORY}/scanner/QrScannerView.kt`);

    const specEvents = spec.match(/(?<=^ {2}on)\w+/gm);
    const emittedEvents = view.match(/(?<=emitEvent\("top)\w+/g);

    expect(new Set(emittedEvents)).toEqual(new Set(specEvents));
  });

  test('the application loads AppPackage', () => {
    expect(readCode(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain('+ AppPackage()');
  });
});
