import type {
  CareerPlan,
  Milestone,
  NetworkItem,
  PlanReview,
  SkillGap,
} from '@/domain/career/schemas';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';

export function buildCareerPlan(overrides: Partial<CareerPlan> = {}): CareerPlan {
  return {
    id: 'plan-1',
    currentLevel: 'law-associate',
    targetLevel: 'law-partner',
    promotionDate: null,
    lastReviewAt: TEST_TODAY,
    nextReviewAt: '2027-06-09',
    startedOn: TEST_TODAY,
    archivedOn: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    id: 'milestone-1',
    planId: 'plan-1',
    templateMilestoneId: null,
    levelId: null,
    order: 0,
    title: 'Secure a sponsor',
    criterion: 'A partner has agreed to present your case.',
    skills: ['Business development'],
    status: 'active',
    dueDate: null,
    completedOn: null,
    ...overrides,
  };
}

export function buildSkillGap(overrides: Partial<SkillGap> = {}): SkillGap {
  return {
    id: 'skill-gap-1',
    planId: 'plan-1',
    templateSkillId: null,
    skill: 'Business development',
    current: 2,
    required: 4,
    isSelfRated: true,
    ...overrides,
  };
}

export function buildNetworkItem(overrides: Partial<NetworkItem> = {}): NetworkItem {
  return {
    id: 'network-item-1',
    planId: 'plan-1',
    order: 0,
    text: 'Meet one partner in another group each month.',
    isDone: false,
    ...overrides,
  };
}

export function buildPlanReview(overrides: Partial<PlanReview> = {}): PlanReview {
  return {
    id: 'plan-review-1',
    planId: 'plan-1',
    date: TEST_TODAY,
    periodStart: '2026-12-09',
    skillRatings: [
      { skillGapId: 'skill-gap-1', skill: 'Business development', previous: 1, current: 2 },
    ],
    completedMilestoneTitles: [],
    addedMilestoneTitles: [],
    doneStepCount: 4,
    winCount: 6,
    note: '',
    createdAt: TEST_NOW,
    ...overrides,
  };
}
