import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  copyText(text: string, expiresAtMs: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ExpiringClipboard');
