import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const SENIOR_MANAGER_TO_DIRECTOR: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.selling, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.practiceBuilding, typical: 2, required: 4 },
    { skill: CONSULTING_SKILLS.clientRelationships, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.riskAndQuality, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.economics, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.coaching, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 3, required: 4 },
  ],
  networkStrategy: [
    'Meet your sponsoring partner every month, with your sales and pipeline figures.',
    'Agree a named role with the lead partners of two priority accounts.',
    'Consult a risk partner early on one difficult bid. They are asked about every candidate.',
    'Build one outside source of leads, such as a software vendor or a law firm.',
  ],
  milestones: [
    {
      id: 'big4-own-offer',
      title: 'Own an offer that the firm can sell',
      completionCriterion:
        "Your offer is in the practice's plan under your name, and two clients have bought it.",
      steps: [
        {
          text: 'Before the annual planning round, give your practice leader one page on your offer: the problem, the buyer, the price and ten targets.',
          minutes: 60,
          deepWork: true,
          rationale:
            'A director is appointed to run a piece of the business, so there has to be one.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'Write one sentence on what you sell, to whom and at what price.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note which other clients would pay for the same thing.',
            minutes: 5,
          },
        },
        {
          text: 'This month, show your offer to a friendly client and ask whose budget would pay for it.',
          minutes: 30,
          deepWork: false,
          rationale: "One buyer's reaction is worth more to a panel than a market estimate.",
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Ask one former client for 20 minutes of advice on an idea.',
            minutes: 5,
          },
          embedded: {
            text: 'When you discuss {task} with the client, try your offer on them in two sentences.',
            minutes: 5,
          },
        },
        {
          text: 'This week, ask the partner whose work is closest to your offer how the two can be sold together.',
          minutes: 25,
          deepWork: false,
          rationale: 'An overlap that you have not settled becomes an objection at the panel.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'List the directors and partners whose offers overlap with yours.',
            minutes: 10,
          },
          embedded: {
            text: 'Save the reusable part of {task} as material for your offer.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'big4-originate-sales',
      title: 'Originate sales in your own name',
      completionCriterion:
        "You have met a director's sales target for a year, with part of it from new buyers.",
      steps: [
        {
          text: 'On the first Monday of the month, give each opportunity a buyer, a value and a next meeting, and compare the total with your target.',
          minutes: 30,
          deepWork: true,
          rationale:
            'Most opportunities slip or fail, so the pipeline has to be several times the target.',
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
          text: 'At the next account meeting, ask the lead partner for one executive whom nobody covers, and agree how sales will be credited.',
          minutes: 25,
          deepWork: false,
          rationale: 'The panel separates what you originated from what a partner handed to you.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Read the account plan and mark the executives with no owner.',
            minutes: 10,
          },
          embedded: {
            text: 'When you deliver {task}, ask the client sponsor to introduce you to one peer.',
            minutes: 5,
          },
        },
        {
          text: 'Before the next price negotiation, agree your lowest margin with the partner and lead the meeting with procurement.',
          minutes: 30,
          deepWork: false,
          rationale: "Sales won by discounting weaken a director's case.",
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'Write down three things that you could offer in place of a discount.',
            minutes: 10,
          },
          embedded: {
            text: 'Put a figure on what {task} is worth to the client, for the next negotiation.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'big4-trusted-to-sign',
      title: 'Be trusted to sign for the firm',
      completionCriterion:
        'You have led a portfolio through managers for a year, with clean quality reviews.',
      steps: [
        {
          text: 'Before your next unusual bid, take its main risk to the risk partner with your own recommendation.',
          minutes: 25,
          deepWork: false,
          rationale:
            'Directors can commit the firm, so risk partners have a say in who becomes one.',
          skill: CONSULTING_SKILLS.riskAndQuality.name,
          smaller: {
            text: 'Read which approvals a director may give in your firm, and what accreditation they need.',
            minutes: 10,
          },
          embedded: {
            text: 'Before {task} goes out, check that it promises nothing beyond the contract.',
            minutes: 5,
          },
        },
        {
          text: "This month, check your largest engagement's file against the quality checklist with its manager.",
          minutes: 40,
          deepWork: true,
          rationale: 'One failed quality review can postpone a promotion, whatever your sales are.',
          skill: CONSULTING_SKILLS.riskAndQuality.name,
          smaller: {
            text: 'Check that each of your live engagements has a signed contract.',
            minutes: 10,
          },
          embedded: {
            text: 'When you finish {task}, file the evidence of its review.',
            minutes: 5,
          },
        },
        {
          text: 'This month, give your best manager one of your engagements outright, and tell the client yourself.',
          minutes: 30,
          deepWork: false,
          rationale: 'The panel will ask who does your present job once you are a director.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'Name your successor, and write down the two things that they still lack.',
            minutes: 10,
          },
          embedded: {
            text: 'Let your manager present {task} to the client sponsor, and stay quiet.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-director-panel',
      title: 'Pass the director panel',
      completionCriterion:
        'Your sponsor has submitted your case, and you have rehearsed and attended the panel.',
      steps: [
        {
          text: 'A year before the panel, ask your practice leader whether the plan has room for a director in your area, and whether it leads to partner.',
          minutes: 30,
          deepWork: false,
          rationale: 'Without a place in the budget there is no promotion, however ready you are.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Ask your practice leader for half an hour on the director process.',
            minutes: 5,
          },
          embedded: {
            text: 'After you review {task} with your partner, ask whether they will sponsor you.',
            minutes: 5,
          },
        },
        {
          text: 'Three months before the panel, draft your case for your sponsor: two years of sales and margin, and a three-year plan by client.',
          minutes: 60,
          deepWork: true,
          rationale:
            'The panel wants revenue that is additional to what your partner would sell anyway.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'Put your sales, managed revenue and margin for two years in one table.',
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is finished, add its value to your director case.',
            minutes: 5,
          },
        },
        {
          text: 'Two weeks before the panel, rehearse with a new director and a partner from another service line.',
          minutes: 45,
          deepWork: false,
          rationale: 'The panel will include people who do not know your field or its jargon.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Record a two-minute version of your case and listen to it once.',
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
