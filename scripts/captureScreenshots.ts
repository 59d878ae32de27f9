import {join} from 'node:path';
import {startPreviewServer, type PreviewOptions} from './preview';
import {lockScenario, watchScenario} from './screenshots/deviceScenarios';
import {
  difficultNamesScenario,
  formScenario,
  listScenario,
  settingsScenario,
} from './screenshots/accountScenarios';
import {cameraScenario, fileScenario, photosScenario} from './screenshots/importScenarios';
import {SCENARIO_TIME_MS} from './screenshots/scenario';

const OUTPUT_DIRECTORY = join(__dirname, '../build/screenshots');
/** Longer than the entrance of a sheet or toast. */
const ANIMATION_DURATION_MS = 300;

const SCENARIOS = [
  listScenario,
  difficultNamesScenario,
  formScenario,
  settingsScenario,
  cameraScenario,
  photosScenario,
  fileScenario,
  lockScenario,
  watchScenario,
];

const VARIANTS: Record<string, Omit<PreviewOptions, 'timeMs'>> = {
  light: {colorScheme: 'light'},
  dark: {colorScheme: 'dark'},
  small: {colorScheme: 'light', query: {size: 'small'}},
  'largest-text': {colorScheme: 'light', query: {textScale: '3.1'}},
};

/** Captures the variants named in `variantNames`, or all of them. */
async function captureScreenshots(variantNames: string[]): Promise<void> {
  const unknownName = variantNames.find(name => !(name in VARIANTS));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown variant "${unknownName}"; expected ${Object.keys(VARIANTS).join(', ')}.`,
    );
  }
  const variants = Object.entries(VARIANTS).filter(
    ([name]) => variantNames.length === 0 || variantNames.includes(name),
  );
  const server = await startPreviewServer();
  try {
    for (const [variantName, options] of variants) {
      for (const runScenario of SCENARIOS) {
        const preview = await server.openPreview({...options, timeMs: SCENARIO_TIME_MS});
        await runScenario(preview, async (name, expectedText) => {
          await preview.waitForText(expectedText);
          await preview.page.waitForTimeout(ANIMATION_DURATION_MS);
          const path = join(OUTPUT_DIRECTORY, variantName, `${name}.png`);
          await preview.page.locator('#phone').screenshot({path});
        });
        await preview.page.close();
      }
      console.log(`Captured ${join(OUTPUT_DIRECTORY, variantName)}`);
    }
  } finally {
    await server.close();
  }
}

void captureScreenshots(process.argv.slice(2));
