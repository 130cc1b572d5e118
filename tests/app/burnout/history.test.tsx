import { fireEvent, screen } from '@testing-library/react-native';

import { getCheckInId } from '@/domain/burnout/checkIns';
import type { CheckIn } from '@/domain/burnout/schemas';
import { addDays } from '@/domain/time/days';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { navigateTo, renderApp } from '@/tests/support/renderApp';
import { TEST_TODAY } from '@/tests/support/testDefaults';

function buildPastCheckIn(daysAgo: number, overrides: Partial<CheckIn> = {}): CheckIn {
  const date = addDays(TEST_TODAY, -daysAgo);
  return buildCheckIn({ id: getCheckInId(date, 'morning'), date, ...overrides });
}

it('charts a score from 364 days ago in the 365-day period only', async () => {
  await renderApp({ records: { checkIns: [buildPastCheckIn(364), buildPastCheckIn(365)] } });
  await navigateTo('BurnoutHistory');
  expect(screen.getByText('No scores in this period')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: '365 days' }));

  expect(screen.getByRole('img', { name: /One score/ })).toBeOnTheScreen();
});

it('shows what makes up the selected day’s score', async () => {
  await renderApp({
    records: { checkIns: [buildPastCheckIn(0), buildPastCheckIn(3, { workload: 9 })] },
  });
  await navigateTo('BurnoutHistory');

  fireEvent.press(screen.getByRole('button', { name: 'Previous score' }));

  expect(
    screen.getByLabelText('Workload, 9 of 10, adds 27 of 30 possible points'),
  ).toBeOnTheScreen();
});

it('removes the rising-trend warning from Home when it is dismissed', async () => {
  await renderApp({
    records: {
      checkIns: [buildPastCheckIn(6, { workload: 0 }), buildPastCheckIn(0, { workload: 5 })],
    },
  });
  await screen.findByText('Your burnout score is rising');

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss: Your burnout score is rising' }));

  expect(screen.queryByText('Your burnout score is rising')).toBeNull();
});
