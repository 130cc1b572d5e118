import { screen, userEvent } from '@testing-library/react-native';

import { buildConcernItem } from '@/tests/support/builders/tools';
import { navigateTo, renderApp } from '@/tests/support/renderApp';

it('turns a concern that was moved across into a task draft', async () => {
  await renderApp();
  await navigateTo('ConcernSheet');

  await userEvent.paste(screen.getByLabelText('Add a concern'), 'Staffing');
  await userEvent.press(screen.getByRole('button', { name: 'Add to On my mind' }));
  await userEvent.press(screen.getByRole('button', { name: 'Move to I can influence: Staffing' }));
  await userEvent.press(screen.getByRole('button', { name: 'Plan as a task: Staffing' }));

  expect(await screen.findByDisplayValue('Staffing')).toBeOnTheScreen();
});

it('copies an item from a past month to this one', async () => {
  const concernItems = [buildConcernItem({ month: '2026-11', text: 'Staffing' })];
  await renderApp({ records: { concernItems } });
  await navigateTo('ConcernSheet');

  await userEvent.press(screen.getByRole('button', { name: 'Earlier sheet' }));
  await userEvent.press(screen.getByRole('button', { name: 'Staffing' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Copy to this month' }));
  await userEvent.press(screen.getByRole('button', { name: 'Later sheet' }));

  expect(screen.getByText('Staffing')).toBeOnTheScreen();
});
