import type { CandidateStep } from '@/domain/coach/builtInCoach';

/** Steps for a milestone that the user wrote, or whose own catalog steps are used up. */
export function buildGenericSteps(milestoneTitle: string): CandidateStep[] {
  const milestone = `“${milestoneTitle}”`;
  return [
    {
      text: `Before you open your inbox, write down what ${milestone} looks like when it is done, and the first three actions.`,
      rationale:
        'A milestone with a clear finish and a first action is far easier to start in a full week.',
      minutes: 20,
      deepWork: true,
      smaller: {
        text: `With your first coffee, write one sentence that says when ${milestone} counts as done.`,
        minutes: 5,
      },
      embedded: {
        text: `When you finish {task}, note one part of it that counts towards ${milestone}.`,
        minutes: 5,
      },
    },
    {
      text: `After lunch, pick a colleague one level up and ask them how they handled ${milestone}.`,
      rationale: 'Someone who did this recently knows which parts were noticed and which were not.',
      minutes: 20,
      deepWork: false,
      smaller: {
        text: `Before lunch, message a colleague one level up with one question about ${milestone}.`,
        minutes: 5,
      },
      embedded: {
        text: `While you work on {task}, ask the most senior person involved for one tip on ${milestone}.`,
        minutes: 5,
      },
    },
    {
      text: `At your next catch-up, tell your supervisor that you are working on ${milestone} and ask for one piece of work that fits.`,
      rationale:
        'Work is handed out in passing, and it goes to the people who have said what they want.',
      minutes: 15,
      deepWork: false,
      smaller: {
        text: `Before you log off, send your supervisor two lines asking for ten minutes on ${milestone}.`,
        minutes: 5,
      },
      embedded: {
        text: `When you hand over {task}, add one line saying that you want more work towards ${milestone}.`,
        minutes: 5,
      },
    },
    {
      text: `At the start of your focus hours, make a rough first draft of the one thing that ${milestone} needs most.`,
      rationale:
        'A rough draft gives other people something to react to, which an intention does not.',
      minutes: 45,
      deepWork: true,
      smaller: {
        text: `At the start of your focus hours, list five bullet points for the next piece of ${milestone}.`,
        minutes: 10,
      },
      embedded: {
        text: `As you close {task}, save one passage or idea that you can reuse for ${milestone}.`,
        minutes: 5,
      },
    },
    {
      text: `After your last meeting, show someone senior where you are with ${milestone} and ask what is missing.`,
      rationale: 'Feedback now is cheaper than the same feedback at your review.',
      minutes: 20,
      deepWork: false,
      smaller: {
        text: `After your last meeting, choose who should judge ${milestone} and ask them for a short slot.`,
        minutes: 5,
      },
      embedded: {
        text: `When {task} is reviewed, ask for one thing to do differently with ${milestone} in mind.`,
        minutes: 5,
      },
    },
    {
      text: `Before you log off, go through the last month’s calendar and add a win for each result that supports ${milestone}.`,
      rationale: 'Committees weigh dated examples, and the details fade within weeks.',
      minutes: 20,
      deepWork: false,
      smaller: {
        text: `Before you log off, add one recent win that supports ${milestone}.`,
        minutes: 5,
      },
      embedded: {
        text: `Straight after {task}, log what it shows about ${milestone} and who saw it.`,
        minutes: 5,
      },
    },
  ];
}
