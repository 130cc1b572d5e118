import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectProfile } from '@/store/profile/profileSelectors';
import { pressControl } from '@/tests/support/onboardingActions';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';

async function openSetting(rowTitle: string) {
  await renderApp();
  await navigateTo('Settings');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: rowTitle })));
}

async function submitCapacity(text: string) {
  fireEvent.changeText(screen.getByLabelText('Hours a day'), text);
  await pressControl('button', 'Save');
}

it('shows a saved capacity in Settings', async () => {
  await openSetting('Working day');

  await submitCapacity('7,5');

  expect(await screen.findByText(/capacity 7 h 30 min/)).toBeOnTheScreen();
});

it('names the valid range for a capacity outside it', async () => {
  await openSetting('Working day');

  await submitCapacity('23');

  expect(await screen.findByText('Enter between 1 h and 20 h.')).toBeOnTheScreen();
});

it("replaces the lawyer's fields and levels when the profession changes", async () => {
  await openSetting('Profession');

  fireEvent.press(screen.getByLabelText('Consultant'));
  fireEvent.press(screen.getByLabelText('Big Four'));
  fireEvent.press(screen.getByLabelText('Strategy'));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.press(await screen.findByLabelText('Manager'));
  await pressControl('button', 'Save');
  await screen.findByText('Consultant · Strategy');

  expect(selectProfile(getStore().getState())).toMatchObject({
    practiceAreas: [],
    pqeYears: null,
    currentLevel: 'big4-manager',
  });
});

it('asks before discarding an unsaved country', async () => {
  await openSetting('Country');
  fireEvent.press(screen.getByLabelText('Germany'));

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
