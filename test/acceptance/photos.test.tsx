import {fireEvent, screen} from '@testing-library/react-native';
import {createAccount, createAccounts} from '../createAccount';
import {encodeMigrationUri} from '../encodeMigrationUri';
import {encodeOtpauthUri} from '../encodeOtpauthUri';
import {
  createDeferred,
  createDevice,
  getRowLabels,
  launchApp,
  openAddOption,
  runAction,
  PLATFORMS,
  pressButton,
  provideImages,
  renderApp,
  scanCode,
} from './renderApp';

const LINKS = createAccounts(3).map(encodeOtpauthUri);

async function importImages(images, options) {
  const device = await launchApp(options);
  provideImages(device, images);
  await openAddOption('Import from photos');
  return device;
}

/** Picks two images, of which the second stays undecoded until `finishDecoding`. */
async function importSlowImages() {
  const device = await launchApp();
  const decoding = createDeferred();
  device.pickers.setUser({
    chooseImages: async () => [{decode: async () => []}, {decode: () => decoding.promise}],
  });
  await openAddOption('Import from photos');
  return {device, finishDecoding: () => runAction(() => decoding.resolve([LINKS[0]]))};
}

describe.each(PLATFORMS)('photos on %s', platform => {
  test('several codes in one image are all listed', async () => {
    await importImages([LINKS], {platform});

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  test('an unreadable image does not stop the rest', async () => {
    await importImages([null, [LINKS[0]]], {platform});

    expect(screen.getByText('1 of 2 images couldn’t be read')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test("the picker's copies are deleted", async () => {
    const {pickers} = await importImages([null, [], LINKS], {platform});

    expect(pickers.countTemporaryCopies()).toBe(0);
  });

  test('more than 20 images are refused', async () => {
    await importImages(Array(21).fill(LINKS), {platform});

    expect(screen.getByText('Choose up to 20 images at a time.')).toBeOnTheScreen();
  });

  test('an import ends with a reminder about the screenshots', async () => {
    await importImages([LINKS], {platform});

    await pressButton('Import 3');

    expect(screen.getByText(/^Your screenshots still hold these secrets/)).toBeOnTheScreen();
  });
});

test('copies from an earlier process are deleted at launch', async () => {
  const device = await createDevice();
  provideImages(device, [LINKS]);
  await device.services.images.pickImages(20);

  await renderApp(device);

  expect(device.pickers.countTemporaryCopies()).toBe(0);
});

test('a code that is scanned behind the open picker joins the review', async () => {
  const device = await launchApp();
  const choice = createDeferred();
  device.pickers.setUser({chooseImages: () => choice.promise});
  await openAddOption('Scan QR');
  await pressButton('Import from photos');
  await scanCode(device, LINKS[0]);

  await runAction(() => choice.resolve([{decode: async () => [LINKS[1]]}]));

  expect(screen.getByRole('button', {name: 'Import 2'})).toBeOnTheScreen();
});

test('decoding shows its progress', async () => {
  await importSlowImages();

  expect(screen.getByText('Reading image 2 of 2')).toBeOnTheScreen();
});

test('Cancel during decoding opens no review and deletes the copies', async () => {
  const {device, finishDecoding} = await importSlowImages();

  await pressButton('Cancel');
  await finishDecoding();

  expect(screen.queryByText('Review import')).toBeNull();
  expect(device.pickers.countTemporaryCopies()).toBe(0);
});

test('images without any code offer another try', async () => {
  await importImages([[], []]);

  expect(screen.getByText(/^2 of 2 images contained no code/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose other photos'})).toBeOnTheScreen();
});

test('a missing screenshot of a Google export is named', async () => {
  await importImages([[encodeMigrationUri(createAccounts(1), {id: 7, index: 0, size: 2})]]);

  expect(screen.getByText('Code 2 of the 2 in this Google export is missing.')).toBeOnTheScreen();
});

describe('the review', () => {
  test('unchecks an account that is already stored', async () => {
    await importImages([LINKS], {accounts: createAccounts(1)});

    expect(screen.getByRole('checkbox', {name: /Already on this phone/})).not.toBeChecked();
  });

  test('unchecks the second copy of an account', async () => {
    await importImages([[LINKS[0]], [LINKS[0]]]);

    expect(screen.getByRole('checkbox', {name: /Appears twice/})).not.toBeChecked();
  });

  test('notes a stored name with another secret, and leaves it checked', async () => {
    await importImages([[LINKS[0]]], {accounts: [createAccount({label: 'user0@test'})]});

    expect(screen.getByRole('checkbox', {name: /different secret/})).toBeChecked();
  });

  test('imports only the checked accounts', async () => {
    await importImages([LINKS]);

    await runAction(() => fireEvent.press(screen.getByRole('checkbox', {name: /user1@test/})));
    await pressButton('Import 2');

    expect(getRowLabels()).toEqual(['user0@test', 'user2@test']);
  });

  test('Select all imports a duplicate too', async () => {
    await importImages([[LINKS[0]]], {accounts: createAccounts(1)});

    await pressButton('Select all');
    await pressButton('Import 1');

    expect(getRowLabels()).toEqual(['user0@test', 'user0@test']);
  });

  test('explains the account limit before saving', async () => {
    await importImages([LINKS], {accounts: createAccounts(502).slice(3)});

    expect(screen.getByText(/room for 1 more. Uncheck 2 /)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Import 3'})).toBeDisabled();
  });

  test('stays open when the commit fails', async () => {
    const {keystore} = await importImages([LINKS]);
    keystore.setFault(step => step.operation === 'writeItem');

    await pressButton('Import 3');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(3);
  });
});
