import {TurboModuleRegistry, type TurboModule} from 'react-native';

/**
 * Encrypts the vault key with a wrapping key that never leaves Android Keystore. `wrapKey` and
 * `unwrapKey` reject unless the user has just authenticated.
 */
export interface Spec extends TurboModule {
  /** Replaces the wrapping key with a new one, and resolves with `value` encrypted by it. */
  wrapKey(value: string): Promise<string>;
  /**
   * Resolves with `null` if Android Keystore reports the wrapping key as absent or permanently
   * invalidated, and rejects on any other error. Never creates or deletes a key.
   */
  unwrapKey(wrappedValue: string): Promise<string | null>;
  /** Resolves when the wrapping key does not exist. */
  deleteWrappingKey(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyWrapperAndroid');
