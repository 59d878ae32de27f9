/** The npm packages that may be autolinked, each with its purpose. */
export const AUTOLINKED_PACKAGE_ALLOWLIST: Record<string, string> = {
  '@react-native-documents/picker': 'System file picker for import and backup',
  'react-native-gesture-handler': 'Drag to reorder',
  'react-native-image-picker': 'System photo picker',
  'react-native-keychain': 'Keychain access on iOS',
  'react-native-nitro-image': 'Required by react-native-vision-camera',
  'react-native-nitro-modules': 'Required by the camera and crypto libraries',
  'react-native-quick-base64': 'Required by react-native-quick-crypto',
  'react-native-quick-crypto': 'Key derivation and random bytes',
  'react-native-reanimated': 'Animation',
  'react-native-safe-area-context': 'Screen insets',
  'react-native-screens': 'Native navigation stack',
  'react-native-svg': 'Icons and the countdown ring',
  'react-native-vision-camera': 'Camera preview and QR detection on iOS',
  'react-native-watch-connectivity': 'Direct link to the watch',
  'react-native-worklets': 'Required by react-native-reanimated',
};

/** The Maven groups that the app and the autolinked packages may declare. */
export const MAVEN_GROUP_ALLOWLIST = [
  // User interface, camera, biometric prompt and local storage
  'androidx.appcompat',
  'androidx.biometric',
  'androidx.camera',
  'androidx.coordinatorlayout',
  'androidx.core',
  'androidx.datastore',
  'androidx.exifinterface',
  'androidx.fragment',
  'androidx.legacy',
  'androidx.lifecycle',
  'androidx.swiperefreshlayout',
  'androidx.transition',
  'com.google.android.material',
  // React Native and the Kotlin runtime
  'com.facebook.fresco',
  'com.facebook.react',
  'com.facebook.yoga',
  'org.jetbrains.kotlin',
  'org.jetbrains.kotlinx',
  // OpenSSL for react-native-quick-crypto, and QR decoding
  'io.github.ronickg',
  'io.github.zxing-cpp',
  // Build and test tools, which do not ship
  'androidx.test',
  'androidx.test.ext',
  'com.android.tools.build',
  'com.diffplug.spotless',
];

/** The pods that the app and the autolinked packages may declare. */
export const POD_ALLOWLIST = [
  // Autolinked packages
  'NitroImage',
  'NitroModules',
  'react-native-safe-area-context/common',
  'RNWorklets',
  // React Native
  'RCT-Folly',
  'RCTRequired',
  'RCTTypeSafety',
  'React',
  'React-callinvoker',
  'React-Codegen',
  'React-Core',
  'React-FabricComponents',
  'React-hermes',
  'React-jsi',
  'React-RCTFabric',
  'React-RCTImage',
  'ReactCommon/turbomodule/core',
];
