// Runs the store against the functions in the emulator, and reads what their model received.
import { deleteApp } from 'firebase/app';

import type { RecordedModelRequest } from '@/dev/functions/modelRequestLog';
import { createEmulatorAccount, createEmulatorClients } from '@/dev/seed/emulatorAccounts';
import { AI_CALLABLE_NAMES } from '@/domain/ai/contracts';
import type { Profession } from '@/domain/profile/schemas';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { createBackendServices } from '@/services/backendServices';
import { callFunction } from '@/services/firebase/callFunction';
import { selectAiRequests } from '@/store/ai/aiSelectors';
import { enqueueAiRequest } from '@/store/ai/aiSlice';
import { buildClient } from '@/tests/support/builders/privacy';
import { SAMPLE_RECORDS } from '@/tests/support/builders/sampleRecords';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { registerCleanup } from '@/tests/support/cleanup';
import { createTestServices } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import { fillFreeText } from '@/tests/support/fillFreeText';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';
import { waitUntil } from '@/tests/support/waitUntil';

const TEXT_WITH_NAMES = 'Northwind call with Odalys Brandt';
const REQUEST_KEYS = [
  { kind: 'coachStep', recordId: SAMPLE_RECORDS.coachSteps.id },
  { kind: 'sendCoachMessage', recordId: SAMPLE_RECORDS.coachMessages.id },
  { kind: 'analyseDiary', recordId: SAMPLE_RECORDS.diaryEntries.id },
] as const;

/** One record per collection, with both listed names in every free-text field. */
function buildRecordsWithNames(profession: Profession) {
  const samples = {
    ...SAMPLE_RECORDS,
    profiles: { ...SAMPLE_RECORDS.profiles, profession },
    pauses: { ...SAMPLE_RECORDS.pauses, resumeDay: TEST_TODAY },
    coachSteps: { ...SAMPLE_RECORDS.coachSteps, state: 'no_time' as const },
    diaryEntries: { ...SAMPLE_RECORDS.diaryEntries, status: 'pending' as const },
  };
  const filledRecords = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      [fillFreeText(name, samples[name], () => TEXT_WITH_NAMES)],
    ]),
  );
  return {
    ...filledRecords,
    clients: [buildClient({ name: 'Northwind' })],
    sponsors: [buildSponsor({ name: 'Odalys Brandt', nextRequest: TEXT_WITH_NAMES })],
  };
}

async function createStoreWithEmulatedAi(profession: Profession) {
  const account = await createEmulatorAccount({
    records: {},
    subscription: 'active',
    now: TEST_NOW,
  });
  const clients = createEmulatorClients();
  registerCleanup(() => deleteApp(clients.auth.app));
  const { ai, auth } = createBackendServices(clients);
  await auth.signIn(account.email, account.password);

  const services = createTestServices({ records: buildRecordsWithNames(profession) });
  services.ai.sendRequest = ai.sendRequest;
  const { store } = await createTestStore({ services });
  return { store, clients };
}

it.each(['lawyer', 'consultant'] as const)(
  'gives the model no listed name from any free-text field of a %s, in any of the three calls',
  async (profession) => {
    const { store, clients } = await createStoreWithEmulatedAi(profession);

    for (const requestKey of REQUEST_KEYS) {
      store.dispatch(enqueueAiRequest(requestKey));
      await waitUntil(() => selectAiRequests(store.getState()).length === 0);
    }

    const requests = (await callFunction(
      clients,
      'listDevModelRequests',
      null,
    )) as RecordedModelRequest[];
    expect(requests.map(({ callableName }) => callableName)).toEqual(AI_CALLABLE_NAMES);
    for (const { instructions, inputJson } of requests) {
      expect(inputJson).toContain('Client-A call with Person-A');
      expect(instructions + inputJson).not.toMatch(/northwind|odalys|brandt/i);
    }
  },
);
