import {base64, hex} from '@scure/base';
import fc from 'fast-check';
import {createAccount, RFC_SECRET_BASE32} from '../createAccount';
import {createFakeWatchLink} from '../fakes/fakeWatchLink';
import {createPhone} from './createPhone';

const SEED = 9180;
const RUN_COUNT = 60;
const {secret: SECRET, issuer: ISSUER} = createAccount();
const PLAINTEXTS = [
  ISSUER,
  RFC_SECRET_BASE32,
  base64.encode(SECRET),
  hex.encode(SECRET),
  new TextDecoder().decode(SECRET),
];

const isAck = ({channel}) => channel.startsWith('ack');
const getVersionKey = (vaultId, revision) => `${vaultId}@${revision}`;

/**
 * Two devices and a link on which every message stays in flight until a step delivers, duplicates
 * or drops it. Each ack of the watch is checked against the safety properties.
 */
function createSimulation(watch) {
  const committedIds = new Map();
  const replacedVersions = new Set();
  let highestRevisions = new Map();
  let previousAck = null;
  const inFlightDeliveries = [];
  let phoneCount = 0;
  let phone;

  function checkAck(ack) {
    const versionKey = getVersionKey(ack.vaultId, ack.ackRevision);
    const displayedIds = watch.getDisplay().accounts?.map(({id}) => id) ?? [];
    expect(displayedIds).toEqual(committedIds.get(versionKey));

    expect(ack.ackRevision).toBeGreaterThanOrEqual(highestRevisions.get(ack.vaultId) ?? 0);
    highestRevisions.set(ack.vaultId, ack.ackRevision);

    if (previousAck?.accountCount > 0 && previousAck.vaultId !== ack.vaultId) {
      const previousVersionKey = getVersionKey(previousAck.vaultId, previousAck.ackRevision);
      expect([...replacedVersions]).toContain(previousVersionKey);
    }
    previousAck = ack;
  }

  const link = createFakeWatchLink({
    async receiveMessage(message) {
      const ack = await watch.receiveMessage(message);
      if (ack?.vaultId !== undefined) checkAck(ack);
      return ack;
    },
  });

  function recordSnapshot() {
    const {vaultId, revision, accounts} = phone.getSnapshot();
    committedIds.set(
      getVersionKey(vaultId, revision),
      accounts.map(({id}) => id),
    );
  }

  function takeDelivery(index) {
    return inFlightDeliveries.splice(index % inFlightDeliveries.length, 1);
  }

  async function deliverAll(deliveries) {
    for (const delivery of deliveries) await link.deliver(delivery);
  }

  const steps = {
    commit(value) {
      const {vaultId, revision} = phone.getSnapshot();
      const accounts = Array.from({length: value % 3}, (_, sortIndex) =>
        createAccount({id: `${vaultId}/${revision + 1}/${sortIndex}`, sortIndex}),
      );
      phone.commit({accounts});
      recordSnapshot();
    },
    replace() {
      const {kind, version} = phone.getStatus() ?? {};
      if (kind === 'other_vault') {
        replacedVersions.add(getVersionKey(version.vaultId, version.revision));
        phone.commit({replaces: version});
        recordSnapshot();
      }
    },
    deliver: index => deliverAll(takeDelivery(index)),
    duplicateLatest: () => deliverAll(inFlightDeliveries.slice(-4).reverse()),
    drop: takeDelivery,
    lockPhone: () => phone.lock(),
    unlockPhone: () => phone.unlock(),
    crashPhone() {
      phone.terminate();
      phone.launch();
    },
    replacePhone() {
      phone?.terminate();
      phone = createPhone(link, {vaultId: `vault-${++phoneCount}`});
      recordSnapshot();
    },
    async resetWatch() {
      await watch.reset();
      highestRevisions = new Map();
      previousAck = null;
    },
    setWatchFault: value =>
      watch.setStorageFault(['locked', 'read_error', 'write_error'][value % 3]),
    clearWatchFault: () => watch.setStorageFault(null),
    setInRange: value => link.setInRange(value % 3 > 0),
    openWatchApp: link.openWatchApp,
    closeWatchApp: link.closeWatchApp,
  };

  async function runStep(name, value) {
    await steps[name](value);
    await link.waitUntilIdle();
    inFlightDeliveries.push(...link.takeDeliveries());
  }

  /** Ends the faults and opens both apps. Delayed acks arrive in between, newest first. */
  async function recover() {
    await runStep('clearWatchFault');
    await runStep('setInRange', 1);
    await runStep('lockPhone');
    await runStep('unlockPhone');
    await deliverAll(inFlightDeliveries.filter(delivery => !isAck(delivery)));
    await deliverAll(inFlightDeliveries.filter(isAck).reverse());
    link.setManualMode(false);
    await runStep('openWatchApp');
    await runStep('replace');
  }

  async function replayPayloads() {
    await deliverAll(link.getTraffic().filter(({channel}) => channel === 'context'));
    await link.waitUntilIdle();
  }

  link.setManualMode(true);
  return {
    link,
    runStep,
    recover,
    replayPayloads,
    getPhone: () => phone,
    getLatestAck: () => previousAck,
  };
}

const STEP_WEIGHTS = {
  commit: 5,
  replace: 4,
  deliver: 6,
  duplicateLatest: 8,
  drop: 2,
  lockPhone: 1,
  unlockPhone: 3,
  crashPhone: 1,
  replacePhone: 2,
  resetWatch: 1,
  setWatchFault: 1,
  clearWatchFault: 3,
  setInRange: 1,
  openWatchApp: 2,
  closeWatchApp: 1,
};

const stepName = fc.oneof(
  ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({arbitrary: fc.constant(name), weight})),
);
const stepSequence = fc.array(fc.tuple(stepName, fc.nat(1000)), {maxLength: 70, size: 'max'});

function expectNoPlaintext(traffic) {
  const texts = traffic.flatMap(({message}) => [
    JSON.stringify(message),
    Buffer.from(message.sealedPayload ?? '', 'base64').toString('latin1'),
  ]);
  expect(PLAINTEXTS.filter(plaintext => texts.some(text => text.includes(plaintext)))).toEqual([]);
}

export function describeSyncProperties(createWatch) {
  test('sync is safe under any order of faults, and converges once both apps are opened', async () => {
    const property = fc.asyncProperty(stepSequence, async steps => {
      const simulation = createSimulation(await createWatch());
      await simulation.runStep('replacePhone');
      for (const [name, value] of steps) await simulation.runStep(name, value);

      await simulation.recover();

      const {vaultId, revision} = simulation.getPhone().getSnapshot();
      expect(simulation.getLatestAck()).toMatchObject({vaultId, ackRevision: revision});
      expect(simulation.getPhone().getStatus()).toEqual({kind: 'synced'});

      await simulation.replayPayloads();
      expectNoPlaintext(simulation.link.getTraffic());
    });

    await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT});
  });
}
