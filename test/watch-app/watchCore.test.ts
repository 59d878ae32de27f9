import {describeReceiverScenarios} from '../sync/receiverScenarios';
import {describeSyncProperties} from '../sync/syncProperties';
import {describeSyncScenarios} from '../sync/syncScenarios';
import {startWatchProcess} from './watchProcess';

let watch;

beforeAll(() => {
  watch = startWatchProcess();
});

afterAll(() => watch.stop());

async function createWatch() {
  await watch.setStorageFault(null);
  await watch.setHasPasscode(true);
  await watch.reset();
  return watch;
}

describeReceiverScenarios(createWatch);
describeSyncScenarios(createWatch);
describeSyncProperties(createWatch);
