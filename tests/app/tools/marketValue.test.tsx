import { screen, userEvent } from '@testing-library/react-native';

import { buildConsultantProfile } from '@/tests/support/builders/profile';
import { navigateTo, renderApp } from '@/tests/support/renderApp';

it('marks the current and the target level in the chart', async () => {
  await renderApp();

  await navigateTo('MarketValue');

  expect(screen.getByHintText('Typically £170k')).toHaveTextContent(/Associate.*You/);
  expect(screen.getByHintText('Typically £320k')).toHaveTextContent(/Partner.*Target/);
});

it('offers another country when the user’s own has no bands', async () => {
  await renderApp({ records: { profiles: [buildConsultantProfile({ country: 'FR' })] } });
  await navigateTo('MarketValue');
  expect(screen.getByText('No pay estimates for France')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('radio', { name: 'Germany' }));

  expect(screen.getByText('€100k–€120k')).toBeOnTheScreen();
});
