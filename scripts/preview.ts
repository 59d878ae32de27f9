import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium, type Browser, type Page} from 'playwright-core';
import {createServer} from 'vite';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** The first load waits for Vite to prebundle the dependencies. */
const TIMEOUT_MS = 60_000;

export type PreviewOptions = {
  colorScheme?: 'light' | 'dark';
  /** The page's clock is fixed at this time. */
  timeMs: number;
  /** The options of dev/previewOptions.ts. */
  query?: Record<string, string>;
};

export type Preview = ReturnType<typeof createPreview>;

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = directories.flatMap(directory =>
    CHROMIUM_NAMES.map(name => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_BIN ?? candidates.find(path => existsSync(path));
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_BIN to its executable');
  }
  return executablePath;
}

/** The page object of the preview. */
function createPreview(page: Page) {
  const phone = page.frameLocator('iframe');
  const getButton = (name: string | RegExp) =>
    phone.getByRole('button', {name, exact: true}).filter({visible: true}).last();
  const clickControl = (name: string) => page.getByRole('button', {name, exact: true}).click();

  async function relaunchWith(controlName: string): Promise<void> {
    await Promise.all([page.waitForEvent('load'), clickControl(controlName)]);
  }

  return {
    page,
    phone,
    getButton,
    /** Clicks a button of the panel or of the stand-in picker. */
    clickControl,
    /** Clicks a button of the panel that relaunches the app. */
    relaunchWith,
    selectControl: (label: string, value: string) =>
      page.getByRole('combobox', {name: label, exact: true}).selectOption(value),
    toggleControl: (label: string) => page.getByRole('checkbox', {name: label}).click(),
    /** Presses each button of the app in turn. A string matches the start of the name. */
    async pressButtons(...names: string[]): Promise<void> {
      for (const name of names) {
        await getButton(new RegExp(`^${name}`)).click();
      }
    },
    typeText: (label: string, text: string) =>
      phone.getByRole('textbox', {name: label, exact: true}).fill(text),
    waitForText: (text: string | RegExp) =>
      phone.getByText(text).filter({visible: true}).first().waitFor(),
  };
}

async function openPreview(
  browser: Browser,
  url: string,
  options: PreviewOptions,
): Promise<Preview> {
  const page = await browser.newPage({
    viewport: {width: 1200, height: 960},
    deviceScaleFactor: 2,
    colorScheme: options.colorScheme,
    locale: 'en-US',
    timezoneId: 'UTC',
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  await page.clock.setFixedTime(options.timeMs);
  await page.goto(`${url}?${new URLSearchParams(options.query).toString()}`);
  return createPreview(page);
}

/** Serves the preview on a free loopback port and starts Chromium. */
export async function startPreviewServer() {
  const server = await createServer({
    configFile: join(__dirname, '../dev/vite.config.mts'),
    server: {port: 0, watch: null, hmr: false},
    logLevel: 'error',
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (url === undefined) {
    throw new Error('Vite reported no local URL');
  }
  const browser = await chromium.launch({executablePath: findChromium()});
  return {
    url,
    /** Opens a new tab with its own empty storage. */
    openPreview: (options: PreviewOptions) => openPreview(browser, url, options),
    async close(): Promise<void> {
      await browser.close();
      await server.close();
    },
  };
}
