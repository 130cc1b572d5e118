import { selectActiveStep, selectStepRequest } from '@/store/coach/coachSelectors';
import { answerFollowUp, createManualProposal } from '@/store/coach/stepThunks';
import { FOLLOW_UP_RECORDS, FOLLOW_UP_STEP } from '@/tests/support/coachFixtures';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

async function missStepWithRepeatingModel() {
  const testStore = await createTestStore({ records: FOLLOW_UP_RECORDS });
  testStore.services.ai.setReplyOverrides({ coachStep: { text: FOLLOW_UP_STEP.text } });
  testStore.store.dispatch(answerFollowUp('step-1', 'no_time'));
  await flushPromises();
  return testStore;
}

it('makes exactly one more request, with the reason, when the model repeats the text', async () => {
  const { services } = await missStepWithRepeatingModel();

  expect(services.ai.calls.map(({ request }) => request)).toMatchObject([
    { attempt: 2, parentStepId: 'step-1', rejectionReason: null },
    { attempt: 2, parentStepId: 'step-1', rejectionReason: 'repeated_text' },
  ]);
});

it('stores no step and awaits the manual edit after the second repetition', async () => {
  const { store } = await missStepWithRepeatingModel();

  expect(selectActiveStep(store.getState(), TEST_TODAY)).toBeNull();
  expect(selectStepRequest(store.getState())).toMatchObject({
    phase: 'failed',
    failure: 'no_different_step',
  });
});

it('makes no third request after a restart', async () => {
  const { services, restartStore } = await missStepWithRepeatingModel();

  await restartStore();

  expect(services.ai.calls).toHaveLength(2);
});

it('stores the manual edit as the second attempt, and empties the queue', async () => {
  const { store } = await missStepWithRepeatingModel();

  store.dispatch(
    createManualProposal('step-1', { text: 'Send one line.', minutes: 5, deepWork: false }),
  );

  expect(selectActiveStep(store.getState(), TEST_TODAY)).toMatchObject({
    text: 'Send one line.',
    attempt: 2,
    parentStepId: 'step-1',
    provenance: 'user',
  });
  expect(selectStepRequest(store.getState())).toBeNull();
});

it('accepts a different text from the second request', async () => {
  const { store, services } = await createTestStore({ records: FOLLOW_UP_RECORDS });
  jest
    .spyOn(services.ai, 'sendRequest')
    .mockResolvedValueOnce({ status: 'success', reply: FOLLOW_UP_STEP });

  store.dispatch(answerFollowUp('step-1', 'no_time'));
  await flushPromises();

  expect(services.ai.sendRequest).toHaveBeenCalledTimes(2);
  expect(selectActiveStep(store.getState(), TEST_TODAY)?.attempt).toBe(2);
});
