import {rmSync, statSync} from 'node:fs';
import {buildBundle, compileBytecode} from './bundle/buildBundle';
import {BUNDLE_DIRECTORY, getBundlePaths, PLATFORMS} from './bundle/bundlePaths';
import {
  type BundleModule,
  getPackageDirectory,
  readBundleModules,
} from './bundle/readBundleModules';

const LARGEST_PACKAGE_COUNT = 12;

function formatSize(byteCount: number): string {
  return `${Math.round(byteCount / 1024)} KiB`;
}

function printLargestPackages(modules: BundleModule[]): void {
  const byteCounts = new Map<string, number>();
  for (const {path, code} of modules) {
    const name = getPackageDirectory(path)?.replace('node_modules/', '') ?? '(app)';
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + Buffer.byteLength(code));
  }
  const packages = [...byteCounts].sort((first, second) => second[1] - first[1]);
  for (const [name, byteCount] of packages.slice(0, LARGEST_PACKAGE_COUNT)) {
    console.log(`${formatSize(byteCount).padStart(10)}  ${name}`);
  }
}

// After a failed build, the checks must not find the previous bundles.
rmSync(BUNDLE_DIRECTORY, {recursive: true, force: true});

for (const platform of PLATFORMS) {
  const paths = getBundlePaths(platform);
  buildBundle('index.js', platform, paths);
  compileBytecode(paths);
  const modules = readBundleModules(paths);
  const bytecodeSize = formatSize(statSync(paths.bytecode).size);
  console.log(`${platform}: ${bytecodeSize} of bytecode from ${modules.length} modules.`);
  console.log('Largest packages, as unminified JavaScript:');
  printLargestPackages(modules);
}
