import { submitDiary } from '@/store/diary/diaryThunks';
import { updateDiaryDraft } from '@/store/diary/draftThunks';
import { getAccountPrefix } from '@/store/persistence/accountStorage';
import { saveRecord } from '@/store/records/recordActions';
import { buildTask } from '@/tests/support/builders/planner';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import {
  createTestServer,
  launchTestDevice,
  type TestDevice,
} from '@/tests/support/sync/createTestDevice';
import { TEST_UID } from '@/tests/support/testDefaults';

jest.useFakeTimers();

const WRITE_COUNTS = [1, 2, 3, 4, 5];
const tasks = [buildTask({ id: 'first' }), buildTask({ id: 'second' })];

async function launchOfflineDevice() {
  const device = await launchTestDevice(
    createTestServer({ profiles: [buildLawyerProfile()], tasks }),
  );
  device.services.network.setOnline(false);
  await device.flushWrites();
  return device;
}

function renameTasks(device: TestDevice, title: string) {
  for (const { id } of tasks) device.store.dispatch(saveRecord('tasks', id, { title }));
}

function listTitles(device: TestDevice) {
  return device.listRecords('tasks').map(({ title }) => title);
}

describe.each(WRITE_COUNTS)('termination after write %i', (writeCount) => {
  async function interruptDiarySubmission() {
    const device = await launchOfflineDevice();
    device.store.dispatch(updateDiaryDraft({ transcript: 'A long day' }));
    await device.flushWrites();
    device.store.dispatch(submitDiary());
    await device.restart(writeCount);
    return device;
  }

  it('keeps both records of one action', async () => {
    const device = await launchOfflineDevice();
    renameTasks(device, 'Renamed');

    await device.restart(writeCount);

    expect(listTitles(device)).toEqual(['Renamed', 'Renamed']);
  });

  it('leaves a submitted diary as an entry and not also as a draft', async () => {
    const device = await interruptDiarySubmission();

    expect(device.listRecords('diaryEntries')).toHaveLength(1);
    expect(device.store.getState().diary.draft).toBeNull();
  });

  it('keeps the analysis request of a submitted diary', async () => {
    const device = await interruptDiarySubmission();

    expect(device.store.getState().ai.requests).toMatchObject([{ kind: 'analyseDiary' }]);
  });
});

describe('the journal', () => {
  it('is not replayed over an edit made after the recovery', async () => {
    const device = await launchOfflineDevice();
    renameTasks(device, 'Renamed');
    await device.restart(1);
    device.store.dispatch(saveRecord('tasks', 'first', { title: 'Later' }));

    await device.restart();

    expect(listTitles(device)).toEqual(['Later', 'Renamed']);
  });

  it('is not replayed over edits that were synced while the disk was full', async () => {
    const device = await launchOfflineDevice();
    renameTasks(device, 'Renamed');
    await device.terminateApp(1);
    device.storage.faults.isDiskFull = true;
    await device.launchApp();
    renameTasks(device, 'Later');
    device.services.network.setOnline(true);
    await device.sync();

    await device.restart();

    expect(listTitles(device)).toEqual(['Later', 'Later']);
  });

  it('is ignored when it is corrupt', async () => {
    const device = await launchOfflineDevice();
    await device.storage.setItem(`${getAccountPrefix(TEST_UID)}journal`, '[{"truncated');

    await device.restart();

    expect(device.listRecords('tasks')).toEqual(tasks);
  });
});
