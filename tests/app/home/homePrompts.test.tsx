import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/time/days';
import { buildCareerPlan } from '@/tests/support/builders/career';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { pressControl } from '@/tests/support/onboardingActions';
import { renderApp } from '@/tests/support/renderApp';
import { TEST_TODAY } from '@/tests/support/testDefaults';

it.each(['planner', 'diary'] as const)('shows one step card in %s mode', async (mode) => {
  await renderApp({ records: { profiles: [buildLawyerProfile({ mode })] } });

  expect(screen.getAllByLabelText('Build my plan')).toHaveLength(1);
});

it('opens a due quarterly review', async () => {
  await renderApp({ records: { careerPlans: [buildCareerPlan({ nextReviewAt: TEST_TODAY })] } });

  await pressControl('button', 'Quarterly review due');

  expect(await screen.findByText('Look back')).toBeOnTheScreen();
});

it('offers no review before its date', async () => {
  const plan = buildCareerPlan({ nextReviewAt: addDays(TEST_TODAY, 1) });

  await renderApp({ records: { careerPlans: [plan] } });

  expect(screen.queryByText('Quarterly review due')).toBeNull();
});

it('offers no check-in on a day that has a diary entry', async () => {
  await renderApp({ records: { diaryEntries: [buildDiaryEntry({ date: TEST_TODAY })] } });

  expect(screen.queryByText('Morning check-in')).toBeNull();
});
