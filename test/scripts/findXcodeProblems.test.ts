/** @jest-environment node */
import {cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {findXcodeProblems} from '../../scripts/xcode/findXcodeProblems';

const COPIED_PATHS = [
  'package.json',
  'src/device/specs',
  'ios/Project.xcconfig',
  'ios/Watch2FA',
  'ios/Watch2FA.xcodeproj',
  'ios/WatchApp',
  'ios/WatchWidget',
  'ios/WatchCore/Package.swift',
];
const PROJECT = 'ios/Watch2FA.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Watch2FA/Info.plist';
const MODULES = 'ios/Watch2FA/Modules';
const APP_ICON = 'Watch2FA/Images.xcassets/AppIcon.appiconset/AppIcon.png';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'xcode-check-'));
  for (const path of COPIED_PATHS) {
    cpSync(path, join(rootDirectory, path), {recursive: true});
  }
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

function replaceInFile(path, pattern, replacement) {
  const filePath = join(rootDirectory, path);
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(pattern, replacement));
}

test('the committed project has no problem', () => {
  expect(findXcodeProblems(rootDirectory)).toEqual([]);
});

test.each([
  ['Watch2FA/Modules/New.swift', 'Watch2FA/Modules/New.swift is not in the target Watch2FA.'],
  ['WatchApp/New.swift', 'WatchApp/New.swift is not in the target WatchApp.'],
  ['WatchWidget/New.swift', 'WatchWidget/New.swift is not in the target WatchWidget.'],
  ['Watch2FA/App.entitlements', 'Watch2FA/App.entitlements must not exist'],
])('reports the added file %s', (path, expectedProblem) => {
  writeFileSync(join(rootDirectory, 'ios', path), '');

  expect(findXcodeProblems(rootDirectory)).toEqual([expect.stringContaining(expectedProblem)]);
});

test.each([
  ['Watch2FA/AppDelegate.swift', 'refers to the missing file Watch2FA/AppDelegate.swift'],
  ['WatchCore/Package.swift', 'refers to the missing file WatchCore/Package.swift'],
  ['Watch2FA.xcodeproj/xcshareddata/xcschemes/WatchApp.xcscheme', 'The shared scheme WatchApp'],
  ['Watch2FA/Modules/HapticsModule.mm', 'No Objective-C++ file implements HapticsModule'],
  [APP_ICON, 'AppIcon.png is missing'],
])('reports the deleted file %s', (path, expectedProblem) => {
  rmSync(join(rootDirectory, 'ios', path));

  expect(findXcodeProblems(rootDirectory)).toContainEqual(expect.stringContaining(expectedProblem));
});

test.each([
  {
    defect: 'a reference to an undefined object',
    edit: [PROJECT, /^.*AppDelegate\.swift in Sources \*\/ = .*\n/m, ''],
    expectedProblem: 'refers to the undefined object',
  },
  {
    defect: 'a watch app that is not embedded',
    edit: [PROJECT, /^.*WatchApp\.app in Embed Watch Content \*\/,\n/m, ''],
    expectedProblem: 'Watch2FA must depend on and embed WatchApp',
  },
  {
    defect: 'a watch app that does not link WatchCore',
    edit: [PROJECT, /productName = WatchCore;/g, 'productName = Other;'],
    expectedProblem: 'WatchApp imports WatchCore but does not link it',
  },
  {
    defect: "a widget identifier outside its host's",
    edit: [PROJECT, '.watchkitapp.widget', '.widget'],
    expectedProblem: 'PRODUCT_BUNDLE_IDENTIFIER of WatchWidget',
  },
  {
    defect: 'a watch app for another companion',
    edit: ['ios/WatchApp/Info.plist', /(CompanionAppBundleIdentifier<\/key>\s*<string>)/, '$1com.'],
    expectedProblem: 'WKCompanionAppBundleIdentifier in WatchApp/Info.plist',
  },
  {
    defect: 'a malformed property list',
    edit: [INFO_PLIST, '<key>CFBundleName</key>', ''],
    expectedProblem: 'Watch2FA/Info.plist is missing or is not a property list',
  },
  {
    defect: 'a missing URL scheme',
    edit: [INFO_PLIST, '<string>otpauth-migration</string>', ''],
    expectedProblem: 'CFBundleURLTypes in Watch2FA/Info.plist',
  },
  {
    defect: 'an empty Face ID description',
    edit: [INFO_PLIST, 'Face ID unlocks your codes.', ''],
    expectedProblem: 'NSFaceIDUsageDescription in Watch2FA/Info.plist must have a text',
  },
  {
    defect: 'an additional permission',
    edit: [INFO_PLIST, '<dict>', '<dict><key>NSMicrophoneUsageDescription</key><string>x</string>'],
    expectedProblem: 'NSMicrophoneUsageDescription in Watch2FA/Info.plist must be absent',
  },
  {
    defect: 'an App Transport Security exception',
    edit: [INFO_PLIST, '<dict>', '<dict><key>NSAppTransportSecurity</key><dict/>'],
    expectedProblem: 'NSAppTransportSecurity in Watch2FA/Info.plist must be absent',
  },
  {
    defect: 'declared tracking',
    edit: ['ios/Watch2FA/PrivacyInfo.xcprivacy', '<false/>', '<true/>'],
    expectedProblem: 'NSPrivacyTracking in Watch2FA/PrivacyInfo.xcprivacy must be false',
  },
  {
    defect: 'an unregistered native module',
    edit: ['package.json', '"QrDecoder":', '"Other":'],
    expectedProblem: 'QrDecoder is not in codegenConfig.ios.modulesProvider',
  },
  {
    defect: 'a wrong module name',
    edit: [`${MODULES}/HapticsModule.mm`, '@"Haptics"', '@"Haptic"'],
    expectedProblem: 'HapticsModule lacks: return @"Haptics";',
  },
  {
    defect: 'a spec whose selector changed',
    edit: ['src/device/specs/NativeExpiringClipboard.ts', 'expiresAtMs', 'expiresAt'],
    expectedProblem: 'ExpiringClipboardModule does not implement: - (void)copyText:',
  },
  {
    defect: 'a call to a selector that Swift does not export',
    edit: [`${MODULES}/Haptics.swift`, '@objc(play:)', '@objc(playKind:)'],
    expectedProblem: 'No Swift class W2FHaptics has the selector play:',
  },
])('reports $defect', ({edit, expectedProblem}) => {
  replaceInFile(...edit);

  expect(findXcodeProblems(rootDirectory)).toContainEqual(expect.stringContaining(expectedProblem));
});

test('reports an app icon with an alpha channel', async () => {
  await sharp(`ios/${APP_ICON}`)
    .ensureAlpha()
    .toFile(join(rootDirectory, 'ios', APP_ICON));

  expect(findXcodeProblems(rootDirectory)).toEqual([
    `${APP_ICON} must be an RGB PNG without an alpha channel.`,
  ]);
});
