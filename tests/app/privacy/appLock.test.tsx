import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AppStatus } from '@/services/appState/appStateService';
import type { TestServices } from '@/tests/support/createTestServices';
import { navigateTo, renderApp, terminateApp } from '@/tests/support/renderApp';
import { flushPromises } from '@/tests/support/waitUntil';

async function toggleAppLock() {
  await navigateTo('Settings');
  fireEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  await act(flushPromises);
}

/** Leaves Settings open, with the lock on and every further prompt being cancelled. */
async function renderAppWithLock() {
  const { services } = await renderApp();
  await toggleAppLock();
  services.appLock.setAuthenticationResult('rejected');
  return services;
}

async function emitAppStatuses(services: TestServices, ...statuses: AppStatus[]) {
  for (const status of statuses) await act(async () => services.appState.setStatus(status));
}

it('hides the content after a return from the background', async () => {
  const services = await renderAppWithLock();

  await emitAppStatuses(services, 'background', 'active');

  expect(screen.getByText('Steadway is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Client list')).toBeNull();
});

it('is locked at launch', async () => {
  const services = await renderAppWithLock();
  await terminateApp();

  await renderApp({ services });

  expect(screen.getByText('Steadway is locked')).toBeOnTheScreen();
});

it('hides the content in the app switcher', async () => {
  const services = await renderAppWithLock();

  await emitAppStatuses(services, 'inactive');

  expect(services.appLock.isPreviewHidden()).toBe(true);
  expect(screen.queryByText('Client list')).toBeNull();
});

it('does not lock for a system prompt above the app', async () => {
  const services = await renderAppWithLock();

  await emitAppStatuses(services, 'inactive', 'active');

  expect(screen.getByText('Client list')).toBeOnTheScreen();
});

it.each(['inactive', 'background'] as const)(
  'does not reopen a cancelled prompt that made the app %s',
  async (promptStatus) => {
    const services = await renderAppWithLock();
    const authenticateUser = jest
      .spyOn(services.appLock, 'authenticateUser')
      .mockImplementation(async () => {
        services.appState.setStatus(promptStatus);
        return 'rejected';
      });

    await emitAppStatuses(services, 'background', 'active', 'active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  },
);

it('keeps typed text while locked', async () => {
  const services = await renderAppWithLock();
  await navigateTo('ClientEditor');
  fireEvent.changeText(screen.getByLabelText('Client name'), 'Veldora');
  await emitAppStatuses(services, 'background', 'active');

  services.appLock.setAuthenticationResult('authenticated');
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByDisplayValue('Veldora')).toBeOnTheScreen();
});

it('asks for a device passcode before it can be turned on', async () => {
  const { services } = await renderApp();
  services.appLock.setAuthenticationResult('unavailable');

  await toggleAppLock();

  expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});
