import path from 'node:path';

/** Returns the project-relative path of each module evaluated since `jest.resetModules()`. */
export function getEvaluatedPaths() {
  return Object.keys(require.cache)
    .map(modulePath => path.relative('.', modulePath).replaceAll(path.sep, '/'))
    .sort();
}

export function hasPackage(modulePaths, packageName) {
  return modulePaths.some(modulePath => modulePath.includes(`node_modules/${packageName}/`));
}
