import { REQUEST_TIMEOUT_MS } from '@/services/network/sendWithTimeout';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import { addConcernItem } from '@/store/tools/concernThunks';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildTask } from '@/tests/support/builders/planner';
import {
  advanceTime,
  createTestServer,
  launchTestDevice,
  listServerRecords,
  syncInOrder,
} from '@/tests/support/sync/createTestDevice';
import { TEST_NOW } from '@/tests/support/testDefaults';

jest.useFakeTimers();

const taskX = buildTask({ id: 'x' });
const taskY = buildTask({ id: 'y' });

async function launchTwoDevices(tasks = [taskX]) {
  const server = createTestServer({ tasks });
  return {
    server,
    deviceA: await launchTestDevice(server),
    deviceB: await launchTestDevice(server),
  };
}

describe('edits on two devices', () => {
  it('Scenario 14: a rename merges with an offline tick, and a deletion wins over one', async () => {
    const { deviceA, deviceB } = await launchTwoDevices([taskX, taskY]);
    deviceB.services.network.setOnline(false);
    deviceB.store.dispatch(saveRecord('tasks', 'x', { done: true }));
    deviceB.store.dispatch(saveRecord('tasks', 'y', { done: true }));
    deviceA.store.dispatch(saveRecord('tasks', 'x', { title: 'Renamed' }));
    deviceA.store.dispatch(deleteRecord('tasks', 'y'));
    await deviceA.sync();

    deviceB.services.network.setOnline(true);
    await syncInOrder(deviceB, deviceA);

    const expectedTasks = [{ ...taskX, title: 'Renamed', done: true }];
    expect(deviceA.listRecords('tasks')).toEqual(expectedTasks);
    expect(deviceB.listRecords('tasks')).toEqual(expectedTasks);
  });

  it('Scenario 15: later edits apply after an edit made with the clock at 2050', async () => {
    const { deviceA, deviceB } = await launchTwoDevices();
    deviceA.services.clock.setNow('2050-01-01T12:00:00.000Z');
    deviceA.store.dispatch(saveRecord('tasks', 'x', { title: 'From 2050', minutes: 50 }));
    await syncInOrder(deviceA, deviceB);

    deviceA.services.clock.setNow(TEST_NOW);
    deviceA.store.dispatch(saveRecord('tasks', 'x', { minutes: 90 }));
    deviceB.store.dispatch(saveRecord('tasks', 'x', { title: 'From 2027' }));
    await syncInOrder(deviceA, deviceB, deviceA);

    const expectedTasks = [{ ...taskX, title: 'From 2027', minutes: 90 }];
    expect(deviceA.listRecords('tasks')).toEqual(expectedTasks);
    expect(deviceB.listRecords('tasks')).toEqual(expectedTasks);
  });

  it('keeps the last write to arrive for the same field', async () => {
    const { deviceA, deviceB } = await launchTwoDevices();
    deviceB.store.dispatch(saveRecord('tasks', 'x', { title: 'From B' }));
    deviceA.store.dispatch(saveRecord('tasks', 'x', { title: 'From A' }));

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(deviceA.listRecords('tasks')).toMatchObject([{ title: 'From B' }]);
  });

  it('pushes a pending deletion after pulling an edit to the same record', async () => {
    const { deviceA, deviceB } = await launchTwoDevices();
    deviceA.store.dispatch(saveRecord('tasks', 'x', { title: 'Renamed' }));
    deviceB.store.dispatch(deleteRecord('tasks', 'x'));

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(deviceA.listRecords('tasks')).toEqual([]);
  });

  it('pulls and pushes again after losing the race for a revision', async () => {
    const { server, deviceA, deviceB } = await launchTwoDevices();
    deviceA.store.dispatch(saveRecord('tasks', 'x', { title: 'Renamed' }));
    deviceB.store.dispatch(saveRecord('tasks', 'x', { done: true }));

    await Promise.all([deviceA.sync(), deviceB.sync()]);

    expect(await listServerRecords(server, 'tasks')).toEqual([
      { ...taskX, title: 'Renamed', done: true },
    ]);
  });

  it('does not let a timed-out write that arrives late overwrite a newer one', async () => {
    const { server, deviceA } = await launchTwoDevices();
    deviceA.store.dispatch(saveRecord('tasks', 'x', { title: 'Older' }));
    deviceA.connection.delayNextRequest('commitBatch');
    await Promise.all([deviceA.sync(), advanceTime(REQUEST_TIMEOUT_MS)]);
    deviceA.store.dispatch(saveRecord('tasks', 'x', { title: 'Newer' }));
    await deviceA.sync();

    deviceA.connection.deliverDelayedMessages();
    await deviceA.sync();

    expect(await listServerRecords(server, 'tasks')).toMatchObject([{ title: 'Newer' }]);
  });
});

describe('records that two devices each created before syncing', () => {
  it('keeps two diaries for one day', async () => {
    const { deviceA, deviceB } = await launchTwoDevices();
    const diaryA = buildDiaryEntry({ id: 'a', transcript: 'From A' });
    const diaryB = buildDiaryEntry({ id: 'b', transcript: 'From B' });
    deviceA.store.dispatch(createRecord('diaryEntries', diaryA));
    deviceB.store.dispatch(createRecord('diaryEntries', diaryB));

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(deviceA.listRecords('diaryEntries')).toEqual([diaryA, diaryB]);
    expect(deviceB.listRecords('diaryEntries')).toEqual([diaryA, diaryB]);
  });

  it('keeps the items of two concern sheets for one month', async () => {
    const { deviceA, deviceB } = await launchTwoDevices();
    deviceA.store.dispatch(addConcernItem('concerns', 'From A'));
    deviceB.store.dispatch(addConcernItem('concerns', 'From B'));

    await syncInOrder(deviceA, deviceB, deviceA);

    const items = deviceA.listRecords('concernItems');
    expect(items.map(({ text }) => text).sort()).toEqual(['From A', 'From B']);
    expect(deviceB.listRecords('concernItems')).toEqual(items);
  });

  it("keeps the first check-in's note when the second, with the same id, has none", async () => {
    const { deviceA, deviceB } = await launchTwoDevices();
    deviceA.store.dispatch(
      createRecord('checkIns', buildCheckIn({ energy: 3, note: 'Slept badly' })),
    );
    deviceB.store.dispatch(createRecord('checkIns', buildCheckIn({ energy: 0, note: null })));

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(deviceA.listRecords('checkIns')).toMatchObject([{ energy: 0, note: 'Slept badly' }]);
  });
});
