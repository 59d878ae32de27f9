import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** One file per item in `noBackupFilesDir`. Each method rejects on an I/O error. */
export interface Spec extends TurboModule {
  listItems(): Promise<string[]>;
  /** Resolves with `null` if the item does not exist. */
  readItem(name: string): Promise<string | null>;
  /** Replaces the item atomically, and resolves once it would survive a power loss. */
  writeItem(name: string, value: string): Promise<void>;
  deleteItem(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ItemFilesAndroid');
