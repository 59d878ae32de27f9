import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {type Notice, PACKAGE_NOTICES} from './notices';
import {unwrapText} from './unwrapText';

export type License = {name: string; license: string; text: string};

const LICENSE_FILE_NAME = /^licen[cs]e(\.md|\.txt)?$/i;
const ManifestSchema = v.object({name: v.string(), license: v.string()});

export function readNoticeLicense(name: string, {license, copyright = ''}: Notice): License {
  const terms = readFileSync(`scripts/licenses/texts/${license}.txt`, 'utf8');
  return {name, license, text: unwrapText(`${copyright}\n\n${terms}`)};
}

/** Throws if the package has neither a license file nor an entry in `PACKAGE_NOTICES`. */
export function readPackageLicense(packageDirectory: string): License {
  const readPackageFile = (fileName: string) =>
    readFileSync(path.join(packageDirectory, fileName), 'utf8');
  const {name, license} = v.parse(ManifestSchema, JSON.parse(readPackageFile('package.json')));
  const fileName = readdirSync(packageDirectory).find(entry => LICENSE_FILE_NAME.test(entry));
  if (fileName !== undefined) {
    return {name, license, text: unwrapText(readPackageFile(fileName))};
  }
  const notice = PACKAGE_NOTICES[name];
  if (notice?.license !== license) {
    throw new Error(
      `Package "${name}" has no license file; add its ${license} notice to PACKAGE_NOTICES.`,
    );
  }
  return readNoticeLicense(name, notice);
}
