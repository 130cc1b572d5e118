import { selectCarryOverTasks } from '@/store/planner/plannerSelectors';
import { carryOverTasks, deleteTask, updateTask } from '@/store/planner/taskThunks';
import { selectRecord } from '@/store/records/recordSelectors';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildCoachTask, buildTask } from '@/tests/support/builders/planner';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const YESTERDAY = '2027-03-08';
const FRIDAY = '2027-03-12';

describe("the coach's task", () => {
  const task = buildCoachTask();
  const step = buildCoachStep({ state: 'scheduled', scheduledDay: TEST_TODAY });

  it('moves its step when it moves', async () => {
    const { store } = await createTestStore({ records: { tasks: [task], coachSteps: [step] } });

    store.dispatch(updateTask(task.id, { day: FRIDAY }));

    expect(selectRecord(store.getState(), 'coachSteps', step.id)?.scheduledDay).toBe(FRIDAY);
  });

  it('returns its step to proposed when it is deleted', async () => {
    const { store } = await createTestStore({ records: { tasks: [task], coachSteps: [step] } });

    store.dispatch(deleteTask(task.id));

    expect(selectRecord(store.getState(), 'coachSteps', step.id)).toMatchObject({
      state: 'proposed',
      scheduledDay: null,
      scheduleCount: 1,
    });
  });

  it('leaves its step unanswered when it is ticked', async () => {
    const { store } = await createTestStore({ records: { tasks: [task], coachSteps: [step] } });

    store.dispatch(updateTask(task.id, { done: true }));

    expect(selectRecord(store.getState(), 'coachSteps', step.id)).toEqual(step);
  });

  it.each([
    ['moved', updateTask(task.id, { day: FRIDAY })],
    ['deleted', deleteTask(task.id)],
  ])('leaves an answered step unchanged when it is %s', async (_change, thunk) => {
    const doneStep = buildCoachStep({ state: 'done', scheduledDay: TEST_TODAY });
    const { store } = await createTestStore({ records: { tasks: [task], coachSteps: [doneStep] } });

    store.dispatch(thunk);

    expect(selectRecord(store.getState(), 'coachSteps', step.id)).toEqual(doneStep);
  });
});

describe('carry-over', () => {
  const unfinishedTask = buildTask({ day: YESTERDAY });

  it("offers only the user's unfinished tasks from earlier days", async () => {
    const tasks = [
      unfinishedTask,
      buildTask({ id: 'done', day: YESTERDAY, done: true }),
      buildTask({ id: 'today' }),
      buildCoachTask({ day: YESTERDAY }),
    ];
    const { store } = await createTestStore({ records: { tasks } });

    expect(selectCarryOverTasks(store.getState(), TEST_TODAY)).toEqual([unfinishedTask]);
  });

  it('moves the accepted tasks', async () => {
    const { store } = await createTestStore({ records: { tasks: [unfinishedTask] } });

    store.dispatch(carryOverTasks([unfinishedTask], FRIDAY));

    expect(selectRecord(store.getState(), 'tasks', unfinishedTask.id)?.day).toBe(FRIDAY);
  });

  it('offers only newer tasks after an offer is declined', async () => {
    const newerTask = buildTask({ id: 'newer' });
    const { store } = await createTestStore({ records: { tasks: [unfinishedTask, newerTask] } });

    store.dispatch(carryOverTasks([], TEST_TODAY));

    expect(selectCarryOverTasks(store.getState(), FRIDAY)).toEqual([newerTask]);
  });
});
