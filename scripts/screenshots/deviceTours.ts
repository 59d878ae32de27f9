import type {Tour} from './tour';

export const lockTour: Tour = async (preview, capture) => {
  const {page, press, selectControl, clickControl, relaunchWith} = preview;
  await relaunchWith('A dozen');
  await preview.waitForText('GitHub');
  await selectControl('Authentication', 'cancel');
  await clickControl('App switcher');
  await capture('privacy-cover', 'Unlock to view codes');
  await clickControl('Active');
  await capture('lock', 'Unlock to view codes');
  await selectControl('Authentication', 'biometry');
  await selectControl('Fault', 'reads fail');
  await press('Unlock');
  await capture('read-error', 'Couldn’t read');
  await press('Retry');
  await capture('read-error-again', 'Delete these accounts');
  await page.reload();
  await relaunchWith('Newer vault');
  await capture('update-needed', 'Update the app');
  await relaunchWith('Damage vault');
  await capture('damaged', 'can’t be opened');
  await clickControl('Remove passcode');
  await capture('no-passcode', 'Set a device passcode');
  await clickControl('Set passcode');
  await capture('secrets-unavailable', 'Secrets unavailable');
  await press('Restore a backup');
  await capture('reset', 'Delete the unreadable accounts?');
  await press('Delete and restore');
  await clickControl('Cancel');
  await press('Watch pending');
  await capture('watch-other-accounts', 'other accounts');
  await press('Replace');
  await capture('watch-replace', 'Replace the watch’s accounts?');
};

export const watchTour: Tour = async (preview, capture) => {
  const {press, toggleControl, selectControl, clickControl, relaunchWith, getButton} = preview;

  /** Commits a change, which the watch then lacks. */
  async function togglePin(): Promise<void> {
    await press('Back');
    await getButton(/^Google/).click({delay: 700});
    await press('(Pin|Unpin)', 'Watch pending');
    await preview.phone.getByText(/^(Pinned to|Unpinned)/).waitFor({state: 'hidden'});
  }

  await relaunchWith('A dozen');
  await press('Watch synced');
  await capture('watch-synced', 'up to date');
  await toggleControl('In range');
  await togglePin();
  await capture('watch-out-of-range', 'Waiting for your watch');
  await selectControl('Link fault', 'too_large');
  await togglePin();
  await capture('watch-too-large', 'Too large');
  await selectControl('Link fault', 'none');
  await toggleControl('In range');
  await toggleControl('Watch passcode');
  await capture('watch-no-passcode', 'Set a watch passcode');
  await toggleControl('Watch passcode');
  await toggleControl('App installed');
  await capture('watch-not-installed', 'Install the watch app');
  await toggleControl('App installed');
  await capture('watch-open-app', 'Open the app on your watch');
  await clickControl('Open watch app');
  await toggleControl('Paired');
  await capture('watch-not-paired', 'No watch is paired');
  await Promise.all([preview.page.waitForEvent('load'), selectControl('Platform', 'android')]);
  await press('No watch');
  await capture('watch-android', 'No watch on Android');
};
