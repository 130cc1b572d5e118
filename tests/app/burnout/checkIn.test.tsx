import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { setBurnoutSliders } from '@/tests/support/burnoutSliders';
import { pressControl } from '@/tests/support/onboardingActions';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';

const INPUTS_SCORING_82 = { energy: 2, sleepHours: 5, workload: 9, detachment: 2 };

it('Scenario 8: dates a check-in at 07:00 in Singapore 3 June on the gauge, the chart and the record', async () => {
  const profiles = [buildLawyerProfile({ mode: 'diary' })];
  await renderApp({
    now: '2027-06-02T23:00:00.000Z',
    timeZone: 'Asia/Singapore',
    records: { profiles },
  });

  await pressControl('button', 'Morning check-in');
  await pressControl('button', 'Save');
  await pressControl('button', 'Done');
  await pressControl('button', /Burnout score 45 .* 3 June/);

  expect(await screen.findByRole('img', { name: /45 on .*3 June/ })).toBeOnTheScreen();
  expect(selectRecords(getStore().getState(), 'checkIns')).toMatchObject([{ date: '2027-06-03' }]);
});

it('links to support after a high score', async () => {
  await renderApp();
  await navigateTo('CheckIn');
  await setBurnoutSliders(INPUTS_SCORING_82);

  await pressControl('button', 'Save');
  await pressControl('button', 'Find support');

  expect(
    await screen.findByRole('button', { name: 'Call Samaritans on 116 123' }),
  ).toBeOnTheScreen();
});

it('keeps a note over the length limit, and names the limit', async () => {
  const note = 'a'.repeat(MAX_NOTE_LENGTH + 1);
  await renderApp();
  await navigateTo('CheckIn');

  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
  await pressControl('button', 'Save');

  expect(await screen.findByText(/2,000 characters/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(note)).toBeOnTheScreen();
});

it('loads the other slot’s saved values when the slot is switched', async () => {
  await renderApp({
    records: { checkIns: [buildCheckIn({ slot: 'morning', note: 'Early train' })] },
  });
  await navigateTo('CheckIn', { slot: 'evening' });

  await pressControl('button', /Switch to the morning/);

  expect(await screen.findByDisplayValue('Early train')).toBeOnTheScreen();
});

it('saves the values that were set before the slot was switched', async () => {
  await renderApp();
  await navigateTo('CheckIn', { slot: 'morning' });
  await setBurnoutSliders(INPUTS_SCORING_82);

  await pressControl('button', /Switch to the evening/);
  await pressControl('button', 'Save');
  await screen.findByText('High');

  expect(selectRecords(getStore().getState(), 'checkIns')).toMatchObject([
    { ...INPUTS_SCORING_82, slot: 'evening' },
  ]);
});

it.each([
  ['CheckIn', 'Save'],
  ['Diary', 'Start recording'],
] as const)(
  'opens %s only after a missing wellbeing consent is given',
  async (routeName, actionName) => {
    await renderApp({ records: { profiles: [buildLawyerProfile({ wellbeingConsentAt: null })] } });
    await navigateTo(routeName);
    expect(screen.queryByRole('button', { name: actionName })).toBeNull();

    fireEvent.press(screen.getByRole('checkbox', { name: /^I agree/ }));
    await pressControl('button', 'Continue');

    expect(await screen.findByRole('button', { name: actionName })).toBeOnTheScreen();
  },
);
