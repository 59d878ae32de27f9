// Packages that ship ES modules or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@exodus',
  '@noble',
  '@scure',
  '@panva',
  'hpke',
  'pbf',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // These need Chromium or a Swift toolchain and have their own npm scripts.
  testPathIgnorePatterns: ['<rootDir>/test/browser/', '<rootDir>/test/watch-app/'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  setupFiles: ['<rootDir>/test/setUpJest.ts'],
  testTimeout: 120_000,
};
