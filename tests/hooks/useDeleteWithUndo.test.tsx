import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildWin } from '@/tests/support/builders/tools';
import type { TestServices } from '@/tests/support/createTestServices';
import { navigateTo, renderApp } from '@/tests/support/renderApp';
import { flushPromises, waitUntil } from '@/tests/support/waitUntil';

async function isTextStored({ storage }: TestServices, text: string) {
  const valueByKey = await storage.getItems([...(await storage.getAllKeys())]);
  return [...valueByKey.values()].some((value) => value.includes(text));
}

afterEach(() => jest.useRealTimers());

it('stores a pending deletion when the app enters the background, where timers stop', async () => {
  const win = buildWin();
  const { services } = await renderApp({ records: { wins: [win] } });
  await act(() => waitUntil(() => isTextStored(services, win.text)));
  await navigateTo('WinEditor', { winId: win.id });
  jest.useFakeTimers();
  fireEvent.press(screen.getByLabelText('Delete win'));

  act(() => services.appState.setStatus('background'));
  await act(flushPromises);

  expect(await isTextStored(services, win.text)).toBe(false);
});
