import {useState} from 'react';
import {useStore, useStoreState} from '../../store/hooks';
import type {WatchStatus} from '../../sync/watchStatus';
import {Button} from '../../ui/Button';
import {Confirmation} from '../../ui/Confirmation';
import {formatCount} from '../../ui/formatCount';
import {Sheet} from '../../ui/Sheet';

type Props = {status: Extract<WatchStatus, {kind: 'other_vault'}>; onKeep: () => void};

export function ReplaceWatchActions({status, onKeep}: Props) {
  const {vault, showToast} = useStore();
  const phoneAccountCount = useStoreState(state => state.accounts.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  async function replaceAccounts(): Promise<void> {
    const result = await vault.replaceWatchVault(status.version);
    closeSheet();
    if (result.status !== 'committed') {
      showToast({tone: 'error', message: 'Couldn’t replace them. Try again.'});
    }
  }

  return (
    <>
      <Button title="Keep" onPress={onKeep} />
      <Button title="Replace" variant="plainDestructive" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet onClose={closeSheet}>
          <Confirmation
            title="Replace the watch’s accounts?"
            message={`The watch erases its ${formatCount(status.accountCount, 'account')} and takes this phone’s list, which has ${formatCount(phoneAccountCount, 'account')}. This can’t be undone.`}
            confirm={{title: 'Replace accounts', onPress: replaceAccounts}}
            cancel={{title: 'Cancel', onPress: closeSheet}}
          />
        </Sheet>
      )}
    </>
  );
}
