import {getBundlePaths, PLATFORMS} from './bundle/bundlePaths';
import {readBundleModules} from './bundle/readBundleModules';
import {readAutolinkedPackages} from './native/readAutolinkedPackages';
import {checkAllowlistUsage, checkModules} from './offline/checkModules';
import {checkNativeProject} from './offline/checkNativeProject';
import {MODULE_ALLOWLIST} from './offline/moduleAllowlist';

const modules = PLATFORMS.flatMap(platform => readBundleModules(getBundlePaths(platform)));
const packages = readAutolinkedPackages();
const violations = [
  ...checkModules(modules, MODULE_ALLOWLIST),
  ...checkAllowlistUsage(modules, MODULE_ALLOWLIST),
  ...checkNativeProject('.', packages),
];

if (violations.length === 0) {
  console.log(`No violation in ${modules.length} modules and ${packages.length} native packages.`);
} else {
  // A module that is in both bundles is reported once.
  const lines = new Set(violations.map(({path, message}) => `${path}: ${message}`));
  console.error([...lines, 'The offline check failed. See docs/offline-check.md.'].join('\n'));
  process.exitCode = 1;
}
