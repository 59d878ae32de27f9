import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Whether a PIN, pattern or password is set. */
  hasScreenLock(): Promise<boolean>;
  /** Asks for a strong biometric or the screen lock. Resolves with `false` on cancel or failure. */
  authenticate(title: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BiometricPromptAndroid');
