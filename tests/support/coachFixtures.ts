import type { ContextDay } from '@/domain/ai/coachContext';
import type { CoachStep } from '@/domain/coach/schemas';
import { addDays } from '@/domain/time/days';
import { buildCareerPlan, buildMilestone, buildSkillGap } from '@/tests/support/builders/career';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildCoachTask } from '@/tests/support/builders/planner';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { TEST_TODAY } from '@/tests/support/testDefaults';

export const YESTERDAY = addDays(TEST_TODAY, -1);
export const THURSDAY = addDays(TEST_TODAY, 2);

export const PLAN_RECORDS = {
  careerPlans: [buildCareerPlan()],
  milestones: [
    buildMilestone(),
    buildMilestone({
      id: 'milestone-2',
      order: 1,
      title: 'Write the business case',
      status: 'open',
    }),
  ],
  skillGaps: [buildSkillGap()],
};

export const PROPOSAL_RECORDS = { ...PLAN_RECORDS, coachSteps: [buildCoachStep()] };

export const FOLLOW_UP_STEP = buildCoachStep({
  state: 'scheduled',
  date: YESTERDAY,
  suggestedDay: YESTERDAY,
  scheduledDay: YESTERDAY,
});

export const FOLLOW_UP_RECORDS = {
  ...PLAN_RECORDS,
  coachSteps: [FOLLOW_UP_STEP],
  tasks: [buildCoachTask({ title: FOLLOW_UP_STEP.text, day: YESTERDAY })],
};

export const AI_DECLINED_RECORDS = {
  profiles: [buildLawyerProfile({ aiConsentStatus: 'declined' })],
};
export const AI_UNDECIDED_RECORDS = {
  profiles: [buildLawyerProfile({ aiConsentStatus: 'undecided' })],
};

/** A chain of `missCount` missed attempts, and a last attempt whose follow-up is due. */
export function buildChainAwaitingFollowUp(missCount: number): CoachStep[] {
  return Array.from({ length: missCount + 1 }, (_, index) => ({
    ...FOLLOW_UP_STEP,
    id: `step-${index + 1}`,
    text: `Attempt number ${index + 1}`,
    attempt: index + 1,
    parentStepId: index === 0 ? null : `step-${index}`,
    state: index < missCount ? 'no_time' : 'scheduled',
  }));
}

/** One day per element of `freeMinutesByDay`, starting on `TEST_TODAY`, a Tuesday. */
export function buildContextDays(freeMinutesByDay: number[]): ContextDay[] {
  return freeMinutesByDay.map((freeMinutes, index) => ({
    day: addDays(TEST_TODAY, index),
    busyMinutes: 0,
    freeMinutes,
    tasks: [],
  }));
}
