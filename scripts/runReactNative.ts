import {execFileSync} from 'node:child_process';

/** Runs the React Native CLI and returns its output. Throws, with that output, if it fails. */
export function runReactNative(cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
  });
}
