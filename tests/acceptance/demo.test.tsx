import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigateTo } from '@/tests/support/renderApp';
import { renderAppOnEmulators } from '@/tests/support/renderAppOnEmulators';

const DEMO_BANNER = /Demo — changes aren.t saved/;

async function enterLawyerDemo() {
  fireEvent.press(await screen.findByText('Enter the demo'));
  fireEvent.press(await screen.findByText(/^(as a )?lawyer$/i));
  await screen.findByText('No time');
}

it('Acceptance check 1: the demo is populated under its banner, and a later sign-in has no plan', async () => {
  const { account, services } = await renderAppOnEmulators({ isSignedIn: false });

  await enterLawyerDemo();
  await navigateTo('Career');

  expect(screen.getByText('3 of 8 milestones complete')).toBeOnTheScreen();
  expect(screen.getByText(DEMO_BANNER)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Sign up'));
  await screen.findByLabelText('Password');
  await act(() => services.auth.signIn(account.email, account.password));
  fireEvent.press(await screen.findByLabelText('Career'));

  expect(await screen.findByText('Build my plan')).toBeOnTheScreen();
  expect(screen.queryByText(DEMO_BANNER)).not.toBeOnTheScreen();
});

it('adapts a step in the demo without a network request', async () => {
  await renderAppOnEmulators({ isSignedIn: false });
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await enterLawyerDemo();

  fireEvent.press(screen.getByText('No time'));

  expect(await screen.findByText('Add to planner')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
