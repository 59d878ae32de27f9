import type {AutolinkedPackage} from '../native/readAutolinkedPackages';
import type {NativeDependency} from '../native/readNativeDependencies';
import {
  AUTOLINKED_PACKAGE_ALLOWLIST,
  MAVEN_GROUP_ALLOWLIST,
  POD_ALLOWLIST,
} from './nativeAllowlist';
import type {Violation} from './violation';

/** Closed-source or telemetry SDKs. No allowlist entry permits them. */
const FORBIDDEN_SDKS = [
  {sdkName: 'ML Kit', pattern: /ml-?kit/i},
  {sdkName: 'Firebase', pattern: /firebase|datatransport/i},
  {sdkName: 'Play services', pattern: /play-services|com\.google\.(?:android\.)?(?:gms|play)\b/},
];

function isAllowed({kind, name}: NativeDependency): boolean {
  switch (kind) {
    case 'Maven artifact':
      return MAVEN_GROUP_ALLOWLIST.some(group => name.startsWith(`${group}:`));
    case 'pod':
      return POD_ALLOWLIST.includes(name);
    case 'remote Swift package':
      return false;
    // These add no library by themselves; `checkForbiddenSdks` covers them.
    case 'Gradle plugin':
    case 'manifest entry':
      return true;
  }
}

export function checkAutolinkedPackages(packages: AutolinkedPackage[]): Violation[] {
  return packages
    .filter(({name}) => !Object.hasOwn(AUTOLINKED_PACKAGE_ALLOWLIST, name))
    .map(({directory}) => ({path: directory, message: 'is autolinked but not in the allowlist'}));
}

export function checkDeclaredDependencies(dependencies: NativeDependency[]): Violation[] {
  return dependencies
    .filter(dependency => !isAllowed(dependency))
    .map(({path, kind, name}) => ({path, message: `${kind} ${name} is not in the allowlist`}));
}

export function checkForbiddenSdks(dependencies: NativeDependency[]): Violation[] {
  return dependencies.flatMap(({path, kind, name}) => {
    const sdk = FORBIDDEN_SDKS.find(({pattern}) => pattern.test(name));
    return sdk === undefined ? [] : [{path, message: `${kind} ${name} is part of ${sdk.sdkName}`}];
  });
}
