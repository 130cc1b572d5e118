import { selectActiveMilestone, selectPlanMilestones } from '@/store/career/careerSelectors';
import {
  addMilestone,
  completeMilestone,
  deleteMilestone,
  moveMilestone,
  reopenMilestone,
} from '@/store/career/milestoneThunks';
import { selectRecord } from '@/store/records/recordSelectors';
import { buildCareerPlan, buildMilestone } from '@/tests/support/builders/career';
import { createTestStore } from '@/tests/support/createTestStore';

const NEW_FIELDS = { title: 'Secondment', criterion: '', skills: [], dueDate: '2027-12-01' };

function createStoreWithMilestones(promotionDate: string | null = null) {
  const milestones = [
    buildMilestone({ id: 'first', order: 0, status: 'active', dueDate: '2027-06-01' }),
    buildMilestone({ id: 'second', order: 1, status: 'open', dueDate: '2027-09-01' }),
  ];
  return createTestStore({
    records: { careerPlans: [buildCareerPlan({ promotionDate })], milestones },
  });
}

describe('milestone thunks', () => {
  it('stores the next milestone as active after a completion', async () => {
    const { store } = await createStoreWithMilestones();

    store.dispatch(completeMilestone('first'));

    expect(selectRecord(store.getState(), 'milestones', 'second')?.status).toBe('active');
  });

  it('stores the next milestone as active after a deletion', async () => {
    const { store } = await createStoreWithMilestones();

    store.dispatch(deleteMilestone('first'));

    expect(selectRecord(store.getState(), 'milestones', 'second')?.status).toBe('active');
  });

  it('activates a reopened milestone that precedes the active one', async () => {
    const { store } = await createStoreWithMilestones();
    store.dispatch(completeMilestone('first'));

    store.dispatch(reopenMilestone('first'));

    expect(selectActiveMilestone(store.getState())?.id).toBe('first');
  });

  it('appends a new milestone', async () => {
    const { store } = await createStoreWithMilestones();

    store.dispatch(addMilestone(NEW_FIELDS));

    expect(selectPlanMilestones(store.getState()).at(-1)).toMatchObject(NEW_FIELDS);
  });

  it('activates a new milestone on request, with the due date that was entered', async () => {
    const { store } = await createStoreWithMilestones('2027-09-01');

    store.dispatch(addMilestone(NEW_FIELDS, { shouldActivate: true }));

    expect(selectActiveMilestone(store.getState())).toMatchObject(NEW_FIELDS);
  });

  it('moves a due date with its milestone when there is no promotion date', async () => {
    const { store } = await createStoreWithMilestones();

    store.dispatch(moveMilestone('second', 0));

    expect(selectActiveMilestone(store.getState())).toMatchObject({
      id: 'second',
      dueDate: '2027-09-01',
    });
  });

  it('keeps due dates ascending after a move when there is a promotion date', async () => {
    const { store } = await createStoreWithMilestones('2027-09-01');

    store.dispatch(moveMilestone('second', 0));

    expect(selectActiveMilestone(store.getState())).toMatchObject({
      id: 'second',
      dueDate: '2027-06-01',
    });
  });
});
