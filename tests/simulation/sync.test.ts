import fc from 'fast-check';

import { syncInOrder } from '@/tests/support/sync/createTestDevice';
import { TEST_NOW, TEST_UID } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

import { type CommandName, COMMANDS, MAX_CHOICE } from './commands';
import { createSimulation, settleUserChanges, type Simulation } from './createSimulation';
import * as invariants from './invariants';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 300);
const TIMEOUT_MS_PER_RUN = 2_000;
const MAX_CONVERGENCE_ROUND_COUNT = 10;

const commandNameArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...(Object.keys(COMMANDS) as CommandName[])) },
  { weight: 1, arbitrary: fc.constantFrom<CommandName>('flushStorage', 'startSync') },
);

const scheduleArbitrary = fc.record({
  deviceCount: fc.integer({ min: 2, max: 3 }),
  steps: fc.array(
    fc.record({ name: commandNameArbitrary, deviceIndex: fc.nat(2), choice: fc.nat(MAX_CHOICE) }),
    { maxLength: 60, size: 'max' },
  ),
});

type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The Park-Miller generator. It makes ids and backoff jitter, and so each schedule, repeatable. */
function createRandomGenerator(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function clearFaults({ server, devices }: Simulation) {
  server.faults.refusedIds.clear();
  for (const { connection, storage, services } of devices) {
    connection.clearFaults();
    storage.clearFaults();
    services.network.setOnline(true);
    services.clock.setNow(TEST_NOW);
  }
}

async function syncUntilStable({ server, devices }: Simulation) {
  for (let roundIndex = 0; roundIndex < MAX_CONVERGENCE_ROUND_COUNT; roundIndex += 1) {
    const { revision } = await server.getRevisions(TEST_UID);
    await syncInOrder(...devices);
    await flushPromises();
    await syncInOrder(...devices);
    if ((await server.getRevisions(TEST_UID)).revision === revision) return;
  }
  throw new Error(`The devices are still writing after ${MAX_CONVERGENCE_ROUND_COUNT} rounds`);
}

async function runSchedule(simulation: Simulation, steps: Schedule['steps']) {
  const { devices } = simulation;
  for (const device of devices) await device.launchApp();

  for (const { name, deviceIndex, choice } of steps) {
    await COMMANDS[name]({ simulation, device: devices[deviceIndex % devices.length]!, choice });
    await flushPromises();
    invariants.assertNoDeletedRecordReturned(simulation);
  }

  clearFaults(simulation);
  await COMMANDS.advanceToTimeout();
  await syncUntilStable(simulation);
  // The remaining timed-out writes arrive last, after every write that they could overwrite.
  for (const device of devices) device.connection.deliverDelayedMessages();
  await syncUntilStable(simulation);

  // After an offline restart, the invariants are checked against what is stored.
  for (const device of devices) {
    device.services.network.setOnline(false);
    await device.restart();
    settleUserChanges(simulation, device, 'persisted');
  }
}

const originalRandom = Math.random;
beforeAll(() => jest.useFakeTimers());
afterAll(() => {
  Math.random = originalRandom;
});

it(
  `keeps every invariant in ${RUN_COUNT} schedules of edits and faults`,
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async ({ deviceCount, steps }) => {
      // Not a spy, which would retain millions of calls.
      Math.random = createRandomGenerator();
      const simulation = createSimulation(deviceCount);
      try {
        await runSchedule(simulation, steps);

        await invariants.assertDevicesMatchServer(simulation);
        invariants.assertPersistedChangesWereCommitted(simulation);
        invariants.assertOnlyUserChangesWereCommitted(simulation);
        invariants.assertNoDeletedRecordReturned(simulation);
        invariants.assertScoresMatchInputs(simulation);
        invariants.assertCodeNamesAreUnambiguous(simulation);
        invariants.assertSingleActiveStep(simulation);
      } finally {
        for (const device of simulation.devices) await device.terminateApp();
        jest.clearAllTimers();
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
  },
  RUN_COUNT * TIMEOUT_MS_PER_RUN,
);
