import {readdirSync} from 'node:fs';

/** Each target's files are in the directory of the same name under ios/. */
export const TARGET_NAMES = ['Watch2FA', 'WatchApp', 'WatchWidget'];

/** Lists the matching files and directories of a target, as paths relative to `iosDirectory`. */
export function listTargetFiles(
  iosDirectory: string,
  targetName: string,
  pattern: RegExp,
): string[] {
  return readdirSync(`${iosDirectory}/${targetName}`, {recursive: true, encoding: 'utf8'})
    .map(filePath => `${targetName}/${filePath}`)
    .filter(filePath => pattern.test(filePath))
    .sort();
}
