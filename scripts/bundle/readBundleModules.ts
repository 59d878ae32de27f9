import {readFileSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type {BundlePaths} from './bundlePaths';

export type BundleModule = {
  /** Source file relative to the project root, with forward slashes. */
  path: string;
  /** The module as it ships: transformed, and without its `__DEV__` branches. */
  code: string;
  /** The `path` of each module that this one imports. */
  importedPaths: string[];
};

/** The end of Metro's `__d(factory, moduleId, dependencyIds)`. Polyfills have no such call. */
const MODULE_DEFINITION_END = /\},(\d+)(?:,\[([\w,]*)\])?\);$/m;

/** Metro writes an index map with one section per module. */
const IndexMapSchema = v.object({
  sections: v.pipe(
    v.array(
      v.object({
        offset: v.object({line: v.number(), column: v.literal(0)}),
        map: v.object({sources: v.strictTuple([v.string()])}),
      }),
    ),
    v.nonEmpty(),
  ),
});

/** Splits a bundle into its modules at the offsets in its source map. */
export function readBundleModules(paths: BundlePaths): BundleModule[] {
  const lines = readFileSync(paths.bundle, 'utf8').split(/\r\n?|[\n\u2028\u2029]/);
  const {sections} = v.parse(IndexMapSchema, JSON.parse(readFileSync(paths.sourceMap, 'utf8')));
  const modules = sections.map(({offset, map}, sectionIndex) => {
    const code = lines.slice(offset.line, sections[sectionIndex + 1]?.offset.line).join('\n');
    const [, id, dependencyIds] = MODULE_DEFINITION_END.exec(code) ?? [];
    const modulePath = path.relative('.', map.sources[0]).replaceAll(path.sep, '/');
    return {id, path: modulePath, code, dependencyIds: dependencyIds?.split(',') ?? []};
  });
  const pathsById = new Map(modules.map(module => [module.id, module.path]));
  return modules.map(({id, dependencyIds, ...module}) => ({
    ...module,
    importedPaths: dependencyIds.flatMap(dependencyId => pathsById.get(dependencyId) ?? []),
  }));
}

/** Returns the directory of the npm package that contains `modulePath`, if any. */
export function getPackageDirectory(modulePath: string): string | undefined {
  return /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(modulePath)?.[0];
}
