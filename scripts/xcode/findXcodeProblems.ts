import {findAssetProblems} from './findAssetProblems';
import {findNativeModuleProblems} from './findNativeModuleProblems';
import {findPlistProblems} from './findPlistProblems';
import {findProjectProblems} from './findProjectProblems';

/** Returns one message for each problem in the checkout at `rootDirectory`. */
export function findXcodeProblems(rootDirectory: string): string[] {
  const iosDirectory = `${rootDirectory}/ios`;
  return [
    ...findProjectProblems(iosDirectory),
    ...findPlistProblems(iosDirectory),
    ...findAssetProblems(iosDirectory),
    ...findNativeModuleProblems(rootDirectory),
  ];
}
