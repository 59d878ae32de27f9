/** A license that has a file in texts/, and the copyright line that precedes that text. */
export type Notice =
  | {license: 'MIT' | 'BSD-3-Clause'; copyright: string}
  | {license: 'Apache-2.0' | 'BSL-1.0' | 'CC0-1.0'; copyright?: never};

const APACHE: Notice = {license: 'Apache-2.0'};
const META_MIT: Notice = {
  license: 'MIT',
  copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
};
const ROUSAVY_MIT: Notice = {license: 'MIT', copyright: 'Copyright (c) 2025 Marc Rousavy'};

/** npm packages that are published without their repository's license file. */
export const PACKAGE_NOTICES: Record<string, Notice> = {
  '@react-native/asset-utils': META_MIT,
  '@react-native/js-polyfills': META_MIT,
  '@react-native/normalize-colors': META_MIT,
  '@react-native/virtualized-lists': META_MIT,
  'metro-runtime': META_MIT,
  'react-native-nitro-image': ROUSAVY_MIT,
  'react-native-quick-crypto': {license: 'MIT', copyright: 'Copyright (c) 2021 Margelo GmbH'},
  'react-native-vision-camera': ROUSAVY_MIT,
};

/** Native code that ships without an npm package of its own. Update it with a native dependency. */
export const NATIVE_COMPONENT_NOTICES: Record<string, Notice> = {
  // react-native: third-party-podspecs/, sdks/ and ReactCommon/
  Boost: {license: 'BSL-1.0'},
  'double-conversion': {
    license: 'BSD-3-Clause',
    copyright: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  fast_float: APACHE,
  fmt: {
    license: 'MIT',
    copyright: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  Folly: APACHE,
  glog: {
    license: 'BSD-3-Clause',
    copyright: 'Copyright (c) 2008, Google Inc. All rights reserved.',
  },
  Hermes: META_MIT,
  SocketRocket: {
    license: 'BSD-3-Clause',
    copyright: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  },
  Yoga: META_MIT,

  // react-native: ReactAndroid/build.gradle.kts
  AndroidX: APACHE,
  fbjni: APACHE,
  Fresco: META_MIT,
  'Infer annotations': META_MIT,
  'javax.inject': APACHE,
  'JSR 305 annotations': APACHE,
  Kotlin: APACHE,
  OkHttp: APACHE,
  Okio: APACHE,
  SoLoader: APACHE,

  // react-native-quick-crypto: deps/, its podspec and its Gradle file. libsodium is not enabled.
  BLAKE3: APACHE,
  fastpbkdf2: {license: 'CC0-1.0'},
  ncrypto: {license: 'MIT', copyright: 'Copyright (c) 2025 Node.js'},
  OpenSSL: APACHE,
  simdutf: APACHE,

  // The Gradle files of the app and of the other autolinked packages. CameraX contains libyuv.
  'kotlinx.coroutines': APACHE,
  libyuv: {
    license: 'BSD-3-Clause',
    copyright: 'Copyright 2011 The LibYuv Project Authors. All rights reserved.',
  },
  'Material Components for Android': APACHE,
  'zxing-cpp': APACHE,
};
