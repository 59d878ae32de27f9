import {TOUR_TIME_MS, type Tour} from './tour';

const SECRET = 'JBSWY3DPEHPK3PXP';

export const listTour: Tour = async (preview, capture) => {
  const {page, press, type, relaunchWith, getButton} = preview;
  await capture('list-empty', 'No accounts yet');
  await relaunchWith('A dozen');
  await capture('list-backup-reminder', 'in no backup');
  await press('Dismiss reminder');
  await capture('list', 'GitHub');
  await press('Google');
  await capture('list-copied', 'Copied');
  await page.clock.setFixedTime(TOUR_TIME_MS + 20_000);
  await press('GitHub');
  await capture('list-expiring', 'Code changes soon');
  await type('Search', 'vpn');
  await preview.phone.getByText('Code changes soon').waitFor({state: 'hidden'});
  await capture('list-search', 'Office VPN');
  await page.clock.setFixedTime(TOUR_TIME_MS);
  await type('Search', 'bank');
  await capture('list-no-results', 'No results');
  await press('Clear search');
  await getButton(/^GitHub/).click({delay: 700});
  await capture('menu', 'Unpin');
  await press('Edit');
  await capture('edit', 'Edit account');
  await press('Delete');
  await capture('delete', 'Delete this account?');
};

export const difficultNamesTour: Tour = async (preview, capture) => {
  const {page, press, relaunchWith, getButton} = preview;
  await relaunchWith('Difficult names');
  await press('Dismiss reminder');
  await page.clock.setFixedTime(TOUR_TIME_MS + 14_000);
  await capture('names-list', 'Next');
  await getButton(/^Consolidated/).click({delay: 700});
  await capture('names-menu', 'Unpin');
  await press('Edit');
  await capture('names-edit', 'Edit account');
  await press('Delete');
  await capture('names-delete', 'Delete this account?');
};

export const formTour: Tour = async (preview, capture) => {
  const {press, type, selectControl, clickControl} = preview;
  await press('Add account');
  await capture('add', 'Scan QR');
  await press('Enter manually');
  await capture('form-empty', 'New account');
  await type('Secret', 'JBSW 1');
  await press('Save');
  await capture('form-errors', 'Enter a label');
  await type('Issuer', 'GitHub');
  await type('Label', 'amy-dev');
  await type('Secret', SECRET);
  await capture('form', 'GitHub');
  await press('Back');
  await capture('form-discard', 'Discard this account?');
  await press('Keep editing');
  await selectControl('Fault', 'writes fail');
  await press('Save');
  await capture('form-save-failed', 'Couldn’t save');
  await selectControl('Fault', 'none');
  await press('Save');
  await capture('list-added', 'Account added');
  await clickControl('Open link');
  await preview.phone.getByText('Account added').waitFor({state: 'hidden'});
  await capture('confirm', 'Confirm account');
  await type('Issuer', 'GitHub');
  await capture('confirm-duplicate', 'already on this phone');
  await type('Issuer', 'بنك المثال');
  await type('Label', '示例云服务有限公司统一身份认证平台的管理者账户');
  await capture('names-form', 'Confirm account');
};

export const settingsTour: Tour = async ({press, type, relaunchWith, toggleControl}, capture) => {
  await relaunchWith('A dozen');
  await press('Settings');
  await capture('settings', 'No backup yet');
  await press('Save a backup');
  await type('Password', 'too short');
  await press('Save backup');
  await capture('backup', 'Use at least');
  await type('Password', 'correct horse battery');
  await type('Repeat password', 'correct horse battery');
  await toggleControl('Run decoding');
  await press('Save backup');
  await capture('backup-encrypting', 'Encrypting');
  await toggleControl('Run decoding');

  await capture('backup-saved', 'Backup saved');
  await press('Done');
  await capture('settings-after-backup', 'Last backup');
  await press('About');
  await capture('about', 'Version');
  await press('Third-party licences');
  await capture('licenses', 'valtio');
  await press('valtio');
  await capture('license', 'Permission is hereby granted');
};
