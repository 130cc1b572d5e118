import { deletionRequested } from '@/store/account/accountSlice';
import { createRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';
import { createSessionManager } from '@/store/session/createSessionManager';
import { syncRecords } from '@/store/sync/syncThunks';
import { buildTask } from '@/tests/support/builders/planner';
import { registerCleanup } from '@/tests/support/cleanup';
import { createTestServices, type TestOptions } from '@/tests/support/createTestServices';
import { flushPromises, waitUntil } from '@/tests/support/waitUntil';

async function startManager(options?: TestOptions) {
  const services = createTestServices(options);
  const manager = createSessionManager(services);
  registerCleanup(manager.start());
  await waitUntil(() => manager.getSession().status !== 'restoring');

  function getStore() {
    const session = manager.getSession();
    if (!('appStore' in session))
      throw new Error(`Session with status ${session.status} has no store`);
    return session.appStore.store;
  }

  async function setAuthUid(uid: string | null) {
    services.auth.setUid(uid);
    await waitUntil(() => manager.getSession().status === (uid ? 'signedIn' : 'signedOut'));
  }

  return { services, manager, getStore, setAuthUid };
}

async function startWithUnsyncedTask() {
  const fixture = await startManager();
  fixture.services.network.setOnline(false);
  fixture.getStore().dispatch(createRecord('tasks', buildTask()));
  return fixture;
}

describe('sign-out', () => {
  it('leaves nothing in storage when it is voluntary', async () => {
    const { services, manager } = await startWithUnsyncedTask();

    await manager.signOut();

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('cancels the reminders', async () => {
    const { services, manager } = await startManager();
    const cancelAll = jest.spyOn(services.notifications, 'cancelAll');

    await manager.signOut();

    expect(cancelAll).toHaveBeenCalled();
  });

  it('keeps the local data when it is forced', async () => {
    const { manager, setAuthUid } = await startWithUnsyncedTask();

    await setAuthUid(null);

    expect(manager.getSession()).toMatchObject({ initialRoute: 'SignIn', hasRetainedData: true });
  });

  it('erases the local data when it is forced during an account deletion', async () => {
    const { services, getStore, setAuthUid } = await startWithUnsyncedTask();
    getStore().dispatch(deletionRequested());

    await setAuthUid(null);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('erases retained data on request', async () => {
    const { services, manager, setAuthUid } = await startWithUnsyncedTask();
    await setAuthUid(null);

    await manager.removeRetainedData();

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});

describe('a second account on the same phone', () => {
  it("sees none of the first account's records", async () => {
    const { getStore, setAuthUid } = await startWithUnsyncedTask();
    await setAuthUid(null);

    await setAuthUid('second-user');

    expect(selectRecords(getStore().getState(), 'tasks')).toEqual([]);
  });

  it("uploads none of the first account's changes", async () => {
    const { services, getStore, setAuthUid } = await startWithUnsyncedTask();
    const commitBatch = jest.spyOn(services.remoteRecords, 'commitBatch');
    await setAuthUid(null);
    await setAuthUid('second-user');

    services.network.setOnline(true);

    expect(await getStore().dispatch(syncRecords())).toBe('synced');
    expect(commitBatch).not.toHaveBeenCalled();
  });
});

describe('the demo', () => {
  it('writes nothing to storage', async () => {
    const { services, manager, getStore } = await startManager({ isSignedIn: false });
    await manager.enterDemo('lawyer');

    getStore().dispatch(createRecord('tasks', buildTask()));
    await flushPromises();

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('discards its edits when it ends', async () => {
    const { manager, getStore } = await startManager({ isSignedIn: false });
    await manager.enterDemo('lawyer');
    getStore().dispatch(createRecord('tasks', buildTask()));

    await manager.exitDemo('Welcome');
    await manager.enterDemo('lawyer');

    expect(selectRecords(getStore().getState(), 'tasks')).not.toContainEqual(buildTask());
  });
});
