import {existsSync, readFileSync} from 'node:fs';
import {findTarget, getObjects, getPhaseFileIds, readProject} from './readProject';
import type {Project, ProjectObject} from './readProject';
import {listTargetFiles, TARGET_NAMES} from './targets';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const SCHEME_NAMES = ['Watch2FA', 'WatchApp'];

const FILE_PATTERN_BY_PHASE = {
  PBXSourcesBuildPhase: /\.(swift|mm?)$/,
  PBXResourcesBuildPhase: /\.(xcassets|xcprivacy)$/,
};

/** An embedded target's bundle identifier must extend its host's. */
const EXPECTED_TARGETS: Record<string, {bundleIdentifier: string; hostName?: string}> = {
  Watch2FA: {bundleIdentifier: '$(APP_BUNDLE_IDENTIFIER)'},
  WatchApp: {bundleIdentifier: '$(APP_BUNDLE_IDENTIFIER).watchkitapp', hostName: 'Watch2FA'},
  WatchWidget: {
    bundleIdentifier: '$(APP_BUNDLE_IDENTIFIER).watchkitapp.widget',
    hostName: 'WatchApp',
  },
};

function* findReferenceProblems(project: Project, iosDirectory: string): Generator<string> {
  for (const id of new Set(project.text.match(OBJECT_ID_PATTERN))) {
    if (!(id in project.objects)) {
      yield `The project refers to the undefined object ${id}.`;
    }
  }
  const packagePaths = Object.values(project.objects).flatMap(({relativePath}) =>
    relativePath === undefined ? [] : `${relativePath}/Package.swift`,
  );
  for (const filePath of [...project.filePathById.values(), ...packagePaths]) {
    // `pod install` creates Pods/.
    if (!filePath.startsWith('Pods/') && !existsSync(`${iosDirectory}/${filePath}`)) {
      yield `The project refers to the missing file ${filePath}.`;
    }
  }
}

function* findMembershipProblems(
  project: Project,
  target: ProjectObject,
  targetName: string,
  iosDirectory: string,
): Generator<string> {
  for (const [phaseIsa, pattern] of Object.entries(FILE_PATTERN_BY_PHASE)) {
    const memberPaths = getPhaseFileIds(project, target, phaseIsa).map(id =>
      project.filePathById.get(id),
    );
    for (const filePath of listTargetFiles(iosDirectory, targetName, pattern)) {
      if (!memberPaths.includes(filePath)) {
        yield `${filePath} is not in the target ${targetName}.`;
      }
    }
  }

  const linksWatchCore = getObjects(project, target.packageProductDependencies).some(
    ({productName}) => productName === 'WatchCore',
  );
  const importsWatchCore = listTargetFiles(iosDirectory, targetName, /\.swift$/).some(filePath =>
    /^import WatchCore$/m.test(readFileSync(`${iosDirectory}/${filePath}`, 'utf8')),
  );
  if (importsWatchCore && !linksWatchCore) {
    yield `The target ${targetName} imports WatchCore but does not link it.`;
  }
}

function* findSettingProblems(
  project: Project,
  target: ProjectObject,
  targetName: string,
): Generator<string> {
  const expectedSettings = {
    PRODUCT_BUNDLE_IDENTIFIER: EXPECTED_TARGETS[targetName]?.bundleIdentifier,
    INFOPLIST_FILE: `${targetName}/Info.plist`,
  };
  const [configurationList] = getObjects(project, [target.buildConfigurationList]);
  for (const {name, buildSettings} of getObjects(project, configurationList?.buildConfigurations)) {
    for (const [setting, expectedValue] of Object.entries(expectedSettings)) {
      if (buildSettings?.[setting] !== expectedValue) {
        yield `${setting} of ${targetName} (${String(name)}) must be ${String(expectedValue)}.`;
      }
    }
  }
}

function isEmbedded(project: Project, target: ProjectObject, hostName: string): boolean {
  const host = findTarget(project, hostName);
  if (host === undefined) {
    return false;
  }
  const dependencyIds = getObjects(project, host.dependencies).map(dependency => dependency.target);
  const copiedFileIds = getPhaseFileIds(project, host, 'PBXCopyFilesBuildPhase');
  return (
    getObjects(project, dependencyIds).includes(target) &&
    copiedFileIds.some(id => id === target.productReference)
  );
}

function* findSchemeProblems(project: Project, iosDirectory: string): Generator<string> {
  for (const schemeName of SCHEME_NAMES) {
    const schemePath = `${iosDirectory}/Watch2FA.xcodeproj/xcshareddata/xcschemes/${schemeName}.xcscheme`;
    const scheme = existsSync(schemePath) ? readFileSync(schemePath, 'utf8') : '';
    const targetNames = (scheme.match(OBJECT_ID_PATTERN) ?? []).map(
      id => project.objects[id]?.name,
    );
    if (!targetNames.includes(schemeName) || targetNames.includes(undefined)) {
      yield `The shared scheme ${schemeName} must build its target and refer only to existing ones.`;
    }
  }
}

export function* findProjectProblems(iosDirectory: string): Generator<string> {
  const project = readProject(iosDirectory);
  yield* findReferenceProblems(project, iosDirectory);
  yield* findSchemeProblems(project, iosDirectory);

  for (const targetName of TARGET_NAMES) {
    const target = findTarget(project, targetName);
    if (target === undefined) {
      yield `The project has no target ${targetName}.`;
      continue;
    }
    yield* findMembershipProblems(project, target, targetName, iosDirectory);
    yield* findSettingProblems(project, target, targetName);
    const hostName = EXPECTED_TARGETS[targetName]?.hostName;
    if (hostName !== undefined && !isEmbedded(project, target, hostName)) {
      yield `The target ${hostName} must depend on and embed ${targetName}.`;
    }
  }
}
