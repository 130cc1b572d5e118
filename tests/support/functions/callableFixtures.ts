import type { CoachContext } from '@/domain/ai/coachContext';
import type { AnalyseDiaryReply, StepProposal } from '@/domain/ai/contracts';

/** Occurs in every request below, so that a test can search logs for user text. */
export const USER_TEXT = 'Draft the Client-A indemnity';

export const CONTEXT: CoachContext = {
  today: '2027-03-09',
  profile: {
    profession: 'lawyer',
    currentLevel: 'Senior associate',
    targetLevel: 'Partner',
    areas: [],
    pqeYears: 6,
    ladder: null,
    country: 'GB',
  },
  plan: {
    targetMilestoneId: 'milestone-1',
    milestones: [
      {
        id: 'milestone-1',
        title: 'Secure a sponsor',
        completionCriterion: null,
        skills: [],
        dueDate: null,
      },
    ],
    completedMilestoneCount: 0,
    networkStrategy: [],
    promotionDate: null,
  },
  skillGaps: [{ skill: 'Business development', current: 2, required: 4, evidenceCount: 0 }],
  days: [
    {
      day: '2027-03-09',
      busyMinutes: 120,
      freeMinutes: 240,
      tasks: [{ id: 'task-1', title: USER_TEXT, minutes: 120, deepWork: true }],
    },
    { day: '2027-03-10', busyMinutes: 0, freeMinutes: 480, tasks: [] },
  ],
  scores: [],
  wins: [],
  recentSteps: [],
  stepChain: [],
  sponsors: [],
  maxStepMinutes: 120,
  isBurnoutCapped: false,
  canProposeStep: true,
};

export const STEP: StepProposal = {
  text: 'After your next call with the lead partner, ask what the committee expects.',
  rationale: 'You need the criteria first.',
  milestoneId: 'milestone-1',
  minutes: 10,
  suggestedDay: '2027-03-09',
  deepWork: false,
  embeddedTaskId: 'task-1',
};

export const STEP_REQUEST = { context: CONTEXT, attempt: 1, parentStepId: null };
export const STEP_REPLY = { ...STEP, isCrisisDetected: false };

export const CHAT_REQUEST = { context: CONTEXT, messages: [{ author: 'user', text: USER_TEXT }] };
export const CHAT_REPLY = {
  reply: 'Start with the criteria.',
  step: STEP,
  isCrisisDetected: false,
};

export const DIARY_REQUEST = { transcript: USER_TEXT, skills: ['Drafting'] };
export const DIARY_REPLY: AnalyseDiaryReply = {
  energy: 4,
  sleepHours: 6.5,
  workload: 8,
  detachment: null,
  wins: ['Drafted the Client-A indemnity.'],
  winSkills: [['Drafting']],
  progress: '',
  summary: 'A long day of drafting.',
  isCrisisDetected: false,
};
