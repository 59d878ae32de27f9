import {createFakeWatch} from '../fakes/fakeWatch';
import {describeReceiverScenarios} from './receiverScenarios';
import {describeSyncProperties} from './syncProperties';
import {describeSyncScenarios} from './syncScenarios';

// test/watch-app runs the same tests against the real WatchCore, so the fake cannot drift.

/** As with WatchCore, the test opens the app itself after a reset. */
function createWatch() {
  return {...createFakeWatch(), subscribeToLaunch: undefined};
}

describeReceiverScenarios(createWatch);
describeSyncScenarios(createWatch);
describeSyncProperties(createWatch);
