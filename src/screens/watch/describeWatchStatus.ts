import type {WatchStatus} from '../../sync/watchStatus';
import {formatCount} from '../../ui/formatCount';

type Description = {title: string; message: string};

const DESCRIPTIONS: Record<Exclude<WatchStatus['kind'], 'other_vault'>, Description> = {
  synced: {
    title: 'Your watch is up to date',
    message: 'It has confirmed your current list, and shows codes even when this phone is away.',
  },
  unsupported: {
    title: 'No watch on Android',
    message:
      'The watch app is for Apple Watch. Syncing to a Wear OS watch can pass through Google’s servers, and this app never sends your secrets online.',
  },
  not_paired: {
    title: 'No watch is paired',
    message:
      'Pair an Apple Watch in the Watch app on this iPhone. Until then, everything works here.',
  },
  app_not_installed: {
    title: 'Install the watch app',
    message:
      'Open the Watch app on this iPhone, find Watch 2FA under Available Apps and tap Install.',
  },
  awaiting_key: {
    title: 'Open the app on your watch',
    message:
      'Open Watch 2FA on your watch once, with this app open too. Your accounts then follow.',
  },
  no_passcode: {
    title: 'Set a watch passcode',
    message:
      'The watch stores accounts only behind a passcode. Set one in its Settings, under Passcode, then open Watch 2FA on it.',
  },
  out_of_range: {
    title: 'Waiting for your watch',
    message:
      'Your latest changes arrive when it is in range. To get them now, open Watch 2FA on the watch near this phone.',
  },
  sending: {
    title: 'Sending to your watch',
    message: 'Keep the watch unlocked and nearby until it confirms.',
  },
  too_large: {
    title: 'Too large for the watch',
    message:
      'Your list is more than the watch link can carry, so the watch keeps its previous one. Shorten long names or delete accounts you no longer use.',
  },
  send_failed: {
    title: 'Couldn’t send to your watch',
    message: 'Check that Bluetooth is on and the watch is nearby, then sync again.',
  },
  storage_error: {
    title: 'The watch couldn’t store the list',
    message: 'Restart the watch, unlock it and open Watch 2FA on it, then sync again.',
  },
  update_needed: {
    title: 'Update both apps',
    message:
      'The watch and this phone run different versions of Watch 2FA. Update both, then sync again.',
  },
};

export function describeWatchStatus(status: WatchStatus): Description {
  if (status.kind !== 'other_vault') {
    return DESCRIPTIONS[status.kind];
  }
  return {
    title: 'Your watch has other accounts',
    message: `It holds ${formatCount(status.accountCount, 'account')} from another phone or an earlier install. That may be the last copy, so nothing changes until you replace it.`,
  };
}
