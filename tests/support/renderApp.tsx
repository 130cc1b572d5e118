import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { App } from '@/app/App';
import { StackNavigator } from '@/app/navigation/StackNavigator';
import { TabBar } from '@/app/navigation/TabBar';
import { createFakePickerService } from '@/dev/fakes/fakePickerService';
import type { RouteName, TabParams } from '@/hooks/navigation/routeParams';
import type { Services } from '@/services/services';
import type { ReduxStore } from '@/store/configureAppStore';

import { createTestServices, type TestOptions, type TestServices } from './createTestServices';
import { flushPromises } from './waitUntil';

/** Renders `App`, without waiting for a navigator to appear. */
export async function launchApp(services: Services) {
  render(<App services={{ ...services, pickers: createFakePickerService() }} />);
  await act(flushPromises);
}

export async function terminateApp() {
  screen.unmount();
  await act(flushPromises);
}

export async function waitForNavigator() {
  await waitFor(() => screen.UNSAFE_getByType(StackNavigator));
  await act(flushPromises);
}

/** Renders the whole app over in-memory services, and waits for its first screen. */
export async function renderApp(options: TestOptions & { services?: TestServices } = {}) {
  const services = options.services ?? createTestServices(options);
  await launchApp(services);
  await waitForNavigator();
  return { services };
}

export function getStore(): ReduxStore {
  return screen.UNSAFE_getByType(Provider).props.store;
}

/** Opens a screen directly, for a test that is not about the way there. */
export async function navigateTo(name: RouteName | keyof TabParams, params?: object) {
  await act(async () => screen.UNSAFE_getByType(TabBar).props.navigation.navigate(name, params));
}
