import { deleteApp } from 'firebase/app';

import { blockFetchWhileOffline } from '@/dev/blockFetchWhileOffline';
import { createEmulatorSubscriptionStore } from '@/dev/fakes/emulatorSubscriptionStore';
import { createFakeBillingService } from '@/dev/fakes/fakeBillingService';
import {
  createEmulatorAccount,
  createEmulatorClients,
  type EmulatorAccount,
} from '@/dev/seed/emulatorAccounts';
import { createBackendServices } from '@/services/backendServices';

import { registerCleanup } from './cleanup';
import { addDefaultProfile, createTestServices, type TestOptions } from './createTestServices';
import { launchApp, waitForNavigator } from './renderApp';
import { TEST_NOW } from './testDefaults';

/** Renders the app on an empty phone, signed in to `account` unless that is null. */
export async function renderEmulatorDevice(
  account: EmulatorAccount | null,
  options: TestOptions = {},
) {
  const clients = createEmulatorClients();
  const deviceServices = createTestServices(options);
  const services = {
    ...deviceServices,
    ...createBackendServices(clients),
    billing: createFakeBillingService(
      createEmulatorSubscriptionStore(clients, deviceServices.clock),
    ),
  };
  registerCleanup(() => deleteApp(clients.auth.app));
  registerCleanup(blockFetchWhileOffline(services.network));

  if (account) await services.auth.signIn(account.email, account.password);
  await launchApp(services);
  await waitForNavigator();
  return { services, clients };
}

/** Creates an account in the emulators, and renders the app signed in to it. */
export async function renderAppOnEmulators(options: TestOptions = {}) {
  const { records, subscription = 'active', now = TEST_NOW, isSignedIn = true } = options;
  const account = await createEmulatorAccount({
    records: addDefaultProfile(records),
    subscription,
    now,
  });
  return { account, ...(await renderEmulatorDevice(isSignedIn ? account : null, options)) };
}
