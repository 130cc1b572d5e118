import { LAW_SKILLS } from '@/content/career/skills/lawSkills';
import {
  MEET_WIDER_PARTNERSHIP,
  PASS_PARTNER_PANEL,
  SECURE_SPONSOR,
  WRITE_PARTNER_CASES,
} from '@/content/career/templates/law/partnerAdmissionMilestones';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const COUNSEL_TO_PARTNER: PlanTemplate = {
  skills: [
    { skill: LAW_SKILLS.businessDevelopment, typical: 2, required: 4 },
    { skill: LAW_SKILLS.practiceStrategy, typical: 2, required: 4 },
    { skill: LAW_SKILLS.partnerSupport, typical: 3, required: 5 },
    { skill: LAW_SKILLS.clientRelationships, typical: 3, required: 5 },
    { skill: LAW_SKILLS.financialManagement, typical: 3, required: 4 },
    { skill: LAW_SKILLS.supervision, typical: 3, required: 4 },
    { skill: LAW_SKILLS.firmLeadership, typical: 2, required: 3 },
  ],
  networkStrategy: [
    "Meet every partner who was promoted from counsel, and ask what changed the firm's view of them.",
    'Meet your sponsor every month, with one result to report and one request to make.',
    'Ask the three partners who use your expertise most to introduce you to their clients in person.',
    'Follow up with two attendees after every talk that you give, within the week.',
  ],
  milestones: [
    {
      id: 'law-reopen-partner-track',
      title: 'Get back on the partner track',
      completionCriterion:
        'Your practice head has confirmed that you are a candidate, and what has to change first.',
      steps: [
        {
          text: 'Before the next budget round, tell your practice head that counsel is not your last step, and ask what kept you off the partner list.',
          minutes: 30,
          deepWork: false,
          rationale: 'Firms assume that counsel are content unless they hear otherwise.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Ask your practice head for half an hour on your route from counsel to partner.',
            minutes: 5,
          },
          embedded: {
            text: 'After you discuss {task}, tell the partner that you are aiming for partnership.',
            minutes: 5,
          },
        },
        {
          text: 'This week, ask someone who went from counsel to partner what they stopped doing, and what they started.',
          minutes: 25,
          deepWork: false,
          rationale:
            "The work that made you counsel can keep you there, because it supports other people's practices.",
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Check the last five promotion rounds for anyone who was promoted from counsel.',
            minutes: 10,
          },
          embedded: {
            text: "After {task}, note whether it built your own practice or someone else's.",
            minutes: 5,
          },
        },
        {
          text: 'This month, hand one recurring piece of specialist work to a senior associate, and book the freed hours for clients.',
          minutes: 30,
          deepWork: false,
          rationale:
            'If nobody can replace you in your present role, promoting you costs the group too much.',
          skill: LAW_SKILLS.supervision.name,
          smaller: {
            text: 'List the work that only you do, and one person who could learn each part.',
            minutes: 10,
          },
          embedded: {
            text: 'Bring a senior associate into {task}, so that they can do the next one.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'law-expertise-to-revenue',
      title: 'Turn your expertise into your own revenue',
      completionCriterion:
        'Three clients have instructed you directly, and the fees are recorded as yours.',
      steps: [
        {
          text: 'This week, describe one fixed-fee service in your field on a page: the trigger, the buyer, the price and ten clients who need it.',
          minutes: 60,
          deepWork: true,
          rationale:
            "A partner's specialism brings in matters of its own, beyond supporting other people's.",
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Write down the problem that clients would pay you to solve without a larger matter around it.',
            minutes: 10,
          },
          embedded: {
            text: 'While you work on {task}, note which other clients have the same problem.',
            minutes: 5,
          },
        },
        {
          text: "This week, with the relationship partner's agreement, phone a client who has used your advice and offer a review of their position.",
          minutes: 30,
          deepWork: false,
          rationale:
            'Clients who already rely on your advice are the nearest to instructing you directly.',
          skill: LAW_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Ask one relationship partner whether you may contact their client directly.',
            minutes: 5,
          },
          embedded: {
            text: 'When {task} is ready, ask to present it to the client yourself.',
            minutes: 5,
          },
        },
        {
          text: 'Before month end, list the matters that the firm won because you were on the pitch, and ask each lead partner to confirm it by email.',
          minutes: 40,
          deepWork: true,
          rationale: 'Fees that depend on you count only when the partner who billed them says so.',
          skill: LAW_SKILLS.businessDevelopment.name,
          smaller: {
            text: 'List the pitches that named you this year, and mark those that were won.',
            minutes: 10,
          },
          embedded: {
            text: 'While you have {task} open, check how your part in winning the matter is recorded.',
            minutes: 5,
          },
        },
      ],
    },
    SECURE_SPONSOR,
    MEET_WIDER_PARTNERSHIP,
    WRITE_PARTNER_CASES,
    PASS_PARTNER_PANEL,
  ],
};
