import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useStore} from '../../store/hooks';
import {DARK_COLORS} from '../../ui/colors';
import {IconButton} from '../../ui/IconButton';
import {Notice} from '../../ui/Notice';
import {SCREEN_MARGIN} from '../../ui/theme';
import {describeRejectedScan} from './scanMessages';

/** How long a message stays after its code has left the frame. */
const MESSAGE_DURATION_MS = 4000;
/** The frame spans 0 to 100 in a view box with a margin. The shade extends past every edge. */
const VIEW_BOX = '-18 -18 136 136';
const FRAME_CORNERS =
  'M0 22V10A10 10 0 0 1 10 0h12M78 0h12a10 10 0 0 1 10 10v12M100 78v12a10 10 0 0 1-10 10H78M22 100H10A10 10 0 0 1 0 90V78';
const SHADE =
  'M-200-200h500v500h-500zM10 0h80a10 10 0 0 1 10 10v80a10 10 0 0 1-10 10H10A10 10 0 0 1 0 90V10A10 10 0 0 1 10 0z';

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
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path d={SHADE} fill="#000000" fillOpacity={0.5} fillRule="evenodd" />
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke={DARK_COLORS.accent}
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
  frame: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  torch: {position: 'absolute', right: 14, bottom: 14},
  message: {position: 'absolute', top: 12, left: 12, right: 12},
});
