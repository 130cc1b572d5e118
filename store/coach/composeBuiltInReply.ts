import type { CoachContext } from '@/domain/ai/coachContext';
import { getBurnoutBand } from '@/domain/burnout/burnoutScore';
import { listSkillsWithoutEvidence } from '@/domain/coach/builtInCoach';
import { findRecentScore } from '@/domain/coach/burnoutCap';
import type { ChatTopic } from '@/domain/coach/chatTopics';
import { findLightestDay, listAvailableDays } from '@/domain/coach/fitProposal';
import { parseUtcDay } from '@/domain/time/days';
import { translate } from '@/i18n/translate';

function describeWeek({ days }: CoachContext): string {
  const lightestDay = findLightestDay(listAvailableDays(days));
  if (!lightestDay) return translate('coach.builtIn.weekFull');
  // The reply is stored as English text, so the device's locale does not apply.
  const weekday = parseUtcDay(lightestDay.day).toLocaleDateString('en-GB', {
    weekday: 'long',
    timeZone: 'UTC',
  });
  return translate('coach.builtIn.week', { weekday });
}

function describeWellbeing({ scores, today }: CoachContext): string {
  const score = findRecentScore(scores, today);
  if (score === null) return translate('coach.builtIn.wellbeing.unknown');
  return translate(`coach.builtIn.wellbeing.${getBurnoutBand(score)}`);
}

function describeSponsors({ sponsors: [sponsor] }: CoachContext): string {
  if (!sponsor) return translate('coach.builtIn.noSponsors');
  const { name, isOverdue, nextRequest } = sponsor;
  const advice = translate(
    isOverdue ? 'coach.builtIn.sponsorOverdue' : 'coach.builtIn.sponsorNext',
    { name },
  );
  if (!nextRequest) return advice;
  return `${advice} ${translate('coach.builtIn.sponsorRequest', { request: nextRequest })}`;
}

function describeSkills(context: CoachContext): string {
  const [largestGap] = context.skillGaps;
  if (!largestGap) return translate('coach.builtIn.noSkills');
  const [skillWithoutEvidence] = listSkillsWithoutEvidence(context);
  return [
    largestGap.required > largestGap.current
      ? translate('coach.builtIn.largestGap', largestGap)
      : translate('coach.builtIn.noGap'),
    skillWithoutEvidence
      ? translate('coach.builtIn.missingEvidence', { skill: skillWithoutEvidence })
      : translate('coach.builtIn.completeEvidence'),
  ].join(' ');
}

function explainMissingStep({ plan, canProposeStep, recentSteps }: CoachContext): string {
  if (plan.targetMilestoneId === null) return translate('coach.builtIn.noMilestone');
  if (canProposeStep) return translate('coach.builtIn.noStepLeft');
  const hasCommittedStep = recentSteps.some(
    ({ state }) => state === 'scheduled' || state === 'followup_due',
  );
  return translate(hasCommittedStep ? 'coach.builtIn.stepPending' : 'coach.builtIn.paused');
}

/** Returns the on-device coach's answer about `topic`, for a reply that proposes no step. */
export function composeBuiltInReply(topic: ChatTopic, context: CoachContext): string {
  switch (topic) {
    case 'crisis':
      return translate('coach.builtIn.crisis');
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
      return translate('coach.builtIn.other');
  }
}
