import {codegenNativeComponent, type CodegenTypes, type ViewProps} from 'react-native';

export interface NativeProps extends ViewProps {
  isTorchOn: boolean;
  onScan: CodegenTypes.DirectEventHandler<Readonly<{text: string}>>;
  onReady: CodegenTypes.DirectEventHandler<Readonly<{hasTorch: boolean}>>;
  onUnavailable: CodegenTypes.DirectEventHandler<null>;
}

export default codegenNativeComponent<NativeProps>('QrScannerView', {
  excludedPlatforms: ['iOS'],
});
