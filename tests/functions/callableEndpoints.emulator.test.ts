// Calls the bundled dev entry over HTTP, as the app does.
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { createEmulatorAccount, createEmulatorClients } from '@/dev/seed/emulatorAccounts';
import { AI_CALLABLE_NAMES, AI_CONTRACTS } from '@/domain/ai/contracts';
import { registerCleanup } from '@/tests/support/cleanup';
import {
  CHAT_REQUEST,
  DIARY_REQUEST,
  STEP_REQUEST,
} from '@/tests/support/functions/callableFixtures';
import { TEST_NOW } from '@/tests/support/testDefaults';

function createClient() {
  const { auth, functions } = createEmulatorClients();
  registerCleanup(() => deleteApp(auth.app));
  return {
    auth,
    callFunction: async (name: string, data?: unknown) =>
      (await httpsCallable(functions, name)(data)).data,
  };
}

async function createSubscribedClient() {
  const { email, password } = await createEmulatorAccount({
    records: {},
    subscription: 'active',
    now: TEST_NOW,
  });
  const client = createClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return client;
}

it.each([...AI_CALLABLE_NAMES, 'deleteAccount'])('%s refuses an anonymous caller', async (name) => {
  await expect(createClient().callFunction(name)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

it.each([
  ['coachStep', STEP_REQUEST],
  ['sendCoachMessage', CHAT_REQUEST],
  ['analyseDiary', DIARY_REQUEST],
] as const)('%s returns a reply that satisfies its contract', async (name, request) => {
  const { callFunction } = await createSubscribedClient();

  const reply = await callFunction(name, request);

  expect(AI_CONTRACTS[name].replySchema.safeParse(reply).success).toBe(true);
});

it('refuses the token of a deleted account', async () => {
  const { callFunction } = await createSubscribedClient();

  await callFunction('deleteAccount');

  await expect(callFunction('analyseDiary', DIARY_REQUEST)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

it.each(['expired', 'none'])(
  'setDevSubscription locks the AI callables with state %s',
  async (state) => {
    const { callFunction } = await createSubscribedClient();

    await callFunction('setDevSubscription', { term: 'monthly', state });

    await expect(callFunction('analyseDiary', DIARY_REQUEST)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  },
);

it('listDevModelRequests returns what the model received for the caller', async () => {
  const { callFunction } = await createSubscribedClient();

  await callFunction('analyseDiary', DIARY_REQUEST);

  expect(await callFunction('listDevModelRequests')).toMatchObject([
    { callableName: 'analyseDiary', inputJson: JSON.stringify(DIARY_REQUEST) },
  ]);
});
