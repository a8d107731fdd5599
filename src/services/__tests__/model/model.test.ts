import fc from 'fast-check';
import { getRecords, listPaths } from '../harness';
import * as invariants from './invariants';
import { Simulation } from './Simulation';
import { stepArbitrary } from './steps';

const PARAMETERS = {
  seed: Number(process.env.MODEL_SEED ?? 20260301),
  numRuns: Number(process.env.MODEL_RUN_COUNT ?? 150),
};

/** Two analysed projects: one of an original, and one of a copy. */
const INITIAL_STEPS = [0, 1].flatMap(choice =>
  ['importVideo', 'removeSilence'].flatMap(name => [
    { kind: 'startAction', name, projectIndex: 0, choice },
    { kind: 'waitUntilIdle' },
  ]),
);

function expectContinuousInvariants({ app, expectedPaths }) {
  expect(app.unexpectedErrors).toEqual([]);
  expect(listPaths(app)).toEqual(expect.arrayContaining([...expectedPaths]));
  invariants.expectValidRecords(app);
  invariants.expectAtMostOneExport(app);
  invariants.expectSourceCopiesToExist(app);
}

function expectIdleInvariants({ app }) {
  expect([...app.pendingActions]).toEqual([]);
  invariants.expectNoStuckProject(app);
  if (app.hasDeletedOrphans) {
    invariants.expectJobsToMatchRenders(app);
    invariants.expectSegmentsToMatchSettings(app);
    invariants.expectNoRecordWithoutProject(app);
    invariants.expectNoLeakedFile(app);
  }
}

async function runSimulation(steps, latenciesMs) {
  const simulation = new Simulation(latenciesMs);
  await simulation.launchApp();
  for (const step of [...INITIAL_STEPS, ...steps]) {
    await simulation.runStep(step);
    expectContinuousInvariants(simulation);
  }

  await simulation.cancelRemainingWork();
  expectContinuousInvariants(simulation);
  expectIdleInvariants(simulation);

  await simulation.relaunchApp({ unreadableKeys: [] });
  expectContinuousInvariants(simulation);
  expectIdleInvariants(simulation);
  expect(getRecords(simulation.app).projects.map(({ id }) => id)).toEqual(
    expect.arrayContaining([...simulation.expectedProjectIds]),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});

afterEach(() => {
  jest.useRealTimers();
});

it('holds every invariant under random actions, faults and relaunches', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
      fc.array(fc.constantFrom(0, 0, 1, 2, 5), { minLength: 1, maxLength: 7 }),
      runSimulation,
    ),
    PARAMETERS,
  );
});
