import { LAW_SKILLS } from '@/content/career/skills/lawSkills';
import type { MilestoneTemplate } from '@/domain/career/templateSchemas';

// The admission process is the same on every route to partner, so those templates share it.

export const SECURE_SPONSOR: MilestoneTemplate = {
  id: 'law-secure-sponsor',
  title: 'Secure a sponsor',
  completionCriterion:
    'An influential equity partner has agreed to propose you, and has named the round.',
  steps: [
    {
      text: 'This week, ask a recently promoted partner who sponsored them, and whose candidates tend to get through.',
      minutes: 20,
      deepWork: false,
      rationale:
        'A mentor advises you. A sponsor spends their own credit on you, and needs enough of it.',
      skill: LAW_SKILLS.partnerSupport.name,
      smaller: {
        text: 'List the last five people who made partner, and who sponsored each.',
        minutes: 10,
      },
      embedded: {
        text: 'While you work on {task}, consider what its partner would gain if you were promoted, and write it down.',
        minutes: 5,
      },
    },
    {
      text: 'After your next good result, ask your likeliest sponsor directly: will you propose me, and for which round?',
      minutes: 30,
      deepWork: false,
      rationale:
        'Encouragement is easy to mistake for commitment. Only a direct question tells them apart.',
      skill: LAW_SKILLS.partnerSupport.name,
      smaller: {
        text: 'Ask your likeliest sponsor for half an hour to talk about partnership.',
        minutes: 5,
      },
      embedded: {
        text: 'When you deliver {task}, ask the partner what would stop them proposing you today.',
        minutes: 5,
      },
    },
    {
      text: 'On the last Friday of the month, send your sponsor five lines: work won, fees, one client comment and one thing you need.',
      minutes: 20,
      deepWork: false,
      rationale:
        'Your sponsor argues for you in meetings that you never hear about, and needs current facts.',
      skill: LAW_SKILLS.partnerSupport.name,
      smaller: {
        text: 'Forward one piece of client praise to your sponsor, with a line of context.',
        minutes: 5,
      },
      embedded: {
        text: 'When {task} is finished, send your sponsor its result in one sentence.',
        minutes: 5,
      },
    },
  ],
};

export const MEET_WIDER_PARTNERSHIP: MilestoneTemplate = {
  id: 'law-wider-partnership',
  title: 'Become known beyond your group',
  completionCriterion:
    'Six partners outside your group, including one on the committee, could describe your case.',
  steps: [
    {
      text: 'At your next meeting with your sponsor, go through the committee and the practice heads, and mark each as supporter, doubter or stranger.',
      minutes: 30,
      deepWork: false,
      rationale:
        'Groups compete for a few places. A candidate whom nobody else knows is the easiest to defer.',
      skill: LAW_SKILLS.partnerSupport.name,
      smaller: {
        text: 'Find out who sits on the partnership committee, and mark those who have never met you.',
        minutes: 10,
      },
      embedded: {
        text: 'After you discuss {task}, ask the partner whom in another group you should get to know.',
        minutes: 5,
      },
    },
    {
      text: 'This week, take a partner in another group one introduction or lead from your own clients.',
      minutes: 25,
      deepWork: false,
      rationale:
        'Partners vote for people who will make them money. One referral shows it better than any paper.',
      skill: LAW_SKILLS.businessDevelopment.name,
      smaller: {
        text: 'Pick one client, and write down a need of theirs that another group could meet.',
        minutes: 10,
      },
      embedded: {
        text: 'In {task}, look for one issue that belongs to another practice, and ring that partner.',
        minutes: 5,
      },
    },
    {
      text: 'This month, ask your sponsor to put you on one firm-wide project that a committee member leads.',
      minutes: 15,
      deepWork: false,
      rationale:
        'The personal case asks whether you already behave like an owner, and it needs witnesses.',
      skill: LAW_SKILLS.firmLeadership.name,
      smaller: {
        text: 'Find one firm-wide project whose leader sits on the committee.',
        minutes: 5,
      },
      embedded: {
        text: 'Turn one lesson from {task} into a short note for another office or group.',
        minutes: 10,
      },
    },
  ],
};

