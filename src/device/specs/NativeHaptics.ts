import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** `kind` is `success`, `warning` or `selection`. */
  play(kind: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Haptics');
