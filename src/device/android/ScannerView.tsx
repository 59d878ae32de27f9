import {StyleSheet} from 'react-native';
import type {ScannerViewProps} from '../../services/camera';
import QrScannerView from '../specs/QrScannerViewNativeComponent';

/** Scans with CameraX and zxing-cpp. */
export function ScannerView({isTorchOn, onScan, onReady, onUnavailable}: ScannerViewProps) {
  return (
    <QrScannerView
      style={StyleSheet.absoluteFill}
      isTorchOn={isTorchOn}
      onScan={({nativeEvent}) => onScan(nativeEvent.text)}
      onReady={({nativeEvent}) => onReady({hasTorch: nativeEvent.hasTorch})}
      onUnavailable={() => onUnavailable()}
    />
  );
}
