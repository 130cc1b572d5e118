import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRecord } from '@/store/records/recordActions';
import { buildTask } from '@/tests/support/builders/planner';
import { getStore, launchApp, renderApp, terminateApp } from '@/tests/support/renderApp';
import { TEST_UID } from '@/tests/support/testDefaults';

const task = buildTask({ title: 'Draft the term sheet' });

function neverResolve() {
  return new Promise<never>(() => {});
}

it('shows Home at a cold start while every network request stalls', async () => {
  const { services } = await renderApp({ records: { tasks: [task] } });
  await terminateApp();

  await launchApp({
    ...services,
    auth: { ...services.auth, subscribe: () => () => {} },
    billing: { ...services.billing, getStatus: neverResolve },
    remoteRecords: { ...services.remoteRecords, getRevisions: neverResolve },
  });

  expect(screen.getByText(task.title)).toBeOnTheScreen();
});

it('returns to Sign in when the session is revoked', async () => {
  const { services } = await renderApp();

  await act(async () => services.auth.setUid(null));

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

it('shows an unsynced task again after a revoked session and a new sign-in', async () => {
  const { services } = await renderApp();
  await act(async () => services.network.setOnline(false));
  await act(async () => getStore().dispatch(createRecord('tasks', task)));
  await act(async () => services.auth.setUid(null));
  await screen.findByLabelText('Password');

  await act(async () => services.auth.setUid(TEST_UID));

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

it('opens the task editor from the centre button', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: 'Quick add' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Task' }));

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});
