import { buildDemoAccount } from '@/content/demo/buildDemoAccount';
import type { CollectionName } from '@/domain/records/collections';
import { addDays } from '@/domain/time/days';
import type { RouteName, RouteParams } from '@/hooks/navigation/routeParams';
import { buildCoachMessage, buildCoachStep } from '@/tests/support/builders/coach';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildTask } from '@/tests/support/builders/planner';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const demoRecords = buildDemoAccount('lawyer', TEST_TODAY).records;

function getFirstId(collection: CollectionName) {
  const [record] = demoRecords[collection];
  if (!record) throw new Error(`The demo account has no record in collection ${collection}`);
  return record.id;
}

const activeMilestone = demoRecords.milestones.find(({ status }) => status === 'active');
const proposedStep = buildCoachStep({ milestoneId: activeMilestone?.id });
const unconfirmedEntry = buildDiaryEntry({ status: 'analysed' });
const { currentLevel, targetLevel } = buildLawyerProfile();

/** The demo's half year, plus the records that await a decision. */
export const POPULATED_RECORDS = {
  ...demoRecords,
  coachMessages: [
    buildCoachMessage(),
    buildCoachMessage({ id: 'message-2', provenance: 'ai', text: 'Start with your supervisor.' }),
  ],
  coachSteps: [...demoRecords.coachSteps.filter(({ state }) => state === 'done'), proposedStep],
  diaryEntries: [...demoRecords.diaryEntries, unconfirmedEntry],
  tasks: [...demoRecords.tasks, buildTask({ day: addDays(TEST_TODAY, -1) })],
};

type RouteWithRequiredParams = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? never : Name;
}[RouteName];

type ParamsListByRoute = { [Name in RouteName]?: RouteParams[Name][] } & {
  [Name in RouteWithRequiredParams]: RouteParams[Name][];
};

/** Each entry opens the route once. In an empty account the ids name missing records. */
export const PARAMS_LIST_BY_ROUTE: ParamsListByRoute = {
  CheckIn: [{ slot: 'morning' }, { slot: 'evening' }],
  ClientEditor: [undefined, { clientId: getFirstId('clients') }],
  DiaryEditor: [{ entryId: getFirstId('diaryEntries') }],
  DiaryEntry: [{ entryId: getFirstId('diaryEntries') }, { entryId: unconfirmedEntry.id }],
  MilestoneEditor: [undefined, { milestoneId: getFirstId('milestones') }],
  NetworkItemEditor: [undefined, { networkItemId: getFirstId('networkItems') }],
  PastPlan: [{ planId: getFirstId('careerPlans') }],
  PlanDraft: [{ currentLevel, targetLevel }],
  PlanTarget: [{ isPromotion: false }, { isPromotion: true }],
  ProfileSettings: [
    { section: 'profession' },
    { section: 'levels' },
    { section: 'country' },
    { section: 'workingDay' },
  ],
  ResetPassword: [{ email: '' }],
  SkillEditor: [undefined, { skillGapId: getFirstId('skillGaps') }],
  SponsorEditor: [undefined, { sponsorId: getFirstId('sponsors') }],
  StepEditor: [{ stepId: proposedStep.id }],
  TaskEditor: [undefined, { taskId: getFirstId('tasks') }],
  WinEditor: [undefined, { winId: getFirstId('wins') }],
};
