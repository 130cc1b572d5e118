import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushStorage } from '@/store/persistence/persistenceThunks';
import { saveRecord } from '@/store/records/recordActions';
import { syncRecords } from '@/store/sync/syncThunks';
import { buildTask } from '@/tests/support/builders/planner';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';
import { flushPromises } from '@/tests/support/waitUntil';

const task = buildTask();

function renderHome() {
  return renderApp({ records: { tasks: [task] } });
}

async function editTask() {
  const { dispatch } = getStore();
  await act(async () => {
    dispatch(saveRecord('tasks', task.id, { minutes: 90 }));
    await Promise.all([dispatch(flushStorage()), dispatch(syncRecords())]);
  });
}

describe('Home', () => {
  it('says that it is offline, and marks the pending record', async () => {
    const { services } = await renderHome();
    await act(async () => services.network.setOnline(false));

    await editTask();

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('shows "Not synced" on a refused record and in a notice, until Retry succeeds', async () => {
    const { services } = await renderHome();
    services.remoteRecords.faults.refusedIds.add(task.id);
    await editTask();
    expect(screen.getAllByText('Not synced')).toHaveLength(2);

    services.remoteRecords.faults.refusedIds.clear();
    fireEvent.press(screen.getByText('Retry'));
    await act(flushPromises);

    expect(screen.queryByText('Not synced')).toBeNull();
  });

  it('warns when storage cannot be written', async () => {
    const { services } = await renderHome();
    services.storage.faults.isDiskFull = true;

    await editTask();

    expect(screen.getByText('Cannot save on this phone')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('counts the changes that are waiting to sync', async () => {
    const { services } = await renderHome();
    await act(async () => services.network.setOnline(false));
    await editTask();

    await navigateTo('Settings');

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });
});
