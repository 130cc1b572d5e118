import { groupByStage } from '@/domain/career/groupByStage';
import { assignStatuses, reorderMilestones, spreadDueDates } from '@/domain/career/milestones';
import { buildMilestone } from '@/tests/support/builders/career';

const first = buildMilestone({ id: 'first', order: 0, status: 'active' });
const second = buildMilestone({ id: 'second', order: 1, status: 'open' });
const third = buildMilestone({ id: 'third', order: 2, status: 'open' });
const done = buildMilestone({ id: 'done', status: 'done', completedOn: '2027-01-05' });

describe('assignStatuses', () => {
  it('leaves one active milestone when a merge produced two', () => {
    const milestones = assignStatuses([done, first, buildMilestone({ status: 'active' })]);

    expect(milestones.map(({ status }) => status)).toEqual(['done', 'active', 'open']);
  });

  it('keeps a completion whose status a stale device overwrote', () => {
    const milestones = assignStatuses([
      buildMilestone({ status: 'active', completedOn: '2027-01-05' }),
    ]);

    expect(milestones[0]?.status).toBe('done');
  });
});

describe('spreadDueDates', () => {
  it('spaces only the unfinished milestones, evenly up to the promotion date', () => {
    const milestones = spreadDueDates([first, done, second, third], '2027-03-01', '2027-03-31');

    expect(milestones.map(({ dueDate }) => dueDate)).toEqual([
      '2027-03-11',
      null,
      '2027-03-21',
      '2027-03-31',
    ]);
  });

  it('keeps every due date after today when there are fewer days than milestones', () => {
    const milestones = spreadDueDates([first, second, third], '2027-03-01', '2027-03-02');

    expect(milestones[0]?.dueDate).toBe('2027-03-02');
  });
});

describe('reorderMilestones', () => {
  it('counts targetIndex among the unfinished milestones', () => {
    const milestones = reorderMilestones([first, done, second, third], 'third', 1);

    expect(milestones.map(({ id }) => id)).toEqual(['done', 'first', 'third', 'second']);
  });

  it('renumbers milestones that share an order', () => {
    const milestones = reorderMilestones([first, { ...second, order: 0 }], 'second', 0);

    expect(milestones.map(({ order }) => order)).toEqual([0, 1]);
  });
});

describe('groupByStage', () => {
  it('puts a user-written milestone in the stage before it', () => {
    const groups = groupByStage([
      { levelId: 'mbb-manager' },
      { levelId: null },
      { levelId: 'mbb-principal' },
    ]);

    expect(groups.map(({ milestones }) => milestones.length)).toEqual([2, 1]);
  });
});
