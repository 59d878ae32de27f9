import {spawnSync} from 'node:child_process';

/** Runs the React Native CLI and returns its standard output. Throws if the command fails. */
export function runReactNative(cliArguments: string[]): string {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    {encoding: 'utf8'},
  );
  if (status !== 0) {
    throw new Error(`react-native ${cliArguments.join(' ')} failed:\n${stderr || stdout}`);
  }
  return stdout;
}
