import {type BundleModule, getPackageDirectory} from '../bundle/readBundleModules';
import {findNetworkReferences} from './findNetworkReferences';
import type {ModuleAllowlist} from './moduleAllowlist';
import type {Violation} from './violation';

const TOOLING_PATH = /^(?:test|dev|bench|scripts)\/|^src\/.*\.test\.\w+$/;
/** Importing one of these modules by path would bypass the replaced globals. */
const NETWORK_IMPLEMENTATION_PATH =
  /node_modules\/(?:react-native\/.*\b(?:Network|WebSocket|NativeNetworking|NativeWebSocket)|react-native-worklets\/src\/networking\/|whatwg-fetch\/)/;
const NETWORK_IMPLEMENTATION_OWNERS = [
  'node_modules/react-native',
  'node_modules/react-native-worklets',
];

function describeViolations(module: BundleModule, allowlist: ModuleAllowlist): string[] {
  const {apiNames, remoteUrls} = findNetworkReferences(module.code);
  const allowedApiNames = allowlist[module.path]?.apiNames ?? [];
  const packageDirectory = getPackageDirectory(module.path);

  const messages = apiNames
    .filter(apiName => !allowedApiNames.includes(apiName))
    .map(apiName => `references network API ${apiName}`);
  if (TOOLING_PATH.test(module.path)) {
    messages.push('is test or tooling code in a release bundle');
  }
  if (packageDirectory === undefined) {
    // <Image> loads a URL natively, without any JavaScript network API.
    messages.push(...remoteUrls.map(url => `contains remote URL ${url}`));
  }
  if (!NETWORK_IMPLEMENTATION_OWNERS.includes(packageDirectory ?? '')) {
    messages.push(
      ...module.importedPaths
        .filter(importedPath => NETWORK_IMPLEMENTATION_PATH.test(importedPath))
        .map(importedPath => `imports network implementation ${importedPath}`),
    );
  }
  return messages;
}

/** Checks the modules of a release bundle. */
export function checkModules(modules: BundleModule[], allowlist: ModuleAllowlist): Violation[] {
  return modules.flatMap(module =>
    describeViolations(module, allowlist).map(message => ({path: module.path, message})),
  );
}

/** Reports each allowed API that no module references, so that the allowlist stays minimal. */
export function checkAllowlistUsage(
  modules: BundleModule[],
  allowlist: ModuleAllowlist,
): Violation[] {
  return Object.entries(allowlist).flatMap(([path, {apiNames}]) => {
    const referencedApiNames = modules
      .filter(module => module.path === path)
      .flatMap(module => findNetworkReferences(module.code).apiNames);
    return apiNames
      .filter(apiName => !referencedApiNames.includes(apiName))
      .map(apiName => ({path, message: `has an unused allowlist entry for ${apiName}`}));
  });
}
