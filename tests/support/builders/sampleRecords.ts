import type { CollectionName, RecordOf } from '@/domain/records/collections';

import { buildBurnoutScore, buildCheckIn } from './burnout';
import {
  buildCareerPlan,
  buildMilestone,
  buildNetworkItem,
  buildPlanReview,
  buildSkillGap,
} from './career';
import { buildCoachMessage, buildCoachStep, buildReplyReport } from './coach';
import { buildDiaryEntry } from './diary';
import { buildHoursEntry, buildHoursTarget } from './hours';
import { buildPause } from './pause';
import { buildMeetingOverride, buildTask } from './planner';
import { buildClient } from './privacy';
import { buildLawyerProfile } from './profile';
import { buildSponsor } from './sponsors';
import { buildConcernItem, buildWin } from './tools';

/** One valid record of every collection. */
export const SAMPLE_RECORDS: { [Name in CollectionName]: RecordOf<Name> } = {
  profiles: buildLawyerProfile(),
  careerPlans: buildCareerPlan(),
  milestones: buildMilestone(),
  skillGaps: buildSkillGap(),
  networkItems: buildNetworkItem(),
  planReviews: buildPlanReview(),
  sponsors: buildSponsor(),
  clients: buildClient(),
  tasks: buildTask(),
  meetingOverrides: buildMeetingOverride(),
  coachSteps: buildCoachStep(),
  coachMessages: buildCoachMessage(),
  replyReports: buildReplyReport(),
  pauses: buildPause(),
  checkIns: buildCheckIn(),
  diaryEntries: buildDiaryEntry(),
  burnoutScores: buildBurnoutScore(),
  wins: buildWin(),
  concernItems: buildConcernItem(),
  hoursTargets: buildHoursTarget(),
  hoursEntries: buildHoursEntry(),
};
