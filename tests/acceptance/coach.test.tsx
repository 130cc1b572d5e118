import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { listDays } from '@/domain/time/days';
import { selectSteps } from '@/store/coach/coachSelectors';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectUnsyncedCount } from '@/store/sync/syncSelectors';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildTask } from '@/tests/support/builders/planner';
import { buildClient } from '@/tests/support/builders/privacy';
import {
  FOLLOW_UP_RECORDS,
  FOLLOW_UP_STEP,
  PLAN_RECORDS,
  THURSDAY,
} from '@/tests/support/coachFixtures';
import { getStore, navigateTo } from '@/tests/support/renderApp';
import { renderAppOnEmulators } from '@/tests/support/renderAppOnEmulators';
import { TEST_TODAY } from '@/tests/support/testDefaults';

function getCoachTasks() {
  return selectRecords(getStore().getState(), 'tasks').filter(({ source }) => source === 'coach');
}

function waitForSync() {
  return waitFor(() => expect(selectUnsyncedCount(getStore().getState())).toBe(0));
}

it('Acceptance check 3: a step becomes a coach task on Thursday, and only after the tap', async () => {
  await renderAppOnEmulators({ records: PLAN_RECORDS });
  await userEvent.press(await screen.findByText('Get my first step'));
  await userEvent.press(await screen.findByText('Add to planner'));
  await userEvent.press(await screen.findByLabelText(/^Thursday,? 11 March, 8 h free/));
  expect(getCoachTasks()).toEqual([]);

  await userEvent.press(screen.getByText('Add to Thursday'));

  await userEvent.press(screen.getByLabelText(/^Thursday,? 11 March/));
  expect(await screen.findByText(/Coach step/)).toBeOnTheScreen();
  expect(getCoachTasks()).toMatchObject([{ day: THURSDAY }]);
  await waitForSync();
});

it('Acceptance check 4: "No time" yields a different step as attempt 2', async () => {
  await renderAppOnEmulators({ records: FOLLOW_UP_RECORDS, now: `${TEST_TODAY}T07:30:00.000Z` });

  await userEvent.press(await screen.findByText('No time'));

  await screen.findByText('Adapted step');
  const [originalStep, adaptedStep] = selectSteps(getStore().getState());
  expect(originalStep?.state).toBe('no_time');
  expect(adaptedStep).toMatchObject({ attempt: 2, parentStepId: FOLLOW_UP_STEP.id });
  expect(adaptedStep?.text).not.toBe(FOLLOW_UP_STEP.text);
  expect(screen.getByText(adaptedStep!.text)).toBeOnTheScreen();
  await waitForSync();
});

it('Acceptance check 5: the reply shows "Northwind" and the request log shows "Client-A"', async () => {
  await renderAppOnEmulators({
    records: {
      ...PLAN_RECORDS,
      clients: [buildClient({ name: 'Northwind', codeName: 'Client-A' })],
    },
  });
  await navigateTo('Coach');

  fireEvent.changeText(screen.getByLabelText('Message'), 'northwind deal');
  await userEvent.press(screen.getByLabelText('Send'));

  await screen.findByLabelText('Report this reply');
  expect(screen.getByText(/Northwind/)).toBeOnTheScreen();
  await navigateTo('RequestLog');
  expect(await screen.findByText(/Client-A deal/)).toBeOnTheScreen();
  expect(screen.queryByText(/northwind/i)).toBeNull();
});

it('Acceptance check 7: "Overloaded week" appears before a step is accepted', async () => {
  const tasks = listDays(TEST_TODAY, 3).map((day) => buildTask({ id: day, day, minutes: 450 }));
  const coachSteps = [buildCoachStep({ suggestedDay: '2027-03-12' })];
  await renderAppOnEmulators({ records: { ...PLAN_RECORDS, tasks, coachSteps } });
  await navigateTo('Coach');

  await userEvent.press(await screen.findByText('Add to planner'));

  expect(await screen.findByText('Overloaded week')).toBeOnTheScreen();
  expect(getCoachTasks()).toEqual([]);
});
