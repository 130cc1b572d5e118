import { screen, userEvent } from '@testing-library/react-native';

import { buildPause } from '@/tests/support/builders/pause';
import { PLAN_RECORDS } from '@/tests/support/coachFixtures';
import { navigateTo, renderApp } from '@/tests/support/renderApp';
import { TEST_TODAY } from '@/tests/support/testDefaults';

it('pauses for a week with one tap', async () => {
  await renderApp({ records: PLAN_RECORDS });
  await navigateTo('Pause');

  await userEvent.press(screen.getByText(/^Pause until/));

  expect(await screen.findByText(/^Paused until Tue,? 16 Mar/)).toBeOnTheScreen();
  expect(screen.queryByText('Get my first step')).toBeNull();
});

it('asks for wins and offers one small step on return', async () => {
  await renderApp({
    records: {
      ...PLAN_RECORDS,
      pauses: [buildPause({ startDay: '2027-03-01', resumeDay: TEST_TODAY })],
    },
  });
  await screen.findByText('Any wins from the crunch?');

  await userEvent.press(screen.getByText('Get one small step'));

  expect(await screen.findByText(/^(5|10) min · AI coach/)).toBeOnTheScreen();
});
