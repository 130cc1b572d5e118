import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveRecord } from '@/store/records/recordActions';
import { buildClient } from '@/tests/support/builders/privacy';
import { fillField, pressControl } from '@/tests/support/onboardingActions';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';

const client = buildClient({ name: 'Northwind' });

async function openEditor(buttonName: string | RegExp) {
  await renderApp({ records: { clients: [client] } });
  await navigateTo('Clients');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: buttonName })));
}

async function submitName(name: string) {
  await fillField('Client name', name);
  await pressControl('button', 'Save');
}

it('lists a new client once after a double tap on Save', async () => {
  await openEditor('Add a client');
  await fillField('Client name', 'Veldora');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findByText('Client-B')).toBeOnTheScreen();
  expect(screen.getByText('2 clients')).toBeOnTheScreen();
});

it('refuses a name that is already listed', async () => {
  await openEditor('Add a client');

  await submitName('NORTH WIND');

  expect(await screen.findByText('That name is already on your list.')).toBeOnTheScreen();
});

it('keeps the old name and an alias that arrived during a rename', async () => {
  await openEditor(/Northwind/);
  act(() => getStore().dispatch(saveRecord('clients', client.id, { aliases: ['NW'] })));

  await submitName('Veldora');

  expect(await screen.findByText('NW, Northwind')).toBeOnTheScreen();
});

it('removes a client after the confirmation', async () => {
  await openEditor(/Northwind/);

  fireEvent.press(screen.getByRole('button', { name: 'Remove client' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('Keep client names from the AI')).toBeOnTheScreen();
});

it("adds and selects a client in the task editor's picker", async () => {
  await renderApp();
  await navigateTo('TaskEditor');

  fireEvent.press(screen.getByRole('button', { name: 'No client' }));
  fireEvent.changeText(await screen.findByLabelText('Search or add a client'), 'Veldora');
  fireEvent.press(screen.getByRole('button', { name: 'Add as a new client' }));

  expect(await screen.findByRole('button', { name: 'Veldora' })).toBeOnTheScreen();
});
