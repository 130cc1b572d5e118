import { screen, userEvent } from '@testing-library/react-native';

import { buildCareerPlan, buildMilestone } from '@/tests/support/builders/career';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildCoachTask, buildTask } from '@/tests/support/builders/planner';
import { renderAppOnEmulators } from '@/tests/support/renderAppOnEmulators';
import { TEST_TODAY } from '@/tests/support/testDefaults';

it('Acceptance check 8: Home lists only the deep-work tasks during focus hours', async () => {
  const deepTasks = ['Draft the memo', 'Build the model'].map((title, index) =>
    buildTask({ id: `deep-${index}`, title, deepWork: true }),
  );
  const normalTasks = ['Send the invoice', 'Book travel', 'Record time'].map((title, index) =>
    buildTask({ id: `normal-${index}`, title }),
  );

  await renderAppOnEmulators({
    records: { tasks: [...deepTasks, ...normalTasks] },
    now: `${TEST_TODAY}T09:30:00.000Z`,
  });

  expect(await screen.findByText('Focus hours: 3 tasks hidden')).toBeOnTheScreen();
  const checkboxes = screen.getAllByRole('checkbox');
  expect(checkboxes).toHaveLength(2);
  expect(checkboxes[0]).toHaveAccessibleName('Draft the memo');
  expect(checkboxes[1]).toHaveAccessibleName('Build the model');
});

it("Acceptance check 10: the lock-screen text for today's step omits the task title", async () => {
  const records = {
    careerPlans: [buildCareerPlan()],
    milestones: [buildMilestone()],
    coachSteps: [
      buildCoachStep({ text: 'Pitch Northwind', state: 'scheduled', scheduledDay: TEST_TODAY }),
    ],
    tasks: [buildCoachTask({ title: 'Pitch Northwind' })],
  };
  const { services } = await renderAppOnEmulators({ records, now: `${TEST_TODAY}T07:00:00.000Z` });

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on reminders' }));

  const notifications = services.notifications.getScheduledNotifications();
  expect(notifications).toMatchObject([
    { title: 'Steadway', body: 'You have something planned for today' },
    { title: 'Steadway', body: 'You have a check-in waiting' },
  ]);
  expect(JSON.stringify(notifications)).not.toMatch(/pitch|northwind/i);
});
