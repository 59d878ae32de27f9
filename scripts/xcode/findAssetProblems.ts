import {existsSync, readFileSync} from 'node:fs';
import {posix} from 'node:path';
import {listTargetFiles, TARGET_NAMES} from './targets';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

type AssetContents = {images?: {filename?: string}[]};

export function* findAssetProblems(iosDirectory: string): Generator<string> {
  const contentsPaths = TARGET_NAMES.flatMap(name =>
    listTargetFiles(iosDirectory, name, /\.xcassets\/.*Contents\.json$/),
  );
  for (const contentsPath of contentsPaths) {
    const contentsText = readFileSync(`${iosDirectory}/${contentsPath}`, 'utf8');
    const {images = []} = JSON.parse(contentsText) as AssetContents;
    for (const filename of images.flatMap(image => image.filename ?? [])) {
      const imagePath = `${posix.dirname(contentsPath)}/${filename}`;
      if (!existsSync(`${iosDirectory}/${imagePath}`)) {
        yield `${imagePath} is missing.`;
      } else if (
        imagePath.includes('.appiconset/') &&
        readFileSync(`${iosDirectory}/${imagePath}`)[PNG_COLOR_TYPE_OFFSET] !== PNG_COLOR_TYPE_RGB
      ) {
        yield `${imagePath} must be an RGB PNG without an alpha channel.`;
      }
    }
  }
}
