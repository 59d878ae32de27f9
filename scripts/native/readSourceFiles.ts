import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export type SourceFile = {path: string; code: string};

/** Installed dependencies and build output. */
const SKIPPED_DIRECTORY = /^(?:node_modules|Pods|DerivedData|build|\.build|\.cxx|\.gradle)$/;

// Each pattern captures string literals in group 1, so that "https://" does not start a comment.
const C_COMMENT = /("""[^]*?"""|"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])*')|\/\/.*|\/\*[^]*?\*\//g;
const HASH_COMMENT = /("(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])*')|#.*/g;
const XML_COMMENT = /("[^"]*")|<!--[^]*?-->/g;

function getCommentPattern(filePath: string): RegExp {
  if (/(?:Podfile|\.podspec|\.rb|\.toml)$/.test(filePath)) {
    return HASH_COMMENT;
  }
  return filePath.endsWith('.xml') ? XML_COMMENT : C_COMMENT;
}

/** Reads each file below `directory` whose name matches `fileName`, without its comments. */
export function readSourceFiles(directory: string, fileName: RegExp): SourceFile[] {
  return readdirSync(directory, {withFileTypes: true}).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return SKIPPED_DIRECTORY.test(entry.name) ? [] : readSourceFiles(entryPath, fileName);
    }
    if (!fileName.test(entry.name)) {
      return [];
    }
    const code = readFileSync(entryPath, 'utf8').replace(getCommentPattern(entryPath), '$1');
    return [{path: entryPath, code}];
  });
}
