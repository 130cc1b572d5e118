import { act, fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '@/domain/time/days';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';
import { TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

async function renderOverdueSponsor() {
  const sponsor = buildSponsor({ name: 'Odalys Brandt', lastContactOn: addDays(TEST_TODAY, -45) });
  await renderApp({ records: { sponsors: [sponsor] } });
  await navigateTo('Sponsors');
}

it('creates one person after a double tap on Save', async () => {
  await renderApp();
  await navigateTo('Sponsors');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add a person' })));

  fireEvent.changeText(screen.getByLabelText('Full name'), 'Priya Raman');
  fireEvent.press(screen.getByRole('radio', { name: 'Decision-maker' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(flushPromises);
  await screen.findByText('Priya Raman');

  expect(selectRecords(getStore().getState(), 'sponsors')).toMatchObject([
    { name: 'Priya Raman', codeName: 'Person-A', role: 'decisionMaker' },
  ]);
});

it('lists a sponsor as overdue after 45 days', async () => {
  await renderOverdueSponsor();

  expect(screen.getByRole('heading', { name: 'Due a catch-up' })).toBeOnTheScreen();
});

it('clears the overdue state when a contact is recorded', async () => {
  await renderOverdueSponsor();

  fireEvent.press(screen.getByRole('button', { name: 'Spoke today with Odalys Brandt' }));

  expect(screen.queryByRole('heading', { name: 'Due a catch-up' })).toBeNull();
});

it('restores the previous contact day on Undo', async () => {
  await renderOverdueSponsor();
  fireEvent.press(screen.getByRole('button', { name: 'Spoke today with Odalys Brandt' }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('Last contact 45 days ago')).toBeOnTheScreen();
});
