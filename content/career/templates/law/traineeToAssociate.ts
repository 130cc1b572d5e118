import { LAW_SKILLS } from '@/content/career/skills/lawSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const TRAINEE_TO_ASSOCIATE: PlanTemplate = {
  skills: [
    { skill: LAW_SKILLS.legalAnalysis, typical: 2, required: 3 },
    { skill: LAW_SKILLS.drafting, typical: 1, required: 3 },
    { skill: LAW_SKILLS.reliability, typical: 2, required: 4 },
    { skill: LAW_SKILLS.matterManagement, typical: 1, required: 2 },
    { skill: LAW_SKILLS.commercialJudgement, typical: 1, required: 2 },
    { skill: LAW_SKILLS.partnerSupport, typical: 1, required: 3 },
  ],
  networkStrategy: [
    "Ask a newly qualified lawyer in your first-choice team how last year's places were really decided.",
    'Keep in touch with each past supervisor once a quarter. They will be asked about you.',
    'Do one piece of work for the partner who decides on hiring in your first-choice team.',
    'Get to know the juniors at clients and on the other side. In ten years they will be instructing lawyers.',
  ],
  milestones: [
    {
      id: 'law-choose-team',
      title: 'Choose the team you want to join',
      completionCriterion:
        'You have a first and a second choice, and know how many places each expects to have.',
      steps: [
        {
          text: 'Over coffee this week, ask the newest associate in your preferred team who chose them, and what tipped the decision.',
          minutes: 20,
          deepWork: false,
          rationale:
            'The formal process often confirms a view that two or three people formed months earlier.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Message the newest associate in your preferred team with one question: who decides on places?',
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, ask your supervisor which teams expect to hire this year.',
            minutes: 5,
          },
        },
        {
          text: 'Before your next rotation review, compare two teams on workload, recent hires and the work that a third-year does there.',
          minutes: 30,
          deepWork: true,
          rationale:
            'Places follow demand. A busy team that has just lost an associate is the likeliest to hire.',
          skill: LAW_SKILLS.commercialJudgement.name,
          smaller: {
            text: 'Write down your two preferred teams, with one reason why each might need another associate.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note which part you would happily do every week for five years.',
            minutes: 5,
          },
        },
        {
          text: 'Today, email whoever runs trainee development for the application dates and every admission requirement that you still lack.',
          minutes: 15,
          deepWork: false,
          rationale: 'A missing form or exam can delay admission however good your reviews are.',
          skill: LAW_SKILLS.reliability.name,
          smaller: {
            text: 'Find the application deadline on the intranet and put it in your calendar.',
            minutes: 5,
          },
          embedded: {
            text: 'When you record your time for {task}, add it to your training record too.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-reliable-work',
      title: 'Hand in work that needs no second check',
      completionCriterion: 'A supervisor has sent three of your drafts on with only minor changes.',
      steps: [
        {
          text: 'This week, compare your last draft with the version that your supervisor sent out, and turn the changes into a checklist.',
          minutes: 30,
          deepWork: true,
          rationale:
            'Supervisors forgive a mistake once. What they remember is whether it came back.',
          skill: LAW_SKILLS.drafting.name,
          smaller: {
            text: 'Open the last mark-up that you received and write down the three most frequent corrections.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you hand in {task}, check only the names, dates, defined terms and cross-references.',
            minutes: 10,
          },
        },
        {
          text: 'Before you send your next research note, rewrite its opening for your supervisor: the answer, your confidence, and what is still open.',
          minutes: 25,
          deepWork: true,
          rationale:
            'Trainees report what they found. Associates say what it means, and that is what a hiring partner looks for.',
          skill: LAW_SKILLS.legalAnalysis.name,
          smaller: {
            text: 'Take your last research note and write its answer in three sentences.',
            minutes: 10,
          },
          embedded: {
            text: 'Put a two-line conclusion at the top of {task} before you send it.',
            minutes: 5,
          },
        },
        {
          text: 'After your next briefing, email your supervisor three lines: what you will produce, by when, and what you are assuming.',
          minutes: 10,
          deepWork: false,
          rationale:
            'Most disappointing work was misunderstood at the start, when it was cheap to correct.',
          skill: LAW_SKILLS.reliability.name,
          smaller: {
            text: 'Tell your supervisor today where your oldest open task stands, before they ask.',
            minutes: 5,
          },
          embedded: {
            text: 'Before you start {task}, confirm the deadline and the expected length with whoever gave it to you.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-own-process',
      title: 'Own one part of a live matter',
      completionCriterion:
        'You have run a checklist, bundle or disclosure exercise to its deadline without being chased.',
      steps: [
        {
          text: 'At the next team catch-up, ask the senior associate to let you own the closing checklist or the bundle.',
          minutes: 15,
          deepWork: false,
          rationale:
            'Whoever keeps the list knows the whole matter, and the team comes to depend on them.',
          skill: LAW_SKILLS.matterManagement.name,
          smaller: {
            text: 'Message the senior associate with one tracker that you could take off their hands.',
            minutes: 5,
          },
          embedded: {
            text: 'When you finish {task}, offer to take on the step that follows it.',
            minutes: 5,
          },
        },
        {
          text: 'On Friday, send the associate on your main matter a status note: done, outstanding, and who is holding up what.',
          minutes: 20,
          deepWork: false,
          rationale:
            'An update that nobody asked for is the earliest sign that you can be left in charge.',
          skill: LAW_SKILLS.matterManagement.name,
          smaller: {
            text: 'List the three items most likely to be late on your main matter, and chase one.',
            minutes: 10,
          },
          embedded: {
            text: 'As you work on {task}, note anything that is waiting for someone else and tell the associate.',
            minutes: 5,
          },
        },
        {
          text: "Before the next client call, read the client's latest results or news, and tell the associate why you think this matter is important to them.",
          minutes: 25,
          deepWork: true,
          rationale: 'Knowing why the client is paying tells you which details deserve your time.',
          skill: LAW_SKILLS.commercialJudgement.name,
          smaller: {
            text: "Read the client's most recent press release and note one link to your matter.",
            minutes: 5,
          },
          embedded: {
            text: 'While discussing {task}, ask what the client will do with it.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-secure-offer',
      title: 'Secure your associate position',
      completionCriterion: 'You have a written offer from your first or second choice of team.',
      steps: [
        {
          text: 'Before applications open, ask the head of your first-choice team for ten minutes, and say plainly that you want to join.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Teams prefer a candidate who is certain to accept. Do not assume that they know.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Email the assistant to the head of the team for a ten-minute slot.',
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, tell your supervisor which team you hope to join.',
            minutes: 5,
          },
        },
        {
          text: 'This week, draft your application around three matters: what you were trusted with, what you did and who saw it.',
          minutes: 45,
          deepWork: true,
          rationale:
            'Partners skim applications for names of colleagues whom they can ask about you.',
          skill: LAW_SKILLS.drafting.name,
          smaller: {
            text: 'List your three best pieces of work, and the supervisor for each.',
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is done, describe your part in two sentences for your application.',
            minutes: 5,
          },
        },
        {
          text: 'Before the interviews, ask your strongest past supervisor to speak to the hiring partner about you.',
          minutes: 15,
          deepWork: false,
          rationale: 'Two minutes from a trusted colleague count for more than an appraisal form.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Send your strongest past supervisor a short note saying where you are applying.',
            minutes: 5,
          },
          embedded: {
            text: 'If {task} goes well, ask your supervisor to mention it to the hiring partner.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
