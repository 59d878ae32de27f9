import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the content as Base64, or with `null` if it exceeds `maxByteCount`. */
  readFile(uri: string, maxByteCount: number): Promise<string | null>;
  /** Writes a file in the app's temporary directory and resolves with its URI. */
  writeFile(name: string, base64: string): Promise<string>;
  /** Deletes the file if it is in the app's temporary directory; any other URI is left alone. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes every copy that a picker or `writeFile` made. */
  deleteAllFiles(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TemporaryFiles');
