import type { CoachContext } from '@/domain/ai/coachContext';
import { getBurnoutBand } from '@/domain/burnout/burnoutScore';
import { listSkillsWithoutEvidence } from '@/domain/coach/builtInCoach';
import { findRecentScore } from '@/domain/coach/burnoutCap';
import type { ChatTopic } from '@/domain/coach/chatTopics';
import { findLightestDay, listAvailableDays } from '@/domain/coach/fitProposal';
import { parseUtcDay } from '@/domain/time/days';
import { getText } from '@/i18n/getText';

function describeWeek({ days }: CoachContext): string {
  const lightestDay = findLightestDay(listAvailableDays(days));
  if (!lightestDay) return getText('coach.builtIn.weekFull');
  // The reply is stored as English text, so the device's locale does not apply.
  const weekday = parseUtcDay(lightestDay.day).toLocaleDateString('en-GB', {
    weekday: 'long',
    timeZone: 'UTC',
  });
  return getText('coach.builtIn.week', { weekday });
}

function describeWellbeing({ scores, today }: CoachContext): string {
  const score = findRecentScore(scores, today);
  if (score === null) return getText('coach.builtIn.wellbeing.unknown');
  return getText(`coach.builtIn.wellbeing.${getBurnoutBand(score)}`);
}

function describeSponsors({ sponsors: [sponsor] }: CoachContext): string {
  if (!sponsor) return getText('coach.builtIn.noSponsors');
  const { name, isOverdue, nextRequest } = sponsor;
  const advice = getText(isOverdue ? 'coach.builtIn.sponsorOverdue' : 'coach.builtIn.sponsorNext', {
    name,
  });
  if (!nextRequest) return advice;
  return `${advice} ${getText('coach.builtIn.sponsorRequest', { request: nextRequest })}`;
}

function describeSkills(context: CoachContext): string {
  const [largestGap] = context.skillGaps;
  if (!largestGap) return getText('coach.builtIn.noSkills');
  const [skillWithoutEvidence] = listSkillsWithoutEvidence(context);
  return [
    largestGap.required > largestGap.current
      ? getText('coach.builtIn.largestGap', largestGap)
      : getText('coach.builtIn.noGap'),
    skillWithoutEvidence
      ? getText('coach.builtIn.missingEvidence', { skill: skillWithoutEvidence })
      : getText('coach.builtIn.completeEvidence'),
  ].join(' ');
}

function explainMissingStep({ plan, canProposeStep, recentSteps }: CoachContext): string {
  if (plan.targetMilestoneId === null) return getText('coach.builtIn.noMilestone');
  if (canProposeStep) return getText('coach.builtIn.noStepLeft');
  const hasCommittedStep = recentSteps.some(
    ({ state }) => state === 'scheduled' || state === 'followup_due',
  );
  return getText(hasCommittedStep ? 'coach.builtIn.stepPending' : 'coach.builtIn.paused');
}

/** Returns the on-device coach's answer about `topic`, for a reply that proposes no step. */
export function composeBuiltInReply(topic: ChatTopic, context: CoachContext): string {
  switch (topic) {
    case 'crisis':
      return getText('coach.builtIn.crisis');
    case 'wellbeing':
      return describeWellbeing(context);
    case 'sponsors':
      return describeSponsors(context);
    case 'skills':
      return describeSkills(context);
    case 'step':
      return explainMissingStep(context);
    case 'week':
      return describeWeek(context);
    case 'other':
      return getText('coach.builtIn.other');
  }
}
