import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const MANAGER_TO_SENIOR_MANAGER: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.projectLeadership, typical: 3, required: 5 },
    { skill: CONSULTING_SKILLS.economics, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.selling, typical: 2, required: 3 },
    { skill: CONSULTING_SKILLS.clientRelationships, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.expertise, typical: 2, required: 4 },
    { skill: CONSULTING_SKILLS.coaching, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 3, required: 4 },
  ],
  networkStrategy: [
    'Join one priority account team, and attend its pipeline call every time.',
    'Work for a second partner this year, so that your case survives a reorganisation.',
    'Swap leads each quarter with a manager in another service line at the same client.',
    'Call two former clients each month, with nothing to sell.',
  ],
  milestones: [
    {
      id: 'big4-several-engagements',
      title: 'Run several engagements at once',
      completionCriterion:
        'You have run two engagements together for a quarter, each with its own day-to-day lead.',
      steps: [
        {
          text: 'On Monday, hand the plan and the status report to your best senior consultant, and agree when they should call you.',
          minutes: 30,
          deepWork: false,
          rationale: 'You cannot take a second engagement until the first one runs without you.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'List what only you do on this engagement, and choose one item to hand over.',
            minutes: 10,
          },
          embedded: {
            text: 'Let a senior consultant lead {task}, and review only the result.',
            minutes: 10,
          },
        },
        {
          text: 'At your next one-to-one, ask your partner for a second engagement, and say who will cover the first.',
          minutes: 15,
          deepWork: false,
          rationale:
            'A senior manager is measured by revenue managed, and one project seldom provides enough.',
          skill: CONSULTING_SKILLS.projectLeadership.name,
          smaller: {
            text: 'Ask your resource manager which upcoming engagements have no manager.',
            minutes: 5,
          },
          embedded: {
            text: 'When you report on {task}, tell the partner when you will have room for more.',
            minutes: 5,
          },
        },
        {
          text: 'On Friday, send your partner one page on all your engagements: status, margin, main risk and the decision needed.',
          minutes: 25,
          deepWork: true,
          rationale: 'Partners give more to the manager who takes up the least of their time.',
          skill: CONSULTING_SKILLS.projectLeadership.name,
          smaller: {
            text: 'Rate each of your engagements red, amber or green, and tell the partner about the worst.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, send the partner its result and the next risk in two lines.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-protect-margin',
      title: 'Deliver the planned margin',
      completionCriterion:
        'Two of your engagements have closed at or above their planned margin, fully billed.',
      steps: [
        {
          text: 'Before month end, compare planned and actual margin with your finance contact, and fix the largest cause of the gap.',
          minutes: 40,
          deepWork: true,
          rationale:
            'Margin is one of the few figures shown beside your name at the promotion meeting.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'Look up the planned and the current margin of your largest engagement.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you start {task}, check whether a more junior grade could do it.',
            minutes: 5,
          },
        },
        {
          text: 'This week, take the client sponsor a list of the work added since signing, and agree what is paid for and what stops.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Getting paid for a change while keeping the client content is senior manager work.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'List the work added since the contract was signed, with the days that it took.',
            minutes: 10,
          },
          embedded: {
            text: 'If {task} is outside the contract, tell the client before you do it.',
            minutes: 5,
          },
        },
        {
          text: 'On Friday, bill all the work that can be billed, and phone the client about the oldest unpaid invoice.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Your partner is chased for unbilled work and debt, and notices who spares them that.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'Check that your oldest unpaid invoice has the right purchase order number.',
            minutes: 5,
          },
          embedded: {
            text: 'When the client accepts {task}, ask finance to raise the invoice that day.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-sell-follow-on',
      title: 'Sell follow-on work and lead a bid',
      completionCriterion:
        'The sales system credits you with one extension and one proposal that you led.',
      steps: [
        {
          text: "Before the engagement's halfway point, ask the client sponsor what will be hardest once the team has left.",
          minutes: 30,
          deepWork: false,
          rationale:
            'What stays unsolved is the next engagement, best raised while there is time to find a budget.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Write down three problems that this engagement will leave unsolved.',
            minutes: 5,
          },
          embedded: {
            text: 'When you take the client through {task}, ask who will carry it on afterwards.',
            minutes: 5,
          },
        },
        {
          text: 'This week, enter your best lead in the sales system, and agree your role on it with the partner.',
          minutes: 15,
          deepWork: false,
          rationale:
            "The panel sees the system's report. Sales that are not recorded there do not count.",
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: 'Check which opportunities in the sales system carry your name.',
            minutes: 5,
          },
          embedded: {
            text: 'If {task} reveals a new client need, record it as an opportunity that day.',
            minutes: 5,
          },
        },
        {
          text: 'When the next tender arrives, send the partner three reasons why the firm would win, and ask to lead the bid.',
          minutes: 45,
          deepWork: true,
          rationale:
            'Leading a bid shows that you can shape an offer, beyond writing a section of it.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: {
            text: "Read the practice's last winning bid and note why it won.",
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is done, write its result as an anonymous case study for bids.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'big4-known-topic',
      title: 'Become known for one topic',
      completionCriterion:
        'Two partners outside your engagements have brought you into bids as the specialist.',
      steps: [
        {
          text: "This week, choose one problem in one sector, and ask your practice leader whether it fits next year's priorities.",
          minutes: 30,
          deepWork: true,
          rationale: 'Senior manager places go to the areas in which the practice plans to grow.',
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
          text: 'This month, write three pages on your topic with one client result, and send them to two account partners.',
          minutes: 60,
          deepWork: true,
          rationale:
            'Account partners need something new to take to clients, and will bring its author along.',
          skill: CONSULTING_SKILLS.expertise.name,
          smaller: { text: 'Write the three headlines of your point of view.', minutes: 10 },
          embedded: {
            text: 'Turn the method behind {task} into a template that other teams can use.',
            minutes: 10,
          },
        },
        {
          text: 'This month, run a lunchtime session on your topic, and ask two consultants to help you develop it.',
          minutes: 30,
          deepWork: false,
          rationale: 'A topic with people trained in it can be sold more than once.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: { text: 'Ask for a slot at the next practice meeting.', minutes: 5 },
          embedded: {
            text: 'Explain the approach behind {task} to a consultant who wants to learn it.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'big4-senior-manager-case',
      title: 'Brief whoever presents your case',
      completionCriterion:
        'Your partner has your figures and has agreed to present your case this round.',
      steps: [
        {
          text: "Six months before year end, ask your partner which sales and managed revenue last year's new senior managers showed.",
          minutes: 20,
          deepWork: false,
          rationale: 'The thresholds are seldom published, and they differ between practices.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Ask a new senior manager which figures were in their case.',
            minutes: 5,
          },
          embedded: {
            text: 'After you review {task} with the partner, ask what your case still lacks.',
            minutes: 5,
          },
        },
        {
          text: 'Six weeks before nominations, give your partner one page: sales, managed revenue, margin and the people you have developed.',
          minutes: 45,
          deepWork: true,
          rationale: 'From this grade on, the discussion starts with the figures.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'Get your sales and managed revenue for the year from the system.',
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is finished, add its value to your promotion figures.',
            minutes: 5,
          },
        },
        {
          text: 'A month before the meeting, ask a second partner to speak for you, and ask who might object.',
          minutes: 25,
          deepWork: false,
          rationale: 'A case with one voice behind it loses to a case with two.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'List the partners who will attend, and mark those who know your work.',
            minutes: 5,
          },
          embedded: {
            text: 'When {task} goes well, ask the client to tell the partner.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
