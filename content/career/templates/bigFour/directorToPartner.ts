import { CONSULTING_SKILLS } from '@/content/career/skills/consultingSkills';
import type { PlanTemplate } from '@/domain/career/templateSchemas';

export const DIRECTOR_TO_PARTNER: PlanTemplate = {
  skills: [
    { skill: CONSULTING_SKILLS.selling, typical: 4, required: 5 },
    { skill: CONSULTING_SKILLS.practiceBuilding, typical: 3, required: 5 },
    { skill: CONSULTING_SKILLS.clientRelationships, typical: 4, required: 5 },
    { skill: CONSULTING_SKILLS.sponsorship, typical: 3, required: 5 },
    { skill: CONSULTING_SKILLS.coaching, typical: 4, required: 5 },
    { skill: CONSULTING_SKILLS.economics, typical: 4, required: 5 },
    { skill: CONSULTING_SKILLS.riskAndQuality, typical: 3, required: 4 },
  ],
  networkStrategy: [
    'Meet your sponsor every month, and your service line leader twice a year.',
    'Bring a partner from another service line into one of your clients each quarter.',
    'See each of your five closest executives every quarter, whether or not work is running.',
    'Ask two partners admitted last year to read your case and to run a mock panel.',
  ],
  milestones: [
    {
      id: 'big4-partner-pipeline',
      title: 'Get on the partner candidate list',
      completionCriterion:
        'Your service line leader has put you on the list for a named year, with a sponsor.',
      steps: [
        {
          text: 'Before the annual planning round, ask your service line leader whether you are on the partner list, and for which year.',
          minutes: 30,
          deepWork: false,
          rationale:
            'The list is drawn up two or three years ahead. Many directors wrongly assume that they are on it.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'Ask your service line leader for half an hour on partnership.',
            minutes: 5,
          },
          embedded: {
            text: 'After you review {task} with your partner, ask whether your name is on the list.',
            minutes: 5,
          },
        },
        {
          text: 'After your next significant win, ask the most influential partner who knows your work to sponsor you.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Places are few, and are traded between leaders in meetings that you do not attend.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: {
            text: 'List the last five new partners in your service line, and who sponsored each.',
            minutes: 10,
          },
          embedded: {
            text: 'When {task} is finished, send your likeliest sponsor its result in one sentence.',
            minutes: 5,
          },
        },
        {
          text: "This week, compare your area with the firm's investment priorities and coming retirements, and take your sponsor the best opening.",
          minutes: 40,
          deepWork: true,
          rationale:
            'A partner place comes from growth or from succession. Your case has to be one of the two.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'Write down which partners near your field may retire within three years.',
            minutes: 10,
          },
          embedded: {
            text: "After {task}, note which of the firm's stated priorities it serves.",
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-partner-revenue',
      title: "Show a partner's revenue",
      completionCriterion:
        "You have two years of credited sales near a new partner's target, from at least three clients.",
      steps: [
        {
          text: 'Before quarter end, reconcile your own sales list with the system, and settle each difference with the partner concerned.',
          minutes: 40,
          deepWork: true,
          rationale:
            "The admissions committee uses the system's figures, and asks partners whose sales they really were.",
          skill: CONSULTING_SKILLS.economics.name,
          smaller: { text: 'Run your sales report and mark what is missing from it.', minutes: 10 },
          embedded: {
            text: "While you have {task} open, check how the engagement's sale is credited.",
            minutes: 5,
          },
        },
        {
          text: 'This month, meet one executive without a partner present, and bring one idea about their own agenda.',
          minutes: 45,
          deepWork: false,
          rationale:
            'The committee may take client references, and listens for whether you are the one they call.',
          skill: CONSULTING_SKILLS.clientRelationships.name,
          smaller: {
            text: 'Send one executive a short, personal note on their latest results.',
            minutes: 10,
          },
          embedded: {
            text: 'After you discuss {task} with the client, ask what their board is pressing them on.',
            minutes: 5,
          },
        },
        {
          text: 'This week, check your target clients with the independence team for audit restrictions and coming audit tenders.',
          minutes: 30,
          deepWork: true,
          rationale:
            'An audit win elsewhere in the firm can remove your largest client from your case overnight.',
          skill: CONSULTING_SKILLS.riskAndQuality.name,
          smaller: {
            text: 'Look up whether your three largest targets are restricted clients.',
            minutes: 10,
          },
          embedded: {
            text: 'While you work on {task}, find out when that client next tenders its audit.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-partner-following',
      title: 'Build a team and allies across the firm',
      completionCriterion:
        'You have a successor, and partners in two other service lines have won work through you.',
      steps: [
        {
          text: 'This quarter, take a partner from tax, deals or risk to meet one of your clients.',
          minutes: 30,
          deepWork: false,
          rationale: 'Partners support a candidate who has already brought them revenue.',
          skill: CONSULTING_SKILLS.selling.name,
          smaller: { text: 'Send one lead to a partner in another service line.', minutes: 5 },
          embedded: {
            text: 'In {task}, look for one issue that another service line should handle.',
            minutes: 5,
          },
        },
        {
          text: 'This month, agree a promotion plan with your best senior manager, and hand them one client relationship.',
          minutes: 30,
          deepWork: false,
          rationale:
            'A business needs a team. The panel asks who has been promoted because of you.',
          skill: CONSULTING_SKILLS.coaching.name,
          smaller: {
            text: 'List the people whose promotions you have supported, and your part in each.',
            minutes: 10,
          },
          embedded: {
            text: 'Give the lead on {task} to a senior manager, and keep only the final review.',
            minutes: 10,
          },
        },
        {
          text: 'At your next meeting with your sponsor, list the partners who will be consulted, and book time with the two most doubtful.',
          minutes: 30,
          deepWork: false,
          rationale:
            'Soundings are taken before the panel, and one strong objection can stop a case.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: { text: 'Ask your sponsor which partner is least convinced.', minutes: 5 },
          embedded: {
            text: 'Ask a partner who hardly knows you to challenge your thinking on {task}.',
            minutes: 10,
          },
        },
      ],
    },
    {
      id: 'big4-partner-cases',
      title: 'Write the business case and the personal case',
      completionCriterion: 'Both cases are submitted, after review by your sponsor and by finance.',
      steps: [
        {
          text: 'Four months before the deadline, write page one for your sponsor: the market, named clients and added revenue in years one to three.',
          minutes: 60,
          deepWork: true,
          rationale:
            'The firm admits a partner when it expects the profit to grow by more than the new share.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'Write one sentence: as a partner I will add this much revenue, from these clients, by this year.',
            minutes: 10,
          },
          embedded: {
            text: 'After {task}, note what similar work could be worth each year, and who would buy it.',
            minutes: 5,
          },
        },
        {
          text: 'This week, write three examples for your personal case: work you turned down, a failure you repaired and a person you developed.',
          minutes: 45,
          deepWork: true,
          rationale: 'The partners are deciding whether to let you sign in their name.',
          skill: CONSULTING_SKILLS.riskAndQuality.name,
          smaller: {
            text: "Write down one occasion when you put the firm's reputation before a sale.",
            minutes: 10,
          },
          embedded: {
            text: 'If {task} needs a difficult judgement, note it for your personal case.',
            minutes: 5,
          },
        },
        {
          text: 'A month before the deadline, ask your finance lead to test your plan without its largest client.',
          minutes: 30,
          deepWork: false,
          rationale:
            'The panel will test how safe your revenue is, and expects you to know the figures.',
          skill: CONSULTING_SKILLS.economics.name,
          smaller: {
            text: 'Mark each figure in your case as signed, proposed or hoped for.',
            minutes: 10,
          },
          embedded: {
            text: 'When you review the finances of {task}, check that your case uses the same margin.',
            minutes: 5,
          },
        },
      ],
    },
    {
      id: 'big4-partner-panel',
      title: 'Pass the admission panel',
      completionCriterion:
        'You have held two mock panels, cleared the personal checks and attended the interview.',
      steps: [
        {
          text: 'Three weeks before the panel, hold a mock interview with two partners from other service lines.',
          minutes: 60,
          deepWork: false,
          rationale:
            'Audit and tax partners may sit on the panel, and your case has to make sense to them.',
          skill: CONSULTING_SKILLS.sponsorship.name,
          smaller: { text: 'Ask your sponsor to name two partners for a mock panel.', minutes: 5 },
          embedded: {
            text: 'At the end of {task}, ask a colleague to put two hard questions about your case.',
            minutes: 10,
          },
        },
        {
          text: 'Two weeks before the panel, record three-minute answers to: why you, why now, and why not stay a director?',
          minutes: 45,
          deepWork: true,
          rationale:
            'If you would sell as much without the title, the firm has no reason to share its profit.',
          skill: CONSULTING_SKILLS.practiceBuilding.name,
          smaller: {
            text: 'Write down what you could win as a partner that you cannot win as a director.',
            minutes: 10,
          },
          embedded: {
            text: 'Before you start {task}, say the opening of your case aloud once.',
            minutes: 5,
          },
        },
        {
          text: 'Three months before admission, ask the independence team which investments you and your family would have to change.',
          minutes: 30,
          deepWork: false,
          rationale: 'Partners face stricter rules, and an overlooked holding can delay admission.',
          skill: CONSULTING_SKILLS.riskAndQuality.name,
          smaller: {
            text: 'Read the personal independence rules for partners and note your questions.',
            minutes: 10,
          },
          embedded: {
            text: 'When you record time for {task}, check that your compliance training is up to date.',
            minutes: 5,
          },
        },
      ],
    },
  ],
};
