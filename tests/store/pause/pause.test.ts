import { sendMessage } from '@/store/coach/chatThunks';
import { selectActiveStep, selectStepRequest, selectSteps } from '@/store/coach/coachSelectors';
import { requestNextStep } from '@/store/coach/stepThunks';
import { selectActivePause, selectPauseAwaitingReturn } from '@/store/pause/pauseSelectors';
import { completePauseReturn, endPause, savePause } from '@/store/pause/pauseThunks';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildPause } from '@/tests/support/builders/pause';
import {
  FOLLOW_UP_RECORDS,
  PLAN_RECORDS,
  THURSDAY,
  YESTERDAY,
} from '@/tests/support/coachFixtures';
import { createTestStore } from '@/tests/support/createTestStore';
import { STEP } from '@/tests/support/functions/callableFixtures';
import { TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

const PAUSE_FIELDS = { reason: 'crunch', resumeDay: THURSDAY } as const;
const endedPause = buildPause({ startDay: '2027-03-01', resumeDay: YESTERDAY });

it('is active until the day before its resumeDay', async () => {
  const { store } = await createTestStore();

  store.dispatch(savePause(PAUSE_FIELDS));

  expect(selectActivePause(store.getState(), '2027-03-10')).not.toBeNull();
  expect(selectActivePause(store.getState(), THURSDAY)).toBeNull();
});

it('edits the active pause instead of creating a second one', async () => {
  const { store } = await createTestStore({ records: { pauses: [buildPause()] } });

  store.dispatch(savePause(PAUSE_FIELDS));

  expect(selectRecords(store.getState(), 'pauses')).toMatchObject([PAUSE_FIELDS]);
});

it('supersedes the open proposal', async () => {
  const { store } = await createTestStore({
    records: { ...PLAN_RECORDS, coachSteps: [buildCoachStep()] },
  });

  store.dispatch(savePause(PAUSE_FIELDS));

  expect(selectActiveStep(store.getState(), TEST_TODAY)).toBeNull();
});

it('keeps a scheduled step', async () => {
  const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });

  store.dispatch(savePause(PAUSE_FIELDS));

  expect(selectSteps(store.getState())).toMatchObject([{ state: 'scheduled' }]);
});

it('drops a queued step request', async () => {
  const { store } = await createTestStore({ records: PLAN_RECORDS });
  store.dispatch(requestNextStep());

  store.dispatch(savePause(PAUSE_FIELDS));

  expect(selectStepRequest(store.getState())).toBeNull();
});

it('ignores a step in a chat reply', async () => {
  const { store, services } = await createTestStore({
    records: { ...PLAN_RECORDS, pauses: [buildPause()] },
  });
  services.ai.setReplyOverrides({ sendCoachMessage: { step: STEP } });

  store.dispatch(sendMessage('What should I do next?'));
  await flushPromises();

  expect(selectSteps(store.getState())).toEqual([]);
});

it('ends the pauses of two devices together, and prompts for the return', async () => {
  const pauses = ['pause-1', 'pause-2'].map((id) => buildPause({ id, startDay: YESTERDAY }));
  const { store } = await createTestStore({ records: { pauses } });

  store.dispatch(endPause());

  expect(selectPauseAwaitingReturn(store.getState(), TEST_TODAY)).not.toBeNull();
});

it('deletes a pause that ends on the day that it began', async () => {
  const { store } = await createTestStore({ records: { pauses: [buildPause()] } });

  store.dispatch(endPause());

  expect(selectRecords(store.getState(), 'pauses')).toEqual([]);
});

it('prompts for the return only until it is completed', async () => {
  const { store } = await createTestStore({ records: { pauses: [endedPause] } });

  store.dispatch(completePauseReturn(endedPause.id));

  expect(selectPauseAwaitingReturn(store.getState(), TEST_TODAY)).toBeNull();
});

it.each([
  ['first', 10, []],
  ['second', 60, [buildCoachStep({ state: 'done', scheduledDay: YESTERDAY })]],
])(
  'stores a 60-minute proposal for the %s step after a pause as %i minutes',
  async (_description, expectedMinutes, coachSteps) => {
    const { store, services } = await createTestStore({
      records: { ...PLAN_RECORDS, coachSteps, pauses: [endedPause] },
    });
    services.ai.setReplyOverrides({ coachStep: { minutes: 60 } });

    store.dispatch(requestNextStep());
    await flushPromises();

    expect(selectActiveStep(store.getState(), TEST_TODAY)?.minutes).toBe(expectedMinutes);
  },
);
