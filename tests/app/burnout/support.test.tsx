import { fireEvent, screen } from '@testing-library/react-native';

import { navigateTo, renderApp } from '@/tests/support/renderApp';

it('dials the line of the country that the user switches to', async () => {
  const { services } = await renderApp();
  await navigateTo('Support');

  fireEvent.press(screen.getByRole('radio', { name: 'Germany' }));
  fireEvent.press(screen.getByRole('button', { name: 'Call TelefonSeelsorge on 0800 111 0 111' }));

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:08001110111');
});

it('gives the number to dial when the device cannot make calls', async () => {
  const { services } = await renderApp();
  services.links.openUrl.mockRejectedValue(new Error('No handler for tel:'));
  await navigateTo('Support');

  fireEvent.press(screen.getByRole('button', { name: 'Call Samaritans on 116 123' }));

  expect(await screen.findByText(/Dial 116 123 from a phone/)).toBeOnTheScreen();
});

it('saves the employer’s number', async () => {
  await renderApp();
  await navigateTo('Support');

  fireEvent.press(screen.getByRole('button', { name: 'Add your employer’s number' }));
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '020 7946 0000');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /on 020 7946 0000/ })).toBeOnTheScreen();
});

it('opens from the Paywall for a user who never subscribed', async () => {
  await renderApp({ subscription: 'none' });

  fireEvent.press(await screen.findByRole('button', { name: /Support/ }));

  expect(
    await screen.findByRole('button', { name: 'Call Samaritans on 116 123' }),
  ).toBeOnTheScreen();
});

it('uses the device’s region for a user without a profile', async () => {
  await renderApp({ records: { profiles: [] }, subscription: 'none' });

  fireEvent.press(await screen.findByRole('button', { name: /Account/ }));
  fireEvent.press(await screen.findByRole('button', { name: /Support/ }));

  expect(await screen.findByRole('radio', { name: 'United Kingdom' })).toBeChecked();
});
