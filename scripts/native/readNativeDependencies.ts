import {readSourceFiles} from './readSourceFiles';

export type NativeDependency = {
  /** The build file that declares the dependency. */
  path: string;
  kind: 'Maven artifact' | 'pod' | 'remote Swift package' | 'Gradle plugin' | 'manifest entry';
  /** "group:artifact" for Maven; otherwise the declared name or URL. */
  name: string;
};

type Declaration = {kind: NativeDependency['kind']; fileName: RegExp; pattern: RegExp};

const GRADLE_FILE = /\.gradle(?:\.kts)?$|\.versions\.toml$/;
const RUBY_FILE = /^Podfile$|\.podspec$|\.rb$/;

/** The groups of each pattern, joined by a colon, are the dependency's name. */
const DECLARATIONS: Declaration[] = [
  {
    kind: 'Maven artifact',
    fileName: GRADLE_FILE,
    pattern: /["']([a-z][\w-]*(?:\.[\w-]+)+):([\w.${}-]+)/g,
  },
  {
    kind: 'Maven artifact',
    fileName: GRADLE_FILE,
    pattern: /\bgroup\s*[:=]\s*["'](.+?)["']\s*,\s*name\s*[:=]\s*["'](.+?)["']/g,
  },
  {
    kind: 'Gradle plugin',
    fileName: GRADLE_FILE,
    pattern: /\b(?:id|plugin)\s*[(:=]?\s*["'](.+?)["']/g,
  },
  {
    kind: 'manifest entry',
    fileName: /^AndroidManifest.*\.xml$/,
    pattern: /android:name="(.+?)"/g,
  },
  {
    kind: 'pod',
    fileName: RUBY_FILE,
    pattern: /(?:\bpod|\.dependency|\badd_dependency\(\w+,)\s*\(?\s*["'](.+?)["']/g,
  },
  {
    kind: 'remote Swift package',
    fileName: RUBY_FILE,
    pattern: /\bspm_dependency\b[^]*?url:\s*["'](.+?)["']/g,
  },
  {
    kind: 'remote Swift package',
    fileName: /^Package\.swift$|^project\.pbxproj$/,
    pattern: /(?:\.package\([^)]*?url:|repositoryURL =)\s*"(.+?)"/g,
  },
];

/** Returns what the Gradle, manifest, CocoaPods, Swift and Xcode files in `directory` declare. */
export function readNativeDependencies(directory: string): NativeDependency[] {
  return DECLARATIONS.flatMap(({kind, fileName, pattern}) =>
    readSourceFiles(directory, fileName).flatMap(({path, code}) =>
      Array.from(code.matchAll(pattern), match => ({path, kind, name: match.slice(1).join(':')})),
    ),
  );
}
