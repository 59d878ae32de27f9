import path from 'node:path';
import * as v from 'valibot';
import {runReactNative} from '../runReactNative';

export type AutolinkedPackage = {name: string; directory: string};

const ConfigSchema = v.object({
  dependencies: v.record(v.string(), v.object({name: v.string(), root: v.string()})),
});

/** Returns the npm packages whose native code CocoaPods and Gradle link into the app. */
export function readAutolinkedPackages(): AutolinkedPackage[] {
  const {dependencies} = v.parse(ConfigSchema, JSON.parse(runReactNative(['config'])));
  return Object.values(dependencies).map(({name, root}) => ({
    name,
    directory: path.relative('.', root),
  }));
}
