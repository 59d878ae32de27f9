const IOS_ONLY = {platforms: {android: null}};

module.exports = {
  dependencies: {
    // Android scans with the app's own QrScannerView. Only vision-camera needs nitro-image.
    'react-native-vision-camera': IOS_ONLY,
    'react-native-nitro-image': IOS_ONLY,
    'react-native-watch-connectivity': IOS_ONLY,
    // On Android it replaces its Keystore key after any failed lookup, which would destroy the vault.
    'react-native-keychain': IOS_ONLY,
  },
};
