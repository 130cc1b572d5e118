import { fireEvent, screen } from '@testing-library/react-native';

import { setBurnoutSliders } from '@/tests/support/burnoutSliders';
import { navigateTo, renderApp } from '@/tests/support/renderApp';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE', languageCode: 'de', regionCode: 'DE' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
}));

it('Scenario 10: keeps sleep at 5,5 and the score at 80 when a check-in is saved again', async () => {
  await renderApp();
  await navigateTo('CheckIn');
  await setBurnoutSliders({ energy: 2, sleepHours: 5.5, workload: 9, detachment: 2 });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

  await navigateTo('CheckIn');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('80')).toBeOnTheScreen();
  expect(screen.getByText('5,5 h')).toBeOnTheScreen();
});
