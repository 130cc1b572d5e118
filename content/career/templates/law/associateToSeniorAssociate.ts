import { LAW_SKILLS } from '@/content/career/skills/lawSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const ASSOCIATE_TO_SENIOR_ASSOCIATE: PlanTemplate = {
  skills: [
    { skill: LAW_SKILLS.matterManagement, typical: 2, required: 4 },
    { skill: LAW_SKILLS.clientRelationships, typical: 2, required: 3 },
    { skill: LAW_SKILLS.supervision, typical: 1, required: 3 },
    { skill: LAW_SKILLS.drafting, typical: 3, required: 4 },
    { skill: LAW_SKILLS.commercialJudgement, typical: 2, required: 3 },
    { skill: LAW_SKILLS.negotiation, typical: 2, required: 3 },
    { skill: LAW_SKILLS.financialManagement, typical: 1, required: 3 },
    { skill: LAW_SKILLS.partnerSupport, typical: 2, required: 3 },
  ],
  networkStrategy: [
    'Work for at least three partners this year, so that your promotion does not rest on one opinion.',
    'Meet someone promoted in the last round each quarter, and ask what they would do in your place.',
    'Keep in touch with five client contacts at your own level. They will be promoted as you are.',
    'Tell whoever allocates work which experience you still lack, and remind them every two months.',
  ],
  milestones: [
    {
      id: 'law-senior-criteria',
      title: 'Find out what promotion takes',
      completionCriterion:
        'You have the written criteria, and a partner has named your two main gaps.',
      steps: [
        {
          text: 'After your next call with your supervising partner, ask what they would need to see before putting you forward for senior associate.',
          minutes: 15,
          deepWork: false,
          rationale:
            'The framework lists everything. Your partner will name the two things that are actually discussed.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Send your supervising partner two lines asking for ten minutes on your route to senior associate.',
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, ask the partner what a senior associate would have done differently.',
            minutes: 5,
          },
        },
        {
          text: 'This week, get the competency framework from HR and write one matter beside each senior associate criterion. Mark those left blank.',
          minutes: 30,
          deepWork: true,
          rationale:
            'Criteria that you cannot yet show tell you which work to ask for while there is still time.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Email HR for the senior associate criteria and the date when nominations close.',
            minutes: 5,
          },
          embedded: {
            text: 'After {task}, note which promotion criterion it is evidence for.',
            minutes: 5,
          },
        },
        {
          text: 'Before your next appraisal, compare three of your drafts with what the partner sent out, and list the changes that recur.',
          minutes: 30,
          deepWork: true,
          rationale:
            "A senior associate's draft goes out nearly untouched. The recurring changes are your distance from that.",
          skill: LAW_SKILLS.drafting.name,
          smaller: {
            text: 'Compare your latest draft with the final version and note the largest change.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you send {task}, reread it for the correction that this partner makes most often.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'law-run-workstream',
      title: 'Run a workstream on your own',
      completionCriterion:
        'You have taken one workstream from instruction to completion, with the partner reviewing only the result.',
      steps: [
        {
          text: 'At the next kick-off, ask the lead partner for one named workstream, and agree which decisions you can take without them.',
          minutes: 15,
          deepWork: false,
          rationale:
            'Responsibility is shared out in the first two days of a matter, mostly to those who ask.',
          skill: LAW_SKILLS.matterManagement.name,
          smaller: {
            text: 'Choose the workstream that you want on your busiest matter, and message the senior associate about it.',
            minutes: 5,
          },
          embedded: {
            text: 'When you report on {task}, offer to own the whole workstream around it.',
            minutes: 5,
          },
        },
        {
          text: 'Before your next check-in with the partner, turn your open points into an issues list with a recommendation beside each.',
          minutes: 25,
          deepWork: true,
          rationale: 'Partners judge readiness by whether you bring them questions or answers.',
          skill: LAW_SKILLS.commercialJudgement.name,
          smaller: {
            text: 'Take the hardest open point on your matter and write your recommendation in two sentences.',
            minutes: 10,
          },
          embedded: {
            text: 'When a question comes up in {task}, send it to the partner with your proposed answer.',
            minutes: 5,
          },
        },
        {
          text: 'Before the next call with the other side, agree with the partner two points that you will lead, and your fallback on each.',
          minutes: 20,
          deepWork: false,
          rationale: 'A partner can vouch for your negotiating only after hearing you do it.',
          skill: LAW_SKILLS.negotiation.name,
          smaller: {
            text: 'Pick one point for the next call with the other side, and write your opening and your fallback.',
            minutes: 10,
          },
          embedded: {
            text: 'While you work on {task}, pick one point that you could argue yourself and ask to take it.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-supervise-juniors',
      title: 'Supervise juniors well',
      completionCriterion:
        'A junior has delivered work under your supervision on two matters and would say that you taught them something.',
      steps: [
        {
          text: 'Tomorrow morning, hand one task to a trainee with the purpose, an example, a time limit and a halfway check.',
          minutes: 20,
          deepWork: false,
          rationale:
            'The firm earns more from a senior associate because work flows through them to others.',
          skill: LAW_SKILLS.supervision.name,
          smaller: {
            text: 'Mark one item on your list that a trainee could do, and ask who has capacity.',
            minutes: 5,
          },
          embedded: {
            text: 'Split off the first draft or the checking in {task}, and brief a junior on it.',
            minutes: 10,
          },
        },
        {
          text: 'After your next mark-up, sit with the junior and explain the three changes that matter most.',
          minutes: 15,
          deepWork: false,
          rationale:
            'Juniors are often asked for upward feedback, and they remember who explained things.',
          skill: LAW_SKILLS.supervision.name,
          smaller: {
            text: 'Send a junior one thing to keep and one to change from their last piece of work.',
            minutes: 5,
          },
          embedded: {
            text: 'Let a junior watch you do part of {task}, and explain your choices aloud.',
            minutes: 10,
          },
        },
        {
          text: 'This month, write a one-page guide to the task that trainees in your team most often get wrong, and send it to the know-how lawyer.',
          minutes: 40,
          deepWork: true,
          rationale:
            'Written guidance saves you the same explanation every rotation, and counts as a contribution to the firm.',
          skill: LAW_SKILLS.supervision.name,
          smaller: {
            text: "List the five mistakes that you correct most often in trainees' work.",
            minutes: 10,
          },
          embedded: {
            text: 'As you do {task}, write its steps down as a checklist for the next junior.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'law-client-contact',
      title: "Become a client's day-to-day contact",
      completionCriterion: 'A client contact calls you first, without copying the partner.',
      steps: [
        {
          text: "This week, offer the partner to take over the client's weekly update, and send the first one in your own name.",
          minutes: 25,
          deepWork: false,
          rationale: 'Clients call whoever last told them clearly where things stand.',
          skill: LAW_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Ask the partner whether the next client update can go out in your name.',
            minutes: 5,
          },
          embedded: {
            text: 'When {task} is ready, ask to be the one who takes the client through it.',
            minutes: 5,
          },
        },
        {
          text: 'After you next send advice, phone your counterpart at the client and ask who needs to approve it and what they will worry about.',
          minutes: 15,
          deepWork: false,
          rationale:
            'You learn what the advice is for, and they learn that you make their job easier.',
          skill: LAW_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Answer one client email today with a short phone call instead.',
            minutes: 5,
          },
          embedded: {
            text: 'Before you finish {task}, ask your client contact which format would be easiest to pass on.',
            minutes: 5,
          },
        },
        {
          text: 'Within a week of the next completion or hearing, invite your counterpart to coffee and ask what is coming up in their year.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Most associates disappear when a matter ends, so the one who stays in touch is remembered.',
          skill: LAW_SKILLS.commercialJudgement.name,
          smaller: {
            text: 'Send a contact from a finished matter two lines asking how it has worked out.',
            minutes: 5,
          },
          embedded: {
            text: 'If {task} raises a point that affects another client, tell the partner and offer to write to them.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-run-matter',
      title: 'Run a whole matter, fees included',
      completionCriterion:
        'You have run one matter from fee estimate to paid bill, with the partner supervising lightly.',
      steps: [
        {
          text: 'When the next small instruction arrives, ask the partner to let you run it, with one check-in a week.',
          minutes: 15,
          deepWork: false,
          rationale:
            'Committees promote people who are already doing the job. A small matter is the safest proof.',
          skill: LAW_SKILLS.matterManagement.name,
          smaller: {
            text: 'Tell one partner today that you would like to run their next small matter.',
            minutes: 5,
          },
          embedded: {
            text: 'Alongside {task}, sketch the timetable for the rest of the matter and send it to the partner.',
            minutes: 10,
          },
        },
        {
          text: 'Before month end, get the time report for your main matter from finance, compare it with the estimate and tell the partner where it will land.',
          minutes: 25,
          deepWork: true,
          rationale:
            'Few associates look at the money. Preventing one write-off is noticed at once.',
          skill: LAW_SKILLS.financialManagement.name,
          smaller: {
            text: 'Ask finance for the unbilled time and the fee estimate on your main matter.',
            minutes: 5,
          },
          embedded: {
            text: 'When you record time for {task}, check whether it falls within the agreed scope.',
            minutes: 5,
          },
        },
        {
          text: 'For the next new matter, offer the partner a first draft of the fee estimate, with stages, staffing and assumptions.',
          minutes: 30,
          deepWork: true,
          rationale: 'Scoping a matter shows that you can see its whole course before it starts.',
          skill: LAW_SKILLS.financialManagement.name,
          smaller: {
            text: 'Read the fee estimate for your current matter and mark the assumption most likely to fail.',
            minutes: 10,
          },
          embedded: {
            text: 'Estimate the hours for {task} before you start, and compare afterwards.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-senior-nomination',
      title: "Win two partners' backing",
      completionCriterion:
        'Two partners have given written feedback and said that they will support your promotion.',
      steps: [
        {
          text: 'Within two days of your next matter ending, ask the partner for three written lines on what you handled at senior level.',
          minutes: 15,
          deepWork: false,
          rationale:
            'Feedback collected months later is vague, and vague praise loses to specific praise.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'List the partners who saw your best work this year, and message one for feedback.',
            minutes: 5,
          },
          embedded: {
            text: 'When you deliver {task}, ask the partner for one line of feedback by email.',
            minutes: 5,
          },
        },
        {
          text: 'This week, ask a partner in your group whom you have never worked for to keep you in mind for their next matter.',
          minutes: 15,
          deepWork: false,
          rationale:
            'One supporter can look like favouritism. A second makes it the view of the group.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Choose the partner whose opinion you most lack, and find out what they are working on.',
            minutes: 5,
          },
          embedded: {
            text: 'Take one question from {task} to a partner who does not yet know your work.',
            minutes: 10,
          },
        },
        {
          text: 'A month before nominations, send your supervising partner one page with three matters that show you working as a senior associate.',
          minutes: 45,
          deepWork: true,
          rationale:
            'Your partner will argue your case in a few minutes, using whatever is to hand.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Write three bullet points that your partner could read out about you.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, add two sentences about your part to your self-assessment.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
