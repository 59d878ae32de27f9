import {useEffect, type ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Camera, CameraPermission, ScannerViewProps} from '../../src/services/camera';
import {createEmitter} from './createEmitter';
import type {FakeAppState} from './fakeAppState';

export type CameraConditions = {
  permission: CameraPermission;
  /** Resolves with the permission after the system's dialog. */
  answerRequest: () => Promise<CameraPermission>;
  isAvailable: boolean;
};

export type FakeCamera = Camera & {
  setConditions: (changes: Partial<CameraConditions>) => void;
  /** Delivers one frame that contains a QR code with `text`. */
  showCode: (text: string) => void;
  getRequestCount: () => number;
};

/** `Picture` draws what the camera sees. */
export function createFakeCamera(appState: FakeAppState, Picture?: ComponentType): FakeCamera {
  const frames = createEmitter<string>();
  let requestCount = 0;
  let conditions: CameraConditions = {
    permission: 'granted',
    answerRequest: () => Promise.resolve('granted'),
    isAvailable: true,
  };

  function ScannerView({isTorchOn, onScan, onReady, onUnavailable}: ScannerViewProps) {
    useEffect(() => frames.subscribe(onScan), [onScan]);
    useEffect(() => {
      if (conditions.isAvailable) {
        onReady({hasTorch: true});
      } else {
        onUnavailable();
      }
    }, [onReady, onUnavailable]);
    return (
      <View testID={isTorchOn ? 'camera-with-torch' : 'camera'} style={StyleSheet.absoluteFill}>
        {Picture && <Picture />}
      </View>
    );
  }

  return {
    ScannerView,
    getPermission: () => Promise.resolve(conditions.permission),
    async requestPermission() {
      requestCount += 1;
      const permission = await appState.showDialog('permission', conditions.answerRequest);
      conditions = {...conditions, permission};
      return permission;
    },
    setConditions(changes) {
      conditions = {...conditions, ...changes};
    },
    showCode: frames.emit,
    getRequestCount: () => requestCount,
  };
}
