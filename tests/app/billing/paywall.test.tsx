import { screen } from '@testing-library/react-native';

import { selectSubscription } from '@/store/billing/billingSelectors';
import { createTestServices } from '@/tests/support/createTestServices';
import { pressControl } from '@/tests/support/onboardingActions';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';

describe('for a user who never subscribed', () => {
  it('leads to Home after a purchase', async () => {
    await renderApp({ subscription: 'none' });

    await pressControl('button', 'Subscribe');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('confirms the purchase on Home', async () => {
    await renderApp({ subscription: 'none' });

    await pressControl('button', 'Subscribe');
    await screen.findByLabelText('Home');

    expect(screen.getByText(/You are subscribed/)).toBeOnTheScreen();
  });

  it('buys the selected term', async () => {
    await renderApp({ subscription: 'none' });

    await pressControl('radio', /^Quarterly/);
    await pressControl('button', 'Subscribe');

    expect(selectSubscription(getStore().getState())?.term).toBe('quarterly');
  });

  it('states the renewal terms of the selected term', async () => {
    await renderApp({ subscription: 'none' });

    await pressControl('radio', /^Monthly/);

    expect(screen.getByText(/^€19.99 every month, renewing automatically/)).toBeOnTheScreen();
  });

  it('shows an error after a failed purchase', async () => {
    const { services } = await renderApp({ subscription: 'none' });
    services.billing.setPurchaseFailure('failed');

    await pressControl('button', 'Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/did not go through/);
  });

  it('shows no error after a cancelled purchase', async () => {
    const { services } = await renderApp({ subscription: 'none' });
    services.billing.setPurchaseFailure('cancelled');

    await pressControl('button', 'Subscribe');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('says that buying is unavailable when no offer has a price', async () => {
    const services = createTestServices({ subscription: 'none' });
    jest.spyOn(services.billing, 'getOffers').mockResolvedValue([{ term: 'monthly', price: null }]);

    await renderApp({ services });

    expect(await screen.findByText('Buying in the app is not available yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
  });
});

describe('for a subscriber on a new phone', () => {
  it('shows no offer while the status is loading', async () => {
    const services = createTestServices();
    jest.spyOn(services.billing, 'getStatus').mockReturnValue(new Promise(() => {}));

    await renderApp({ services });

    expect(screen.getByText('Checking your subscription')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
  });

  it('reaches Home through Retry after the status failed to load', async () => {
    const services = createTestServices();
    const getStatus = jest
      .spyOn(services.billing, 'getStatus')
      .mockRejectedValue(new Error('Network request failed'));
    await renderApp({ services });
    getStatus.mockRestore();

    await pressControl('button', 'Retry');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('for a lapsed user', () => {
  it('returns to the previous screen after a purchase', async () => {
    await renderApp({ subscription: 'expired' });
    await navigateTo('Paywall');

    await pressControl('button', 'Subscribe');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
