import {
  selectHasEverSubscribed,
  selectIsSubscribed,
  selectIsSubscriptionKnown,
  selectSubscription,
} from '@/store/billing/billingSelectors';
import {
  purchaseSubscription,
  refreshSubscription,
  restoreSubscription,
} from '@/store/billing/billingThunks';
import { appForegrounded } from '@/store/lifecycle/lifecycleActions';
import { createTestServices } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_NOW } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

const now = new Date(TEST_NOW);
const networkError = new Error('Network request failed');

describe('the cached status', () => {
  it('is read once when the session starts', async () => {
    const services = createTestServices();
    const getStatus = jest.spyOn(services.billing, 'getStatus');

    await createTestStore({ services });

    expect(getStatus).toHaveBeenCalledTimes(1);
  });

  it('is unknown on a device that has never reached the server', async () => {
    const services = createTestServices();
    jest.spyOn(services.billing, 'getStatus').mockRejectedValue(networkError);

    const { store } = await createTestStore({ services });

    expect(selectIsSubscriptionKnown(store.getState())).toBe(false);
  });

  it('stays active through an offline restart', async () => {
    const { services, restartStore } = await createTestStore();
    jest.spyOn(services.billing, 'getStatus').mockRejectedValue(networkError);

    const { store } = await restartStore();

    expect(selectIsSubscribed(store.getState(), now)).toBe(true);
  });

  it('expires without a refresh', async () => {
    const { store } = await createTestStore();

    expect(selectIsSubscribed(store.getState(), new Date('2029-01-01'))).toBe(false);
  });

  it('is refreshed when the app returns to the foreground', async () => {
    const { store, services } = await createTestStore();
    await services.billing.setSubscriptionState('expired');

    store.dispatch(appForegrounded());
    await flushPromises();

    expect(selectIsSubscribed(store.getState(), now)).toBe(false);
  });

  it('is refreshed when the device reconnects', async () => {
    const { store, services } = await createTestStore({ subscription: 'expired' });
    services.network.setOnline(false);
    await services.billing.setSubscriptionState('active');

    services.network.setOnline(true);
    await flushPromises();

    expect(selectIsSubscribed(store.getState(), now)).toBe(true);
  });

  it('records that a lapsed user once subscribed', async () => {
    const { store } = await createTestStore({ subscription: 'expired' });

    expect(selectHasEverSubscribed(store.getState())).toBe(true);
  });
});

describe('purchaseSubscription', () => {
  it('activates the chosen term', async () => {
    const { store } = await createTestStore({ subscription: 'none' });

    await store.dispatch(purchaseSubscription('quarterly'));

    expect(selectSubscription(store.getState())).toMatchObject({ active: true, term: 'quarterly' });
  });

  it('leaves the status unchanged when it fails', async () => {
    const { store, services } = await createTestStore({ subscription: 'none' });
    services.billing.setPurchaseFailure('failed');

    await store.dispatch(purchaseSubscription('monthly'));

    expect(selectSubscription(store.getState())).toBeNull();
  });

  it('is not overwritten by the late reply to an earlier refresh', async () => {
    const { store, services } = await createTestStore({ subscription: 'none' });
    jest.spyOn(services.billing, 'getStatus').mockImplementation(async () => {
      await store.dispatch(purchaseSubscription('monthly'));
      return null;
    });

    await store.dispatch(refreshSubscription());

    expect(selectIsSubscribed(store.getState(), now)).toBe(true);
  });
});

describe('restoreSubscription', () => {
  it('activates a subscription that was bought elsewhere', async () => {
    const { store, services } = await createTestStore({ subscription: 'none' });
    await services.billing.setSubscriptionState('active');

    await store.dispatch(restoreSubscription());

    expect(selectIsSubscribed(store.getState(), now)).toBe(true);
  });

  it('has nothing to restore for an expired subscription', async () => {
    const { store } = await createTestStore({ subscription: 'expired' });

    expect(await store.dispatch(restoreSubscription())).toBe('nothingToRestore');
  });

  it('reports a network failure', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.billing, 'restore').mockRejectedValue(networkError);

    expect(await store.dispatch(restoreSubscription())).toBe('restoreFailed');
  });
});
