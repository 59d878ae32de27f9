import path from 'node:path';

export const BUNDLE_DIRECTORY = 'build/bundles';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export type BundlePaths = {bundle: string; sourceMap: string; bytecode: string};

export function getBundlePaths(
  platform: Platform,
  outputDirectory = BUNDLE_DIRECTORY,
): BundlePaths {
  return {
    bundle: path.join(outputDirectory, `${platform}.js`),
    sourceMap: path.join(outputDirectory, `${platform}.js.map`),
    bytecode: path.join(outputDirectory, `${platform}.hbc`),
  };
}
