import { act, fireEvent, screen } from '@testing-library/react-native';

import { setBurnoutSliders } from '@/tests/support/burnoutSliders';
import { launchApp, navigateTo, terminateApp } from '@/tests/support/renderApp';
import { renderAppOnEmulators } from '@/tests/support/renderAppOnEmulators';

const TRANSCRIPT = 'We closed the deal today. I slept five hours.';

// The formula gives 27 + 20 + 20 + 15 for these inputs.
it('Acceptance check 6: energy 2, sleep 5, workload 9 and detachment 2 score 82, in the high band', async () => {
  await renderAppOnEmulators();
  fireEvent.press(await screen.findByRole('button', { name: 'Morning check-in' }));

  await setBurnoutSliders({ energy: 2, sleepHours: 5, workload: 9, detachment: 2 });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('82')).toBeOnTheScreen();
  expect(screen.getByText('High')).toBeOnTheScreen();
});

it('Acceptance check 9: a diary recorded offline is saved, queued, and analysed after reconnecting', async () => {
  const { services } = await renderAppOnEmulators();
  await act(async () => services.network.setOnline(false));
  await navigateTo('Diary');
  fireEvent.press(screen.getByRole('button', { name: 'Start recording' }));
  const stopButton = await screen.findByRole('button', { name: 'Stop recording' });
  await act(async () => services.speech.emitText(TRANSCRIPT));
  fireEvent.press(stopButton);
  fireEvent.press(await screen.findByRole('button', { name: 'Submit' }));

  await terminateApp();
  await launchApp(services);
  fireEvent.press(await screen.findByText('Will analyse when online'));
  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('Summary by the AI coach')).toBeOnTheScreen();
  expect(screen.getByText('5 h')).toBeOnTheScreen();
});
