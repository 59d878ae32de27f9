import ImageOff from 'lucide-react-native/icons/image-off';
import type {ImageCounts} from '../../import/review/importCollection';
import {useStore} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {StatusView} from '../../ui/StatusView';
import {useBusyAction} from '../../ui/useBusyAction';
import {BackHeader} from '../shared/BackHeader';
import {describeImageCounts} from './reviewMessages';

export function NoCodesFound({imageCounts}: {imageCounts: ImageCounts}) {
  const {photos} = useStore();
  const [, importPhotos] = useBusyAction(photos.importPhotos);
  const advice = 'The whole QR code must be in the picture, and sharp.';
  return (
    <Screen>
      <BackHeader title="Review import" />
      <ScreenBody>
        <StatusView
          icon={ImageOff}
          tone="neutral"
          title="No codes found"
          message={[describeImageCounts(imageCounts), advice].filter(Boolean).join('. ')}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button title="Choose other photos" onPress={importPhotos} />
      </ScreenFooter>
    </Screen>
  );
}
