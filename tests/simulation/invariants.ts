import { calculateDayScore, listScoreInputs } from '@/domain/burnout/dayInputs';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { compareStrings } from '@/domain/text/compareStrings';
import { selectActiveStep } from '@/store/coach/coachSelectors';
import { selectRecord } from '@/store/records/recordSelectors';
import { listServerRecords } from '@/tests/support/sync/createTestDevice';
import { TEST_TODAY } from '@/tests/support/testDefaults';

import type { Simulation, UserChange } from './createSimulation';

const UNIQUE_VALUE_FIELDS = ['title', 'minutes', 'day', 'transcript'];

function sortById(records: readonly Record<string, unknown>[]) {
  return [...records].sort((left, right) => compareStrings(String(left.id), String(right.id)));
}

/** The server holds each id once, so agreement also shows that no device holds a duplicate. */
export async function assertDevicesMatchServer({ server, devices }: Simulation) {
  for (const device of devices) expect(device.store.getState().outbox).toEqual({});

  for (const collection of COLLECTION_NAMES) {
    const expectedRecords = sortById(await listServerRecords(server, collection));
    const recordLists = devices.map((device) => sortById(device.listRecords(collection)));
    expect(recordLists).toEqual(devices.map(() => expectedRecords));
  }
}

/** Lists, in commit order, the index in `userChanges` of each value that `device` wrote to `field`. */
function listCommittedChangeIndexes(
  { userChanges, committedWrites }: Simulation,
  { device, id }: Pick<UserChange, 'device' | 'id'>,
  field: string,
): number[] {
  return committedWrites
    .filter(
      (write) => write.device === device && write.id === id && write.fields?.[field] !== undefined,
    )
    .map((write) =>
      userChanges.findIndex(
        (change) =>
          change.device === device &&
          change.id === id &&
          change.fields?.[field] === write.fields?.[field],
      ),
    );
}

/** A device's last write to a field is its last persisted change, or a later one. So no late write won. */
export function assertPersistedChangesWereCommitted(simulation: Simulation) {
  simulation.userChanges.forEach((change, changeIndex) => {
    const isDeleted = simulation.committedWrites.some(
      ({ id, fields }) => id === change.id && fields === null,
    );
    if (change.status !== 'persisted' || isDeleted) return;

    expect(change.fields).not.toBeNull();
    for (const field of Object.keys(change.fields ?? {})) {
      const lastIndex = listCommittedChangeIndexes(simulation, change, field).at(-1) ?? -1;
      expect(lastIndex).toBeGreaterThanOrEqual(changeIndex);
    }
  });
}

/** So a value is overwritten only by a change that a user made to that same field. */
export function assertOnlyUserChangesWereCommitted(simulation: Simulation) {
  for (const write of simulation.committedWrites) {
    const recordChanges = simulation.userChanges.filter(({ id }) => id === write.id);
    if (write.fields === null) {
      expect(recordChanges.map(({ fields }) => fields)).toContain(null);
    } else if (recordChanges.length > 0) {
      const changeIndexes = UNIQUE_VALUE_FIELDS.flatMap((field) =>
        listCommittedChangeIndexes(simulation, write, field),
      );
      expect(changeIndexes).not.toContain(-1);
    }
  }
}

export function assertNoDeletedRecordReturned({ userChanges }: Simulation) {
  for (const { device, collection, id, fields, status } of userChanges) {
    if (fields === null && status !== 'interrupted')
      expect(selectRecord(device.store.getState(), collection, id)).toBeNull();
  }
}

export function assertScoresMatchInputs({ devices }: Simulation) {
  for (const device of devices) {
    const checkIns = device.listRecords('checkIns');
    const diaryEntries = device.listRecords('diaryEntries');
    const scores = device.listRecords('burnoutScores');

    for (const day of new Set([...checkIns, ...diaryEntries, ...scores].map(({ date }) => date))) {
      const isOnDay = ({ date }: { date: string }) => date === day;
      const inputs = listScoreInputs(checkIns.filter(isOnDay), diaryEntries.filter(isOnDay));
      expect(scores.find(isOnDay)).toMatchObject(calculateDayScore(inputs));
    }
  }
}

/** Each question names each client once, so a repeated code name stands for two clients. */
export function assertCodeNamesAreUnambiguous({ devices }: Simulation) {
  for (const { request } of devices.flatMap((device) => device.services.ai.calls)) {
    const question = 'messages' in request ? request.messages.at(-1)?.text : undefined;
    const codeNames = [...(question?.match(/Client-[A-Z]+/g) ?? [])];
    expect(codeNames).toEqual([...new Set(codeNames)]);
  }
}

export function assertSingleActiveStep({ devices }: Simulation) {
  const activeSteps = devices.map((device) =>
    selectActiveStep(device.store.getState(), TEST_TODAY),
  );
  expect(activeSteps).toEqual(devices.map(() => activeSteps[0]));

  const otherProposals = devices
    .flatMap((device) => device.listRecords('coachSteps'))
    .filter((step) => step.state === 'proposed' && step.id !== activeSteps[0]?.id);
  expect(otherProposals).toEqual([]);
}
