import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Does nothing unless the app is active. Native code shows the cover by itself. */
  hide(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PrivacyCover');
