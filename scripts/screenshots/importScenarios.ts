import type {Scenario} from './scenario';

export const cameraScenario: Scenario = async (
  {pressButtons, selectControl, clickControl},
  captureScreen,
) => {
  await pressButtons('Add account');
  for (const [condition, name, title] of [
    ['not asked yet', 'scan-permission', 'Allow the camera'],
    ['denied', 'scan-denied', 'Camera access is off'],
    ['missing', 'scan-no-camera', 'No camera available'],
  ] as const) {
    await selectControl('Camera', condition);
    await pressButtons('Scan QR');
    await captureScreen(name, title);
    await pressButtons('Back');
  }
  await selectControl('Camera', 'allowed');
  await pressButtons('Scan QR');
  await captureScreen('scan', 'Point the camera');
  await clickControl('non-otp-url');
  await captureScreen('scan-not-an-account', 'web link');
  for (const codeNumber of [1, 2, 3, 4, 6]) {
    await clickControl(`Google code ${codeNumber}`);
  }
  await captureScreen('scan-batch', '5 of 8 scanned');
  await pressButtons('Review');
  await captureScreen('review-missing-codes', 'are missing');
  await pressButtons('Import 50');
  await captureScreen('review-partial', 'Import part of the export?');
};

export const photosScenario: Scenario = async (preview, captureScreen) => {
  const {pressButtons, toggleControl, clickControl, relaunchWith} = preview;
  await pressButtons('Add account', 'Import from photos');
  await toggleControl('no-code-text.png');
  await clickControl('Add selected');
  await captureScreen('review-no-codes', 'No codes found');
  await pressButtons('Choose other photos');
  await toggleControl('Run decoding');
  await clickControl('Add all samples');
  await captureScreen('photos-progress', 'Reading image');
  await toggleControl('Run decoding');

  await captureScreen('review-photos', 'contained no code');
  await pressButtons('Import \\d');
  await captureScreen('list-imported', 'Your screenshots');
  await relaunchWith('500');
  await pressButtons('Add account');
  await captureScreen('add-limit', 'You have 500 accounts');
  await pressButtons('Import a file');
  await clickControl('aegis.json');
  await captureScreen('review-limit', 'Can’t be imported');
};

export const fileScenario: Scenario = async (
  {page, pressButtons, typeText, clickControl, toggleControl},
  captureScreen,
) => {
  await pressButtons('Restore or import');
  await clickControl('aegis.json');
  await pressButtons('Import \\d', 'Add account', 'Import a file');
  await clickControl('aegis-encrypted.json');
  await page
    .frameLocator('iframe')
    .getByText(/^Imported/)
    .waitFor({state: 'hidden'});
  await typeText('Password', 'wrong');
  await toggleControl('Run decoding');
  await pressButtons('Unlock file');
  await captureScreen('file-decrypting', 'Unlocking the file');
  await toggleControl('Run decoding');

  await captureScreen('file-wrong-password', 'Wrong password');
  await typeText('Password', 'correct horse battery');
  await pressButtons('Unlock file');
  await captureScreen('review', 'Already on this phone');
  await pressButtons('Cancel', 'Import a file');
  await page
    .getByLabel('From this computer')
    .setInputFiles({name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes')});
  await captureScreen('file-unknown', 'Not a format');
};