export const WRITE_PARTNER_CASES: MilestoneTemplate = {
  id: 'law-write-cases',
  title: 'Write the business case and the personal case',
  completionCriterion:
    'Both cases are submitted, after review by your sponsor and one sceptical partner.',
  steps: [
    {
      text: 'Three months before the deadline, write page one for your sponsor: the market, the named clients and the added fees in years one to three.',
      minutes: 60,
      deepWork: true,
      rationale:
        'The committee asks what the firm gains that it would not get by leaving you where you are.',
      skill: LAW_SKILLS.practiceStrategy.name,
      smaller: {
        text: 'Write one sentence: as a partner I will add this much in fees, from these clients, by this year.',
        minutes: 10,
      },
      embedded: {
        text: 'After {task}, note what similar work could be worth each year, and who would buy it.',
        minutes: 5,
      },
    },
    {
      text: 'This week, write three examples for your personal case: someone you developed, a hard judgement you made, and a time you put the firm first.',
      minutes: 45,
      deepWork: true,
      rationale:
        'Technical excellence is assumed by now. The partners are deciding whether to share a business with you.',
      skill: LAW_SKILLS.supervision.name,
      smaller: {
        text: 'List the associates whom you have developed, and what each can now do.',
        minutes: 10,
      },
      embedded: {
        text: 'Hand part of {task} to an associate who is ready for more, and note it for your personal case.',
        minutes: 10,
      },
    },
    {
      text: 'A month before the deadline, ask a sceptical partner and your finance manager to find the weakest figure in your case.',
      minutes: 30,
      deepWork: false,
      rationale: 'One inflated number makes a committee doubt all the others.',
      skill: LAW_SKILLS.financialManagement.name,
      smaller: {
        text: 'Mark each figure in your case as billed, promised or hoped for.',
        minutes: 10,
      },
      embedded: {
        text: 'When you speak to the partner about {task}, ask them to read the first page of your case.',
        minutes: 5,
      },
    },
  ],
};

export const PASS_PARTNER_PANEL: MilestoneTemplate = {
  id: 'law-partner-panel',
  title: 'Rehearse and pass the panel',
  completionCriterion: 'You have held two mock panels and attended the partnership interview.',
  steps: [
    {
      text: "This week, ask last year's newest partner which panel questions they found hardest, and who asked them.",
      minutes: 20,
      deepWork: false,
      rationale: 'Panels repeat their questions, and each member has a favourite concern.',
      skill: LAW_SKILLS.partnerSupport.name,
      smaller: {
        text: 'Message a new partner for the one panel question that they did not expect.',
        minutes: 5,
      },
      embedded: {
        text: 'After {task}, explain aloud in one minute how it supports your case.',
        minutes: 5,
      },
    },
    {
      text: 'Two weeks before the panel, write and record three-minute answers to: why you, why now, and what if your largest client leaves?',
      minutes: 45,
      deepWork: true,
      rationale:
        'The panel has read the paper. It is testing whether you think like an owner under pressure.',
      skill: LAW_SKILLS.practiceStrategy.name,
      smaller: {
        text: 'Record a one-minute answer to "why now?" and listen to it once.',
        minutes: 10,
      },
      embedded: {
        text: 'Before you start {task}, say the opening of your case aloud once.',
        minutes: 5,
      },
    },
    {
      text: 'Ten days before the panel, hold a mock interview with two partners who do not know your practice.',
      minutes: 60,
      deepWork: false,
      rationale:
        'Most of the real panel will be from other groups, and will not fill in the gaps for you.',
      skill: LAW_SKILLS.partnerSupport.name,
      smaller: { text: 'Ask your sponsor to name two partners for a mock panel.', minutes: 5 },
      embedded: {
        text: 'At the end of {task}, ask a colleague to put two hard questions about your case.',
        minutes: 10,
      },
    },
  ],
};
