import {readFileSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';
import {parse} from 'plist';
import {listTargetFiles, TARGET_NAMES} from './targets';

type Plist = Record<string, unknown>;

/** An embedded bundle's versions must equal its host's. */
const BUNDLE_VALUES = {
  CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
  CFBundleShortVersionString: '$(MARKETING_VERSION)',
  CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
  NSAppTransportSecurity: undefined,
};

/** `undefined` means that the key must be absent. */
const EXPECTED_VALUES_BY_PATH: Record<string, Plist> = {
  'Watch2FA/Info.plist': {
    ...BUNDLE_VALUES,
    CFBundleDisplayName: 'Watch 2FA',
    CFBundleURLTypes: [
      {
        CFBundleTypeRole: 'Viewer',
        CFBundleURLName: '$(PRODUCT_BUNDLE_IDENTIFIER)',
        CFBundleURLSchemes: ['otpauth', 'otpauth-migration'],
      },
    ],
    UIBackgroundModes: undefined,
    UIFileSharingEnabled: undefined,
  },
  'Watch2FA/PrivacyInfo.xcprivacy': {
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: undefined,
  },
  'WatchApp/Info.plist': {
    ...BUNDLE_VALUES,
    WKApplication: true,
    WKCompanionAppBundleIdentifier: '$(APP_BUNDLE_IDENTIFIER)',
  },
  'WatchWidget/Info.plist': {
    ...BUNDLE_VALUES,
    NSExtension: {NSExtensionPointIdentifier: 'com.apple.widgetkit-extension'},
  },
};

/** The only permissions that the app can ask for: iOS refuses any without a description. */
const USAGE_DESCRIPTION_KEYS_BY_PATH: Record<string, string[]> = {
  'Watch2FA/Info.plist': [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
};

function readPlist(filePath: string): Plist | undefined {
  try {
    return parse(readFileSync(filePath, 'utf8')) as Plist;
  } catch {
    return undefined;
  }
}

function* findValueProblems(plistPath: string, plist: Plist): Generator<string> {
  for (const [key, expectedValue] of Object.entries(EXPECTED_VALUES_BY_PATH[plistPath] ?? {})) {
    if (!isDeepStrictEqual(plist[key], expectedValue)) {
      const expectation = expectedValue === undefined ? 'absent' : JSON.stringify(expectedValue);
      yield `${key} in ${plistPath} must be ${expectation}.`;
    }
  }

  const expectedKeys = USAGE_DESCRIPTION_KEYS_BY_PATH[plistPath] ?? [];
  for (const key of expectedKeys.filter(expectedKey => !plist[expectedKey])) {
    yield `${key} in ${plistPath} must have a text.`;
  }
  for (const key of Object.keys(plist)) {
    if (key.endsWith('UsageDescription') && !expectedKeys.includes(key)) {
      yield `${key} in ${plistPath} must be absent.`;
    }
  }
}

export function* findPlistProblems(iosDirectory: string): Generator<string> {
  const plistPaths = new Set([
    ...Object.keys(EXPECTED_VALUES_BY_PATH),
    ...TARGET_NAMES.flatMap(name => listTargetFiles(iosDirectory, name, /\.(plist|xcprivacy)$/)),
  ]);
  for (const plistPath of plistPaths) {
    const plist = readPlist(`${iosDirectory}/${plistPath}`);
    if (plist === undefined) {
      yield `${plistPath} is missing or is not a property list.`;
    } else {
      yield* findValueProblems(plistPath, plist);
    }
  }

  for (const targetName of TARGET_NAMES) {
    for (const filePath of listTargetFiles(iosDirectory, targetName, /\.entitlements$/)) {
      yield `${filePath} must not exist: the app uses no iCloud, push or shared keychain entitlement.`;
    }
  }
}
