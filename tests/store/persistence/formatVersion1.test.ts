// formatVersion1.json is what installed apps hold. If a change breaks these tests, increment
// FORMAT_VERSION and migrate the state when it is read, instead of editing the fixture.
import { createFakeStorageService } from '@/dev/fakes/fakeStorageService';
import { COLLECTION_DEFINITIONS, COLLECTION_NAMES } from '@/domain/records/collections';
import { createTestServer, launchTestDevice } from '@/tests/support/sync/createTestDevice';

import storedItems from './formatVersion1.json';

function launchFromFixture() {
  const storage = createFakeStorageService({ items: storedItems });
  return launchTestDevice(createTestServer(), { uid: 'test-user', storage, isOnline: false });
}

describe('state stored in format version 1', () => {
  it.each(COLLECTION_NAMES)('opens with %s that match the current schema', async (collection) => {
    const device = await launchFromFixture();

    const schema = COLLECTION_DEFINITIONS[collection].schema.strict().array().nonempty();

    expect(schema.safeParse(device.listRecords(collection)).error).toBeUndefined();
  });

  it('opens with its unsynced edit, deletion and creation', async () => {
    const { store } = await launchFromFixture();

    expect(store.getState().outbox).toMatchObject({
      'tasks/task-1': { changedFields: ['done'], record: { done: true } },
      'tasks/task-2': { record: null },
      'tasks/task-3': { isCreation: true, record: { title: 'Call Müller about "Q3" 😀' } },
    });
  });

  it('opens with its cursor, device state and request log', async () => {
    const { store } = await launchFromFixture();

    expect(store.getState()).toMatchObject({
      syncCursor: JSON.parse(storedItems['users/test-user/syncCursor']),
      drafts: { chat: 'An unsent question' },
      requestLog: { entries: { 'request-1': { kind: 'analyseDiary' } } },
    });
  });

  it('has no value that is treated as corrupt', async () => {
    const { storage } = await launchFromFixture();

    const keys = await storage.getAllKeys();

    expect(keys.filter((key) => key.includes('/corrupt/'))).toEqual([]);
  });
});
