import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { renderApp } from '@/tests/support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

it('keeps the splash screen while the icon font is loading', async () => {
  jest.mocked(useFonts).mockReturnValue([false, null]);

  await renderApp();

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

it.each<[string, ReturnType<typeof useFonts>]>([
  ['loaded', [true, null]],
  ['failed to load', [false, new Error('Font file is unreadable')]],
])('hides the splash screen when the icon font has %s', async (_outcome, fontResult) => {
  jest.mocked(useFonts).mockReturnValue(fontResult);

  await renderApp();

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});
