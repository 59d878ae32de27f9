import {readFileSync} from 'node:fs';
import {readIosSpecs, type IosSpec} from './readIosSpecs';
import {listTargetFiles} from './targets';

type PackageJson = {
  codegenConfig: {jsSrcsDir: string; ios: {modulesProvider: Record<string, string>}};
};

function readPhoneSources(iosDirectory: string, pattern: RegExp): string[] {
  return listTargetFiles(iosDirectory, 'Watch2FA', pattern).map(filePath =>
    readFileSync(`${iosDirectory}/${filePath}`, 'utf8'),
  );
}

/** Returns each instance method's declaration, with its parameter types and names, on one line. */
function getMethodSignatures(source: string): string[] {
  return (source.match(/^- \([^;{]+/gm) ?? []).map(text => text.replace(/\s+/g, ' ').trim());
}

function* findImplementationProblems(
  {moduleName, protocolName, protocolText}: IosSpec,
  className: string,
  source: string,
): Generator<string> {
  const expectedTexts = [
    `@interface ${className} : NSObject <${protocolName}>`,
    `return @"${moduleName}";`,
    `std::make_shared<facebook::react::${protocolName}JSI>(params)`,
  ];
  for (const expectedText of expectedTexts.filter(text => !source.includes(text))) {
    yield `${className} lacks: ${expectedText}`;
  }
  const implementedSignatures = getMethodSignatures(source);
  for (const signature of getMethodSignatures(protocolText)) {
    if (!implementedSignatures.includes(signature)) {
      yield `${className} does not implement: ${signature}`;
    }
  }
}

/** Compares each `[W2FName …]` message with the `@objc(…)` selectors of that Swift class. */
function* findForwardingProblems(source: string, swiftSources: string[]): Generator<string> {
  for (const [, className = '', message = ''] of source.matchAll(/\[(W2F\w+) ([^\]]+)\]/g)) {
    const selector = message.match(/\w+:/g)?.join('') ?? message;
    const swiftSource = swiftSources.find(text => text.includes(`@objc(${className})`));
    if (!swiftSource?.includes(`@objc(${selector})`)) {
      yield `No Swift class ${className} has the selector ${selector}`;
    }
  }
}

export function* findNativeModuleProblems(rootDirectory: string): Generator<string> {
  const packageText = readFileSync(`${rootDirectory}/package.json`, 'utf8');
  const {jsSrcsDir, ios} = (JSON.parse(packageText) as PackageJson).codegenConfig;
  const objectiveCSources = readPhoneSources(`${rootDirectory}/ios`, /\.mm$/);
  const swiftSources = readPhoneSources(`${rootDirectory}/ios`, /\.swift$/);

  for (const spec of readIosSpecs(`${rootDirectory}/${jsSrcsDir}`)) {
    const className = ios.modulesProvider[spec.moduleName];
    if (className === undefined) {
      yield `${spec.moduleName} is not in codegenConfig.ios.modulesProvider of package.json.`;
      continue;
    }
    const source = objectiveCSources.find(text => text.includes(`@implementation ${className}\n`));
    if (source === undefined) {
      yield `No Objective-C++ file implements ${className}.`;
      continue;
    }
    yield* findImplementationProblems(spec, className, source);
    yield* findForwardingProblems(source, swiftSources);
  }
}
