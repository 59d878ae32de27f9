import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export type BundlePaths = {bundle: string; sourceMap: string; bytecode: string};

export function getBundlePaths(platform: Platform, outputDirectory = 'build/bundles'): BundlePaths {
  return {
    bundle: path.join(outputDirectory, `${platform}.js`),
    sourceMap: path.join(outputDirectory, `${platform}.js.map`),
    bytecode: path.join(outputDirectory, `${platform}.hbc`),
  };
}
