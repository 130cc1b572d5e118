import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './waitUntil';

export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushPromises);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(flushPromises);
}

export async function pressContinue(pressCount = 1) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    await pressControl('button', 'Continue');
  }
}

/** Starts on Welcome. `action` is the label of both its button and the form's. */
export async function submitCredentials(
  action: 'Sign in' | 'Create account',
  email: string,
  password: string,
) {
  await pressControl('button', action);
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('button', action);
}

/** Answers the first four steps as an associate with PQE 3. Every later step has a default. */
export async function answerLawyerSteps() {
  await pressControl('radio', 'Lawyer');
  await pressContinue();
  await pressControl('checkbox', 'Litigation');
  await pressContinue();
  await fillField('PQE in years', '3');
  await pressContinue();
  await pressControl('radio', 'Associate');
  await pressContinue();
}
