import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useStore, useStoreState} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {StatusView} from '../../ui/StatusView';
import {useAnnouncement} from '../../ui/useAnnouncement';
import type {ScreenProps} from '../routes';
import {BackHeader} from '../shared/BackHeader';
import {describeWatchStatus} from './describeWatchStatus';
import {ReplaceWatchActions} from './ReplaceWatchActions';
import {WatchPicture} from './WatchPicture';

export function WatchScreen({navigation}: ScreenProps<'Watch'>) {
  const {vault, showToast} = useStore();
  const status = useStoreState(state => state.watchStatus);
  const description = describeWatchStatus(status);
  const canSync = !['unsupported', 'not_paired', 'app_not_installed'].includes(status.kind);
  useAnnouncement(description.title);

  function syncAgain(): void {
    vault.syncWatchAgain();
    showToast({tone: 'success', message: 'Sync started'});
  }

  return (
    <Screen>
      <BackHeader title="Watch" />
      <ScreenBody>
        <StatusView picture={<WatchPicture status={status} />} {...description} />
      </ScreenBody>
      <ScreenFooter>
        {status.kind === 'other_vault' ? (
          <ReplaceWatchActions status={status} onKeep={() => navigation.goBack()} />
        ) : (
          canSync && (
            <Button
              title="Sync again"
              icon={RefreshCw}
              variant={status.kind === 'synced' ? 'secondary' : 'primary'}
              onPress={syncAgain}
            />
          )
        )}
      </ScreenFooter>
    </Screen>
  );
}
