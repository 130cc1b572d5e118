import { fireEvent, screen } from '@testing-library/react-native';

import type { DiaryEntry } from '@/domain/diary/schemas';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { setBurnoutSliders } from '@/tests/support/burnoutSliders';
import { pressControl } from '@/tests/support/onboardingActions';
import { navigateTo, renderApp } from '@/tests/support/renderApp';

const INPUTS_SCORING_82 = { energy: 2, sleepHours: 5, workload: 9, detachment: 2 };

async function submitTypedDiary() {
  await navigateTo('Diary');
  await pressControl('button', 'Type instead');
  fireEvent.changeText(screen.getByLabelText('Your day'), 'A long day.');
  await pressControl('button', 'Submit');
}

async function renderDiaryHome(entry: DiaryEntry) {
  await renderApp({
    records: { profiles: [buildLawyerProfile({ mode: 'diary' })], diaryEntries: [entry] },
  });
}

it('shows the score, the wins and the progress after the analysis is confirmed', async () => {
  const { services } = await renderApp();
  services.ai.setReplyOverrides({
    analyseDiary: { ...INPUTS_SCORING_82, wins: ['Closed the deal'], progress: 'Found a sponsor' },
  });
  await submitTypedDiary();

  await pressControl('button', 'Confirm');

  expect(await screen.findByText('82')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Closed the deal' })).toBeOnTheScreen();
  expect(screen.getByText('Found a sponsor')).toBeOnTheScreen();
});

it('lets a lapsed user set the inputs and a win by hand', async () => {
  await renderApp({ subscription: 'expired' });
  await submitTypedDiary();

  await setBurnoutSliders(INPUTS_SCORING_82);
  await pressControl('button', 'Add a win');
  fireEvent.changeText(screen.getByLabelText('Win 1'), 'Closed the deal');
  await pressControl('button', 'Confirm');

  expect(await screen.findByText('82')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Closed the deal' })).toBeOnTheScreen();
});

it('starts inputs that the diary lacks from the day’s check-in', async () => {
  const checkIns = [buildCheckIn(INPUTS_SCORING_82)];
  await renderApp({ subscription: 'expired', records: { checkIns } });
  await submitTypedDiary();

  await pressControl('button', 'Confirm');

  expect(await screen.findByText('82')).toBeOnTheScreen();
});

it('offers the sliders to a user who does not want to wait for the analysis', async () => {
  const { services } = await renderApp();
  services.ai.deferReplies();
  await submitTypedDiary();

  await pressControl('button', 'Fill it in myself');

  expect(screen.getByLabelText('How is your energy?')).toBeOnTheScreen();
});

it('sends nothing when AI processing is declined for the first diary', async () => {
  const { services } = await renderApp({
    records: { profiles: [buildLawyerProfile({ aiConsentStatus: 'undecided' })] },
  });
  await submitTypedDiary();

  await pressControl('button', 'Continue without AI');

  expect(await screen.findByLabelText('How is your energy?')).toBeOnTheScreen();
  expect(services.ai.calls).toEqual([]);
});

it('keeps a late analysis on Home until it is confirmed', async () => {
  await renderApp({
    records: { diaryEntries: [buildDiaryEntry({ status: 'analysed', date: '2027-03-05' })] },
  });

  fireEvent.press(await screen.findByText('Your analysis is ready to confirm'));

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});

it('links to support when the analysis detected a crisis', async () => {
  const entry = buildDiaryEntry({ isCrisisDetected: true });
  await renderDiaryHome(entry);

  await navigateTo('DiaryEntry', { entryId: entry.id });

  expect(screen.getByRole('button', { name: 'Find support' })).toBeOnTheScreen();
});

it('shows an edited transcript in the entry', async () => {
  const entry = buildDiaryEntry();
  await renderDiaryHome(entry);
  await navigateTo('DiaryEntry', { entryId: entry.id });

  await pressControl('button', 'Edit entry');
  fireEvent.changeText(screen.getByLabelText('Your day'), 'Corrected.');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Corrected.')).toBeOnTheScreen();
});

it('returns a deleted entry to Home on Undo', async () => {
  await renderDiaryHome(buildDiaryEntry({ summary: 'Closed the deal.' }));
  fireEvent.press(await screen.findByText('Closed the deal.'));
  await pressControl('button', 'Delete entry');
  expect(screen.queryByText('Closed the deal.')).toBeNull();

  await pressControl('button', 'Undo');

  expect(screen.getByText('Closed the deal.')).toBeOnTheScreen();
});
