import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {runReactNative} from '../runReactNative';
import type {BundlePaths, Platform} from './bundlePaths';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles `entryFile` with the options of the Xcode and Gradle release builds. */
export function buildBundle(entryFile: string, platform: Platform, paths: BundlePaths): void {
  mkdirSync(path.dirname(paths.bundle), {recursive: true});
  runReactNative([
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${paths.bundle}`,
    `--sourcemap-output=${paths.sourceMap}`,
    `--assets-dest=${path.join(path.dirname(paths.bundle), `${platform}-assets`)}`,
  ]);
}

export function compileBytecode(paths: BundlePaths): void {
  const hermesc = HERMESC_BY_HOST[process.platform];
  if (hermesc === undefined) {
    throw new Error(`hermes-compiler has no binary for host platform "${process.platform}".`);
  }
  // -output-source-map moves the debug information out of the bytecode, as Gradle does.
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', hermesc),
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', paths.bytecode, paths.bundle],
    {stdio: 'inherit'},
  );
}
