import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => {
  directories.forEach(directory => rmSync(directory, {recursive: true}));
});

/** Creates a directory with `files` (relative path to content), deleted after the test file. */
export function createTemporaryDirectory(files = {}, parentDirectory = tmpdir()) {
  mkdirSync(parentDirectory, {recursive: true});
  const directory = mkdtempSync(path.join(parentDirectory, 'watch-2fa-test-'));
  directories.push(directory);
  for (const [filePath, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, filePath)), {recursive: true});
    writeFileSync(path.join(directory, filePath), content);
  }
  return directory;
}
