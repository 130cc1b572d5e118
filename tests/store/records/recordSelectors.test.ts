import { hideRecord, unhideRecord } from '@/store/records/hiddenRecordsSlice';
import { saveRecord } from '@/store/records/recordActions';
import {
  selectRecord,
  selectRecords,
  selectRecordsIncludingHidden,
  selectRecordsInRange,
  selectRecordsOnDay,
} from '@/store/records/recordSelectors';
import { buildTask } from '@/tests/support/builders/planner';
import { buildConcernItem } from '@/tests/support/builders/tools';
import { createTestStore } from '@/tests/support/createTestStore';

const februaryTask = buildTask({ id: 'c', day: '2027-02-28' });
const firstMarchTask = buildTask({ id: 'b', day: '2027-03-01' });
const secondMarchTask = buildTask({ id: 'a', day: '2027-03-02' });
const concernItem = buildConcernItem({ month: '2027-03' });

async function createStore() {
  const { store } = await createTestStore({
    records: {
      tasks: [secondMarchTask, februaryTask, firstMarchTask],
      concernItems: [concernItem],
    },
  });
  return store;
}

describe('selectRecords', () => {
  it('orders records by day', async () => {
    const store = await createStore();

    expect(selectRecords(store.getState(), 'tasks')).toEqual([
      februaryTask,
      firstMarchTask,
      secondMarchTask,
    ]);
  });
});

describe('selectRecordsInRange', () => {
  it('includes both ends of a range that spans two months', async () => {
    const store = await createStore();

    const tasks = selectRecordsInRange(store.getState(), 'tasks', '2027-02-28', '2027-03-01');

    expect(tasks).toEqual([februaryTask, firstMarchTask]);
  });

  it('includes a monthly record whose month overlaps the range', async () => {
    const store = await createStore();

    expect(
      selectRecordsInRange(store.getState(), 'concernItems', '2027-03-10', '2027-03-12'),
    ).toEqual([concernItem]);
  });

  it.each([
    ['records', '2027-03-01', '2027-03-07'],
    ['no partition', '2030-01-01', '2030-01-07'],
  ])(
    'keeps the reference of a range with %s when another month changes',
    async (_description, firstDay, lastDay) => {
      const store = await createStore();
      const tasks = selectRecordsInRange(store.getState(), 'tasks', firstDay, lastDay);

      store.dispatch(saveRecord('tasks', februaryTask.id, { done: true }));

      expect(selectRecordsInRange(store.getState(), 'tasks', firstDay, lastDay)).toBe(tasks);
    },
  );

  it('keeps its reference after a call with other arguments', async () => {
    const state = (await createStore()).getState();
    const tasks = selectRecordsOnDay(state, 'tasks', '2027-03-01');

    selectRecordsOnDay(state, 'tasks', '2027-03-02');

    expect(selectRecordsOnDay(state, 'tasks', '2027-03-01')).toBe(tasks);
  });
});

describe('a hidden record', () => {
  async function createStoreWithHiddenTask() {
    const store = await createStore();
    store.dispatch(hideRecord('tasks', februaryTask.id));
    return store;
  }

  it('is omitted from the lists', async () => {
    const state = (await createStoreWithHiddenTask()).getState();

    expect(selectRecords(state, 'tasks')).not.toContainEqual(februaryTask);
    expect(selectRecordsOnDay(state, 'tasks', februaryTask.day)).toEqual([]);
  });

  it('is not deleted', async () => {
    const state = (await createStoreWithHiddenTask()).getState();

    expect(selectRecord(state, 'tasks', februaryTask.id)).toEqual(februaryTask);
    expect(selectRecordsIncludingHidden(state, 'tasks')).toContainEqual(februaryTask);
  });

  it('is listed again after Undo', async () => {
    const store = await createStoreWithHiddenTask();

    store.dispatch(unhideRecord('tasks', februaryTask.id));

    expect(selectRecords(store.getState(), 'tasks')).toContainEqual(februaryTask);
  });
});
