import { addDays } from '@/domain/time/days';
import { REQUEST_TIMEOUT_MS } from '@/services/network/sendWithTimeout';
import { saveCheckIn } from '@/store/burnout/burnoutThunks';
import { sendMessage } from '@/store/coach/chatThunks';
import { selectActiveStep } from '@/store/coach/coachSelectors';
import { scheduleStep } from '@/store/coach/stepThunks';
import { addClient } from '@/store/privacy/privacyThunks';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import { SYNC_DEBOUNCE_MS } from '@/store/sync/syncListeners';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildTask } from '@/tests/support/builders/planner';
import { advanceTime, type TestDevice } from '@/tests/support/sync/createTestDevice';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

import { settleUserChanges, type Simulation, type UserChange } from './createSimulation';

interface CommandContext {
  simulation: Simulation;
  device: TestDevice;
  /** A random integer from 0 to `MAX_CHOICE` that selects the command's record or variant. */
  choice: number;
}

export const MAX_CHOICE = 9;

const SCORE_DAYS = ['2027-02-28', '2027-03-01'];
const CLOCK_INSTANTS = [TEST_NOW, '2050-01-01T12:00:00.000Z', '2001-01-01T12:00:00.000Z'];

function chooseItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function chooseUserTask({ device, choice }: CommandContext) {
  return chooseItem(
    device.listRecords('tasks').filter(({ source }) => source === 'user'),
    choice,
  );
}

function logChange(
  { simulation, device }: CommandContext,
  change: Pick<UserChange, 'collection' | 'id' | 'fields'>,
) {
  simulation.userChanges.push({ ...change, device, status: 'in_memory' });
}

function editTask(context: CommandContext, field: 'title' | 'minutes' | 'day') {
  const task = chooseUserTask(context);
  if (!task) return;
  const sequenceNumber = context.simulation.getNextSequenceNumber();
  const uniqueValues = {
    title: `Title ${sequenceNumber}`,
    minutes: 100 + sequenceNumber,
    day: addDays(TEST_TODAY, sequenceNumber * 23),
  };
  const fields = { [field]: uniqueValues[field] };
  context.device.store.dispatch(saveRecord('tasks', task.id, fields));
  logChange(context, { collection: 'tasks', id: task.id, fields });
}

function deleteChosenRecord(
  context: CommandContext,
  collection: 'tasks' | 'diaryEntries',
  id: string | undefined,
) {
  if (!id) return;
  context.device.store.dispatch(deleteRecord(collection, id));
  logChange(context, { collection, id, fields: null });
}

async function terminateDevice({ simulation, device, choice }: CommandContext) {
  await device.terminateApp(choice);
  settleUserChanges(simulation, device, 'interrupted');
}

