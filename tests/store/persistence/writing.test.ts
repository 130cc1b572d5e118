import { MAX_TRANSCRIPT_LENGTH } from '@/domain/limits';
import { addDays } from '@/domain/time/days';
import { setDraft } from '@/store/drafts/draftsSlice';
import { getAccountPrefix } from '@/store/persistence/accountStorage';
import { eraseLocalData } from '@/store/persistence/eraseLocalData';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import { MAX_RETRY_DELAY_MS } from '@/store/sync/calculateRetryDelay';
import { selectSyncNotice } from '@/store/sync/syncSelectors';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildTask } from '@/tests/support/builders/planner';
import {
  advanceTime,
  createTestServer,
  launchTestDevice,
} from '@/tests/support/sync/createTestDevice';
import { TEST_UID } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

jest.useFakeTimers();

const PREFIX = getAccountPrefix(TEST_UID);
const earlierTask = buildTask({ id: 'earlier', day: '2027-01-05' });
const task = buildTask({ id: 'task', day: '2027-03-09' });

async function launchOfflineDevice() {
  const device = await launchTestDevice(createTestServer({ tasks: [earlierTask, task] }));
  device.services.network.setOnline(false);
  await device.flushWrites();
  return device;
}

describe('an edit', () => {
  it('writes its outbox entry, then its partition, and nothing else', async () => {
    const device = await launchOfflineDevice();
    const setItem = jest.spyOn(device.storage, 'setItem');

    device.store.dispatch(saveRecord('tasks', task.id, { done: true }));
    await advanceTime(10);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      `${PREFIX}outbox/tasks/task`,
      `${PREFIX}records/tasks/2027-03`,
    ]);
  });

  it('is written without a timer when the app enters the background', async () => {
    const device = await launchOfflineDevice();
    device.store.dispatch(setDraft({ key: 'chat', text: 'Unsent' }));

    device.services.appState.setStatus('background');
    await flushPromises();

    expect(await device.storage.getItem(`${PREFIX}device/drafts`)).toContain('Unsent');
  });
});

describe('termination', () => {
  it.each([1, 2, 3])(
    'after write %i of a move across months leaves one moved record',
    async (writeCount) => {
      const device = await launchOfflineDevice();
      device.store.dispatch(saveRecord('tasks', task.id, { day: '2027-01-20' }));

      await device.restart(writeCount);

      expect(device.listRecords('tasks')).toEqual([earlierTask, { ...task, day: '2027-01-20' }]);
    },
  );

  it.each([0, 1, 2])('after write %i of a pull repeats the pull', async (writeCount) => {
    const server = createTestServer();
    const device = await launchTestDevice(server);
    await device.flushWrites();
    server.seedRecords(TEST_UID, { tasks: [earlierTask, task] });
    await device.sync();

    await device.restart(writeCount);

    expect(device.listRecords('tasks')).toEqual([earlierTask, task]);
  });
});

describe('on storage that cannot read a value over 2 MB', () => {
  it('Scenario 16: 600 diaries of 4 kB all load after a restart', async () => {
    const device = await launchOfflineDevice();
    const diaries = Array.from({ length: 600 }, (_, index) =>
      buildDiaryEntry({
        id: `diary-${index}`,
        date: addDays('2025-01-01', index),
        transcript: 'x'.repeat(4_000),
      }),
    );
    for (const diary of diaries) device.store.dispatch(createRecord('diaryEntries', diary));

    await device.restart();

    expect(device.listRecords('diaryEntries')).toEqual(diaries);
  });

  it('a month of the longest diaries loads after a restart', async () => {
    const device = await launchOfflineDevice();
    const diaries = Array.from({ length: 31 }, (_, index) =>
      buildDiaryEntry({
        id: `diary-${index}`,
        date: addDays('2027-01-01', index),
        transcript: '語'.repeat(MAX_TRANSCRIPT_LENGTH),
      }),
    );
    for (const diary of diaries) device.store.dispatch(createRecord('diaryEntries', diary));

    await device.restart();

    expect(device.listRecords('diaryEntries')).toEqual(diaries);
  });
});

describe('a full disk', () => {
  async function editOnFullDisk() {
    const device = await launchOfflineDevice();
    device.storage.faults.isDiskFull = true;
    device.store.dispatch(saveRecord('tasks', task.id, { done: true }));
    return { device, isFlushed: await device.flushWrites() };
  }

  it('is reported to the caller and the user', async () => {
    const { device, isFlushed } = await editOnFullDisk();

    expect(isFlushed).toBe(false);
    expect(selectSyncNotice(device.store.getState())).toBe('write_failed');
  });

  it('receives the edit by a retry once there is space', async () => {
    const { device } = await editOnFullDisk();

    device.storage.faults.isDiskFull = false;
    await advanceTime(MAX_RETRY_DELAY_MS);
    await device.restart(0);

    expect(device.listRecords('tasks')).toContainEqual({ ...task, done: true });
  });
});

describe('eraseLocalData', () => {
  it('leaves no key, even if the disposed store changes again', async () => {
    const { store, storage, terminateApp } = await launchOfflineDevice();
    await terminateApp();

    await eraseLocalData(storage, TEST_UID);
    store.dispatch(saveRecord('tasks', task.id, { done: true }));
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(storage.getSnapshot()).toEqual({});
  });

  it('keeps the data of an account whose uid starts with the same characters', async () => {
    const { storage, terminateApp } = await launchOfflineDevice();
    await terminateApp();
    const snapshot = storage.getSnapshot();

    await eraseLocalData(storage, TEST_UID.slice(0, -1));

    expect(storage.getSnapshot()).toEqual(snapshot);
  });
});
