import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const CONSULTANT_TO_SENIOR_CONSULTANT: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.ownership, typical: 2, required: 4 },
    { skill: CONSULTING_SKILLS.analysis, typical: 2, required: 4 },
    { skill: CONSULTING_SKILLS.storylining, typical: 2, required: 3 },
    { skill: CONSULTING_SKILLS.clientRelationships, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.expertise, typical: 1, required: 2 },
    { skill: CONSULTING_SKILLS.coaching, typical: 1, required: 2 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 1, required: 3 },
  ],
  networkStrategy: [
    'Meet your career coach every month. They present you at the year-end meeting.',
    'Tell your resource manager a month before each project ends what you want to do next.',
    'Work for two managers this year, so that two people can speak for you.',
    'Join one sector or capability community, and take on a small, visible job in it.',
  ],
  milestones: [
    {
      id: 'big4-senior-expectations',
      title: 'Agree what the next grade takes',
      completionCriterion:
        'Your goals are written against the senior consultant criteria, and your coach has agreed them.',
      steps: [
        {
          text: 'At your next meeting with your career coach, ask what set apart those promoted to senior consultant last year.',
          minutes: 20,
          deepWork: false,
          rationale:
            'You are compared with your peers in one meeting, and your coach has heard how that goes.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: "Ask your career coach for the next grade's criteria and the date of the year-end meeting.",
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, ask your manager what a senior consultant would have done differently.',
            minutes: 5,
          },
        },
        {
          text: 'This week, rewrite three of your goals in the words of the senior consultant criteria, and send them to your manager.',
          minutes: 30,
          deepWork: true,
          rationale:
            'Feedback is written against your goals. Goals at your present grade produce no evidence for the next.',
          skill: CONSULTING_SKILLS.ownership.name,
          smaller: {
            text: 'Read the senior consultant criteria and mark the two that you cannot yet show.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note which criterion of the next grade it shows.',
            minutes: 5,
          },
        },
        {
          text: 'Before month end, check your utilisation against the target, and tell your resource manager when you are next free.',
          minutes: 15,
          deepWork: false,
          rationale: 'Low utilisation can take you off the list before anyone discusses your work.',
          skill: CONSULTING_SKILLS.ownership.name,
          smaller: {
            text: 'Look up your utilisation for the year so far, and the target for your grade.',
            minutes: 5,
          },
          embedded: {
            text: "When you finish {task}, check that its hours went to the client's code.",
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-own-deliverable',
      title: 'Own a client deliverable',
      completionCriterion:
        'A deliverable that you planned and wrote has been signed off after a single review.',
      steps: [
        {
          text: 'At the next planning meeting, ask your manager for one deliverable from the statement of work, through to client sign-off.',
          minutes: 15,
          deepWork: false,
          rationale: 'A named deliverable is evidence. Having supported the team is not.',
          skill: CONSULTING_SKILLS.ownership.name,
          smaller: {
            text: 'Read the statement of work and pick the deliverable that you could own.',
            minutes: 10,
          },
          embedded: {
            text: 'When you hand in {task}, offer to own the deliverable that it belongs to.',
            minutes: 5,
          },
        },
        {
          text: 'Before you draft your next deliverable, write its headlines on one page and agree them with your manager.',
          minutes: 30,
          deepWork: true,
          rationale: 'Most rework comes from a structure that nobody agreed.',
          skill: CONSULTING_SKILLS.storylining.name,
          smaller: {
            text: 'Write the three messages that your next deliverable has to get across.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you start {task}, send your manager its outline in five lines.',
            minutes: 5,
          },
        },
        {
          text: "This week, turn the review comments on your last two deliverables into a checklist, and use it before your manager's next review.",
          minutes: 25,
          deepWork: true,
          rationale: 'Managers rate highest the people whose work takes the least time to review.',
          skill: CONSULTING_SKILLS.analysis.name,
          smaller: {
            text: 'Trace the three main figures in your current draft back to their sources.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you send {task}, check every total and date against its source.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'big4-client-counterpart',
      title: "Be a client's first contact",
      completionCriterion:
        'You have led a client workshop, and your counterpart comes to you before your manager.',
      steps: [
        {
          text: 'This week, set up a short weekly call with your client counterpart, and ask what their boss wants from the project.',
          minutes: 20,
          deepWork: false,
          rationale:
            'A senior consultant can be left alone with a client. Your manager needs to see that.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Answer one client email today with a short call instead.',
            minutes: 5,
          },
          embedded: {
            text: 'Show your client counterpart an early draft of {task}, and ask what is missing.',
            minutes: 10,
          },
        },
        {
          text: 'Before the next client workshop, ask your manager for one session to lead, and rehearse its opening together.',
          minutes: 30,
          deepWork: false,
          rationale: 'Leading a room is the example that coaches most like to quote.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Ask to present one item at the next client status meeting.',
            minutes: 5,
          },
          embedded: {
            text: 'When {task} goes to the client, ask to take them through it yourself.',
            minutes: 5,
          },
        },
        {
          text: 'This month, write one page on the process or system that you know best at this client, and share it with your team.',
          minutes: 40,
          deepWork: true,
          rationale: 'Being the person to ask about one thing gets you requested by name.',
          skill: CONSULTING_SKILLS.expertise.name,
          smaller: {
            text: 'Add your latest project and its skills to your staffing profile.',
            minutes: 10,
          },
          embedded: {
            text: 'As you do {task}, note one thing that the next team would need to know.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-year-end-evidence',
      title: 'Arrive at year end with evidence',
      completionCriterion:
        'Your coach has written feedback from two managers and a junior that places you at the next grade.',
      steps: [
        {
          text: 'Within a week of your next deadline, ask your manager for written feedback that says where you worked at senior consultant level.',
          minutes: 15,
          deepWork: false,
          rationale:
            'The promotion meeting looks for feedback that says "already at the next grade", so ask about exactly that.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: { text: 'Send one feedback request for your most recent project.', minutes: 5 },
          embedded: {
            text: 'When you deliver {task}, ask for two lines of written feedback.',
            minutes: 5,
          },
        },
        {
          text: "When the next analyst joins, offer your manager to brief them and review their first week's work.",
          minutes: 25,
          deepWork: false,
          rationale:
            'Guiding a junior is the criterion that consultants most often have no example for.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'Show a newer colleague one shortcut that you wish you had known.',
            minutes: 10,
          },
          embedded: {
            text: 'Give one part of {task} to a newer colleague, and review it with them.',
            minutes: 10,
          },
        },
        {
          text: 'Three weeks before the year-end meeting, give your coach one page: three results, your utilisation and one contribution to the practice.',
          minutes: 40,
          deepWork: true,
          rationale:
            'Your coach has about three minutes to present you, and may never have seen your work.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Write three sentences that your coach could read out about you.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, add its result to your year-end notes, with a number.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
