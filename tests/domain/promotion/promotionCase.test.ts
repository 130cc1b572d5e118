import { getRecentPeriod } from '@/domain/promotion/casePeriod';
import { buildSkillIdMap } from '@/domain/promotion/evidence';
import { buildPromotionCase, type CaseSource } from '@/domain/promotion/promotionCase';
import { buildMilestone, buildSkillGap } from '@/tests/support/builders/career';
import { buildWin } from '@/tests/support/builders/tools';

const DRAFTING = buildSkillGap({ id: 'drafting', skill: 'Drafting', current: 4 });
const ADVOCACY = buildSkillGap({ id: 'advocacy', skill: 'Advocacy' });

function buildCase(overrides: Partial<CaseSource>) {
  const planSkillGaps = overrides.planSkillGaps ?? [DRAFTING, ADVOCACY];
  return buildPromotionCase({
    period: { firstDay: '2027-01-01', lastDay: '2027-03-31' },
    wins: [],
    milestones: [],
    planSkillGaps,
    skillIdMap: buildSkillIdMap(planSkillGaps, planSkillGaps),
    reviews: [],
    includesUntaggedWins: true,
    ...overrides,
  });
}

function buildDraftingReview(date: string, previous: number) {
  return {
    date,
    skillRatings: [{ skillGapId: 'drafting', skill: 'Drafting', previous, current: previous + 1 }],
  };
}

it.each([
  ['2026-12-31', 0],
  ['2027-01-01', 1],
  ['2027-03-31', 1],
  ['2027-04-01', 0],
])('counts a win of %s %i times in the first quarter', (date, expectedCount) => {
  expect(buildCase({ wins: [buildWin({ date })] }).winCount).toBe(expectedCount);
});

it('prints a win under its first skill and references it from the others', () => {
  const { criteria } = buildCase({ wins: [buildWin({ skillGapIds: ['advocacy', 'drafting'] })] });

  expect(criteria).toMatchObject([
    { skill: 'Advocacy', wins: [{ number: 1 }], crossReferences: [] },
    { skill: 'Drafting', wins: [], crossReferences: [1] },
  ]);
});

it('numbers untagged wins after the evidence', () => {
  const wins = [buildWin({ id: 'untagged' }), buildWin({ skillGapIds: ['drafting'] })];

  expect(buildCase({ wins }).untaggedWins).toMatchObject([{ number: 2, win: { id: 'untagged' } }]);
});

it('omits untagged wins on request', () => {
  expect(buildCase({ wins: [buildWin()], includesUntaggedWins: false }).winCount).toBe(0);
});

it('lists only the milestones completed in the period', () => {
  const milestones = [
    buildMilestone({ title: 'Earlier', status: 'done', completedOn: '2026-12-01' }),
    buildMilestone({ title: 'Included', status: 'done', completedOn: '2027-02-01' }),
    buildMilestone({ title: 'Open', status: 'open' }),
  ];

  expect(buildCase({ milestones }).milestones).toMatchObject([{ title: 'Included' }]);
});

it('lists a milestone that two plans share once', () => {
  const milestone = buildMilestone({ status: 'done', completedOn: '2027-02-01' });

  expect(
    buildCase({ milestones: [milestone, { ...milestone, planId: 'plan-2' }] }).milestones,
  ).toHaveLength(1);
});

it('measures skill movement within the period only', () => {
  const reviews = [
    buildDraftingReview('2026-11-01', 1),
    buildDraftingReview('2027-02-01', 2),
    buildDraftingReview('2027-05-01', 3),
  ];

  expect(buildCase({ reviews }).criteria[0]!.movement).toEqual({ startRating: 2, endRating: 3 });
});

it('ends skill movement at the current rating when no review follows the period', () => {
  const reviews = [buildDraftingReview('2027-02-01', 2)];

  expect(buildCase({ reviews }).criteria[0]!.movement).toEqual({ startRating: 2, endRating: 4 });
});

it('does not present a template rating as a self-rating', () => {
  const { criteria } = buildCase({ planSkillGaps: [{ ...DRAFTING, isSelfRated: false }] });

  expect(criteria[0]!.movement).toBeNull();
});

it('ends a recent period today', () => {
  expect(getRecentPeriod('2027-03-09', 12)).toEqual({
    firstDay: '2026-03-10',
    lastDay: '2027-03-09',
  });
});
