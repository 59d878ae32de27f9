import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the text of each QR code in the image at the file URI. */
  decodeImage(uri: string): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QrDecoder');
