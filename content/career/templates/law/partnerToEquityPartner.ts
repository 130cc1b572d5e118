import { LAW_SKILLS } from '@/content/career/skills/lawSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const PARTNER_TO_EQUITY_PARTNER: PlanTemplate = {
  skills: [
    { skill: LAW_SKILLS.businessDevelopment, typical: 3, required: 5 },
    { skill: LAW_SKILLS.financialManagement, typical: 3, required: 5 },
    { skill: LAW_SKILLS.clientRelationships, typical: 4, required: 5 },
    { skill: LAW_SKILLS.supervision, typical: 3, required: 5 },
    { skill: LAW_SKILLS.firmLeadership, typical: 2, required: 4 },
    { skill: LAW_SKILLS.partnerSupport, typical: 3, required: 5 },
    { skill: LAW_SKILLS.practiceStrategy, typical: 3, required: 4 },
  ],
  networkStrategy: [
    'See the managing partner or a board member twice a year, with your figures and your plan.',
    'Exchange client lists with three equity partners in other practices, and make one introduction each quarter.',
    'Know three people at each of your five largest clients, so that no relationship rests on one.',
    'Review your figures with the finance director before the remuneration committee sees them.',
  ],
  milestones: [
    {
      id: 'law-equity-threshold',
      title: 'Learn the real threshold for equity',
      completionCriterion:
        'You know the revenue, the margin and the number of years that the last successful candidates showed.',
      steps: [
        {
          text: 'At your next partner review, ask which figures the last three people admitted to equity had, and for how many years.',
          minutes: 30,
          deepWork: false,
          rationale: 'The threshold is rarely written down, and it rises with profit per partner.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Ask the newest equity partner for a coffee to talk about their admission.',
            minutes: 5,
          },
          embedded: {
            text: 'When you speak to an equity partner about {task}, ask which figure the board looks at first.',
            minutes: 5,
          },
        },
        {
          text: 'This week, read the partnership agreement on admission, voting and capital, and list your questions for the finance director.',
          minutes: 45,
          deepWork: true,
          rationale:
            'Equity means contributing capital and sharing losses. Know the terms before you campaign for them.',
          skill: LAW_SKILLS.financialManagement.name,
          smaller: {
            text: 'Find the majority that admission to equity needs, and who votes.',
            minutes: 10,
          },
          embedded: {
            text: 'When you review the billing for {task}, ask finance for your full partner report.',
            minutes: 5,
          },
        },
        {
          text: 'Before the new financial year, write your practice head a one-page plan that closes the gap between your figures and the threshold.',
          minutes: 45,
          deepWork: true,
          rationale: 'A target agreed in advance is harder to move once you have met it.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Write down your originated fees, the threshold and the difference.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, work out how many such matters a year would meet the threshold.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-sustain-revenue',
      title: 'Sustain your own revenue',
      completionCriterion:
        'Your originated fees have met the threshold for two years, with no client above 40% of them.',
      steps: [
        {
          text: 'On the first Monday of the month, weight each opportunity in your pipeline by its likelihood, and book a call for the top three.',
          minutes: 40,
          deepWork: true,
          rationale: 'One good year can be luck. Equity is offered for revenue that repeats.',
          skill: LAW_SKILLS.businessDevelopment.name,
          smaller: { text: 'Ring the contact behind your largest open opportunity.', minutes: 10 },
          embedded: {
            text: "When you speak to the client about {task}, ask what is in next year's legal budget.",
            minutes: 5,
          },
        },
        {
          text: "This quarter, hold an unbilled review with your largest client's general counsel, and ask which work goes to other firms and why.",
          minutes: 45,
          deepWork: false,
          rationale:
            'The cheapest new revenue is the work that a satisfied client sends elsewhere.',
          skill: LAW_SKILLS.clientRelationships.name,
          smaller: {
            text: "Invite your largest client's general counsel to an annual review.",
            minutes: 5,
          },
          embedded: {
            text: 'When you deliver {task}, ask the client for one thing that the team could do better.',
            minutes: 5,
          },
        },
        {
          text: 'After your next successful matter, ask the client for an introduction to one peer at another company.',
          minutes: 20,
          deepWork: false,
          rationale:
            'A practice that rests on one client looks like a risk to those who would share it.',
          skill: LAW_SKILLS.businessDevelopment.name,
          smaller: {
            text: 'Work out what share of your fees came from your largest client last year.',
            minutes: 10,
          },
          embedded: {
            text: 'Note which other advisers are involved in {task}, and invite one to lunch.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-show-profit',
      title: 'Show profit and collect the cash',
      completionCriterion:
        "Your margin and your days to payment have beaten the group's average for four quarters.",
      steps: [
        {
          text: 'Before quarter end, rank your matters by margin with your finance manager, and decide to reprice, restaff or drop the bottom three.',
          minutes: 40,
          deepWork: true,
          rationale:
            "Equity partners share profit. Revenue at a thin margin lowers everyone's share.",
          skill: LAW_SKILLS.financialManagement.name,
          smaller: {
            text: 'Look up your largest write-off this year and note its cause.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you start {task}, check whether someone at a lower rate could do it.',
            minutes: 5,
          },
        },
        {
          text: 'On Friday, phone the clients behind your three oldest unpaid bills, and agree a payment date with each.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Management sees aged debt by partner every month, and reads it as a measure of control.',
          skill: LAW_SKILLS.financialManagement.name,
          smaller: { text: 'Chase your oldest unpaid bill with a personal note.', minutes: 5 },
          embedded: {
            text: 'Send the bill for {task} on the day that you finish it.',
            minutes: 10,
          },
        },
        {
          text: 'Before you send your next quote, prepare two priced options and decide what you will remove if the client asks for a discount.',
          minutes: 30,
          deepWork: true,
          rationale: 'A discount comes entirely out of profit. A smaller scope does not.',
          skill: LAW_SKILLS.financialManagement.name,
          smaller: {
            text: 'Compare your last fixed fee with the time that was actually recorded.',
            minutes: 10,
          },
          embedded: {
            text: 'If {task} goes beyond the agreed scope, tell the client before you do it.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-build-team',
      title: 'Keep a team busy and refer work',
      completionCriterion:
        'Your work occupies three other lawyers, and two other practices bill your clients.',
      steps: [
        {
          text: 'This month, make a senior associate the first contact for one of your clients, and tell the client yourself.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Your own hours have a ceiling. Equity-level profit comes from the hours of a team.',
          skill: LAW_SKILLS.supervision.name,
          smaller: {
            text: 'Work out how many hours others billed on your matters for each of your own.',
            minutes: 10,
          },
          embedded: {
            text: 'Give the lead on {task} to a senior associate, and keep only the final review.',
            minutes: 10,
          },
        },
        {
          text: 'This quarter, take an equity partner from another practice to meet one of your clients.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Those who vote on equity give up part of their share. They do it for people who send them work.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Send a partner in another practice one lead from your clients.',
            minutes: 5,
          },
          embedded: {
            text: 'Look in {task} for an issue that another practice should handle, and refer it.',
            minutes: 5,
          },
        },
        {
          text: 'This week, ask your best associate what would make them leave, and what they want to be doing in two years.',
          minutes: 25,
          deepWork: false,
          rationale: 'The board notices which partners lose people, and what replacing them costs.',
          skill: LAW_SKILLS.supervision.name,
          smaller: {
            text: 'Thank one associate for a specific piece of work, and copy the practice head.',
            minutes: 5,
          },
          embedded: {
            text: 'When {task} goes to the client, name the associate who did the work.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-equity-vote',
      title: 'Take a firm role and win the vote',
      completionCriterion:
        'You have delivered in one management role, and the board has put your admission to the vote.',
      steps: [
        {
          text: 'At your next meeting with the managing partner, offer to take on one problem that has a measurable result within a year.',
          minutes: 20,
          deepWork: false,
          rationale:
            'One finished job for the firm counts for more than seats on several committees.',
          skill: LAW_SKILLS.firmLeadership.name,
          smaller: {
            text: "Read the firm's strategy and mark the one goal that you could move.",
            minutes: 10,
          },
          embedded: {
            text: 'Note one thing in {task} that the firm could do better everywhere.',
            minutes: 5,
          },
        },
        {
          text: 'Three months before the vote, draft your paper for the board: three years of fees, margin and referrals, and the next three.',
          minutes: 60,
          deepWork: true,
          rationale: 'The paper must show that profit per partner rises when you are admitted.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Put your last three years of fees and margin in one table.',
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is billed, add its fees and margin to your equity paper.',
            minutes: 5,
          },
        },
        {
          text: 'Two months before the vote, ask your sponsor who has doubts, and visit the most influential of them to hear why.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Boards seldom call a vote that might fail. Objections are settled beforehand, in private.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Ask your sponsor which equity partner is least convinced.',
            minutes: 5,
          },
          embedded: {
            text: 'Ask an equity partner who hardly knows you for their view on a point in {task}.',
            minutes: 10,
          },
        },
      ],
    },
  ],
};
