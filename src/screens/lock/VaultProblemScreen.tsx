import {useState} from 'react';
import {useStore, useStoreState} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Confirmation} from '../../ui/Confirmation';
import {Notice} from '../../ui/Notice';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {Sheet} from '../../ui/Sheet';
import {StatusView} from '../../ui/StatusView';
import {describeVaultProblem, type VaultProblem} from './vaultProblems';

const RESET_TEXTS = {
  restore: {
    action: 'Delete and restore',
    message: 'They are removed from this phone for good, then you choose your backup file.',
  },
  startEmpty: {
    action: 'Delete',
    message: 'They are removed from this phone for good, and you start with an empty list.',
  },
};

type ResetPurpose = keyof typeof RESET_TEXTS;

/** Explains why the vault did not open, and offers what may resolve it. */
export function VaultProblemScreen({problem}: {problem: VaultProblem}) {
  const {vault, files, services} = useStore();
  const isBusy = useStoreState(state => state.isVaultBusy);
  const hasRetryFailed = useStoreState(state => state.hasRetryFailed);
  const [resetPurpose, setResetPurpose] = useState<ResetPurpose | null>(null);
  const [hasResetFailed, setHasResetFailed] = useState(false);
  const isKeyGone = problem === 'secrets_unavailable';
  const closeSheet = () => setResetPurpose(null);

  async function resetVault(): Promise<void> {
    closeSheet();
    const result = await vault.resetVault();
    setHasResetFailed(result === 'failed');
    if (result === 'open' && resetPurpose === 'restore') {
      await files.importFile();
    }
  }

  return (
    <Screen>
      <ScreenBody>
        <StatusView {...describeVaultProblem(problem, services.platform)} />
        {hasResetFailed && <Notice tone="danger" message="Couldn’t delete them. Try again." />}
      </ScreenBody>
      <ScreenFooter>
        {isKeyGone ? (
          <Button
            title="Restore a backup"
            isBusy={isBusy}
            onPress={() => setResetPurpose('restore')}
          />
        ) : (
          <Button title="Retry" isBusy={isBusy} onPress={vault.unlock} />
        )}
        {(isKeyGone || problem === 'damaged' || hasRetryFailed) && (
          <Button
            title="Delete these accounts"
            variant="plainDestructive"
            onPress={() => setResetPurpose('startEmpty')}
          />
        )}
      </ScreenFooter>
      {resetPurpose !== null && (
        <Sheet onClose={closeSheet}>
          <Confirmation
            title="Delete the unreadable accounts?"
            message={`${RESET_TEXTS[resetPurpose].message}${services.watchLink ? ' Your watch keeps its copy.' : ''}`}
            confirm={{
              title: RESET_TEXTS[resetPurpose].action,
              onPress: resetVault,
            }}
            cancel={{title: 'Cancel', onPress: closeSheet}}
          />
        </Sheet>
      )}
    </Screen>
  );
}
