import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { selectActiveMilestone } from '@/store/career/careerSelectors';
import { completeMilestone, moveMilestone } from '@/store/career/milestoneThunks';
import {
  selectActiveStep,
  selectRepeatedlyMissedMilestoneId,
  selectSteps,
} from '@/store/coach/coachSelectors';
import {
  answerFollowUp,
  declineProposal,
  editProposal,
  requestNextStep,
  scheduleStep,
  switchMilestone,
} from '@/store/coach/stepThunks';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildTask } from '@/tests/support/builders/planner';
import {
  buildChainAwaitingFollowUp,
  FOLLOW_UP_RECORDS,
  PLAN_RECORDS,
  PROPOSAL_RECORDS,
  THURSDAY,
} from '@/tests/support/coachFixtures';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

describe('requesting a step', () => {
  it('stores a proposal for the active milestone, and creates no task', async () => {
    const { store } = await createTestStore({ records: PLAN_RECORDS });

    store.dispatch(requestNextStep());
    await flushPromises();

    expect(selectSteps(store.getState())).toMatchObject([
      { state: 'proposed', attempt: 1, milestoneId: 'milestone-1', provenance: 'ai' },
    ]);
    expect(selectRecords(store.getState(), 'tasks')).toEqual([]);
  });

  it('makes one call for a double tap', async () => {
    const { store, services } = await createTestStore({ records: PLAN_RECORDS });
    services.ai.deferReplies();

    store.dispatch(requestNextStep());
    await flushPromises();
    store.dispatch(requestNextStep());
    await flushPromises();

    expect(services.ai.calls).toHaveLength(1);
  });

  it('caps the step at 10 minutes after a high score, and says why', async () => {
    const { store, services } = await createTestStore({
      records: {
        ...PLAN_RECORDS,
        checkIns: [buildCheckIn({ energy: 2, sleepHours: 5, workload: 9, detachment: 2 })],
      },
    });
    services.ai.setReplyOverrides({ coachStep: { minutes: 60 } });

    store.dispatch(requestNextStep());
    await flushPromises();

    expect(selectActiveStep(store.getState(), TEST_TODAY)).toMatchObject({
      minutes: 10,
      rationale: expect.stringContaining('your latest burnout score is high'),
    });
  });

  it('moves a step that the model suggests for a full day', async () => {
    const { store, services } = await createTestStore({
      records: { ...PLAN_RECORDS, tasks: [buildTask({ minutes: 480 })] },
    });
    services.ai.setReplyOverrides({ coachStep: { suggestedDay: TEST_TODAY } });

    store.dispatch(requestNextStep());
    await flushPromises();

    expect(selectActiveStep(store.getState(), TEST_TODAY)?.suggestedDay).toBe('2027-03-10');
  });

  it.each([
    ['2027-03-09T17:59Z', '2027-03-09'],
    ['2027-03-09T18:00Z', '2027-03-10'],
    ['2027-03-10T01:30Z', '2027-03-10'],
  ])('at %s stores a step that the model suggests for today on %s', async (now, expectedDay) => {
    const { store, services } = await createTestStore({
      records: PLAN_RECORDS,
      now,
      timeZone: 'UTC',
    });
    services.ai.setReplyOverrides({ coachStep: { suggestedDay: TEST_TODAY } });

    store.dispatch(requestNextStep());
    await flushPromises();

    expect(selectActiveStep(store.getState(), TEST_TODAY)?.suggestedDay).toBe(expectedDay);
  });
});

