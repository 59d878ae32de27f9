import {
  appendAccount,
  createVaultHarness,
  failOperation,
  getLabels,
  PLATFORMS,
} from '../../test/createVaultHarness';

/** An error fails one step. A crash fails that step and every later one. */
const FAULT_KINDS = {
  error: (stepIndex, faultIndex) => stepIndex === faultIndex,
  crash: (stepIndex, faultIndex) => stepIndex >= faultIndex,
};

const CASES = PLATFORMS.flatMap(platform => Object.keys(FAULT_KINDS).map(kind => [kind, platform]));

const describeStep = step => [step.operation, step.name, step.phase].filter(Boolean).join(' ');

describe.each(CASES)('%s at every keystore step on %s', (faultKind, platform) => {
  /**
   * `arrange` prepares a harness and returns the action. The action runs once for each of its
   * steps, each time on a new harness with the fault at that step.
   */
  async function runWithEachFault(arrange) {
    const referenceHarness = createVaultHarness(platform);
    const steps = await referenceHarness.recordSteps(await arrange(referenceHarness));
    const runs = [];
    for (const [faultIndex, step] of steps.entries()) {
      const harness = createVaultHarness(platform);
      const action = await arrange(harness);
      let stepIndex = 0;
      harness.keystore.setFault(() => FAULT_KINDS[faultKind](stepIndex++, faultIndex));
      const result = await action();
      harness.keystore.setFault(null);
      runs.push({step: describeStep(step), result, harness});
    }
    return runs;
  }

  /** Maps each step to what `getOutcome` returns after a fault at that step. */
  async function collectOutcomes(runs, getOutcome) {
    const outcomes = {};
    for (const run of runs) {
      outcomes[run.step] = await getOutcome(run);
    }
    return outcomes;
  }

  /** Only iOS writes by delete-then-add. */
  const getGapOutcome = (name, outcome) =>
    platform === 'ios' ? {[`writeItem ${name} gap`]: outcome} : {};

  test('an interrupted first launch reports read_error and completes on the next load', async () => {
    const runs = await runWithEachFault(async harness => harness.vault.load);

    expect(runs).toHaveLength(platform === 'ios' ? 16 : 13);
    for (const {step, result, harness} of runs) {
      await harness.openSession(['a']);
      const labels = await harness.loadAfterRelaunch();
      expect([step, result.status, labels]).toEqual([step, 'read_error', ['a']]);
    }
  });

  /** Commits [a, b] as revision 3 over [a]. */
  async function arrangeCommit(harness) {
    const session = await harness.openSession(['a']);
    return async () => ({session, ...(await session.commit(appendAccount('b')))});
  }

  test('an interrupted commit leaves the old list or the new one', async () => {
    const runs = await runWithEachFault(arrangeCommit);

    const outcomes = await collectOutcomes(runs, async ({result, harness}) => [
      result.status,
      await harness.loadAfterRelaunch(),
    ]);

    expect(outcomes).toEqual({
      'listItems start': ['failed', ['a']],
      'writeItem vault.3 start': ['failed', ['a']],
      ...getGapOutcome('vault.3', ['failed', ['a']]),
      'writeItem vault.3 end': ['failed', ['a', 'b']],
      'readItem vault.3 start': ['failed', ['a', 'b']],
      'deleteItem vault.2 start': ['committed', ['a', 'b']],
      'deleteItem vault.2 end': ['committed', ['a', 'b']],
    });
  });

  test('a session shows the new list only if the commit reported success', async () => {
    for (const {step, result} of await runWithEachFault(arrangeCommit)) {
      const expectedLabels = result.status === 'committed' ? ['a', 'b'] : ['a'];
      expect([step, getLabels(result.session.getSnapshot())]).toEqual([step, expectedLabels]);
    }
  });

  test('the commit after an interrupted one extends the stored list', async () => {
    for (const {step, result, harness} of await runWithEachFault(arrangeCommit)) {
      const storedLabels = await harness.loadAfterRelaunch();

      await result.session.commit(appendAccount('c'));

      expect([step, await harness.loadAfterRelaunch()]).toEqual([step, [...storedLabels, 'c']]);
    }
  });

  test("an interrupted commit of a stale session keeps the other session's change", async () => {
    const runs = await runWithEachFault(async harness => {
      const staleSession = await harness.openSession(['a']);
      await harness.openSession(['b']);
      return () => staleSession.commit(appendAccount('c'));
    });

    expect(runs.map(run => run.step)).toContain('readItem vault.3 start');
    for (const {step, harness} of runs) {
      expect([step, (await harness.loadAfterRelaunch()).slice(0, 2)]).toEqual([step, ['a', 'b']]);
    }
  });

  /** Resets a vault that stores revision 1 with [] and revision 2 with [a]. */
  async function arrangeReset(harness) {
    harness.keystore.setFault(failOperation('deleteItem'));
    await harness.openSession(['a']);
    harness.keystore.setFault(null);
    return harness.vault.reset;
  }

  test('an interrupted reset leaves the whole list, a state that offers reset, or no vault', async () => {
    const runs = await runWithEachFault(arrangeReset);

    const outcomes = await collectOutcomes(runs, run => run.harness.loadAfterRelaunch());

    expect(outcomes).toEqual({
      'listItems start': ['a'],
      'deleteItem vault.1 start': ['a'],
      'deleteItem vault.1 end': ['a'],
      'deleteItem vault.2 start': ['a'],
      'deleteItem vault.2 end': 'damaged',
      'deleteVaultKey vault-key start': 'damaged',
      'deleteVaultKey vault-key end': 'secrets_unavailable',
      'deleteItem vault-initialized start': 'secrets_unavailable',
      'deleteItem vault-initialized end': [],
    });
  });

  test('an interrupted reset reports failure and completes when repeated', async () => {
    for (const {step, result, harness} of await runWithEachFault(arrangeReset)) {
      const repeatedResult = await harness.relaunchVault().reset();

      expect([step, result, repeatedResult]).toEqual([step, 'failed', 'done']);
      expect(harness.storage.size).toBe(0);
    }
  });
});
