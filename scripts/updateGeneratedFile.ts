import {readFileSync, writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';

/** Writes `content` to `filePath`. With `--check`, sets exit code 1 if they differ instead. */
export function updateGeneratedFile(filePath: string, content: string): void {
  const {values} = parseArgs({options: {check: {type: 'boolean'}}});
  if (!values.check) {
    writeFileSync(filePath, content);
    console.log(`Wrote ${filePath} (${Buffer.byteLength(content)} bytes).`);
  } else if (readFileSync(filePath, 'utf8') === content) {
    console.log(`${filePath} is up to date.`);
  } else {
    console.error(`${filePath} is stale. Run the command in its first line.`);
    process.exitCode = 1;
  }
}
