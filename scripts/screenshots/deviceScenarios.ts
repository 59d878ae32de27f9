import type {Scenario} from './scenario';

export const lockScenario: Scenario = async (preview, captureScreen) => {
  const {page, pressButtons, selectControl, clickControl, relaunchWith} = preview;
  await relaunchWith('A dozen');
  await preview.waitForText('GitHub');
  await selectControl('Authentication', 'cancel');
  await clickControl('App switcher');
  await captureScreen('privacy-cover', 'Unlock to view codes');
  await clickControl('Active');
  await captureScreen('lock', 'Unlock to view codes');
  await selectControl('Authentication', 'biometry');
  await selectControl('Fault', 'reads fail');
  await pressButtons('Unlock');
  await captureScreen('read-error', 'Couldn’t read');
  await pressButtons('Retry');
  await captureScreen('read-error-again', 'Delete these accounts');
  await page.reload();
  await relaunchWith('Newer vault');
  await captureScreen('update-needed', 'Update the app');
  await relaunchWith('Damage vault');
  await captureScreen('damaged', 'can’t be opened');
  await clickControl('Remove passcode');
  await captureScreen('no-passcode', 'Set a device passcode');
  await clickControl('Set passcode');
  await captureScreen('secrets-unavailable', 'Secrets unavailable');
  await pressButtons('Restore a backup');
  await captureScreen('reset', 'Delete the unreadable accounts?');
  await pressButtons('Delete and restore');
  await clickControl('Cancel');
  await pressButtons('Watch pending');
  await captureScreen('watch-other-accounts', 'other accounts');
  await pressButtons('Replace');
  await captureScreen('watch-replace', 'Replace the watch’s accounts?');
};

export const watchScenario: Scenario = async (preview, captureScreen) => {
  const {pressButtons, toggleControl, selectControl, clickControl, relaunchWith, getButton} =
    preview;

  /** Commits a change, which the watch then lacks. */
  async function togglePin(): Promise<void> {
    await pressButtons('Back');
    await getButton(/^Google/).click({delay: 700});
    await pressButtons('(Pin|Unpin)', 'Watch pending');
    await preview.phone.getByText(/^(Pinned to|Unpinned)/).waitFor({state: 'hidden'});
  }

  await relaunchWith('A dozen');
  await pressButtons('Watch synced');
  await captureScreen('watch-synced', 'up to date');
  await toggleControl('In range');
  await togglePin();
  await captureScreen('watch-out-of-range', 'Waiting for your watch');
  await selectControl('Link fault', 'too_large');
  await togglePin();
  await captureScreen('watch-too-large', 'Too large');
  await selectControl('Link fault', 'none');
  await toggleControl('In range');
  await toggleControl('Watch passcode');
  await captureScreen('watch-no-passcode', 'Set a watch passcode');
  await toggleControl('Watch passcode');
  await toggleControl('App installed');
  await captureScreen('watch-not-installed', 'Install the watch app');
  await toggleControl('App installed');
  await captureScreen('watch-open-app', 'Open the app on your watch');
  await clickControl('Open watch app');
  await toggleControl('Paired');
  await captureScreen('watch-not-paired', 'No watch is paired');
  await Promise.all([preview.page.waitForEvent('load'), selectControl('Platform', 'android')]);
  await pressButtons('No watch');
  await captureScreen('watch-android', 'No watch on Android');
};
