import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { CheckInScreen } from '@/app/burnout/CheckInScreen';
import { PlanReviewScreen } from '@/app/career/PlanReviewScreen';
import { CoachScreen } from '@/app/coach/CoachScreen';
import { DiaryScreen } from '@/app/diary/DiaryScreen';
import { PaywallContent } from '@/components/billing/PaywallContent';
import { buildCareerPlan, buildMilestone } from '@/tests/support/builders/career';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildCoachTask } from '@/tests/support/builders/planner';
import { createTestServices } from '@/tests/support/createTestServices';
import { navigateTo, renderApp } from '@/tests/support/renderApp';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const records = {
  careerPlans: [buildCareerPlan()],
  milestones: [buildMilestone()],
  coachSteps: [buildCoachStep({ state: 'scheduled', scheduledDay: TEST_TODAY })],
  tasks: [buildCoachTask()],
};

describe('enabling reminders', () => {
  it('is offered on Home once a step is scheduled', async () => {
    const { services } = await renderApp({ records });

    await userEvent.press(screen.getByRole('button', { name: 'Turn on reminders' }));

    expect(services.notifications.getScheduledNotifications()).toMatchObject([
      { kind: 'followUp' },
    ]);
  });

  it('shows a due reminder in the app when the permission is refused', async () => {
    const { services } = await renderApp({ records });
    services.notifications.setPromptResult('denied');

    await userEvent.press(screen.getByRole('button', { name: 'Turn on reminders' }));

    expect(await screen.findByText('Your step is planned for today.')).toBeOnTheScreen();
    expect(services.notifications.getScheduledNotifications()).toEqual([]);
  });

  it('uses the time that is chosen in the settings', async () => {
    const { services } = await renderApp();
    await navigateTo('ReminderSettings');

    await userEvent.press(screen.getByRole('switch', { name: 'Diary' }));
    await userEvent.press(screen.getByRole('button', { name: 'Diary time' }));
    fireEvent.changeText(await screen.findByLabelText('Picker value'), '22:15');
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(services.notifications.getScheduledNotifications()[0]?.triggerAt).toBe(
      `${TEST_TODAY}T22:15:00.000Z`,
    );
  });
});

describe('a tapped notification', () => {
  it.each([
    ['followUp', CoachScreen],
    ['morningCheckIn', CheckInScreen],
    ['diary', DiaryScreen],
    ['review', PlanReviewScreen],
  ] as const)('of kind %s opens its screen from a cold start', async (kind, ExpectedScreen) => {
    const services = createTestServices({ records });
    services.notifications.tapNotification(kind);

    await renderApp({ services });

    await waitFor(() => expect(screen.UNSAFE_queryByType(ExpectedScreen)).not.toBeNull());
  });

  it('returns to Home from another screen for a step', async () => {
    const { services } = await renderApp({ records });
    await navigateTo('ReminderSettings');

    await act(async () => services.notifications.tapNotification('step'));

    expect(screen.getByRole('checkbox', { name: buildCoachTask().title })).toBeOnTheScreen();
  });

  it('shows a lapsed user the paywall instead of the follow-up', async () => {
    const { services } = await renderApp({ records, subscription: 'expired' });

    await act(async () => services.notifications.tapNotification('followUp'));

    await waitFor(() => expect(screen.UNSAFE_queryByType(PaywallContent)).not.toBeNull());
  });
});
