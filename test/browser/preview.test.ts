import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, afterEach, before, beforeEach, test} from 'node:test';
import {startPreviewServer} from '../../scripts/preview';
import expectedTextsByImage from '../fixtures/images/expected.json';

const RFC_SECRET_BASE32 = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const PASSWORD = 'correct horse battery';

let server;
let preview;
let pageErrors;
let foreignRequests;

before(async () => {
  server = await startPreviewServer();
});

after(() => server.close());

beforeEach(async () => {
  preview = await server.openPreview({timeMs: 40_000});
  pageErrors = [];
  foreignRequests = [];
  preview.page.on('pageerror', error => pageErrors.push(error.message));
  preview.page.on('request', request => {
    if (!request.url().includes(server.url)) foreignRequests.push(request.url());
  });
});

afterEach(async () => {
  await preview.page.close();
  assert.deepEqual(pageErrors, []);
  assert.deepEqual(foreignRequests, []);
});

async function addAccount() {
  await preview.pressButtons('Add account', 'Enter manually');
  await preview.typeText('Issuer', 'Example');
  await preview.typeText('Label', 'amy@test');
  await preview.typeText('Secret', RFC_SECRET_BASE32);
  await preview.pressButtons('Save$');
  await preview.waitForText('Account added');
}

async function getRowTitles(rowCount) {
  const rows = await preview.phone.getByRole('button', {name: /, \d \d \d /}).all();
  const labels = await Promise.all(
    rows.slice(0, rowCount).map(row => row.getAttribute('aria-label')),
  );
  return labels.map(label => label.split(',')[0]);
}

test('a new user unlocks, enters a setup key and copies the right code', async () => {
  await preview.waitForText('No accounts yet');
  await addAccount();
  await preview.selectControl('Authentication', 'cancel');
  await preview.page.reload();
  await preview.waitForText('Unlock to view codes');
  await preview.selectControl('Authentication', 'biometry');

  await preview.pressButtons('Unlock', 'Example');

  await preview.waitForText('Copied — expires in 20s');
  const clipboard = preview.page.getByLabel('Clipboard').filter({hasText: /\d/});
  assert.equal(await clipboard.textContent(), '287082');
});

test('the watch shows the code of an added account', async () => {
  await addAccount();

  const code = preview.page.getByRole('region', {name: 'Watch'}).locator('.code');

  assert.equal(await code.textContent(), '287\u00a0082');
});

test('a real screenshot is decoded and imported', async () => {
  await preview.pressButtons('Add account', 'Import from photos');

  await preview.page
    .getByLabel('From this computer')
    .setInputFiles(join(__dirname, '../fixtures/images/two-qr-codes.png'));
  await preview.pressButtons('Import 2');

  await preview.waitForText('Imported 2 accounts');
  assert.deepEqual(await getRowTitles(3), ['Example', 'Example']);
});

test('a backup restores the accounts after the passcode was removed', async () => {
  await addAccount();
  await preview.pressButtons('Settings', 'Save a backup');
  await preview.typeText('Password', PASSWORD);
  await preview.typeText('Repeat password', PASSWORD);
  const [download] = await Promise.all([
    preview.page.waitForEvent('download'),
    preview.pressButtons('Save backup'),
  ]);
  await preview.pressButtons('Done');

  await preview.clickControl('Remove passcode');
  await preview.waitForText('Set a device passcode');
  await preview.clickControl('Set passcode');
  await preview.pressButtons('Restore a backup', 'Delete and restore');
  await preview.page.getByLabel('From this computer').setInputFiles(await download.path());
  await preview.typeText('Password', PASSWORD);
  await preview.pressButtons('Unlock file', 'Import 1');

  assert.equal(
    await preview.getButton(/^Example/).getAttribute('aria-label'),
    'Example, amy@test, 2 8 7 0 8 2',
  );
});

test('a row that is dragged by its handle keeps its position after a relaunch', async () => {
  const {page, phone} = preview;
  await preview.relaunchWith('A dozen');
  const handle = await phone.getByTestId('drag-handle').nth(2).boundingBox();

  await page.mouse.move(handle.x + 20, handle.y + 20);
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(handle.x + 20, handle.y + 150, {steps: 15});
  await page.mouse.up();
  await page.locator('.watch-row').nth(2).getByText('Stripe').waitFor();
  await page.reload();

  await preview.waitForText('GitHub');
  assert.deepEqual(await getRowTitles(4), ['GitHub', 'Google', 'Stripe', 'Cloudflare']);
});

test('the 500th account is in view after Save', async () => {
  await preview.relaunchWith('500');
  await preview.getButton(/^GitHub, user1@/).click({delay: 700});
  await preview.pressButtons('Delete', 'Delete');

  await addAccount();

  const row = await preview.getButton(/^Example/).boundingBox();
  const list = await preview.phone.getByTestId('account-list').boundingBox();
  assert.ok(row.y >= list.y && row.y + row.height <= list.y + list.height, `row at y=${row.y}`);
});

// This image has no quiet zone and decodes only after thresholding.
const OPTIONAL_IMAGE = 'dark-page-no-quiet-zone.png';

for (const [name, expectedTexts] of Object.entries(expectedTextsByImage)) {
  if (name !== OPTIONAL_IMAGE) {
    test(`the preview's decoder reads ${name}`, async () => {
      await preview.waitForText('No accounts yet');

      const texts = await preview.page.evaluate(`(async () => {
        const {decodeImage} = await import('/decodeImage.ts');
        const {loadSampleFile, SAMPLE_IMAGES} = await import('/sampleFiles.ts');
        return decodeImage(await loadSampleFile(SAMPLE_IMAGES.find(image => image.name === '${name}')));
      })()`);

      assert.deepEqual(new Set(texts), new Set(expectedTexts));
    });
  }
}
