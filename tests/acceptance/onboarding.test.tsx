import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/dev/seed/emulatorAccounts';
import {
  answerLawyerSteps,
  pressContinue,
  pressControl,
  submitCredentials,
} from '@/tests/support/onboardingActions';
import { renderEmulatorDevice } from '@/tests/support/renderAppOnEmulators';

it('Acceptance check 2: a new lawyer with PQE 3 sees lawyer fields and a partner-track target, and no consultant fields', async () => {
  await renderEmulatorDevice(null);
  await submitCredentials('Create account', `${randomUUID()}@steadway.example`, TEST_PASSWORD);
  await answerLawyerSteps();
  await pressContinue(6);
  await pressControl('button', 'Subscribe');

  fireEvent.press(await screen.findByRole('tab', { name: 'Career' }));

  expect(await screen.findByText('Partner track')).toBeOnTheScreen();
  expect(screen.getByText('Partner')).toBeOnTheScreen();
  expect(screen.getByText('Litigation')).toBeOnTheScreen();
  expect(screen.getByText('3 years PQE')).toBeOnTheScreen();
  expect(screen.queryByText(/Focus areas|Ladder|Promotion track/i)).not.toBeOnTheScreen();
});
