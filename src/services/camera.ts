import type {ComponentType} from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export type ScannerViewProps = {
  isTorchOn: boolean;
  /** Called with the text of each QR code in view, again for every frame that contains it. */
  onScan: (text: string) => void;
  onReady: (capabilities: {hasTorch: boolean}) => void;
  /** The device has no camera, or the camera failed. */
  onUnavailable: () => void;
};

export type Camera = {
  getPermission: () => Promise<CameraPermission>;
  /** Shows the system dialog. The app state is `inactive` (iOS) or `background` (Android) meanwhile. */
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent. Mount it only while the permission is granted. */
  ScannerView: ComponentType<ScannerViewProps>;
};
