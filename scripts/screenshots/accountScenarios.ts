import {SCENARIO_TIME_MS, type Scenario} from './scenario';

const SECRET = 'JBSWY3DPEHPK3PXP';

export const listScenario: Scenario = async (preview, captureScreen) => {
  const {page, pressButtons, typeText, relaunchWith, getButton} = preview;
  await captureScreen('list-empty', 'No accounts yet');
  await relaunchWith('A dozen');
  await captureScreen('list-backup-reminder', 'in no backup');
  await pressButtons('Dismiss reminder');
  await captureScreen('list', 'GitHub');
  await pressButtons('Google');
  await captureScreen('list-copied', 'Copied');
  await page.clock.setFixedTime(SCENARIO_TIME_MS + 20_000);
  await pressButtons('GitHub');
  await captureScreen('list-expiring', 'Code changes soon');
  await typeText('Search', 'vpn');
  await preview.phone.getByText('Code changes soon').waitFor({state: 'hidden'});
  await captureScreen('list-search', 'Office VPN');
  await page.clock.setFixedTime(SCENARIO_TIME_MS);
  await typeText('Search', 'bank');
  await captureScreen('list-no-results', 'No results');
  await pressButtons('Clear search');
  await getButton(/^GitHub/).click({delay: 700});
  await captureScreen('menu', 'Unpin');
  await pressButtons('Edit');
  await captureScreen('edit', 'Edit account');
  await pressButtons('Delete');
  await captureScreen('delete', 'Delete this account?');
};

export const difficultNamesScenario: Scenario = async (preview, captureScreen) => {
  const {page, pressButtons, relaunchWith, getButton} = preview;
  await relaunchWith('Difficult names');
  await pressButtons('Dismiss reminder');
  await page.clock.setFixedTime(SCENARIO_TIME_MS + 14_000);
  await captureScreen('names-list', 'Next');
  await getButton(/^Consolidated/).click({delay: 700});
  await captureScreen('names-menu', 'Unpin');
  await pressButtons('Edit');
  await captureScreen('names-edit', 'Edit account');
  await pressButtons('Delete');
  await captureScreen('names-delete', 'Delete this account?');
};

export const formScenario: Scenario = async (preview, captureScreen) => {
  const {pressButtons, typeText, selectControl, clickControl} = preview;
  await pressButtons('Add account');
  await captureScreen('add', 'Scan QR');
  await pressButtons('Enter manually');
  await captureScreen('form-empty', 'New account');
  await typeText('Secret', 'JBSW 1');
  await pressButtons('Save');
  await captureScreen('form-errors', 'Enter a label');
  await typeText('Issuer', 'GitHub');
  await typeText('Label', 'amy-dev');
  await typeText('Secret', SECRET);
  await captureScreen('form', 'GitHub');
  await pressButtons('Back');
  await captureScreen('form-discard', 'Discard this account?');
  await pressButtons('Keep editing');
  await selectControl('Fault', 'writes fail');
  await pressButtons('Save');
  await captureScreen('form-save-failed', 'Couldn’t save');
  await selectControl('Fault', 'none');
  await pressButtons('Save');
  await captureScreen('list-added', 'Account added');
  await clickControl('Open link');
  await preview.phone.getByText('Account added').waitFor({state: 'hidden'});
  await captureScreen('confirm', 'Confirm account');
  await typeText('Issuer', 'GitHub');
  await captureScreen('confirm-duplicate', 'already on this phone');
  await typeText('Issuer', 'بنك المثال');
  await typeText('Label', '示例云服务有限公司统一身份认证平台的管理者账户');
  await captureScreen('names-form', 'Confirm account');
};

export const settingsScenario: Scenario = async (
  {pressButtons, typeText, relaunchWith, toggleControl},
  captureScreen,
) => {
  await relaunchWith('A dozen');
  await pressButtons('Settings');
  await captureScreen('settings', 'No backup yet');
  await pressButtons('Save a backup');
  await typeText('Password', 'too short');
  await pressButtons('Save backup');
  await captureScreen('backup', 'Use at least');
  await typeText('Password', 'correct horse battery');
  await typeText('Repeat password', 'correct horse battery');
  await toggleControl('Run decoding');
  await pressButtons('Save backup');
  await captureScreen('backup-encrypting', 'Encrypting');
  await toggleControl('Run decoding');

  await captureScreen('backup-saved', 'Backup saved');
  await pressButtons('Done');
  await captureScreen('settings-after-backup', 'Last backup');
  await pressButtons('About');
  await captureScreen('about', 'Version');
  await pressButtons('Third-party licences');
  await captureScreen('licenses', 'valtio');
  await pressButtons('valtio');
  await captureScreen('license', 'Permission is hereby granted');
};
