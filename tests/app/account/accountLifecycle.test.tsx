import { act, fireEvent, screen } from '@testing-library/react-native';

import { addClient } from '@/store/privacy/privacyThunks';
import type { TestServices } from '@/tests/support/createTestServices';
import {
  getStore,
  launchApp,
  navigateTo,
  renderApp,
  terminateApp,
} from '@/tests/support/renderApp';
import { TEST_UID } from '@/tests/support/testDefaults';

async function typeConfirmation(text: string) {
  await navigateTo('DeleteAccount');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  return screen.getByRole('button', { name: 'Delete my account' });
}

async function renderFailedDeletion() {
  const { services } = await renderApp();
  services.account.setFailing(true);
  fireEvent.press(await typeConfirmation('DELETE'));
  await screen.findByText('The deletion has not finished');
  services.account.setFailing(false);
  return services;
}

function waitForWelcome() {
  return screen.findByRole('button', { name: 'Enter the demo' });
}

function serializeStorage(services: TestServices) {
  return Object.entries(services.storage.getSnapshot()).join();
}

describe('deletion', () => {
  it('is disabled until the confirmation word is typed', async () => {
    await renderApp();

    expect(await typeConfirmation('DELET')).toBeDisabled();
  });

  it('accepts the confirmation word in any case, with spaces around it', async () => {
    await renderApp();

    expect(await typeConfirmation(' Delete ')).toBeEnabled();
  });

  it('is disabled offline', async () => {
    const { services } = await renderApp();
    act(() => services.network.setOnline(false));

    expect(await typeConfirmation('DELETE')).toBeDisabled();
  });

  it('stores the request before calling the server', async () => {
    const { services } = await renderApp();
    let storageAtCall = '';
    jest.spyOn(services.account, 'deleteAccount').mockImplementation(async () => {
      storageAtCall = serializeStorage(services);
    });

    fireEvent.press(await typeConfirmation('DELETE'));
    await waitForWelcome();

    expect(storageAtCall).toContain('"isDeletionRequested":true');
  });

  it('can be retried after a failure', async () => {
    const services = await renderFailedDeletion();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await waitForWelcome();

    expect(services.account.isAccountDeleted()).toBe(true);
  });

  it('resumes at the next launch', async () => {
    const services = await renderFailedDeletion();
    await terminateApp();

    await launchApp(services);
    await waitForWelcome();

    expect(services.account.isAccountDeleted()).toBe(true);
  });

  it('erases the local data when the session is revoked after a lost response', async () => {
    const services = await renderFailedDeletion();

    act(() => services.auth.setUid(null));
    await waitForWelcome();

    expect(serializeStorage(services)).not.toContain(TEST_UID);
  });
});

it('warns before signing out with unsynced changes', async () => {
  const { services } = await renderApp();
  act(() => {
    services.network.setOnline(false);
    getStore().dispatch(addClient('Veldora'));
  });
  await navigateTo('Settings');

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/1 change exists only on this phone/)).toBeOnTheScreen();
});

it('reports an export that could not be written', async () => {
  const { services } = await renderApp();
  services.sharing.setFailing(true);
  await navigateTo('Settings');

  fireEvent.press(screen.getByRole('button', { name: 'Export my data' }));

  expect(await screen.findByText(/The export could not be created/)).toBeOnTheScreen();
});
