import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import {useCallback, useEffect, useState} from 'react';
import {isComplete} from '../../import/review/batchProgress';
import type {CameraPermission} from '../../services/camera';
import type {ScanDraft} from '../../store/draft';
import {useStore} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {formatCount} from '../../ui/formatCount';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {StatusView, type Status} from '../../ui/StatusView';
import {Text} from '../../ui/Text';
import {useBusyAction} from '../../ui/useBusyAction';
import {BackHeader} from '../shared/BackHeader';
import {createDraftScreen} from '../shared/createDraftScreen';
import {ImportDiscardGuard} from '../shared/ImportDiscardGuard';
import {BatchProgressCard} from './BatchProgressCard';
import {Viewfinder} from './Viewfinder';

type CameraState = CameraPermission | 'unavailable' | 'checking';

const BLOCKED_STATES: Record<Exclude<CameraState, 'granted' | 'checking'>, Status> = {
  undetermined: {
    icon: Camera,
    title: 'Allow the camera',
    message: 'It is only used to read QR codes. No picture is saved or leaves this phone.',
  },
  denied: {
    icon: CameraOff,
    tone: 'warning',
    title: 'Camera access is off',
    message: 'Turn it on in Settings to scan a code, or import a screenshot of it.',
  },
  unavailable: {
    icon: CameraOff,
    tone: 'neutral',
    title: 'No camera available',
    message: 'The camera is missing or in use. You can import a screenshot of the code instead.',
  },
};

function Scan({draft}: {draft: ScanDraft}) {
  const {scan, photos, review, services} = useStore();
  const [cameraState, setCameraState] = useState<CameraState>('checking');
  const [, importPhotos] = useBusyAction(photos.importPhotos);
  const handleUnavailable = useCallback(() => setCameraState('unavailable'), []);
  const {items, batches} = draft.collection;
  const openBatch = batches.filter(batch => !isComplete(batch)).at(-1);

  useEffect(() => {
    services.camera.getPermission().then(setCameraState, handleUnavailable);
  }, [services, handleUnavailable]);

  // Only a tap asks: Android locks during the dialog, so asking on mount could loop.
  const [isAsking, requestPermission] = useBusyAction(() =>
    scan.requestCameraPermission().then(setCameraState, handleUnavailable),
  );

  return (
    <Screen>
      <BackHeader title="Scan QR" />
      {cameraState === 'granted' ? (
        <Viewfinder onUnavailable={handleUnavailable} />
      ) : (
        <ScreenBody>
          {cameraState !== 'checking' && <StatusView {...BLOCKED_STATES[cameraState]} />}
        </ScreenBody>
      )}
      <ScreenFooter>
        {cameraState === 'granted' &&
          (openBatch ? (
            <BatchProgressCard batch={openBatch} />
          ) : (
            <Text variant="caption" color="secondaryText" align="center">
              Point the camera at the QR code
            </Text>
          ))}
        {cameraState === 'undetermined' && (
          <Button title="Continue" isBusy={isAsking} onPress={requestPermission} />
        )}
        {cameraState === 'denied' && (
          <Button title="Open Settings" onPress={services.openSystemSettings} />
        )}
        {items.length > 0 ? (
          <Button
            title={`Review ${formatCount(items.length, 'account')}`}
            variant="secondary"
            onPress={() => review.openReview(draft)}
          />
        ) : (
          <Button
            title="Import from photos"
            icon={Images}
            variant={cameraState === 'unavailable' ? 'primary' : 'plain'}
            onPress={importPhotos}
          />
        )}
      </ScreenFooter>
      <ImportDiscardGuard collection={draft.collection} />
    </Screen>
  );
}

export const ScanScreen = createDraftScreen('scan', Scan);
