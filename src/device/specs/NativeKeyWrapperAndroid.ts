import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Resolves with `false` only if Android Keystore reports the key as absent or permanently
   * invalidated. Rejects on any other Keystore error.
   */
  hasValidKey(alias: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeystoreKeysAndroid');
