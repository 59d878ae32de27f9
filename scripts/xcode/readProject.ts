import {readFileSync} from 'node:fs';
import {posix} from 'node:path';
import {parse} from '@bacons/xcode/json';

/** The fields of a project.pbxproj object that the checks read. Lists hold object IDs. */
export type ProjectObject = {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dependencies?: string[];
  target?: string;
  productReference?: string;
  productName?: string;
  packageProductDependencies?: string[];
  relativePath?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
};

export type Project = {
  text: string;
  objects: Record<string, ProjectObject>;
  /** For each file in the project navigator, its path relative to ios/. */
  filePathById: Map<string, string>;
};

export function readProject(iosDirectory: string): Project {
  const text = readFileSync(`${iosDirectory}/Watch2FA.xcodeproj/project.pbxproj`, 'utf8');
  const {objects, rootObject} = parse(text) as {objects: Project['objects']; rootObject: string};
  const filePathById = new Map<string, string>();

  function addFilePaths(id: string, directory: string): void {
    const object = objects[id];
    // Any other source tree holds build products or SDK files.
    if (object?.sourceTree !== '<group>') {
      return;
    }
    const objectPath = posix.join(directory, object.path ?? '');
    if (object.isa === 'PBXFileReference') {
      filePathById.set(id, objectPath);
    }
    object.children?.forEach(childId => addFilePaths(childId, objectPath));
  }

  addFilePaths(objects[rootObject]?.mainGroup ?? '', '');
  return {text, objects, filePathById};
}

/** Skips absent and dangling IDs, which `findProjectProblems` reports separately. */
export function getObjects(project: Project, ids: (string | undefined)[] = []): ProjectObject[] {
  return ids.flatMap(id => project.objects[id ?? ''] ?? []);
}

export function findTarget(project: Project, targetName: string): ProjectObject | undefined {
  return Object.values(project.objects).find(
    ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
  );
}

/** Returns the IDs of the file references in the target's build phases of the type `phaseIsa`. */
export function getPhaseFileIds(
  project: Project,
  target: ProjectObject,
  phaseIsa: string,
): string[] {
  return getObjects(project, target.buildPhases)
    .filter(phase => phase.isa === phaseIsa)
    .flatMap(phase => getObjects(project, phase.files))
    .flatMap(buildFile => buildFile.fileRef ?? []);
}
