import { LAW_SKILLS } from '@/content/career/skills/lawSkills';
import {
  MEET_WIDER_PARTNERSHIP,
  PASS_PARTNER_PANEL,
  SECURE_SPONSOR,
  WRITE_PARTNER_CASES,
} from '@/content/career/templates/law/partnerAdmissionMilestones';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const SENIOR_ASSOCIATE_TO_PARTNER: PlanTemplate = {
  skills: [
    { skill: LAW_SKILLS.businessDevelopment, typical: 2, required: 4 },
    { skill: LAW_SKILLS.practiceStrategy, typical: 1, required: 4 },
    { skill: LAW_SKILLS.partnerSupport, typical: 3, required: 5 },
    { skill: LAW_SKILLS.clientRelationships, typical: 3, required: 5 },
    { skill: LAW_SKILLS.financialManagement, typical: 2, required: 4 },
    { skill: LAW_SKILLS.supervision, typical: 3, required: 4 },
    { skill: LAW_SKILLS.firmLeadership, typical: 2, required: 3 },
  ],
  networkStrategy: [
    'Meet your sponsor every month, with one result to report and one request to make.',
    'Meet one partner outside your group each month, starting with those on the partnership committee.',
    'Contact each of your ten most promising client contacts once a quarter, with something useful to them.',
    'Build two referral sources outside the firm, such as a banker, an accountant or a foreign lawyer.',
  ],
  milestones: [
    {
      id: 'law-state-ambition',
      title: 'Say that you want to be a partner',
      completionCriterion:
        'Your practice head knows your ambition and has told you the earliest realistic round.',
      steps: [
        {
          text: 'After your next call with the lead partner, ask for five minutes on what the committee expects of a business case.',
          minutes: 10,
          deepWork: false,
          rationale:
            'Asking about the criteria shows you the real test, and shows the firm that you intend to take it.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: "Email HR for the partnership criteria and this year's timetable.",
            minutes: 5,
          },
          embedded: {
            text: 'When you hand in {task}, ask the partner what made their own business case succeed.',
            minutes: 5,
          },
        },
        {
          text: 'Before the next budget round, tell your practice head that you want partnership, and ask which year is realistic and who is ahead of you.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Candidate lists are drawn up two or three years ahead, from people who have said that they want it.',
          skill: LAW_SKILLS.partnerSupport.name,
          smaller: {
            text: 'Ask your practice head for half an hour on your future in the group.',
            minutes: 5,
          },
          embedded: {
            text: 'After you discuss {task}, tell the partner that you are aiming for partnership.',
            minutes: 5,
          },
        },
        {
          text: "This week, read the firm's last three promotion announcements, and note each new partner's group, seniority and main client.",
          minutes: 30,
          deepWork: true,
          rationale:
            'Recent promotions show where the firm is really investing, whatever its strategy paper says.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Read the latest promotion announcement and count the new partners by group.',
            minutes: 10,
          },
          embedded: {
            text: "During {task}, ask a long-serving colleague why the group's last candidate succeeded or failed.",
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-choose-business-case',
      title: 'Choose your business case',
      completionCriterion:
        'Your practice head accepts one ground for your case: succession, growth, a key client or a new market.',
      steps: [
        {
          text: 'This week, write a paragraph on each possible ground for your case: a retiring partner, a growing practice, a key client, a new market.',
          minutes: 45,
          deepWork: true,
          rationale:
            'Hours and a matter list do not make a case. The firm needs a reason to have one more partner.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Write down which partners in your group may retire within five years, and their main clients.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note whether this kind of work is growing, and which partner owns it.',
            minutes: 5,
          },
        },
        {
          text: "Before month end, ask your group's finance manager which work has the best margin, and what a new partner is expected to bill by year three.",
          minutes: 25,
          deepWork: false,
          rationale:
            "A case built on low-margin work dilutes the partners' profits, however busy it keeps you.",
          skill: LAW_SKILLS.financialManagement.name,
          smaller: {
            text: 'Email finance for the recovery rate on your three largest matters.',
            minutes: 5,
          },
          embedded: {
            text: "When you record time for {task}, look up how much of that matter's time has been written off.",
            minutes: 5,
          },
        },
        {
          text: 'At your next one-to-one, put your preferred case to your practice head in two minutes, and ask whose practice it would overlap.',
          minutes: 30,
          deepWork: false,
          rationale:
            'A case that takes fees from an existing partner has an opponent before it is written.',
          skill: LAW_SKILLS.practiceStrategy.name,
          smaller: {
            text: 'Write your case in two sentences, and name the partner whom it overlaps most.',
            minutes: 10,
          },
          embedded: {
            text: 'When you review {task} with the partner, try your case on them in two sentences.',
            minutes: 5,
          },
        },
      ],
    },
    SECURE_SPONSOR,
    {
      id: 'law-client-list',
      title: 'Build a client list of your own',
      completionCriterion:
        'You have ten named contacts, and three of them are likely to instruct you within 12 months.',
      steps: [
        {
          text: 'This week, list every client contact who knows your work, and sort them by whether they could instruct you within 12 months, 24 months or later.',
          minutes: 40,
          deepWork: true,
          rationale:
            'A committee believes named people with dates. It discounts a list of company logos.',
          skill: LAW_SKILLS.businessDevelopment.name,
          smaller: {
            text: 'Write down the five people most likely to send you work, and when you last spoke to each.',
            minutes: 10,
          },
          embedded: {
            text: 'While you work on {task}, note who at the client chooses the lawyers.',
            minutes: 5,
          },
        },
        {
          text: 'This week, phone one contact from a finished matter, ask what is on their desk for next year, and offer one useful thing.',
          minutes: 30,
          deepWork: false,
          rationale: 'Instructions go to whoever was in touch when the problem appeared.',
          skill: LAW_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Send one former client contact a relevant article, with a line on why it affects them.',
            minutes: 5,
          },
          embedded: {
            text: 'At the end of your next client conversation about {task}, ask what else is coming up.',
            minutes: 5,
          },
        },
        {
          text: 'This month, ask a relationship partner for one neglected division of their client to develop, and agree how the credit will be shared.',
          minutes: 20,
          deepWork: false,
          rationale:
            'Growing a client of the firm is quicker than winning a stranger, but counts only if the credit is agreed first.',
          skill: LAW_SKILLS.businessDevelopment.name,
          smaller: {
            text: 'Choose one client of the firm that buys only one service, and name a second that it needs.',
            minutes: 10,
          },
          embedded: {
            text: 'When you report on {task}, ask to join the next relationship meeting with that client.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'law-record-revenue',
      title: 'Win work and get the credit',
      completionCriterion:
        'Finance or the relationship partner has confirmed a year of fees that you won or grew.',
      steps: [
        {
          text: 'Before month end, build a table of your fees over three years in three columns: won, grown and managed. Ask finance to check it.',
          minutes: 40,
          deepWork: true,
          rationale:
            'The billing system credits the partner. Without your own record, your part is invisible.',
          skill: LAW_SKILLS.financialManagement.name,
          smaller: {
            text: 'List the matters this year that came in because the client asked for you.',
            minutes: 10,
          },
          embedded: {
            text: 'When you open the file for {task}, note who the client first called about it.',
            minutes: 5,
          },
        },
        {
          text: 'When the next pitch comes in, ask the lead partner for a speaking part and for the fee proposal.',
          minutes: 15,
          deepWork: false,
          rationale: 'Partners need to have seen you ask for work and defend a price.',
          skill: LAW_SKILLS.businessDevelopment.name,
          smaller: {
            text: 'Ask the business development team which pitches are due this quarter.',
            minutes: 5,
          },
          embedded: {
            text: "As you finish {task}, write down the client's next legal need and propose it to the partner.",
            minutes: 10,
          },
        },
        {
          text: 'The next time a client instructs you directly, ask the relationship partner that day to record you as the originator.',
          minutes: 10,
          deepWork: false,
          rationale:
            'Credit is easy to agree when a matter opens, and awkward to claim a year later.',
          skill: LAW_SKILLS.businessDevelopment.name,
          smaller: {
            text: 'Save the last email in which a client instructed you directly.',
            minutes: 5,
          },
          embedded: {
            text: 'While you have {task} open, check who is recorded as the originator of the matter.',
            minutes: 5,
          },
        },
      ],
    },
    MEET_WIDER_PARTNERSHIP,
    WRITE_PARTNER_CASES,
    PASS_PARTNER_PANEL,
  ],
};
