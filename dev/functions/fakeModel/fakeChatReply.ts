import type { CoachContext } from '@/domain/ai/coachContext';
import type { SendCoachMessageReply } from '@/domain/ai/contracts';
import { type ChatTopic, detectChatTopic } from '@/domain/coach/chatTopics';
import { findLightestDay, listAvailableDays } from '@/domain/coach/fitProposal';
import { parseUtcDay } from '@/domain/time/days';

import { buildFakeStep } from './fakeStep';

const CODE_NAME_PATTERN = /\b(?:Client|Person)-[A-Z]{1,4}\b/g;

function describeWeek({ days }: CoachContext): string {
  const lightestDay = findLightestDay(listAvailableDays(days));
  if (!lightestDay) {
    return 'Every day this week is full. Add nothing new, and ask which deadline could move.';
  }
  const weekday = parseUtcDay(lightestDay.day).toLocaleDateString('en-GB', {
    weekday: 'long',
    timeZone: 'UTC',
  });
  return `${weekday} is your lightest working day. Reserve twenty minutes of it for your plan before it fills.`;
}

function describeSponsors({ sponsors: [sponsor] }: CoachContext): string {
  return sponsor
    ? `Start with ${sponsor.name}. Bring one recent result and one specific request, and keep it to ten minutes.`
    : 'Start with whoever has seen your best work this year. Ask what they would need to see to speak for you.';
}

function describeSkills({ skillGaps }: CoachContext): string {
  const skillGap = skillGaps.find(({ evidenceCount }) => evidenceCount === 0) ?? skillGaps[0];
  return skillGap
    ? `${skillGap.skill} deserves attention first: you rate yourself ${skillGap.current} against a required ${skillGap.required}. Look for one piece of current work that lets someone senior see it.`
    : 'Ask for the written criteria for the next level, then rate yourself against each.';
}

function describeNextStep({ canProposeStep }: CoachContext): string {
  return canProposeStep
    ? 'Here is one step that fits around what you have already planned.'
    : 'I would add nothing for now. One step at a time is enough.';
}

function describeMilestone({ plan }: CoachContext): string {
  const [milestone] = plan.milestones;
  const advice =
    'Choose one part that you can visibly own, agree it with whoever leads the work, and note the result as a win.';
  return milestone ? `${advice} That counts towards “${milestone.title}”.` : advice;
}

const REPLY_BUILDER_BY_TOPIC: Record<ChatTopic, (context: CoachContext) => string> = {
  crisis: () =>
    'I am sorry that things are this hard. Work can wait. Please talk now to someone you trust or to a support line, and call the emergency services if you are in immediate danger.',
  wellbeing: () =>
    'Recovery comes first. Protect one evening this week, and tell the team in advance. If this has lasted for weeks, it is worth speaking to a doctor or another professional.',
  sponsors: describeSponsors,
  skills: describeSkills,
  step: describeNextStep,
  week: describeWeek,
  other: describeMilestone,
};

export function buildFakeChatReply(message: string, context: CoachContext): SendCoachMessageReply {
  const topic = detectChatTopic(message);
  const answer = REPLY_BUILDER_BY_TOPIC[topic](context);
  if (topic === 'crisis') return { reply: answer, step: null, isCrisisDetected: true };

  const codeNames = [...new Set(message.match(CODE_NAME_PATTERN))];
  return {
    reply: codeNames.length > 0 ? `Let us look at ${codeNames.join(' and ')}. ${answer}` : answer,
    step: topic === 'step' && context.canProposeStep ? buildFakeStep(context) : null,
    isCrisisDetected: false,
  };
}
