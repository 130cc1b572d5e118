import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const SENIOR_CONSULTANT_TO_MANAGER: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.projectLeadership, typical: 2, required: 3 },
    { skill: CONSULTING_SKILLS.economics, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.coaching, typical: 2, required: 3 },
    { skill: CONSULTING_SKILLS.clientRelationships, typical: 2, required: 3 },
    { skill: CONSULTING_SKILLS.selling, typical: 1, required: 2 },
    { skill: CONSULTING_SKILLS.riskAndQuality, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.storylining, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 2, required: 4 },
  ],
  networkStrategy: [
    'Meet your career coach every month, and ask who will be in the room when promotions are decided.',
    'Work directly for one director or partner who has the pipeline to need another manager.',
    'Get to know the finance and risk contacts for your engagements before you need them.',
    'Keep in touch with three client counterparts after their projects end.',
  ],
  milestones: [
    {
      id: 'big4-lead-workstream',
      title: 'Lead a workstream and its people',
      completionCriterion:
        'You have delivered a workstream through two juniors, who both gave you good upward feedback.',
      steps: [
        {
          text: 'Before the next phase is staffed, ask your manager for a workstream with at least one junior reporting to you.',
          minutes: 15,
          deepWork: false,
          rationale: 'Excellent work done alone is evidence for your present grade only.',
          skill: CONSULTING_SKILLS.projectLeadership.name,
          smaller: {
            text: 'Tell your resource manager that your next role needs to include a junior.',
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, offer to plan the next phase of the workstream.',
            minutes: 5,
          },
        },
        {
          text: 'On Monday, agree with each junior what they will finish this week and what good looks like. Review it on Friday.',
          minutes: 25,
          deepWork: false,
          rationale:
            'Upward feedback is read at the promotion meeting, and clear briefing is what juniors value most.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: { text: 'Give one junior a specific piece of feedback today.', minutes: 5 },
          embedded: {
            text: 'Brief a junior on one part of {task}, and leave the corrections to them.',
            minutes: 10,
          },
        },
        {
          text: 'A week before the next steering meeting, draft the summary for the whole project and offer it to your manager.',
          minutes: 45,
          deepWork: true,
          rationale: 'It shows the director that you see beyond your own workstream.',
          skill: CONSULTING_SKILLS.storylining.name,
          smaller: {
            text: "Write the project's status in three lines: progress, risk and the decision needed.",
            minutes: 10,
          },
          embedded: {
            text: 'Add a three-line summary for the client sponsor to the top of {task}.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-engagement-finances',
      title: "Run an engagement's budget and risk",
      completionCriterion:
        'You have handled the forecast, the billing and the risk steps of one engagement for three months.',
      steps: [
        {
          text: "Before month end, ask your manager to take you through the engagement's budget, and offer to prepare the next forecast.",
          minutes: 30,
          deepWork: false,
          rationale:
            "Finances are the part of a manager's job that candidates most often have never touched.",
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: "Ask your manager for access to the engagement's financial report.",
            minutes: 5,
          },
          embedded: {
            text: 'Compare the hours that you spend on {task} with the hours budgeted for it.',
            minutes: 5,
          },
        },
        {
          text: 'When the next engagement is set up, ask the manager to let you run the conflict check, the acceptance steps and the engagement letter.',
          minutes: 30,
          deepWork: false,
          rationale:
            'A partner signs for scope and risk, and will only promote someone whom they trust to get them right.',
          skill: CONSULTING_SKILLS.riskAndQuality.name,
          smaller: {
            text: 'Read your current engagement letter, and note the scope and the exclusions.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you send {task}, check which quality review it needs.',
            minutes: 5,
          },
        },
        {
          text: 'When the client next asks for something extra, work out its cost and draft a change request for your manager that day.',
          minutes: 30,
          deepWork: true,
          rationale:
            'Unpaid extras are where margin goes. Recovering one gives your case a number.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'List what the team is doing that the statement of work does not cover.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you start {task}, check that it is in the statement of work.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-first-proposal',
      title: 'Help to win a piece of work',
      completionCriterion:
        'You have written the approach and the pricing for a proposal that went to a client.',
      steps: [
        {
          text: 'This week, ask a director in your practice for a section of their next proposal.',
          minutes: 15,
          deepWork: false,
          rationale: 'Proposals put you in front of the people who decide on promotions.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: { text: 'Ask the bid team which proposals are due this month.', minutes: 5 },
          embedded: {
            text: 'When {task} is done, write it up as an anonymous credential for proposals.',
            minutes: 10,
          },
        },
        {
          text: 'Before this project ends, ask your client counterpart what they will struggle with next, and tell the director that day.',
          minutes: 25,
          deepWork: false,
          rationale:
            'You hear things on site that no partner does, and a lead is remembered with your name on it.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Send your manager one client problem that you have noticed outside the scope.',
            minutes: 5,
          },
          embedded: {
            text: 'When you discuss {task} with the client, ask what comes after it for them.',
            minutes: 5,
          },
        },
        {
          text: 'For the next proposal, build the staffing plan and the price, and ask the director to explain what they change.',
          minutes: 45,
          deepWork: true,
          rationale: 'You learn how the grade mix drives margin before you have to answer for it.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'Read the pricing sheet of your current engagement, and find its target margin.',
            minutes: 10,
          },
          embedded: {
            text: 'Note how long {task} really took, for the next estimate.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-acting-manager',
      title: 'Act as the manager',
      completionCriterion:
        'You have run a small engagement or covered for a manager, reporting directly to a director.',
      steps: [
        {
          text: "At your next one-to-one, ask to cover your manager's next leave, with the client and the director told in advance.",
          minutes: 15,
          deepWork: false,
          rationale: 'Two weeks of cover lets a director say that they have seen you do the job.',
          skill: CONSULTING_SKILLS.projectLeadership.name,
          smaller: { text: 'Ask your manager when they are next away.', minutes: 5 },
          embedded: {
            text: 'When {task} is ready, ask to take the director through it yourself.',
            minutes: 5,
          },
        },
        {
          text: 'This week, ask your manager to let you chair the client status meeting, and send the actions in your own name.',
          minutes: 30,
          deepWork: false,
          rationale: 'Once the client treats you as the manager, the promotion confirms a fact.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Draft the agenda for the next status meeting and send it to your manager.',
            minutes: 10,
          },
          embedded: {
            text: 'Report on {task} to the client yourself at the next status meeting.',
            minutes: 5,
          },
        },
        {
          text: "On Friday, take the project's largest risk to the director, with two options and your recommendation.",
          minutes: 20,
          deepWork: false,
          rationale: 'Directors trust managers who bring bad news early and with a plan.',
          skill: CONSULTING_SKILLS.riskAndQuality.name,
          smaller: {
            text: 'Write down the one thing most likely to delay the project, and who can prevent it.',
            minutes: 5,
          },
          embedded: {
            text: 'As you work on {task}, add any new risk to the log with an owner.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-manager-case',
      title: 'Get your case argued in the room',
      completionCriterion:
        'Your coach has your case, and two directors or partners have agreed to speak for it.',
      steps: [
        {
          text: 'Six months before year end, ask your coach how many manager places the practice expects, and where you stand.',
          minutes: 20,
          deepWork: false,
          rationale: 'Promotion to manager needs a business need as well as readiness.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Ask your coach for the nomination date and the case template.',
            minutes: 5,
          },
          embedded: {
            text: 'After you review {task} with your manager, ask whether they would promote you this year.',
            minutes: 5,
          },
        },
        {
          text: 'Six weeks before nominations, send your coach a page with one example each of leading people, running a budget and winning work.',
          minutes: 45,
          deepWork: true,
          rationale: 'A case with a gap in its evidence is the easiest to put off for a year.',
          skill: CONSULTING_SKILLS.storylining.name,
          smaller: {
            text: 'Write one example of manager-level work, with a figure and a witness.',
            minutes: 10,
          },
          embedded: {
            text: "After {task}, note which part of it was a manager's work and who saw it.",
            minutes: 5,
          },
        },
        {
          text: 'A month before the promotion meeting, ask two directors who will attend whether they will speak for you.',
          minutes: 25,
          deepWork: false,
          rationale: 'Ratings get overturned in the room, according to who speaks up.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: { text: 'Ask your coach who will attend the promotion meeting.', minutes: 5 },
          embedded: {
            text: 'When {task} goes well, ask the director to tell your coach.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