// No command awaits a sync run, so later commands interleave with a delayed request.
export const COMMANDS = {
  createTask(context) {
    const id = `task-${context.simulation.getNextSequenceNumber()}`;
    const { title, minutes, day } = buildTask({ title: id });
    context.device.store.dispatch(createRecord('tasks', buildTask({ id, title })));
    logChange(context, { collection: 'tasks', id, fields: { title, minutes, day } });
  },
  renameTask: (context) => editTask(context, 'title'),
  resizeTask: (context) => editTask(context, 'minutes'),
  moveTaskAcrossMonths: (context) => editTask(context, 'day'),
  deleteTask: (context) => deleteChosenRecord(context, 'tasks', chooseUserTask(context)?.id),
  saveCheckIn({ device, choice }) {
    const inputs = { energy: choice, sleepHours: 6, workload: 7, detachment: 4 };
    const slot = choice < MAX_CHOICE / 2 ? 'morning' : 'evening';
    device.store.dispatch(saveCheckIn(chooseItem(SCORE_DAYS, choice)!, slot, { inputs, note: '' }));
  },
  createDiary(context) {
    const id = `diary-${context.simulation.getNextSequenceNumber()}`;
    const date = chooseItem(SCORE_DAYS, context.choice)!;
    context.device.store.dispatch(
      createRecord(
        'diaryEntries',
        buildDiaryEntry({ id, date, transcript: id, workload: context.choice }),
      ),
    );
    logChange(context, { collection: 'diaryEntries', id, fields: { transcript: id } });
  },
  deleteDiary(context) {
    const entry = chooseItem(context.device.listRecords('diaryEntries'), context.choice);
    deleteChosenRecord(context, 'diaryEntries', entry?.id);
  },
  addClient({ simulation, device }) {
    device.store.dispatch(addClient(`Northwind${simulation.getNextSequenceNumber()}x`));
  },
  askCoachAboutEveryClient({ device }) {
    const names = device.listRecords('clients').map(({ name }) => name);
    device.store.dispatch(sendMessage(`Which matters most: ${names.join(', ')}?`));
  },
  proposeStep({ simulation, device }) {
    const id = `step-${simulation.getNextSequenceNumber()}`;
    const createdAt = device.services.clock.getNow().toISOString();
    device.store.dispatch(createRecord('coachSteps', buildCoachStep({ id, createdAt })));
  },
  scheduleActiveStep({ device, choice }) {
    const step = selectActiveStep(device.store.getState(), TEST_TODAY);
    if (step) device.store.dispatch(scheduleStep(step.id, addDays(TEST_TODAY, choice)));
  },

  async flushStorage({ simulation, device }) {
    if (await device.flushWrites()) settleUserChanges(simulation, device, 'persisted');
  },
  startSync: ({ device }) => void device.sync(),
  advanceToDebounce: () => advanceTime(SYNC_DEBOUNCE_MS),
  advanceToTimeout: () => advanceTime(REQUEST_TIMEOUT_MS),
  deliverDelayedMessages: ({ device }) => device.connection.deliverDelayedMessages(),

  setConnectivity: ({ device, choice }) => device.services.network.setOnline(choice % 2 === 1),
  loseAcknowledgement({ device }) {
    device.connection.loseNextResponse('commitBatch');
    void device.sync();
  },
  interruptPull({ device, choice }) {
    if (choice % 2 === 0) device.connection.loseNextResponse('listDocuments');
    else device.connection.delayNextResponse('listDocuments');
    void device.sync();
  },
  async editDuringPush(context) {
    editTask(context, 'title');
    context.device.connection.delayNextResponse('commitBatch');
    void context.device.sync();
    await flushPromises();
    editTask(context, context.choice < MAX_CHOICE / 2 ? 'title' : 'minutes');
    context.device.connection.deliverDelayedMessages();
  },
  async timeOutPush({ device }) {
    device.connection.delayNextRequest('commitBatch');
    void device.sync();
    await advanceTime(REQUEST_TIMEOUT_MS);
  },
  toggleRecordRefusal(context) {
    const { refusedIds } = context.simulation.server.faults;
    const task = chooseUserTask(context);
    if (task && !refusedIds.delete(task.id)) refusedIds.add(task.id);
  },
  async terminateBetweenWrites(context) {
    await terminateDevice(context);
    expect(await context.device.launchApp()).toBe('loaded');
  },
  async failReadAtLaunch(context) {
    const { device } = context;
    await terminateDevice(context);
    device.storage.faults.isReadFailing = true;
    expect(await device.launchApp()).toBe('failed');
    device.storage.faults.isReadFailing = false;
    expect(await device.launchApp()).toBe('loaded');
  },
  setDiskFull({ device, choice }) {
    device.storage.faults.isDiskFull = choice % 2 === 0;
  },
  setClock: ({ device, choice }) =>
    device.services.clock.setNow(chooseItem(CLOCK_INSTANTS, choice)!),
} satisfies Record<string, (context: CommandContext) => unknown>;

export type CommandName = keyof typeof COMMANDS;
