import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useStore} from '../../store/hooks';
import {IconButton} from '../../ui/IconButton';
import {Notice} from '../../ui/Notice';
import {SCREEN_MARGIN} from '../../ui/theme';
import {describeRejectedScan} from './scanMessages';

/** How long a message stays after its code has left the frame. */
const MESSAGE_DURATION_MS = 4000;
const FRAME_CORNERS =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

/** The camera's picture with a frame, the torch button, and a note on a code that is no account. */
export function Viewfinder({onUnavailable}: {onUnavailable: () => void}) {
  const {scan, services} = useStore();
  const {ScannerView} = services.camera;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // An object, so that each frame with the same code restarts the timeout.
  const [rejection, setRejection] = useState<{message: string} | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setRejection(null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [rejection]);

  const handleScan = useCallback(
    (text: string) => {
      const reason = scan.handleScannedText(text);
      setRejection(reason && {message: describeRejectedScan(text, reason)});
    },
    [scan],
  );
  const handleReady = useCallback(
    (camera: {hasTorch: boolean}) => setHasTorch(camera.hasTorch),
    [],
  );

  return (
    <View style={styles.viewfinder}>
      <ScannerView
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onReady={handleReady}
        onUnavailable={onUnavailable}
      />
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke="#00000040"
            strokeWidth={2.8}
            strokeLinecap="round"
          />
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke="#FFFFFF"
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {hasTorch && (
        <View style={styles.torch}>
          <IconButton
            variant={isTorchOn ? 'primary' : 'secondary'}
            icon={isTorchOn ? Flashlight : FlashlightOff}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      )}
      {rejection && (
        <View style={styles.message}>
          <Notice tone="warning" message={rejection.message} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginTop: 6,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 6,
    borderRadius: 28,
    overflow: 'hidden',
    backgroundColor: '#000000',
  },
  frame: {position: 'absolute', inset: 44, pointerEvents: 'none'},
  torch: {position: 'absolute', right: 14, bottom: 14},
  message: {position: 'absolute', top: 12, left: 12, right: 12},
});
