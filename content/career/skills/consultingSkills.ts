import type { SkillDefinition } from '@/domain/career/templateSchemas';

export const CONSULTING_SKILLS = {
  problemSolving: {
    id: 'consulting-problem-solving',
    name: 'Problem solving',
    rubric: {
      level1: 'You run the analyses that your manager specifies.',
      level3: 'You structure your own question and test a hypothesis without help.',
      level5: "You reframe the client's problem, and partners adopt your framing.",
    },
  },
  analysis: {
    id: 'consulting-analysis',
    name: 'Reliable analysis',
    rubric: {
      level1: 'Your manager finds errors in your numbers.',
      level3: 'Your models are checked, traceable and used without rework.',
      level5: "You spot the flaw in anyone's model in minutes, and teach others to.",
    },
  },
  storylining: {
    id: 'consulting-storylining',
    name: 'Storylining',
    rubric: {
      level1: 'Your slides describe the data, and others add the message.',
      level3: 'Your section reads as an argument from its headlines alone.',
      level5: "You write the board's story on one page, and it survives partner review.",
    },
  },
  presenting: {
    id: 'consulting-presenting',
    name: 'Presence with clients',
    rubric: {
      level1: 'You speak in client meetings only when asked for a number.',
      level3: 'You present your own work and handle the questions on it.',
      level5: "You change a sceptical executive's mind in the room.",
    },
  },
  ownership: {
    id: 'consulting-ownership',
    name: 'Workstream ownership',
    rubric: {
      level1: 'You wait for the next task to be assigned.',
      level3: 'You plan your workstream and raise risks before they cost time.',
      level5: 'You are given the least defined workstream and need no supervision.',
    },
  },
  clientRelationships: {
    id: 'consulting-client-relationships',
    name: 'Client relationships',
    rubric: {
      level1: 'Clients know you as the person who asks for data.',
      level3: 'Your counterparts tell you what is really going on.',
      level5: 'Executives call you between projects to think aloud.',
    },
  },
  coaching: {
    id: 'consulting-coaching',
    name: 'Developing people',
    rubric: {
      level1: "You redo a junior's work instead of explaining it.",
      level3: 'You brief clearly and give specific feedback every week.',
      level5: 'The strongest people ask to join your teams, and they get promoted.',
    },
  },
  projectLeadership: {
    id: 'consulting-project-leadership',
    name: 'Project leadership',
    rubric: {
      level1: 'You see only your own part of the project.',
      level3: "You run a team's plan, scope and steering meetings with some help.",
      level5: 'You lead several teams through their managers and rescue projects in trouble.',
    },
  },
  economics: {
    id: 'consulting-economics',
    name: 'Engagement economics',
    rubric: {
      level1: 'You submit your time and never see the budget.',
      level3: 'You forecast cost, bill on time and get paid for changes of scope.',
      level5: "You price for value, and your portfolio beats the practice's margin.",
    },
  },
  selling: {
    id: 'consulting-selling',
    name: 'Winning work',
    rubric: {
      level1: 'You have not yet contributed to a proposal.',
      level3: 'You spot follow-on work and write the proposal that wins it.',
      level5: 'You originate and close enough work each year to keep several teams busy.',
    },
  },
  expertise: {
    id: 'consulting-expertise',
    name: 'Known expertise',
    rubric: {
      level1: 'You are staffed wherever there is a gap.',
      level3: 'Colleagues in your office call you about one topic.',
      level5: 'Clients and partners in other countries ask for you on that topic.',
    },
  },
  sponsorship: {
    id: 'consulting-sponsorship',
    name: 'Sponsorship',
    rubric: {
      level1: 'Only your current manager could describe your work.',
      level3: 'Two senior people would speak for you with specific examples.',
      level5: 'Partners across practices argue your case when you are not in the room.',
    },
  },
  riskAndQuality: {
    id: 'consulting-risk-and-quality',
    name: 'Risk and quality',
    rubric: {
      level1: "You treat risk procedures as someone else's paperwork.",
      level3: 'You clear conflicts, contracts and quality reviews without reminders.',
      level5: 'Risk partners trust your judgement on which work to turn down.',
    },
  },
  practiceBuilding: {
    id: 'consulting-practice-building',
    name: 'Building a practice',
    rubric: {
      level1: 'You have not yet looked at where the practice earns its money.',
      level3: 'You can name an offer, its buyers and a rough revenue figure.',
      level5: 'The firm invests in a business that you defined and lead.',
    },
  },
} satisfies Record<string, SkillDefinition>;
