import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigateTo, renderApp } from '@/tests/support/renderApp';

async function startRecording() {
  const { services } = await renderApp();
  await navigateTo('Diary');
  fireEvent.press(screen.getByRole('button', { name: 'Start recording' }));
  await screen.findByRole('button', { name: 'Stop recording' });
  return services.speech;
}

it('ticks a question while the user speaks', async () => {
  const speech = await startRecording();

  await act(async () => speech.emitText('That call drained me'));

  expect(screen.getByRole('checkbox', { name: 'What drained you?' })).toBeChecked();
});

it('ticks a question on a tap', async () => {
  await renderApp();
  await navigateTo('Diary');

  fireEvent.press(screen.getByRole('checkbox', { name: 'What drained you?' }));

  expect(screen.getByRole('checkbox', { name: 'What drained you?' })).toBeChecked();
});

it('opens the transcript for editing after Stop', async () => {
  const speech = await startRecording();
  await act(async () => speech.emitText('We won'));

  fireEvent.press(screen.getByRole('button', { name: 'Stop recording' }));

  expect(await screen.findByDisplayValue('We won')).toBeOnTheScreen();
});

it('keeps the text and offers Resume after a phone call', async () => {
  const speech = await startRecording();
  await act(async () => speech.emitText('We won'));

  await act(async () => speech.endDictation('interrupted'));

  expect(screen.getByText('We won')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume recording' })).toBeOnTheScreen();
});

it('releases the microphone when the screen closes', async () => {
  const speech = await startRecording();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })));

  expect(speech.isDictating()).toBe(false);
});

it('offers only typing when the device cannot transcribe on its own', async () => {
  const { services } = await renderApp();
  services.speech.setAvailability('unsupported');

  await navigateTo('Diary');

  expect(await screen.findByLabelText('Your day')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /record/i })).toBeNull();
});

it('records after the missing speech model is downloaded', async () => {
  const { services } = await renderApp();
  services.speech.setAvailability('model_missing');
  await navigateTo('Diary');

  fireEvent.press(await screen.findByRole('button', { name: 'Download the speech model' }));
  fireEvent.press(screen.getByRole('button', { name: 'Start recording' }));

  expect(await screen.findByText('Listening…')).toBeOnTheScreen();
});

it('links to the system settings when the microphone is denied', async () => {
  const { services } = await renderApp();
  services.speech.setPermissionGranted(false);
  await navigateTo('Diary');

  fireEvent.press(screen.getByRole('button', { name: 'Start recording' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(services.links.openSystemSettings).toHaveBeenCalled();
});
