import {readdirSync} from 'node:fs';
import {allGenerators} from '@react-native/codegen/lib/generators/RNCodegen';
import {TypeScriptParser} from '@react-native/codegen/lib/parsers/typescript/parser';

export type IosSpec = {
  /** The name that JavaScript asks the registry for. */
  moduleName: string;
  protocolName: string;
  /** The Objective-C protocol that React Native's codegen generates. */
  protocolText: string;
};

/** Runs codegen on each native module spec in `specsDirectory` that applies to iOS. */
export function readIosSpecs(specsDirectory: string): IosSpec[] {
  return readdirSync(specsDirectory)
    .filter(fileName => /^Native\w+\.ts$/.test(fileName))
    .flatMap(fileName => {
      const specName = fileName.replace(/\.ts$/, '');
      const schema = new TypeScriptParser().parseFile(`${specsDirectory}/${fileName}`);
      const nativeModule = schema.modules[specName];
      if (
        nativeModule?.type !== 'NativeModule' ||
        nativeModule.excludedPlatforms?.includes('iOS')
      ) {
        return [];
      }
      const header = allGenerators
        .generateModuleObjCpp('Specs', schema, undefined, true)
        .get('Specs.h');
      const protocolText = header?.match(/@protocol[^]*?@end/)?.[0];
      if (protocolText === undefined) {
        throw new Error(`Codegen generated no protocol for ${fileName}.`);
      }
      return {moduleName: nativeModule.moduleName, protocolName: `${specName}Spec`, protocolText};
    });
}
