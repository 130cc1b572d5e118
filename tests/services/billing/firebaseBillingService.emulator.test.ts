import { deleteApp } from 'firebase/app';

import type { SubscriptionState } from '@/dev/fakes/fakeBillingService';
import { createEmulatorAccount, createEmulatorClients } from '@/dev/seed/emulatorAccounts';
import { createFirebaseBillingService } from '@/services/billing/firebaseBillingService';
import { createFirebaseAuthService } from '@/services/auth/firebaseAuthService';
import { registerCleanup } from '@/tests/support/cleanup';

async function signInWithSubscription(subscription: SubscriptionState) {
  const { email, password } = await createEmulatorAccount({ records: {}, subscription });
  const clients = createEmulatorClients();
  registerCleanup(() => deleteApp(clients.auth.app));
  const auth = createFirebaseAuthService(clients.auth);
  await auth.signIn(email, password);
  return { auth, billing: createFirebaseBillingService(clients) };
}

it('reads the status that the server wrote', async () => {
  const { billing } = await signInWithSubscription('active');

  expect(await billing.getStatus()).toMatchObject({ active: true, term: 'yearly' });
});

it('returns null for a user who never subscribed', async () => {
  const { billing } = await signInWithSubscription('none');

  expect(await billing.restore()).toBeNull();
});

it('rejects rather than returning null while signed out', async () => {
  const { auth, billing } = await signInWithSubscription('active');
  await auth.signOut();

  await expect(billing.getStatus()).rejects.toThrow('auth.currentUser is null');
});

it('reports purchasing as unavailable', async () => {
  const { billing } = await signInWithSubscription('none');

  await expect(billing.purchase('monthly')).rejects.toMatchObject({ reason: 'unavailable' });
});
