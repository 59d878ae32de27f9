import path from 'node:path';
import {buildBundle} from '../../scripts/bundle/buildBundle';
import {getBundlePaths} from '../../scripts/bundle/bundlePaths';
import {readBundleModules} from '../../scripts/bundle/readBundleModules';
import {checkAllowlistUsage, checkModules} from '../../scripts/offline/checkModules';
import {createTemporaryDirectory} from './createTemporaryDirectory';

function createModule(overrides) {
  return {path: 'src/example.ts', code: '', importedPaths: [], ...overrides};
}

function getMessages(module, allowlist = {}) {
  return checkModules([createModule(module)], allowlist).map(violation => violation.message);
}

describe('a release bundle built by Metro', () => {
  let violations;

  function getMessagesOf(fileName) {
    return violations
      .filter(violation => path.basename(violation.path) === fileName)
      .map(violation => violation.message);
  }

  beforeAll(() => {
    // Metro reads only files below the project root.
    const directory = createTemporaryDirectory(
      {
        'entry.js': ['planted', 'debugOnly', 'importer', '../../test/createAccount']
          .map(specifier => `import './${specifier}';`)
          .join('\n'),
        'planted.js': 'export const upload = (url, body) => fetch(url, {body});',
        'debugOnly.js': 'if (__DEV__) { new WebSocket(globalThis.metroUrl); }',
        'importer.js': "import 'whatwg-fetch';",
      },
      'build',
    );
    const paths = getBundlePaths('ios', directory);
    buildBundle(path.join(directory, 'entry.js'), 'ios', paths);
    violations = checkModules(readBundleModules(paths), {});
  });

  test('fails on a planted fetch, attributed to its module', () => {
    expect(getMessagesOf('planted.js')).toEqual(['references network API fetch']);
  });

  test('fails on an import of a network implementation', () => {
    expect(getMessagesOf('importer.js')).toEqual([
      'imports network implementation node_modules/whatwg-fetch/dist/fetch.umd.js',
    ]);
  });

  test('fails on a module from test/', () => {
    expect(getMessagesOf('createAccount.ts')).toEqual([
      'is test or tooling code in a release bundle',
    ]);
  });

  test('passes code that only a debug build contains', () => {
    expect(getMessagesOf('debugOnly.js')).toEqual([]);
  });
});

test.each([
  ['new XMLHttpRequest()', 'XMLHttpRequest'],
  ['var send = fetch', 'fetch'],
  ['global.fetch(url)', 'fetch'],
  ['globalThis?.WebSocket', 'WebSocket'],
  ["globalThis['fetch'](url)", 'fetch'],
  ['globalThis[`fetch`](url)', 'fetch'],
  ['var {fetch} = globalThis', 'fetch'],
  ['navigator.sendBeacon(url)', 'sendBeacon'],
  ["TurboModuleRegistry.get('Networking')", 'Networking'],
])('fails on %s', (code, apiName) => {
  expect(getMessages({code})).toEqual([`references network API ${apiName}`]);
});

test.each([
  '// fetch(url)',
  "throw new Error('Could not fetch the WebSocket')",
  'prefetch(route)',
  'function load(fetch) { return fetch(); }',
])('passes %s', code => {
  expect(getMessages({code})).toEqual([]);
});

test("fails on a remote URL in the app's own code", () => {
  const code = "jsx(Image, {source: {uri: 'https://example.com/icon.png'}})";

  expect(getMessages({code})).toEqual(['contains remote URL https://example.com/icon.png']);
});

test.each([
  'node_modules/react-native/Libraries/Network/XMLHttpRequest.js',
  'node_modules/react-native/Libraries/WebSocket/WebSocket.js',
  'node_modules/react-native/src/private/specs_DEPRECATED/modules/NativeNetworkingIOS.js',
])('fails on a library that imports %s', importedPath => {
  const module = {path: 'node_modules/example/index.js', importedPaths: [importedPath]};

  expect(getMessages(module)).toEqual([`imports network implementation ${importedPath}`]);
});

test('fails on a module from dev/', () => {
  expect(getMessages({path: 'dev/main.tsx'})).toEqual([
    'is test or tooling code in a release bundle',
  ]);
});

describe('the allowlist', () => {
  const allowlist = {'src/example.ts': {apiNames: ['fetch'], reason: 'Test'}};

  test('permits only the listed API in a listed module', () => {
    expect(getMessages({code: 'fetch(url); new WebSocket(url);'}, allowlist)).toEqual([
      'references network API WebSocket',
    ]);
  });

  test('does not permit the listed API in another module', () => {
    expect(getMessages({path: 'src/other.ts', code: 'fetch(url)'}, allowlist)).toEqual([
      'references network API fetch',
    ]);
  });

  test('fails on an entry that no module needs', () => {
    expect(checkAllowlistUsage([createModule({code: 'render()'})], allowlist)).toEqual([
      {path: 'src/example.ts', message: 'has an unused allowlist entry for fetch'},
    ]);
  });
});
