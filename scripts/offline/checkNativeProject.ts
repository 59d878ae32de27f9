import path from 'node:path';
import type {AutolinkedPackage} from '../native/readAutolinkedPackages';
import {readNativeDependencies} from '../native/readNativeDependencies';
import {
  checkAutolinkedPackages,
  checkDeclaredDependencies,
  checkForbiddenSdks,
} from './checkNativeDependencies';
import {checkNativeSources} from './checkNativeSources';
import type {Violation} from './violation';

/** Checks ios/, android/ and every native package of the project in `rootDirectory`. */
export function checkNativeProject(
  rootDirectory: string,
  packages: AutolinkedPackage[],
): Violation[] {
  const appDirectories = ['ios', 'android'].map(name => path.join(rootDirectory, name));
  const packageDirectories = packages.map(({directory}) => directory);
  const dependencies = [...appDirectories, ...packageDirectories].flatMap(readNativeDependencies);
  // React Native's own libraries are accepted with its version, unless they are forbidden.
  const frameworkDependencies = readNativeDependencies(
    path.join(rootDirectory, 'node_modules/react-native'),
  );
  return [
    ...checkAutolinkedPackages(packages),
    ...checkForbiddenSdks([...dependencies, ...frameworkDependencies]),
    ...checkDeclaredDependencies(dependencies),
    ...appDirectories.flatMap(checkNativeSources),
  ];
}
