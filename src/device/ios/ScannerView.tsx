import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {ScannerViewProps} from '../../services/camera';

// A constant, because a new array would recreate the output and restart the camera.
const SCANNED_TYPES: ScannedObjectType[] = ['qr'];
/** Lets a code fill the frame from beyond the minimum focus distance, which is long on Pro models. */
const INITIAL_ZOOM_FACTOR = 2;

/** Scans with AVFoundation's own detector. */
export function ScannerView({isTorchOn, onScan, onReady, onUnavailable}: ScannerViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const objectOutput = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      for (const {value} of objects.filter(isScannedCode)) {
        if (value !== undefined) {
          onScan(value);
        }
      }
    },
  });

  function handleStarted(): void {
    const controller = cameraRef.current?.controller;
    // The `zoom` prop would exclude the pinch gesture. A camera that cannot zoom still scans.
    controller?.setZoom(INITIAL_ZOOM_FACTOR).catch(() => undefined);
    onReady({hasTorch: controller?.device.hasTorch ?? false});
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      outputs={[objectOutput]}
      // The default source, `device`, would run the accelerometer.
      orientationSource="interface"
      torchMode={isTorchOn ? 'on' : 'off'}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onError={() => onUnavailable()}
    />
  );
}
