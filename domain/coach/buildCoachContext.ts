import {
  CONTEXT_LIST_LIMITS as LIMITS,
  type CoachContext,
  type ContextDay,
  type ContextSkillGap,
  type ContextSponsor,
  type ContextStep,
} from '@/domain/ai/coachContext';
import { MAX_STEP_MINUTES } from '@/domain/ai/contracts';
import type { BurnoutScore } from '@/domain/burnout/schemas';
import { isMilestoneUnfinished } from '@/domain/career/milestones';
import type { CareerPlan, Milestone, NetworkItem } from '@/domain/career/schemas';
import type { StepHistory } from '@/domain/coach/adaptation';
import { isBurnoutCapActive } from '@/domain/coach/burnoutCap';
import { SMALL_STEP_MINUTES } from '@/domain/coach/fitProposal';
import type { CoachStep } from '@/domain/coach/schemas';
import { getStepState } from '@/domain/coach/stepLifecycle';
import type { Task } from '@/domain/planner/schemas';
import type { SkillEvidence } from '@/domain/promotion/evidence';
import { isSponsorOverdue, sortSponsorsByDueDay } from '@/domain/sponsors/contactSchedule';
import type { Sponsor } from '@/domain/sponsors/schemas';
import { countDaysBetween } from '@/domain/time/days';
import { isTimeBefore } from '@/domain/time/timeOfDay';
import type { LocalNow } from '@/domain/time/zonedTime';
import type { Win } from '@/domain/tools/schemas';

/** From this time, today has no free minutes, so neither coach suggests it for a step. */
const EVENING_START_TIME = '18:00';

export interface CoachContextSource extends LocalNow {
  profile: CoachContext['profile'];
  plan: CareerPlan | null;
  /** In plan order. */
  milestones: readonly Milestone[];
  targetMilestone: Milestone | null;
  networkItems: readonly NetworkItem[];
  /** Largest gap first. */
  skillEvidence: readonly SkillEvidence[];
  dayLoads: readonly Omit<ContextDay, 'tasks'>[];
  tasks: readonly Task[];
  /** Oldest first. */
  scores: readonly BurnoutScore[];
  /** Oldest first. */
  wins: readonly Win[];
  sponsors: readonly Sponsor[];
  stepHistory: StepHistory;
  isReturningFromPause: boolean;
  canProposeStep: boolean;
}

function describePlan(source: CoachContextSource): CoachContext['plan'] {
  const { plan, milestones, targetMilestone, networkItems } = source;
  const unfinishedMilestones = milestones.filter(isMilestoneUnfinished);
  const orderedMilestones = [
    ...unfinishedMilestones.filter(({ id }) => id === targetMilestone?.id),
    ...unfinishedMilestones.filter(({ id }) => id !== targetMilestone?.id),
  ];
  return {
    targetMilestoneId: targetMilestone?.id ?? null,
    milestones: orderedMilestones.slice(0, LIMITS.milestones).map((milestone) => ({
      id: milestone.id,
      title: milestone.title,
      completionCriterion: milestone.criterion || null,
      skills: milestone.skills.slice(0, LIMITS.milestoneSkills),
      dueDate: milestone.dueDate,
    })),
    completedMilestoneCount: milestones.length - unfinishedMilestones.length,
    networkStrategy: networkItems
      .filter((item) => !item.isDone)
      .slice(0, LIMITS.networkStrategy)
      .map((item) => item.text),
    promotionDate: plan?.promotionDate ?? null,
  };
}

function describeSkillGaps({ skillEvidence }: CoachContextSource): ContextSkillGap[] {
  return skillEvidence.slice(0, LIMITS.skillGaps).map(({ skillGap, wins }) => ({
    skill: skillGap.skill,
    current: skillGap.current,
    required: skillGap.required,
    evidenceCount: wins.length,
  }));
}

function describeDays({ dayLoads, tasks, today, localTime }: CoachContextSource): ContextDay[] {
  const isEvening = !isTimeBefore(localTime, EVENING_START_TIME);
  return dayLoads.map(({ day, busyMinutes, freeMinutes }) => ({
    day,
    busyMinutes,
    freeMinutes: day === today && isEvening ? 0 : freeMinutes,
    tasks: tasks
      .filter((task) => task.day === day && task.source === 'user' && !task.done)
      .sort((left, right) => right.minutes - left.minutes)
      .slice(0, LIMITS.tasksPerDay)
      .map(({ id, title, minutes, deepWork }) => ({ id, title, minutes, deepWork })),
  }));
}

function describeScores({ scores }: CoachContextSource): CoachContext['scores'] {
  return scores
    .flatMap(({ date, score }) => (score === null ? [] : [{ day: date, score }]))
    .slice(-LIMITS.scores);
}

function describeWins({ wins }: CoachContextSource): CoachContext['wins'] {
  return wins
    .slice(-LIMITS.wins)
    .reverse()
    .map(({ date, text }) => ({ day: date, text }));
}

function describeSponsors({ sponsors, today }: CoachContextSource): ContextSponsor[] {
  return sortSponsorsByDueDay(sponsors)
    .slice(0, LIMITS.sponsors)
    .map((sponsor) => ({
      name: sponsor.name,
      role: sponsor.role,
      stance: sponsor.stance,
      daysSinceContact:
        sponsor.lastContactOn === null
          ? null
          : Math.max(0, countDaysBetween(sponsor.lastContactOn, today)),
      isOverdue: isSponsorOverdue(sponsor, today),
      nextRequest: sponsor.nextRequest || null,
    }));
}

function describeStep(step: CoachStep, today: string): ContextStep {
  return {
    text: step.text,
    milestoneId: step.milestoneId,
    minutes: step.minutes,
    day: step.scheduledDay ?? step.suggestedDay,
    embeddedTaskId: step.embeddedTaskId,
    state: getStepState(step, today),
  };
}

/** Texts keep their real names and full length here. `pseudonymizeRequest` handles both. */
export function buildCoachContext(source: CoachContextSource): CoachContext {
  const { today, stepHistory } = source;
  const scores = describeScores(source);
  const isBurnoutCapped = isBurnoutCapActive(scores, today);
  const isCapped = isBurnoutCapped || source.isReturningFromPause;
  return {
    today,
    profile: { ...source.profile, areas: source.profile.areas.slice(0, LIMITS.areas) },
    plan: describePlan(source),
    skillGaps: describeSkillGaps(source),
    days: describeDays(source),
    scores,
    wins: describeWins(source),
    recentSteps: stepHistory.recentSteps.map((step) => describeStep(step, today)),
    stepChain: stepHistory.chain.slice(-LIMITS.stepChain).map((step) => describeStep(step, today)),
    sponsors: describeSponsors(source),
    maxStepMinutes: isCapped ? SMALL_STEP_MINUTES : MAX_STEP_MINUTES,
    isBurnoutCapped,
    canProposeStep: source.canProposeStep && source.targetMilestone !== null,
  };
}
