import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const ANALYST_TO_CONSULTANT: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.analysis, typical: 2, required: 4 },
    { skill: CONSULTING_SKILLS.problemSolving, typical: 2, required: 3 },
    { skill: CONSULTING_SKILLS.ownership, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.storylining, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.presenting, typical: 1, required: 3 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 1, required: 3 },
  ],
  networkStrategy: [
    'Speak to your staffing coordinator two weeks before each project ends, and name the role that you need next.',
    'Work twice with one manager who rates you. Growth between two projects is the best evidence.',
    'Meet your adviser every two months, and bring your latest feedback in writing.',
    'Ask someone promoted in the last round which project made the difference.',
  ],
  milestones: [
    {
      id: 'consulting-reliable-analysis',
      title: 'Deliver analysis that nobody rechecks',
      completionCriterion:
        'Your manager has used your numbers with the client for a whole project without finding an error.',
      steps: [
        {
          text: 'Before your next review with your manager, add a checks tab to your model: totals against the source, units and one outside benchmark.',
          minutes: 30,
          deepWork: true,
          rationale:
            'One wrong number in front of a client is remembered at the next review. Trust in your figures comes first.',
          skill: CONSULTING_SKILLS.analysis.name,
          smaller: {
            text: 'Trace the most important number on your slides back to its source.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you send {task}, estimate the result top-down and compare the two.',
            minutes: 10,
          },
        },
        {
          text: 'Before you start your next analysis, sketch the slide that you expect it to produce and show it to your manager.',
          minutes: 15,
          deepWork: false,
          rationale: 'A two-minute look at a sketch saves a night of analysis that nobody needed.',
          skill: CONSULTING_SKILLS.problemSolving.name,
          smaller: {
            text: 'Write the headline that you expect your current analysis to prove.',
            minutes: 5,
          },
          embedded: {
            text: 'Before you start {task}, write down the answer that you expect and what would change it.',
            minutes: 5,
          },
        },
        {
          text: 'This week, ask the best modeller on your team to break your model, and note what they test first.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Most model errors show up under a few simple tests, and those become your checklist.',
          skill: CONSULTING_SKILLS.analysis.name,
          smaller: {
            text: "Set your model's main input to zero, then double it, and see whether the results make sense.",
            minutes: 10,
          },
          embedded: {
            text: 'As you work on {task}, record the source and date beside every assumption.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'consulting-own-module',
      title: 'Own a module from start to finish',
      completionCriterion:
        'You have planned and delivered one module, from the question to the recommendation.',
      steps: [
        {
          text: 'At your next kick-off or Monday check-in, ask your manager for one whole question to answer, in place of a list of analyses.',
          minutes: 15,
          deepWork: false,
          rationale: "The committee promotes analysts who have already done a consultant's job.",
          skill: CONSULTING_SKILLS.ownership.name,
          smaller: {
            text: 'Tell your manager which part of the project you would like to own.',
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, propose the next two steps yourself.',
            minutes: 5,
          },
        },
        {
          text: 'Before the next problem-solving session, draw an issue tree for your module and tell your manager which branch you would drop.',
          minutes: 40,
          deepWork: true,
          rationale: 'Choosing what to leave out is the judgement that separates the two grades.',
          skill: CONSULTING_SKILLS.problemSolving.name,
          smaller: {
            text: "Write your module's question and the three things that must be true for your answer.",
            minutes: 10,
          },
          embedded: {
            text: 'Before you go deeper into {task}, ask which client decision it changes.',
            minutes: 5,
          },
        },
        {
          text: 'At the end of each day this week, send your manager three lines: what you found, what comes next and where you are stuck.',
          minutes: 10,
          deepWork: false,
          rationale: 'Managers give more scope to people whom they never have to chase.',
          skill: CONSULTING_SKILLS.ownership.name,
          smaller: {
            text: 'Tell your manager today about the one thing most likely to be late.',
            minutes: 5,
          },
          embedded: {
            text: 'Halfway through {task}, send your manager the emerging answer without being asked.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'consulting-first-presentation',
      title: 'Present your own work to a client',
      completionCriterion:
        'You have presented your findings to a client manager and answered the questions yourself.',
      steps: [
        {
          text: 'Two days before the next client meeting, ask your manager for two slides to present, and rehearse them once together.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Reviewers need to have seen you with a client. Speaking parts are rarely offered unprompted.',
          skill: CONSULTING_SKILLS.presenting.name,
          smaller: {
            text: 'Ask your manager for one slide to present at the next client meeting.',
            minutes: 5,
          },
          embedded: {
            text: 'When {task} is discussed with the client, ask to explain your part yourself.',
            minutes: 5,
          },
        },
        {
          text: 'Before your next slide review, rewrite each of your titles as a conclusion, and read them in order to a teammate.',
          minutes: 25,
          deepWork: true,
          rationale:
            'If the titles make the argument alone, your manager stops rewriting your pages.',
          skill: CONSULTING_SKILLS.storylining.name,
          smaller: {
            text: 'Rewrite the titles of your three most important slides as conclusions.',
            minutes: 10,
          },
          embedded: {
            text: 'Add one sentence to the top of {task} that says what the client should do.',
            minutes: 5,
          },
        },
        {
          text: 'This week, meet your client counterpart alone and take them through your numbers before anyone senior sees them.',
          minutes: 30,
          deepWork: false,
          rationale: 'A client who has checked your figures will defend them in the meeting.',
          skill: CONSULTING_SKILLS.presenting.name,
          smaller: {
            text: 'Phone your client counterpart to confirm one assumption.',
            minutes: 10,
          },
          embedded: {
            text: 'Get the input that you need for {task} by calling the client instead of emailing.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'consulting-close-review-gap',
      title: 'Close the gap from your last review',
      completionCriterion:
        'Two managers have confirmed in writing that your main development point has improved.',
      steps: [
        {
          text: 'At your next one-to-one, tell your manager the main development point from your last review, and agree what fixed would look like.',
          minutes: 15,
          deepWork: false,
          rationale:
            'Committees read reviews in sequence. The same criticism twice counts for much more than once.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Reread your last review and write its main criticism in one sentence.',
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, ask for feedback on your main development point only.',
            minutes: 5,
          },
        },
        {
          text: 'Two weeks before this project ends, tell your staffing coordinator which role would let you prove the missing skill.',
          minutes: 15,
          deepWork: false,
          rationale: 'You can only be rated on what your projects give you the chance to show.',
          skill: CONSULTING_SKILLS.ownership.name,
          smaller: {
            text: 'Send your staffing coordinator two lines on what you need from your next project.',
            minutes: 5,
          },
          embedded: {
            text: 'When you finish {task}, ask for a next task that tests your weakest skill.',
            minutes: 5,
          },
        },
        {
          text: 'Three weeks before the review committee, send your evaluator three before-and-after examples and the names of those who saw them.',
          minutes: 30,
          deepWork: true,
          rationale:
            'Your evaluator has many files and little time. Specific examples get repeated in the room.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Write down one thing that you do now and could not do six months ago.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, save the before and after versions for your review.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
