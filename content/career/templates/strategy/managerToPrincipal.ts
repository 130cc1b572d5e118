import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const MANAGER_TO_PRINCIPAL: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.projectLeadership, typical: 3, required: 5 },
    { skill: CONSULTING_SKILLS.selling, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.clientRelationships, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.expertise, typical: 2, required: 4 },
    { skill: CONSULTING_SKILLS.economics, typical: 2, required: 3 },
    { skill: CONSULTING_SKILLS.coaching, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 3, required: 4 },
  ],
  networkStrategy: [
    'Commit to one practice and two client teams, and tell their lead partners that you have.',
    'Call two former clients each month. Your counterparts are becoming the people who buy.',
    'Meet your practice leader each quarter, with one idea that they can take to clients.',
    'Mentor three consultants who will be the managers of your teams.',
  ],
  milestones: [
    {
      id: 'strategy-several-teams',
      title: 'Run more than one team',
      completionCriterion:
        'You have led two teams at once, each with its own day-to-day lead, within budget.',
      steps: [
        {
          text: 'On Monday, hand the daily check-in and the work plan to your strongest consultant, and agree when they should call you.',
          minutes: 30,
          deepWork: false,
          rationale: 'You cannot take a second team until the first one runs without you.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'List what only you do on this project, and choose one item to hand over.',
            minutes: 10,
          },
          embedded: {
            text: 'Let your strongest consultant lead {task}, and review only the result.',
            minutes: 10,
          },
        },
        {
          text: 'At your next one-to-one, ask the lead partner to let you oversee a second small team at the same client.',
          minutes: 20,
          deepWork: false,
          rationale:
            'A principal works across projects. One client is the easiest place to show that you can.',
          skill: CONSULTING_SKILLS.projectLeadership.name,
          smaller: {
            text: 'Ask the lead partner what else is starting at this client next quarter.',
            minutes: 5,
          },
          embedded: {
            text: 'Before you start {task}, decide which part needs you, and delegate the rest.',
            minutes: 5,
          },
        },
        {
          text: "Before month end, go through your project's fees and team cost with finance, and take the partner one way to improve the margin.",
          minutes: 30,
          deepWork: true,
          rationale:
            'Partners share commercial decisions with managers who already understand the figures.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'Find out what one week of your team costs, and compare it with the fee.',
            minutes: 10,
          },
          embedded: {
            text: 'Estimate the team days that {task} will take, and check them against the budget.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'strategy-sell-extension',
      title: 'Sell an extension',
      completionCriterion: 'A client has signed follow-on work that you identified and scoped.',
      steps: [
        {
          text: "Before the project's halfway point, ask your senior client over coffee what will be hardest once the team has left.",
          minutes: 30,
          deepWork: false,
          rationale:
            'What stays unsolved is the next project, best raised while there is still budget.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Write down the three problems that this project will leave unsolved.',
            minutes: 5,
          },
          embedded: {
            text: 'When you take the client through {task}, ask who will carry it out afterwards.',
            minutes: 5,
          },
        },
        {
          text: 'Three weeks before the final meeting, give the partner one page on the next phase: the value, the team, the duration and the fee.',
          minutes: 45,
          deepWork: true,
          rationale:
            'The committee will ask whose idea the extension was. A dated page answers that.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: 'Send the partner three lines on what the next phase should be.',
            minutes: 10,
          },
          embedded: {
            text: 'As you work on {task}, keep a list of client problems that are out of scope.',
            minutes: 5,
          },
        },
        {
          text: 'Before the follow-on conversation, agree with the partner that you will lead it, and rehearse saying the fee.',
          minutes: 20,
          deepWork: false,
          rationale: 'A partner can only call you commercial after watching you ask for the work.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: 'Ask the partner to let you sit in on the next fee conversation.',
            minutes: 5,
          },
          embedded: {
            text: 'End your presentation of {task} with a proposed next step for the client.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'strategy-lead-proposal',
      title: 'Lead a competitive proposal',
      completionCriterion:
        "You have led one proposal from the first conversation to the client's decision.",
      steps: [
        {
          text: 'This week, ask the lead partner of your main client team for the next competitive proposal.',
          minutes: 15,
          deepWork: false,
          rationale:
            'Extensions show that clients like your work. A contested win shows that you can sell.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: 'Ask your practice manager which proposals are due next month.',
            minutes: 5,
          },
          embedded: {
            text: 'When you review {task} with the partner, say that you want to lead a proposal.',
            minutes: 5,
          },
        },
        {
          text: 'Before you write the next proposal, call the buyer and ask why now, who decides and what went wrong last time.',
          minutes: 30,
          deepWork: false,
          rationale: 'Proposals are mostly won in the conversations before they are written.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Write down who decides on the proposal, and what each of them wants from it.',
            minutes: 10,
          },
          embedded: {
            text: 'During {task}, ask your client how they chose the firm for this project.',
            minutes: 5,
          },
        },
        {
          text: 'Within a week of the next decision, won or lost, ask the buyer what settled it and share the answer with the partners.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Few people find out why a proposal won or lost, and knowing improves the next one.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: "Read the practice's last winning proposal and note how it opens.",
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is done, turn it into an anonymous case example for proposals.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'strategy-known-topic',
      title: 'Become known for a topic',
      completionCriterion:
        'Partners outside your client teams have brought you into three meetings as the expert.',
      steps: [
        {
          text: 'This week, find the theme that links your best three projects, and ask your practice leader whether anyone owns it.',
          minutes: 40,
          deepWork: true,
          rationale:
            'The committee wants to finish the sentence "we call them for…" in a few words.',
          skill: CONSULTING_SKILLS.expertise.name,
          smaller: {
            text: 'Write down in ten words what you want partners to call you for.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note what you now know that few people in the firm do.',
            minutes: 5,
          },
        },
        {
          text: 'This month, write five pages with a point of view on your topic, and send them to three partners whose clients need it.',
          minutes: 60,
          deepWork: true,
          rationale:
            'Partners take useful pages to clients, and then they need the author in the room.',
          skill: CONSULTING_SKILLS.expertise.name,
          smaller: { text: 'Write the three headlines of your point of view.', minutes: 10 },
          embedded: {
            text: 'Save one chart from {task}, without client data, for your topic document.',
            minutes: 10,
          },
        },
        {
          text: 'This week, ask your practice manager for ten minutes on the next practice call to present one case.',
          minutes: 15,
          deepWork: false,
          rationale:
            'It is the quickest way to be heard by twenty partners who have never staffed you.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: "Answer one request for expertise in your practice's channel.",
            minutes: 5,
          },
          embedded: {
            text: 'When you finish {task}, add the topic to your internal profile.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'strategy-brief-evaluator',
      title: 'Brief whoever presents your case',
      completionCriterion:
        'Your evaluator has your evidence, and three partners have agreed to support it.',
      steps: [
        {
          text: 'Six months before the committee, ask your evaluator what they would have to say against you if it met today.',
          minutes: 25,
          deepWork: false,
          rationale:
            'An objection that you hear early leaves time for one project that answers it.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Ask your evaluator for a meeting, and for the date of the committee.',
            minutes: 5,
          },
          embedded: {
            text: 'After you review {task} with the partner, ask what doubt they would raise about you as a principal.',
            minutes: 5,
          },
        },
        {
          text: 'Six weeks before the committee, give your evaluator one page: clients who call you, work that you sold and people who follow you.',
          minutes: 45,
          deepWork: true,
          rationale:
            'At this level the committee is asking whether you could become a partner. Delivery is assumed.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: 'List the work that you helped to sell this year, with its fees.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note any part that a partner would normally have done.',
            minutes: 5,
          },
        },
        {
          text: 'A month before the committee, ask three partners in person for their support, and remind each of one example.',
          minutes: 30,
          deepWork: false,
          rationale: 'Faint praise from a partner who knows you well does more harm than silence.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: { text: 'Ask your closest partner who else needs to be convinced.', minutes: 5 },
          embedded: {
            text: 'When {task} goes well, ask the partner to mention it to your evaluator.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
