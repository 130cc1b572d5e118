import { completeMilestone, deleteMilestone } from '@/store/career/milestoneThunks';
import { acceptPlanDraft } from '@/store/career/planThunks';
import { selectActiveStep, selectSteps } from '@/store/coach/coachSelectors';
import { declineProposal, scheduleStep } from '@/store/coach/stepThunks';
import { deleteRecord, saveRecord } from '@/store/records/recordActions';
import { hideRecord } from '@/store/records/hiddenRecordsSlice';
import type { AppThunk } from '@/store/types';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildPause } from '@/tests/support/builders/pause';
import {
  FOLLOW_UP_RECORDS,
  FOLLOW_UP_STEP,
  PROPOSAL_RECORDS,
  THURSDAY,
} from '@/tests/support/coachFixtures';
import { addDefaultProfile } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import {
  createTestServer,
  launchTestDevice,
  syncInOrder,
} from '@/tests/support/sync/createTestDevice';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const FRIDAY = '2027-03-12';
const moveTaskToFriday = saveRecord('tasks', 'step-1-0', { day: FRIDAY });
const deleteCoachTask = deleteRecord('tasks', 'step-1-0');

describe('a scheduled step', () => {
  it('moves with its task', async () => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });

    store.dispatch(moveTaskToFriday);

    expect(selectSteps(store.getState())).toMatchObject([{ scheduledDay: FRIDAY }]);
  });

  it('returns to proposed when its task is deleted', async () => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });

    store.dispatch(deleteCoachTask);

    expect(selectSteps(store.getState())).toMatchObject([
      { state: 'proposed', scheduledDay: null, scheduleCount: 1 },
    ]);
  });

  it('stays scheduled when a pull brings a second one', async () => {
    const coachSteps = [FOLLOW_UP_STEP, { ...FOLLOW_UP_STEP, id: 'step-2' }];

    const { store } = await createTestStore({ records: { ...FOLLOW_UP_RECORDS, coachSteps } });

    expect(selectSteps(store.getState())).toEqual(coachSteps);
  });

  it('stays unanswered when its task is ticked', async () => {
    const { store } = await createTestStore({ records: FOLLOW_UP_RECORDS });

    store.dispatch(saveRecord('tasks', 'step-1-0', { done: true }));

    expect(selectSteps(store.getState())).toEqual([FOLLOW_UP_STEP]);
  });

  it.each([
    ['during a pause', { pauses: [buildPause()] }],
    ['after its milestone', { milestones: [] }],
  ])('is not proposed again when its task is deleted %s', async (_description, records) => {
    const { store } = await createTestStore({ records: { ...FOLLOW_UP_RECORDS, ...records } });

    store.dispatch(deleteCoachTask);

    expect(selectSteps(store.getState())).toMatchObject([{ state: 'superseded' }]);
  });
});

describe('an answered step', () => {
  it.each([
    ['moved', moveTaskToFriday],
    ['deleted', deleteCoachTask],
  ])('is unchanged when its task is %s', async (_description, thunk) => {
    const coachSteps = [buildCoachStep({ ...FOLLOW_UP_STEP, state: 'done' })];
    const { store } = await createTestStore({ records: { ...FOLLOW_UP_RECORDS, coachSteps } });

    store.dispatch(thunk);

    expect(selectSteps(store.getState())).toEqual(coachSteps);
  });
});

describe('a proposal', () => {
  it.each([
    ['its milestone is completed', completeMilestone('milestone-1')],
    [
      'a new plan is accepted',
      acceptPlanDraft({
        currentLevel: 'law-counsel',
        targetLevel: 'law-partner',
        promotionDate: null,
      }),
    ],
  ])('is superseded when %s', async (_description, thunk) => {
    const { store } = await createTestStore({ records: PROPOSAL_RECORDS });

    store.dispatch(thunk);

    expect(selectSteps(store.getState())).toMatchObject([{ state: 'superseded' }]);
  });

  it('stays open while the deletion of its milestone can be undone', async () => {
    const { store } = await createTestStore({ records: PROPOSAL_RECORDS });
    store.dispatch(hideRecord('milestones', 'milestone-1'));

    store.dispatch(completeMilestone('milestone-2'));

    expect(selectSteps(store.getState())).toMatchObject([{ state: 'proposed' }]);
  });

  it('is superseded when the deletion of its milestone becomes final', async () => {
    const { store } = await createTestStore({ records: PROPOSAL_RECORDS });
    store.dispatch(hideRecord('milestones', 'milestone-1'));

    store.dispatch(deleteMilestone('milestone-1'));

    expect(selectSteps(store.getState())).toMatchObject([{ state: 'superseded' }]);
  });

  it('is superseded when a pull brings a scheduled step too', async () => {
    const coachSteps = [
      buildCoachStep(),
      buildCoachStep({ id: 'step-2', state: 'scheduled', scheduledDay: THURSDAY }),
    ];

    const { store } = await createTestStore({ records: { ...PROPOSAL_RECORDS, coachSteps } });

    expect(selectSteps(store.getState())).toMatchObject([
      { state: 'superseded' },
      { state: 'scheduled' },
    ]);
  });
});

describe('a proposal that two devices changed before syncing', () => {
  /** Returns each device's active step. The second device's writes reach the server last. */
  async function mergeChanges(firstThunks: AppThunk[], secondThunk: AppThunk) {
    const server = createTestServer(addDefaultProfile(PROPOSAL_RECORDS));
    const firstDevice = await launchTestDevice(server);
    const secondDevice = await launchTestDevice(server);
    for (const thunk of firstThunks) firstDevice.store.dispatch(thunk);
    await firstDevice.sync();
    secondDevice.store.dispatch(secondThunk);

    await syncInOrder(secondDevice, firstDevice);
    return [firstDevice, secondDevice].map(({ store }) =>
      selectActiveStep(store.getState(), TEST_TODAY),
    );
  }

  it('stays scheduled when the other device declined it', async () => {
    const steps = await mergeChanges([scheduleStep('step-1', THURSDAY)], declineProposal('step-1'));

    const expectedStep = { id: 'step-1', state: 'scheduled', scheduledDay: THURSDAY };
    expect(steps).toMatchObject([expectedStep, expectedStep]);
  });

  it('is proposed again when both scheduled it and one deleted the task', async () => {
    const steps = await mergeChanges(
      [scheduleStep('step-1', THURSDAY), deleteCoachTask],
      scheduleStep('step-1', FRIDAY),
    );

    expect(steps).toMatchObject([{ state: 'proposed' }, { state: 'proposed' }]);
  });

  it('takes the day of the task that remains', async () => {
    const steps = await mergeChanges(
      [scheduleStep('step-1', TEST_TODAY), deleteCoachTask, scheduleStep('step-1', THURSDAY)],
      scheduleStep('step-1', FRIDAY),
    );

    expect(steps).toMatchObject([{ scheduledDay: THURSDAY }, { scheduledDay: THURSDAY }]);
  });
});
