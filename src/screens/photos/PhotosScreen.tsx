import Images from 'lucide-react-native/icons/images';
import type {PhotosDraft} from '../../store/draft';
import {ProgressBar} from '../../ui/ProgressBar';
import {Screen, ScreenBody} from '../../ui/Screen';
import {StatusView} from '../../ui/StatusView';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {BackHeader} from '../shared/BackHeader';
import {createDraftScreen} from '../shared/createDraftScreen';
import {ImportDiscardGuard} from '../shared/ImportDiscardGuard';

function Photos({draft}: {draft: PhotosDraft}) {
  const {decodedImageCount, imageCount} = draft;
  const title = `Reading image ${Math.min(decodedImageCount + 1, imageCount)} of ${imageCount}`;
  useAnnouncement(title);
  return (
    <Screen>
      <BackHeader title="Photos" backTitle="Cancel" />
      <ScreenBody>
        <StatusView icon={Images} title={title} message="Your images never leave this phone.">
          <ProgressBar
            label="Images read"
            completedCount={decodedImageCount}
            totalCount={imageCount}
          />
        </StatusView>
      </ScreenBody>
      <ImportDiscardGuard collection={draft.collection} />
    </Screen>
  );
}

export const PhotosScreen = createDraftScreen('photos', Photos);
