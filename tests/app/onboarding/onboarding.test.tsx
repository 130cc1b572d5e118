import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { selectProfile } from '@/store/profile/profileSelectors';
import {
  answerLawyerSteps,
  fillField,
  pressContinue,
  pressControl,
} from '@/tests/support/onboardingActions';
import { getStore, renderApp } from '@/tests/support/renderApp';

beforeEach(() => renderApp({ records: { profiles: [] }, subscription: 'none' }));

it('stays on a step until it is answered', async () => {
  await pressContinue();

  expect(screen.getByRole('alert')).toHaveTextContent('Choose one to continue.');
});

it("saves a consultant's answers as the profile", async () => {
  await pressControl('radio', 'Consultant');
  await pressContinue();
  await pressControl('checkbox', 'Operations');
  await pressContinue();
  for (const answer of ['Big Four', 'Senior consultant', 'Director', 'Germany']) {
    await pressControl('radio', answer);
    await pressContinue();
  }
  await pressControl('button', 'Focus ends');
  await fillField('Picker value', '12:30');
  await pressControl('button', 'Done');
  await pressContinue();
  await pressControl('radio', 'Diary');
  await pressContinue(3);

  expect(selectProfile(getStore().getState())).toMatchObject({
    profession: 'consultant',
    focusAreas: ['Operations'],
    ladder: 'big4',
    currentLevel: 'big4-senior-consultant',
    targetLevel: 'big4-director',
    country: 'DE',
    focusEnd: '12:30',
    mode: 'diary',
  });
});

it('leaves the wellbeing consent unticked', async () => {
  await answerLawyerSteps();

  await pressContinue(4);

  expect(screen.getByRole('checkbox', { name: /wellbeing data/ })).not.toBeChecked();
});

it('keeps an answer when the user goes back', async () => {
  await answerLawyerSteps();

  await pressControl('button', 'Back');
  await pressControl('button', 'Back');

  expect(screen.getByLabelText('PQE in years')).toHaveDisplayValue('3');
});

it('clears the areas when the profession changes', async () => {
  await pressControl('radio', 'Lawyer');
  await pressContinue();
  await pressControl('checkbox', 'Litigation');
  await pressControl('button', 'Back');

  await pressControl('radio', 'Consultant');
  await pressContinue();

  expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
});

it('offers account deletion before a profile exists', async () => {
  await pressControl('button', 'Account and help');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('goes one step back on the hardware back button', async () => {
    await pressControl('radio', 'Lawyer');
    await pressContinue();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Step 1 of 10')).toBeOnTheScreen();
  });
}
