import {createAccounts} from '../createAccount';
import {encodeMigrationUri} from '../encodeMigrationUri';
import {createFakeDevice} from '../fakes/fakeDevice';
import {seedVault} from '../fakes/seedVault';
import {getEvaluatedPaths, hasPackage} from './evaluatedModules';

const CODE_TEXT = /^\d{3} \d{3}$/;
const ACCOUNTS = createAccounts(20);
const DEFERRED_PACKAGES = ['papaparse', 'pbf', 'hpke', '@panva/hpke-noble', '@noble/curves'];
const SUBSCRIPTION_PATHS = [
  'src/sync/ack.ts',
  'src/sync/watchStateStore.ts',
  'src/sync/watchSync.ts',
];
/** The preset's default font scale is 2, at which rows have no icon. */
const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};

jest.useFakeTimers();

/** Returns the modules evaluated when React commits the first code, and after a later import. */
async function launchApp(platform) {
  const device = createFakeDevice({platform});
  await seedVault(device.storage, platform, ACCOUNTS);
  await device.watchLink.waitUntilIdle();

  // The fakes share libraries with the app, so the app starts in an empty module registry.
  jest.resetModules();
  const {createElement, Profiler} = jest.requireActual('react');
  const {act, render} = jest.requireActual('@testing-library/react-native/pure');
  const {Dimensions, View} = jest.requireActual('react-native');
  Dimensions.set({window: WINDOW, screen: WINDOW});
  const {App} = jest.requireActual('../../src/app/App');

  // `handleCommit` needs `view` from the app's first commit on, so the root renders empty first.
  const view = render(createElement(View));
  let firstCodePaths;
  function handleCommit() {
    if (view.queryAllByText(CODE_TEXT, {includeHiddenElements: true}).length > 0) {
      firstCodePaths ??= getEvaluatedPaths();
    }
  }
  const app = createElement(App, {services: device.services});
  const profiler = createElement(Profiler, {id: 'app', onRender: handleCommit}, app);
  view.rerender(createElement(View, null, profiler));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(async () => device.openLink(encodeMigrationUri(ACCOUNTS.slice(0, 2))));
  view.unmount();
  return {firstCodePaths, laterPaths: getEvaluatedPaths()};
}

describe.each(['ios', 'android'])('before the first code on %s', platform => {
  let firstCodePaths;
  let laterPaths;

  const findFirstCodePaths = pattern => firstCodePaths.filter(path => pattern.test(path));

  beforeAll(async () => {
    ({firstCodePaths, laterPaths} = await launchApp(platform));
  });

  test('no import or backup module is evaluated', () => {
    expect(findFirstCodePaths(/^src\/(import|backup)\//)).toEqual([]);
  });

  test('of sync, only the subscription to acks is evaluated', () => {
    const syncPaths = findFirstCodePaths(/^src\/sync\//);

    expect(syncPaths.filter(path => !SUBSCRIPTION_PATHS.includes(path))).toEqual([]);
  });

  test('only the lock screen and the account list are evaluated', () => {
    expect(findFirstCodePaths(/^src\/screens\/(?!lock\/|accountList\/).*Screen\.tsx$/)).toEqual([]);
  });

  test('the license texts are not evaluated', () => {
    expect(findFirstCodePaths(/^src\/screens\/about\//)).toEqual([]);
  });

  test.each(DEFERRED_PACKAGES)('%s is not evaluated', packageName => {
    expect(hasPackage(firstCodePaths, packageName)).toBe(false);
  });

  test('the vault, TOTP and the brand icons are evaluated', () => {
    expect(firstCodePaths).toEqual(
      expect.arrayContaining([
        'src/vault/snapshotCodec.ts',
        'src/otp/totp.ts',
        'src/ui/brands/findBrand.ts',
      ]),
    );
  });

  test('a later link still evaluates the parser and its library', () => {
    expect(laterPaths).toContain('src/import/parseScannedText.ts');
    expect(hasPackage(laterPaths, 'pbf')).toBe(true);
  });
});
