import type {Tour} from './tour';

export const cameraTour: Tour = async ({press, selectControl, clickControl}, capture) => {
  await press('Add account');
  for (const [condition, name, title] of [
    ['not asked yet', 'scan-permission', 'Allow the camera'],
    ['denied', 'scan-denied', 'Camera access is off'],
    ['missing', 'scan-no-camera', 'No camera available'],
  ] as const) {
    await selectControl('Camera', condition);
    await press('Scan QR');
    await capture(name, title);
    await press('Back');
  }
  await selectControl('Camera', 'allowed');
  await press('Scan QR');
  await capture('scan', 'Point the camera');
  await clickControl('non-otp-url');
  await capture('scan-not-an-account', 'web link');
  for (const codeNumber of [1, 2, 3, 4, 6]) {
    await clickControl(`Google code ${codeNumber}`);
  }
  await capture('scan-batch', '5 of 8 scanned');
  await press('Review');
  await capture('review-missing-codes', 'are missing');
  await press('Import 50');
  await capture('review-partial', 'Import part of the export?');
};

export const photosTour: Tour = async (preview, capture) => {
  const {press, toggleControl, clickControl, relaunchWith} = preview;
  await press('Add account', 'Import from photos');
  await toggleControl('no-code-text.png');
  await clickControl('Add selected');
  await capture('review-no-codes', 'No codes found');
  await press('Choose other photos');
  await toggleControl('Run decoding');
  await clickControl('Add all samples');
  await capture('photos-progress', 'Reading image');
  await toggleControl('Run decoding');

  await capture('review-photos', 'contained no code');
  await press('Import \\d');
  await capture('list-imported', 'Your screenshots');
  await relaunchWith('500');
  await press('Add account');
  await capture('add-limit', 'You have 500 accounts');
  await press('Import a file');
  await clickControl('aegis.json');
  await capture('review-limit', 'Can’t be imported');
};

export const fileTour: Tour = async ({page, press, type, clickControl, toggleControl}, capture) => {
  await press('Restore or import');
  await clickControl('aegis.json');
  await press('Import \\d', 'Add account', 'Import a file');
  await clickControl('aegis-encrypted.json');
  await page
    .frameLocator('iframe')
    .getByText(/^Imported/)
    .waitFor({state: 'hidden'});
  await type('Password', 'wrong');
  await toggleControl('Run decoding');
  await press('Unlock file');
  await capture('file-decrypting', 'Unlocking the file');
  await toggleControl('Run decoding');

  await capture('file-wrong-password', 'Wrong password');
  await type('Password', 'correct horse battery');
  await press('Unlock file');
  await capture('review', 'Already on this phone');
  await press('Cancel', 'Import a file');
  await page
    .getByLabel('From this computer')
    .setInputFiles({name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes')});
  await capture('file-unknown', 'Not a format');
};
