import path from 'node:path';
import {readAutolinkedPackages} from '../../scripts/native/readAutolinkedPackages';
import {checkNativeProject} from '../../scripts/offline/checkNativeProject';
import {createTemporaryDirectory} from './createTemporaryDirectory';

const SVG_DIRECTORY = 'node_modules/react-native-svg';
const CLEAN_PROJECT = {
  'android/app/build.gradle': 'implementation("io.github.zxing-cpp:android:3.1.1")',
  'ios/Podfile': 'use_native_modules!',
  'node_modules/react-native/React.podspec': 's.dependency "glog"',
  [`${SVG_DIRECTORY}/RNSVG.podspec`]: "s.dependency 'React-Core'",
};

/** Checks a clean project with `plantedFiles` added and `packageName` autolinked. */
function getMessages(plantedFiles, packageName = 'react-native-svg') {
  const rootDirectory = createTemporaryDirectory({...CLEAN_PROJECT, ...plantedFiles});
  const directory = path.join(rootDirectory, 'node_modules', packageName);
  const violations = checkNativeProject(rootDirectory, [{name: packageName, directory}]);
  return violations.map(violation => violation.message);
}

test('passes a clean project', () => {
  expect(getMessages({})).toEqual([]);
});

test("reads this project's autolinked packages from the React Native CLI", () => {
  expect(readAutolinkedPackages()).toContainEqual({
    name: 'react-native-svg',
    directory: path.normalize(SVG_DIRECTORY),
  });
});

describe('dependencies outside the allowlist', () => {
  test('fails on a planted autolinked package', () => {
    const plantedFiles = {'node_modules/react-native-tracker/Tracker.podspec': ''};

    expect(getMessages(plantedFiles, 'react-native-tracker')).toEqual([
      'is autolinked but not in the allowlist',
    ]);
  });

  test.each([
    ['android/app/build.gradle', "api 'io.sentry:sentry:8.0'", 'Maven artifact io.sentry:sentry'],
    ['ios/Podfile', "pod 'Sentry'", 'pod Sentry'],
    [`${SVG_DIRECTORY}/RNSVG.podspec`, 's.ios.dependency "Sentry"', 'pod Sentry'],
    [
      'ios/WatchCore/Package.swift',
      '.package(url: "https://example.com/a.git", from: "1.0.0")',
      'remote Swift package https://example.com/a.git',
    ],
    [
      'ios/App.xcodeproj/project.pbxproj',
      'repositoryURL = "https://example.com/a.git";',
      'remote Swift package https://example.com/a.git',
    ],
  ])('fails on %s with %s', (filePath, code, dependency) => {
    expect(getMessages({[filePath]: code})).toContain(`${dependency} is not in the allowlist`);
  });
});

describe('forbidden SDKs', () => {
  test("fails on an ML Kit coordinate in a dependency's Gradle file", () => {
    const plantedFiles = {
      [`${SVG_DIRECTORY}/android/build.gradle`]:
        'implementation "com.google.mlkit:barcode-scanning:${version}"',
    };

    expect(getMessages(plantedFiles)).toContain(
      'Maven artifact com.google.mlkit:barcode-scanning is part of ML Kit',
    );
  });

  test('fails on ML Kit inside an allowed Maven group', () => {
    const plantedFiles = {'android/app/build.gradle': 'api "androidx.camera:camera-mlkit-vision"'};

    expect(getMessages(plantedFiles)).toEqual([
      'Maven artifact androidx.camera:camera-mlkit-vision is part of ML Kit',
    ]);
  });

  test.each([
    ['android/app/build.gradle', "api group: 'com.google.firebase', name: 'core'", 'Firebase'],
    ['android/app/build.gradle', "apply plugin: 'com.google.gms.google-services'", 'Play services'],
    [`${SVG_DIRECTORY}/RNSVG.podspec`, "s.dependency 'GoogleMLKit/BarcodeScanning'", 'ML Kit'],
    [
      `${SVG_DIRECTORY}/android/src/main/AndroidManifest.xml`,
      '<service android:name="com.google.android.gms.metadata.ModuleDependencies" />',
      'Play services',
    ],
    [
      'node_modules/react-native/gradle/libs.versions.toml',
      'base = { module = "com.google.android.gms:play-services-base" }',
      'Play services',
    ],
  ])('fails on %s with %s', (filePath, code, sdkName) => {
    expect(getMessages({[filePath]: code})).toContainEqual(
      expect.stringContaining(`is part of ${sdkName}`),
    );
  });

  test.each([
    ['android/app/build.gradle', '// implementation "com.google.mlkit:barcode-scanning:17.0"'],
    ['ios/Podfile', "# pod 'Firebase'"],
    ['android/AndroidManifest.xml', '<!-- <service android:name="com.google.mlkit.A" /> -->'],
  ])('passes a comment in %s', (filePath, code) => {
    expect(getMessages({[filePath]: code})).toEqual([]);
  });
});

describe("the app's native sources", () => {
  test.each([
    ['ios/WatchApp/Upload.swift', 'URLSession.shared.dataTask(with: url)', 'URLSession'],
    ['ios/WatchCore/Sources/Link.swift', 'import Network', 'import Network'],
    ['ios/WatchWidget/Icon.swift', 'URL(string: "https://example.com")', 'https://example.com'],
    ['ios/Watch2FA/Upload.mm', '[NSURLConnection sendRequest:request];', 'NSURLConnection'],
    ['ios/Watch2FA/Upload.m', 'int descriptor = socket(AF_INET, SOCK_STREAM, 0);', 'socket'],
    ['android/app/Upload.kt', 'import java.net.URL', 'java.net'],
    ['android/app/Upload.kt', 'import okhttp3.OkHttpClient', 'okhttp3'],
  ])('fails on %s with %s', (filePath, code, reference) => {
    expect(getMessages({[filePath]: code})).toEqual([`references the network: ${reference}`]);
  });

  test('does not take the slashes in a string for a comment', () => {
    const plantedFiles = {'ios/Upload.swift': 'send("otpauth://totp", URLSession.shared)'};

    expect(getMessages(plantedFiles)).toEqual(['references the network: URLSession']);
  });

  test.each([
    ['ios/Notes.swift', '/* Unlike URLSession, */ // see "https://example.com"'],
    ['ios/Files.swift', 'let url = URL(fileURLWithPath: path)'],
    ['android/app/Files.kt', 'import android.net.Uri'],
  ])('passes %s with %s', (filePath, code) => {
    expect(getMessages({[filePath]: code})).toEqual([]);
  });
});
