import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const CONSULTANT_TO_MANAGER: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.projectLeadership, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.storylining, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.problemSolving, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.coaching, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.clientRelationships, typical: 2, required: 3 },
    { skill: CONSULTING_SKILLS.presenting, typical: 3, required: 4 },
    { skill: CONSULTING_SKILLS.ownership, typical: 3, required: 5 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 2, required: 4 },
  ],
  networkStrategy: [
    'Choose two partners to work with repeatedly. A first manager role comes from someone who already trusts you.',
    'Tell your staffing coordinator each month that you are ready for an acting manager role.',
    'Keep in touch with two strong analysts who would join your first team.',
    'Call one former client counterpart each month, with nothing to sell.',
    'Ask a first-year manager what they wish that they had practised beforehand.',
  ],
  milestones: [
    {
      id: 'strategy-hardest-workstream',
      title: 'Lead the hardest workstream',
      completionCriterion:
        'You have delivered the workstream on which the answer depended, with little steering from your manager.',
      steps: [
        {
          text: 'Before workstreams are next assigned, ask your manager for the one that worries the partner most.',
          minutes: 15,
          deepWork: false,
          rationale:
            'Partners give their attention to the hard workstream, so that is where they form a view of you.',
          skill: CONSULTING_SKILLS.ownership.name,
          smaller: {
            text: 'Ask your manager which question on this project worries the partner most.',
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, offer to take the most difficult open question as well.',
            minutes: 5,
          },
        },
        {
          text: 'Before the next session with the partner, write a one-page answer for your workstream, with the two facts that would overturn it.',
          minutes: 40,
          deepWork: true,
          rationale: 'Managers commit to an answer early and say how sure they are.',
          skill: CONSULTING_SKILLS.problemSolving.name,
          smaller: {
            text: 'Write your current answer in three sentences, and mark the weakest.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you start {task}, write the answer that you would give the partner today.',
            minutes: 5,
          },
        },
        {
          text: 'This week, set up a weekly one-to-one with the client who owns your workstream, and ask what could block the recommendation.',
          minutes: 20,
          deepWork: false,
          rationale:
            "Client feedback that names you is the strongest line in a consultant's review.",
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Ask your client counterpart who is most likely to object to your findings.',
            minutes: 5,
          },
          embedded: {
            text: 'Show your client counterpart an early version of {task}, and ask what their boss will say.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'strategy-coach-junior',
      title: 'Coach a junior',
      completionCriterion:
        'An analyst has delivered a module under your guidance and credits you in their feedback.',
      steps: [
        {
          text: "At your next check-in, offer your manager to supervise the analyst's work for the rest of this phase.",
          minutes: 15,
          deepWork: false,
          rationale:
            'Developing an analyst frees your manager, and gives the committee evidence that you get results through others.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'Ask the analyst on your team what they most want to learn on this project.',
            minutes: 5,
          },
          embedded: {
            text: 'Give one part of {task} to an analyst, with a sketch of the output and a deadline.',
            minutes: 10,
          },
        },
        {
          text: 'On Friday, give the analyst one thing to keep and one to change, each with an example. Then ask for the same.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Upward feedback starts to count at manager level, and first impressions spread among analysts.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'Tell the analyst one specific thing that they did well today.',
            minutes: 5,
          },
          embedded: {
            text: 'After {task}, ask the junior who helped what would have made your briefing clearer.',
            minutes: 5,
          },
        },
        {
          text: "The next time an analyst's slide is wrong, talk it through with questions and leave the fixing to them.",
          minutes: 25,
          deepWork: false,
          rationale: "New managers most often fail by redoing the team's work at night.",
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'Return one slide to its author with three comments, without editing it.',
            minutes: 10,
          },
          embedded: {
            text: 'Think aloud with an analyst for the first ten minutes of {task}.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'strategy-overall-storyline',
      title: 'Write the overall storyline',
      completionCriterion:
        'A steering committee has heard a storyline that you drafted for the whole team.',
      steps: [
        {
          text: 'A week before the next steering committee, draft the executive summary across all workstreams and offer it to your manager.',
          minutes: 60,
          deepWork: true,
          rationale:
            'Seeing the whole answer is the clearest difference between a consultant and a manager.',
          skill: CONSULTING_SKILLS.storylining.name,
          smaller: { text: "Write the whole project's answer in five bullet points.", minutes: 10 },
          embedded: {
            text: 'As you finish {task}, write one sentence on how it changes the overall answer.',
            minutes: 10,
          },
        },
        {
          text: 'This week, spend ten minutes with each teammate on their findings, and tell your manager where two workstreams disagree.',
          minutes: 30,
          deepWork: false,
          rationale: 'Contradictions between workstreams are what a client finds first.',
          skill: CONSULTING_SKILLS.problemSolving.name,
          smaller: {
            text: "Read one teammate's latest slides and check their numbers against yours.",
            minutes: 10,
          },
          embedded: {
            text: 'Check the assumptions in {task} with the owner of the neighbouring workstream.',
            minutes: 5,
          },
        },
        {
          text: 'Before the next steering committee, ask the partner to let you brief one of its members in advance.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Decisions are made in the briefings before the meeting, and a manager has to be able to run them.',
          skill: CONSULTING_SKILLS.presenting.name,
          smaller: {
            text: "Write down each steering committee member's likeliest objection.",
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is ready, rehearse its message as you would give it to the chief executive in a minute.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'strategy-acting-manager',
      title: 'Act as the manager',
      completionCriterion:
        "You have run a team for at least four weeks, and the partner's review says that you managed it.",
      steps: [
        {
          text: 'This week, tell your staffing coordinator and your closest partner that you want an acting manager role, and by when.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Promotion follows a spell in the role, and those spells go to people who have asked.',
          skill: CONSULTING_SKILLS.projectLeadership.name,
          smaller: {
            text: 'Ask your manager whether you can cover their next days away.',
            minutes: 5,
          },
          embedded: {
            text: 'When you review {task} with the partner, ask about small projects that need an acting manager.',
            minutes: 5,
          },
        },
        {
          text: "On Friday, draft next week's plan for the whole team, and ask your manager to let you run Monday's check-in from it.",
          minutes: 30,
          deepWork: true,
          rationale: 'You practise the job while someone is still there to catch mistakes.',
          skill: CONSULTING_SKILLS.projectLeadership.name,
          smaller: {
            text: 'List the three things that the team must finish next week, with an owner for each.',
            minutes: 10,
          },
          embedded: {
            text: 'While planning {task}, note who depends on it and agree the handover with them.',
            minutes: 5,
          },
        },
        {
          text: 'When the client next asks for something extra, propose to your manager what to drop in return, and lead that conversation.',
          minutes: 20,
          deepWork: false,
          rationale:
            "Partners trust a manager who protects the team's scope and keeps the client content.",
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Reread the proposal and list what the team is doing beyond it.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you start {task}, check that it is in the agreed scope.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'strategy-two-partners',
      title: "Win two partners' support",
      completionCriterion:
        'Two partners have told your evaluator that they would staff you as their manager.',
      steps: [
        {
          text: 'After the next partner review, ask the partner: would you staff me as your manager tomorrow, and if not, why not?',
          minutes: 15,
          deepWork: false,
          rationale:
            'The committee will ask this partner whether you are ready. Hear the answer first.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: "Ask the partner's assistant for 15 minutes of feedback time this week.",
            minutes: 5,
          },
          embedded: {
            text: 'After you present {task}, ask the partner what a manager would have added.',
            minutes: 5,
          },
        },
        {
          text: 'This month, offer a second partner a few pages for a proposal that you would like to manage.',
          minutes: 45,
          deepWork: true,
          rationale: 'Whoever helps to write the proposal is the first choice to run the project.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Ask a partner whom you have worked for which proposals they have coming up.',
            minutes: 5,
          },
          embedded: {
            text: 'Send a second partner one general insight from {task} that bears on their clients.',
            minutes: 10,
          },
        },
        {
          text: 'A month before the committee, give your evaluator three examples of manager-level work and the partners to call.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Someone who has not worked with you presents your case, and can only use what they are told.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'List the five people whom your evaluator should call, and what each saw.',
            minutes: 10,
          },
          embedded: {
            text: "After {task}, note which part of it was a manager's work and who saw it.",
            minutes: 5,
          },
        },
      ],
    },
  ],
};
