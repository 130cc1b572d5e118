import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const PRINCIPAL_TO_PARTNER: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.selling, typical: 3, required: 5 },
    { skill: CONSULTING_SKILLS.clientRelationships, typical: 4, required: 5 },
    { skill: CONSULTING_SKILLS.practiceBuilding, typical: 2, required: 4 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 3, required: 5 },
    { skill: CONSULTING_SKILLS.expertise, typical: 4, required: 5 },
    { skill: CONSULTING_SKILLS.coaching, typical: 4, required: 5 },
    { skill: CONSULTING_SKILLS.economics, typical: 3, required: 4 },
  ],
  networkStrategy: [
    'Meet your senior sponsor each month, and ask what is being said about your candidacy.',
    'Serve a client with partners from two other offices before the election year.',
    'See each of your five closest executives every quarter, whether or not a project is running.',
    'Stay close to alumni who now hold budgets in your sector.',
  ],
  milestones: [
    {
      id: 'strategy-senior-relationships',
      title: 'Own senior client relationships',
      completionCriterion:
        'Three executives call you directly, and would tell an evaluator that you are their adviser.',
      steps: [
        {
          text: 'At the next account meeting, agree with the senior partner which two executives are yours to develop.',
          minutes: 30,
          deepWork: false,
          rationale:
            'The committee discounts relationships that it believes belong to someone else.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'List the executives who would take your call today, and mark those with a budget.',
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is ready, ask the senior partner to let you present it alone.',
            minutes: 5,
          },
        },
        {
          text: 'This month, meet one executive who has no project with you, and bring one idea about their own agenda.',
          minutes: 45,
          deepWork: false,
          rationale: 'An adviser is someone executives hear from when nothing is being sold.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Send one executive a short, personal note on their latest results.',
            minutes: 10,
          },
          embedded: {
            text: 'After you discuss {task} with the client, ask what their board is pressing them on.',
            minutes: 5,
          },
        },
        {
          text: 'When a contact next changes role, send them a page on their first hundred days within the week, and offer an hour.',
          minutes: 30,
          deepWork: true,
          rationale:
            'New executives choose their advisers early, and have no loyalty to the previous ones.',
          skill: CONSULTING_SKILLS.expertise.name,
          smaller: {
            text: 'Check which of your former clients have changed jobs this year, and congratulate one.',
            minutes: 10,
          },
          embedded: {
            text: 'Pick one general lesson from {task} that another executive would value, and send it.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'strategy-credited-sales',
      title: 'Show credited sales and a pipeline',
      completionCriterion:
        'You have two years of sales that partners attribute to you, and a pipeline for the next.',
      steps: [
        {
          text: 'Before quarter end, list your projects as originated, co-sold or delivered, and confirm each with its senior partner.',
          minutes: 40,
          deepWork: true,
          rationale:
            'The evaluator will ask partners what you sold. Your version and theirs have to match.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'List the projects that would not have been sold without you.',
            minutes: 10,
          },
          embedded: {
            text: 'While you have {task} open, check how your part in selling the project is recorded.',
            minutes: 5,
          },
        },
        {
          text: 'On the first Monday of the month, give every opportunity a buyer, a value and a next meeting, and drop those with no buyer.',
          minutes: 30,
          deepWork: true,
          rationale:
            'Partners are elected for future revenue, and named buyers make that credible.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: 'Book the next meeting for your largest open opportunity.',
            minutes: 10,
          },
          embedded: {
            text: "When you speak to the client about {task}, ask when next year's budget is set.",
            minutes: 5,
          },
        },
        {
          text: 'Before the next fee negotiation, agree your lowest price with the senior partner and lead the meeting with procurement.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Holding a price without a partner beside you is part of the job that you are asking for.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: 'Write down three things that you could offer in place of a discount.',
            minutes: 10,
          },
          embedded: {
            text: 'Put a figure on what {task} is worth to the client, for the next fee conversation.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'strategy-team-following',
      title: 'Build a following',
      completionCriterion:
        'Two managers ask to work with you, and one person whom you sponsored has been promoted.',
      steps: [
        {
          text: 'This month, ask your two best managers what they need for their next promotion, and commit to one thing for each.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Evaluators ask managers whom they would follow. Sales without a team cannot be delivered.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: "Tell one manager's evaluator about something that they did well.",
            minutes: 5,
          },
          embedded: {
            text: 'Let your manager present {task} to the senior client, and stay quiet.',
            minutes: 5,
          },
        },
        {
          text: 'This week, read your latest upward feedback, and tell your team one thing that you will change.',
          minutes: 25,
          deepWork: false,
          rationale: 'Poor team scores are a common reason to defer an otherwise strong candidate.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'Ask one manager which of your habits costs the team the most time.',
            minutes: 5,
          },
          embedded: {
            text: 'Give your comments on {task} early in the day, so that nobody works late on them.',
            minutes: 5,
          },
        },
        {
          text: 'This month, invite three consultants to build your topic with you, each with a piece to publish under their name.',
          minutes: 30,
          deepWork: false,
          rationale: 'A group that works on your topic shows that there is a practice to lead.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'Ask one consultant to be the co-author of your next article.',
            minutes: 5,
          },
          embedded: {
            text: 'Ask a consultant to turn the method behind {task} into something that other teams can reuse.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'strategy-partner-sponsors',
      title: 'Line up your sponsors',
      completionCriterion:
        'Your office head and your practice leader have both agreed to back you in a named round.',
      steps: [
        {
          text: 'A year before the election, ask your office head and your practice leader separately where you rank among their candidates.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Each leader can push only one or two people. You need to know whether you are one of them.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Ask your office head for half an hour on your election timing.',
            minutes: 5,
          },
          embedded: {
            text: 'After you review {task} with the senior partner, ask which round they have in mind for you.',
            minutes: 5,
          },
        },
        {
          text: 'This week, list the partners whom the evaluator will call, and book time with the two who know your recent work least.',
          minutes: 30,
          deepWork: true,
          rationale:
            'An opinion formed when you were a manager will be quoted unless you replace it.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Send a short update to one partner whom you have not worked with for a year.',
            minutes: 10,
          },
          embedded: {
            text: 'Ask a partner who hardly knows you to challenge your thinking on {task}.',
            minutes: 10,
          },
        },
        {
          text: 'This quarter, offer to join a client meeting as the expert for a senior partner in another office.',
          minutes: 30,
          deepWork: false,
          rationale: 'Support from outside your own circle is treated as independent evidence.',
          skill: CONSULTING_SKILLS.expertise.name,
          smaller: {
            text: 'Send your latest topic document to one senior partner in another office.',
            minutes: 5,
          },
          embedded: {
            text: "Note which other office's client faces the problem in {task}, and tell its partner.",
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'strategy-partner-election',
      title: 'Write the case and pass the election',
      completionCriterion:
        "Your case is submitted, and you have rehearsed and held the evaluator's interview.",
      steps: [
        {
          text: 'Four months before the election, write your sponsor two pages: your clients, your topic and the revenue in three years.',
          minutes: 60,
          deepWork: true,
          rationale:
            'The committee asks what business exists with you as a partner that would not exist otherwise.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'Write your platform in one sentence: which clients, which problem and how much revenue.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note how it supports the platform in your case.',
            minutes: 5,
          },
        },
        {
          text: 'Two months before the election, ask a former committee member to read your case and argue for deferring you.',
          minutes: 40,
          deepWork: false,
          rationale: 'The usual verdict is "not yet". You need an answer to why it should be now.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'Write down the best argument for making you wait a year, and your reply.',
            minutes: 10,
          },
          embedded: {
            text: 'When you speak to a partner about {task}, ask for their reaction to your platform in a sentence.',
            minutes: 5,
          },
        },
        {
          text: 'Two weeks before your interview, rehearse with two partners from another practice, including a question on a project that failed.',
          minutes: 45,
          deepWork: false,
          rationale: 'The committee tests self-knowledge as well as sales.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Record a two-minute answer to "why you, and why now?" and listen to it once.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you start {task}, say the opening of your case aloud once.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
