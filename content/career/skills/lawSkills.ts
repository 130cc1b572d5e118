import type { SkillDefinition } from '@/domain/career/templateSchemas';

export const LAW_SKILLS = {
  legalAnalysis: {
    id: 'law-legal-analysis',
    name: 'Legal analysis',
    rubric: {
      level1: 'You find the law, and a supervisor draws the conclusion.',
      level3: 'You reach a reasoned view on most points and flag the ones you cannot.',
      level5: 'Partners bring you the questions that have no precedent.',
    },
  },
  drafting: {
    id: 'law-drafting',
    name: 'Drafting',
    rubric: {
      level1: 'Your drafts follow the precedent and come back heavily marked up.',
      level3: 'Your drafts go to the client after a light review.',
      level5: 'Your documents become the precedents that others start from.',
    },
  },
  reliability: {
    id: 'law-reliability',
    name: 'Reliability',
    rubric: {
      level1: 'Supervisors chase you for updates and check your details.',
      level3: 'You meet deadlines, and warn people early when one is at risk.',
      level5: 'Partners hand you critical work and do not think about it again.',
    },
  },
  matterManagement: {
    id: 'law-matter-management',
    name: 'Matter management',
    rubric: {
      level1: 'You complete the tasks that others plan.',
      level3: 'You run a workstream to its timetable without being chased.',
      level5: 'You run several complex matters at once, and the partner sees only decisions.',
    },
  },
  clientRelationships: {
    id: 'law-client-relationships',
    name: 'Client relationships',
    rubric: {
      level1: 'Clients know you as a name copied on emails.',
      level3: 'Your counterparts at the client call you first on live matters.',
      level5: 'General counsel ask for your view before there is a matter.',
    },
  },
  commercialJudgement: {
    id: 'law-commercial-judgement',
    name: 'Commercial judgement',
    rubric: {
      level1: 'Your advice lists every risk with equal weight.',
      level3: "You recommend a course and explain it in the client's business terms.",
      level5: 'Boards rely on your judgement where the law gives no clear answer.',
    },
  },
  supervision: {
    id: 'law-supervision',
    name: 'Leading a team',
    rubric: {
      level1: 'You do the work yourself because explaining it takes longer.',
      level3: 'You brief juniors clearly and give feedback that improves the next draft.',
      level5: 'The best associates ask to work for you, and they get promoted.',
    },
  },
  negotiation: {
    id: 'law-negotiation',
    name: 'Negotiation and advocacy',
    rubric: {
      level1: 'You take the notes while others argue the points.',
      level3: 'You lead on your own issues and know what you can concede.',
      level5: 'Clients want you in the room for the points that decide the outcome.',
    },
  },
  financialManagement: {
    id: 'law-financial-management',
    name: 'Fees and profitability',
    rubric: {
      level1: 'You record your time and never see the bill.',
      level3: 'You estimate fees, track the budget and raise overruns before billing.',
      level5: 'You price work for margin, and your recovery rate is among the best in the group.',
    },
  },
  specialism: {
    id: 'law-specialism',
    name: 'Recognised specialism',
    rubric: {
      level1: 'You take whatever work the team has.',
      level3: 'Your team sends one kind of question to you first.',
      level5: 'Other offices and clients ask for you by name in your field.',
    },
  },
  marketProfile: {
    id: 'law-market-profile',
    name: 'Market profile',
    rubric: {
      level1: 'Nobody outside your matters knows your work.',
      level3: 'You publish or speak a few times a year on one subject.',
      level5: 'Directories, referrers and competitors name you for that subject.',
    },
  },
  businessDevelopment: {
    id: 'law-business-development',
    name: 'Business development',
    rubric: {
      level1: 'All your work is handed to you.',
      level3: 'You contribute to pitches and win repeat work from your contacts.',
      level5: 'You bring in enough work each year to keep a team busy.',
    },
  },
  partnerSupport: {
    id: 'law-partner-support',
    name: 'Standing with partners',
    rubric: {
      level1: 'Only your supervisor could describe your work.',
      level3: 'Several partners in your group would speak for you.',
      level5: 'Partners across the firm argue your case when you are not in the room.',
    },
  },
  practiceStrategy: {
    id: 'law-practice-strategy',
    name: 'Practice strategy',
    rubric: {
      level1: 'You have not yet looked at where your group earns its money.',
      level3: 'You can name a market gap, the clients in it and a rough fee figure.',
      level5: 'The firm invests in a plan that you wrote and are delivering.',
    },
  },
  firmLeadership: {
    id: 'law-firm-leadership',
    name: 'Contribution to the firm',
    rubric: {
      level1: "You attend the firm's initiatives when invited.",
      level3: 'You run something that the group depends on, such as training or know-how.',
      level5: 'You hold a firm-wide role, and management consults you on decisions.',
    },
  },
} satisfies Record<string, SkillDefinition>;