describe('a proposal', () => {
  it('becomes one coach task on the chosen day, even after a double tap', async () => {
    const { store } = await createTestStore({ records: PROPOSAL_RECORDS });

    store.dispatch(scheduleStep('step-1', THURSDAY));
    store.dispatch(scheduleStep('step-1', THURSDAY));

    expect(selectRecords(store.getState(), 'tasks')).toMatchObject([
      { id: 'step-1-0', day: THURSDAY, source: 'coach', stepId: 'step-1' },
    ]);
  });

  it('gets a task title within the limit when its text is longer', async () => {
    const { store } = await createTestStore({
      records: {
        ...PLAN_RECORDS,
        coachSteps: [buildCoachStep({ text: 'Ask for feedback. '.repeat(20) })],
      },
    });

    store.dispatch(scheduleStep('step-1', THURSDAY));

    expect(selectRecord(store.getState(), 'tasks', 'step-1-0')?.title.length).toBeLessThanOrEqual(
      MAX_TITLE_LENGTH,
    );
  });

  it('cannot be scheduled after the subscription has lapsed', async () => {
    const { store } = await createTestStore({ records: PROPOSAL_RECORDS, subscription: 'expired' });

    store.dispatch(scheduleStep('step-1', THURSDAY));

    expect(selectRecords(store.getState(), 'tasks')).toEqual([]);
  });

  it('is superseded and replaced when the user declines it', async () => {
    const { store } = await createTestStore({ records: PROPOSAL_RECORDS });

    store.dispatch(declineProposal('step-1'));
    await flushPromises();

    expect(selectSteps(store.getState())).toMatchObject([
      { state: 'superseded' },
      { state: 'proposed', attempt: 1 },
    ]);
  });

  it('is replaced by a step for the active milestone when it is declined after a reorder', async () => {
    const { store } = await createTestStore({ records: PROPOSAL_RECORDS });
    store.dispatch(moveMilestone('milestone-2', 0));

    store.dispatch(declineProposal('step-1'));
    await flushPromises();

    expect(selectActiveStep(store.getState(), TEST_TODAY)?.milestoneId).toBe('milestone-2');
  });

  it('loses its AI provenance when the user rewrites it', async () => {
    const { store } = await createTestStore({ records: PROPOSAL_RECORDS });

    store.dispatch(editProposal('step-1', { text: 'Book a coffee.', minutes: 5, deepWork: false }));

    expect(selectSteps(store.getState())).toMatchObject([
      { text: 'Book a coffee.', provenance: 'user' },
    ]);
  });
});

describe('the follow-up', () => {
  it.each(['no_time', 'partly'] as const)('creates a second attempt after %s', async (answer) => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });

    store.dispatch(answerFollowUp('step-1', answer));
    await flushPromises();

    expect(selectSteps(store.getState())).toMatchObject([
      { state: answer },
      { state: 'proposed', attempt: 2, parentStepId: 'step-1' },
    ]);
  });

  it('keeps the attempt number when the adapted step is declined', async () => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });
    store.dispatch(answerFollowUp('step-1', 'no_time'));
    await flushPromises();

    store.dispatch(declineProposal(selectActiveStep(store.getState(), TEST_TODAY)!.id));
    await flushPromises();

    expect(selectActiveStep(store.getState(), TEST_TODAY)?.attempt).toBe(2);
  });

  it.each(['done', 'skipped'] as const)('requests nothing after %s', async (answer) => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });

    store.dispatch(answerFollowUp('step-1', answer));
    await flushPromises();

    expect(selectSteps(store.getState())).toMatchObject([{ state: answer }]);
  });

  it('ticks the task after done', async () => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });

    store.dispatch(answerFollowUp('step-1', 'done'));

    expect(selectRecord(store.getState(), 'tasks', 'step-1-0')?.done).toBe(true);
  });

  it('keeps the first of two answers', async () => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });

    store.dispatch(answerFollowUp('step-1', 'done'));
    store.dispatch(answerFollowUp('step-1', 'skipped'));

    expect(selectSteps(store.getState())).toMatchObject([{ state: 'done' }]);
  });

  it('starts a new chain when the milestone of the missed step is completed', async () => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });
    store.dispatch(completeMilestone('milestone-1'));

    store.dispatch(answerFollowUp('step-1', 'no_time'));
    await flushPromises();

    expect(selectActiveStep(store.getState(), TEST_TODAY)).toMatchObject({
      milestoneId: 'milestone-2',
      attempt: 1,
    });
  });
});

describe('repeated misses', () => {
  async function createStoreAfterMisses(missCount: number) {
    const { store } = await createTestStore({
      records: { ...PLAN_RECORDS, coachSteps: buildChainAwaitingFollowUp(missCount - 1) },
    });
    store.dispatch(answerFollowUp(`step-${missCount}`, 'no_time'));
    await flushPromises();
    return store;
  }

  it.each([
    [2, null],
    [3, 'milestone-1'],
  ])('after %i misses, the milestone to replace is %s', async (missCount, expectedId) => {
    const store = await createStoreAfterMisses(missCount);

    expect(selectRepeatedlyMissedMilestoneId(store.getState())).toBe(expectedId);
  });

  it('activates the chosen milestone and starts a new chain for it', async () => {
    const store = await createStoreAfterMisses(3);

    store.dispatch(switchMilestone('milestone-2'));
    await flushPromises();

    expect(selectActiveMilestone(store.getState())?.id).toBe('milestone-2');
    expect(selectActiveStep(store.getState(), TEST_TODAY)).toMatchObject({
      milestoneId: 'milestone-2',
      attempt: 1,
    });
  });
});
