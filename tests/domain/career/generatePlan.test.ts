import { getLevels, getTargetLevels, LADDER_IDS } from '@/content/career/ladders';
import { getPlanStages } from '@/content/career/planTemplates';
import { generatePlan } from '@/domain/career/generatePlan';
import { calculateGapSize } from '@/domain/career/skillGaps';
import { buildMilestone, buildSkillGap } from '@/tests/support/builders/career';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const LEVEL_PAIRS = LADDER_IDS.flatMap((ladderId) => getLevels(ladderId, 'GB')).flatMap((current) =>
  getTargetLevels(current.id, 'GB').map((target) => [current.id, target.id] as const),
);

function generatePartnerPlan(overrides: Partial<Parameters<typeof generatePlan>[0]> = {}) {
  return generatePlan({
    stages: getPlanStages('law-associate', 'law-partner'),
    today: TEST_TODAY,
    promotionDate: null,
    ...overrides,
  });
}

describe.each(LEVEL_PAIRS)('the plan from %s to %s', (currentLevelId, targetLevelId) => {
  const plan = generatePlan({
    stages: getPlanStages(currentLevelId, targetLevelId),
    today: TEST_TODAY,
    promotionDate: null,
  });

  it('ends at the target level', () => {
    expect(plan.milestones.at(-1)?.levelId).toBe(targetLevelId);
  });

  it('is at least as large as one template', () => {
    expect(plan.milestones.length).toBeGreaterThanOrEqual(4);
    expect(plan.skillGaps.length).toBeGreaterThanOrEqual(6);
    expect(plan.networkStrategy.length).toBeGreaterThanOrEqual(4);
  });

  it('repeats no milestone', () => {
    const titles = plan.milestones.map(({ title }) => title);

    expect(titles).toEqual([...new Set(titles)]);
  });
});

describe('generatePlan', () => {
  it('activates only the first milestone', () => {
    const { milestones } = generatePartnerPlan();

    expect(milestones.filter(({ status }) => status === 'active')).toEqual([milestones[0]]);
  });

  it('merges a repeated skill into its earliest rating and its highest requirement', () => {
    const { skillGaps } = generatePartnerPlan();

    expect(skillGaps.filter(({ skill }) => skill === 'Client relationships')).toMatchObject([
      { current: 2, required: 5 },
    ]);
  });

  it('lists the largest gap first', () => {
    const gapSizes = generatePartnerPlan().skillGaps.map(calculateGapSize);

    expect(gapSizes).toEqual([...gapSizes].sort((left, right) => right - left));
  });

  it('sets no due dates without a promotion date', () => {
    const { milestones } = generatePartnerPlan();

    expect(milestones.filter(({ dueDate }) => dueDate !== null)).toEqual([]);
  });

  it('makes the last milestone due on the promotion date', () => {
    const { milestones } = generatePartnerPlan({ promotionDate: '2031-05-01' });

    expect(milestones.at(-1)?.dueDate).toBe('2031-05-01');
  });

  it('keeps a self-rating from the previous plan', () => {
    const previous = buildSkillGap({
      templateSkillId: 'law-drafting',
      skill: 'Writing',
      current: 5,
    });

    const { skillGaps } = generatePartnerPlan({ previousSkillGaps: [previous] });

    expect(skillGaps.find(({ skill }) => skill === 'Drafting')).toMatchObject({
      current: 5,
      isSelfRated: true,
    });
  });

  it('keeps a criterion that the user added', () => {
    const { skillGaps } = generatePartnerPlan({
      previousSkillGaps: [buildSkillGap({ skill: 'Pro bono' })],
    });

    expect(skillGaps.map(({ skill }) => skill)).toContain('Pro bono');
  });

  it('merges a criterion into the template skill with the same name', () => {
    const previous = buildSkillGap({ skill: 'drafting', current: 1 });

    const { skillGaps } = generatePartnerPlan({ previousSkillGaps: [previous] });

    expect(skillGaps.filter(({ skill }) => /drafting/i.test(skill))).toMatchObject([
      { current: 1 },
    ]);
  });

  it('keeps the completion of a milestone that both plans contain', () => {
    const previous = buildMilestone({
      templateMilestoneId: 'law-senior-criteria',
      status: 'done',
      completedOn: '2027-01-05',
    });

    const { milestones } = generatePartnerPlan({ previousMilestones: [previous] });

    expect(milestones[0]).toMatchObject({ status: 'done', completedOn: '2027-01-05' });
  });

  it('appends an unfinished milestone that the user wrote', () => {
    const { milestones } = generatePartnerPlan({
      previousMilestones: [buildMilestone({ title: 'Secondment' })],
    });

    expect(milestones.at(-1)).toMatchObject({ title: 'Secondment', status: 'open' });
  });
});
