import { selectCarryOverTasks } from '@/store/planner/plannerSelectors';
import { carryOverTasks } from '@/store/planner/taskThunks';
import { selectRecord } from '@/store/records/recordSelectors';
import { buildCoachTask, buildTask } from '@/tests/support/builders/planner';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const YESTERDAY = '2027-03-08';
const FRIDAY = '2027-03-12';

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
