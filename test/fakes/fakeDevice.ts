import type {ComponentType} from 'react';
import type {Services} from '../../src/services/services';
import type {Clock, HapticKind, Platform} from '../../src/services/system';
import {createEmitter} from './createEmitter';
import {createFakeAppState} from './fakeAppState';
import {createFakeAuthenticator, type AuthenticationOutcome} from './fakeAuthenticator';
import {createFakeCamera} from './fakeCamera';
import {createFakeClipboard} from './fakeClipboard';
import {deriveKey, getRandomBytes} from './fakeCrypto';
import {createFakeKeystore, type KeystoreStorage} from './fakeKeystore';
import {createFakePickers} from './fakePickers';
import {createFakeWatch} from './fakeWatch';
import {createFakeWatchLink, type FakeWatchLinkControls} from './fakeWatchLink';

export type FakeDeviceOptions = {
  platform?: Platform;
  /** Holds the keystore and the watch's item. A new device on the same storage is a relaunch. */
  storage?: KeystoreStorage;
  authenticationOutcome?: AuthenticationOutcome;
  watchControls?: Partial<FakeWatchLinkControls>;
  CameraPicture?: ComponentType;
};

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A phone and its watch: `services` for the app, and the controls of each fake behind them. */
export function createFakeDevice(options: FakeDeviceOptions = {}) {
  const {platform = 'ios', storage = new Map<string, string>()} = options;
  const clock: Clock = {getTimeMs: () => Date.now()};
  const appState = createFakeAppState(platform);
  const authenticator = createFakeAuthenticator(
    appState,
    options.authenticationOutcome ?? 'biometry',
  );
  const keystore = createFakeKeystore({
    platform,
    storage,
    authenticate: authenticator.authenticate,
  });
  const clipboard = createFakeClipboard(clock);
  const camera = createFakeCamera(appState, options.CameraPicture);
  const pickers = createFakePickers(appState);
  const watch = createFakeWatch({storage});
  const watchLink = createFakeWatchLink(watch, options.watchControls);
  const links = createEmitter<string>();
  const settingsRequests = createEmitter();
  const playedHaptics: HapticKind[] = [];
  let launchUri: string | null = null;

  const services: Services = {
    platform,
    keystore,
    watchLink: platform === 'ios' ? watchLink : null,
    clipboard,
    camera,
    images: pickers.images,
    files: pickers.files,
    deriveKey,
    getRandomBytes,
    clock,
    appState,
    incomingLinks: {
      subscribe(listener) {
        if (launchUri !== null) void Promise.resolve(launchUri).then(listener);
        return links.subscribe(listener);
      },
    },
    haptics: {play: kind => playedHaptics.push(kind)},
    openSystemSettings: () => settingsRequests.emit(),
  };

  return {
    services,
    storage,
    appState,
    authenticator,
    keystore,
    clipboard,
    camera,
    pickers,
    watch,
    watchLink,
    playedHaptics,
    subscribeToSettingsRequests: settingsRequests.subscribe,
    /** Delivers a link, as the launch URI if the app is not running. */
    openLink(uri: string): void {
      if (links.hasListeners()) {
        links.emit(uri);
      } else {
        launchUri = uri;
      }
    },
  };
}
