import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Directories of src/. Each one imports only from those after it. */
const LAYERS = [
  'app',
  'screens',
  'store',
  'ui',
  'lock',
  'vault',
  'sync',
  'backup',
  'import',
  'accounts',
  'otp',
  'services',
];

/** Libraries with native code that the browser preview cannot run. */
const DEVICE_LIBRARIES = [
  'react-native-keychain',
  'react-native-vision-camera',
  'react-native-image-picker',
  'react-native-watch-connectivity',
  'react-native-quick-*',
  'react-native-nitro-*',
  '@react-native-documents/*',
];

const TEST_FILES = ['**/*.test.*', 'test/**'];

function restrictImports(directory, patterns) {
  const toolingPattern = {
    regex: '^(\\.\\./)+(test|dev|scripts|bench)/|^(node:|react-dom|react-native-web)',
    message: 'src/ must not import test, tooling or browser code.',
  };
  const iconPattern = {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon by its own path; the root import bundles every icon.',
  };
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns: [toolingPattern, iconPattern, ...patterns]}],
    },
  };
}

function restrictLayer(layer, layerIndex) {
  const forbiddenLayers = ['device', ...LAYERS.slice(0, layerIndex)];
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
      message: `src/${layer}/ may import only from the layers below it.`,
    },
    {group: DEVICE_LIBRARIES, message: 'Only src/device/ may import a device library.'},
  ];
  if (layerIndex > LAYERS.indexOf('ui')) {
    patterns.push({
      regex: '^react',
      allowTypeImports: true,
      message: `src/${layer}/ must run in plain Node.`,
    });
  }
  return restrictImports(layer, patterns);
}

export default defineConfig(
  globalIgnores(['build/', 'coverage/', 'ios/', 'android/', 'vendor/', '**/*.generated.*']),
  js.configs.recommended,
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {parserOptions: {project: ['tsconfig.json', 'tsconfig.tools.json']}},
    rules: {
      eqeqeq: 'error',
      // Objects here are built from closures, so their methods never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', {ignoreArrowShorthand: true}],
      '@typescript-eslint/restrict-template-expressions': ['error', {allowNumber: true}],
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    files: TEST_FILES,
    // The preview runs the fakes, so they are typed like source.
    ignores: ['test/fakes/**'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: "React Native's implementation misparses otpauth:// URIs.",
        })),
        ...['window', 'document', 'localStorage', 'sessionStorage', 'navigator'].map(name => ({
          name,
          message: 'src/ must not contain browser code.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {selector: 'Program', message: 'src/ must not contain .web files.'},
      ],
    },
  },
  LAYERS.map(restrictLayer),
  restrictImports('device', [
    {
      regex: `^(\\.\\./)+(${LAYERS.filter(layer => layer !== 'services').join('|')})/`,
      message: 'src/device/ may import only from src/services/.',
    },
  ]),
);
