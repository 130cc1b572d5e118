import { createMemoryStore } from '@/store/createMemoryStore';
import { saveRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';
import { syncRecords } from '@/store/sync/syncThunks';
import { buildTask } from '@/tests/support/builders/planner';
import { createTestServices } from '@/tests/support/createTestServices';

const records = { tasks: [buildTask()] };

async function editInMemoryStore(services = createTestServices()) {
  const { store, dispose } = createMemoryStore({ services, records });
  store.dispatch(saveRecord('tasks', buildTask().id, { done: true }));
  await store.dispatch(syncRecords());
  await dispose();
}

describe('createMemoryStore', () => {
  it('uses neither storage nor the server', async () => {
    const services = createTestServices();
    const getRevisions = jest.spyOn(services.remoteRecords, 'getRevisions');

    await editInMemoryStore(services);

    expect(services.storage.getSnapshot()).toEqual({});
    expect(getRevisions).not.toHaveBeenCalled();
  });

  it('starts from the same records after another store has edited them', async () => {
    await editInMemoryStore();

    const { store } = createMemoryStore({ services: createTestServices(), records });

    expect(selectRecords(store.getState(), 'tasks')).toEqual([buildTask()]);
  });
});
