import type { ContextSponsor } from '@/domain/ai/coachContext';
import type { CandidateStep } from '@/domain/coach/builtInCoach';

/** A step for a `skill` that no win is tagged with. */
export function buildEvidenceStep(skill: string): CandidateStep {
  return {
    text: `Before you log off, find the best recent example of “${skill}” in your sent mail. Add it as a win, with the result and who saw it.`,
    rationale:
      'Your case has no evidence for this yet, and a committee can only weigh what it is shown.',
    minutes: 15,
    deepWork: false,
    smaller: {
      text: `Before you log off, add a one-sentence win about a time when you showed “${skill}”.`,
      minutes: 5,
    },
    embedded: {
      text: `During {task}, look for one moment that shows “${skill}”, and add it as a win afterwards.`,
      minutes: 5,
    },
  };
}

function getSponsorStepText({ name, stance }: ContextSponsor): string {
  return stance === 'advocate' || stance === 'supportive'
    ? `After your last meeting, catch ${name} for a short talk. Share one recent result and ask what would strengthen your case.`
    : `After your last meeting, ask ${name} what they would need to see from you to back your promotion.`;
}

/** A step for a person on the sponsor map with whom contact is overdue. */
export function buildSponsorStep(sponsor: ContextSponsor): CandidateStep {
  const { name, daysSinceContact } = sponsor;
  const contactSummary =
    daysSinceContact === null
      ? `You have no contact recorded with ${name}.`
      : `You last spoke to ${name} ${daysSinceContact} days ago.`;
  return {
    text: getSponsorStepText(sponsor),
    rationale: `${contactSummary} People speak up for work that they have heard about recently.`,
    minutes: 15,
    deepWork: false,
    smaller: {
      text: `Before lunch, send ${name} two lines on a recent result and suggest a coffee next week.`,
      minutes: 5,
    },
    embedded: {
      text: `When you finish {task}, tell ${name} in two lines what you took on and how it went.`,
      minutes: 5,
    },
  };
}
