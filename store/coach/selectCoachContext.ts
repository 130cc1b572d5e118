import { getLevelLabel } from '@/content/career/ladders';
import {
  type CoachContext,
  CONTEXT_DAY_COUNT,
  CONTEXT_LIST_LIMITS,
} from '@/domain/ai/coachContext';
import type { BurnoutScore } from '@/domain/burnout/schemas';
import { buildCoachContext } from '@/domain/coach/buildCoachContext';
import { isReturningFromPause } from '@/domain/pause/pauseRules';
import type { Profile } from '@/domain/profile/schemas';
import { groupEvidence } from '@/domain/promotion/evidence';
import { addDays } from '@/domain/time/days';
import type { LocalNow } from '@/domain/time/zonedTime';
import {
  selectCurrentPlan,
  selectPlanMilestones,
  selectPlanNetworkItems,
  selectPlanSkillGaps,
} from '@/store/career/careerSelectors';
import {
  selectCanProposeStep,
  selectStepHistory,
  selectSteps,
  type StepTarget,
} from '@/store/coach/coachSelectors';
import { selectDayLoads } from '@/store/planner/plannerSelectors';
import { selectHasWellbeingConsent, selectProfile } from '@/store/profile/profileSelectors';
import { selectSkillIdMap } from '@/store/promotion/evidenceSelectors';
import { selectRecords, selectRecordsInRange } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

function describeProfile(profile: Profile): CoachContext['profile'] {
  const isLawyer = profile.profession === 'lawyer';
  return {
    profession: profile.profession,
    currentLevel: getLevelLabel(profile.currentLevel, profile.country),
    targetLevel: getLevelLabel(profile.targetLevel, profile.country),
    areas: isLawyer ? profile.practiceAreas : profile.focusAreas,
    pqeYears: isLawyer ? profile.pqeYears : null,
    ladder: isLawyer ? null : profile.ladder,
    country: profile.country,
  };
}

function selectRecentScores(state: RootState, today: string): BurnoutScore[] {
  if (!selectHasWellbeingConsent(state)) return [];
  const firstDay = addDays(today, 1 - CONTEXT_LIST_LIMITS.scores);
  return selectRecordsInRange(state, 'burnoutScores', firstDay, today);
}

/** Returns a new object with real names on every call. It is for thunks, not for components. */
export function selectCoachContext(
  state: RootState,
  target: StepTarget | null,
  { today, localTime }: LocalNow,
): CoachContext {
  const wins = selectRecords(state, 'wins');
  return buildCoachContext({
    today,
    localTime,
    profile: describeProfile(selectProfile(state)),
    plan: selectCurrentPlan(state),
    milestones: selectPlanMilestones(state),
    targetMilestone: target?.milestone ?? null,
    networkItems: selectPlanNetworkItems(state),
    skillEvidence: groupEvidence(wins, selectPlanSkillGaps(state), selectSkillIdMap(state)).skills,
    dayLoads: selectDayLoads(state, today, CONTEXT_DAY_COUNT),
    tasks: selectRecordsInRange(state, 'tasks', today, addDays(today, CONTEXT_DAY_COUNT - 1)),
    scores: selectRecentScores(state, today),
    wins,
    sponsors: selectRecords(state, 'sponsors'),
    stepHistory: selectStepHistory(state, target),
    isReturningFromPause: isReturningFromPause(
      selectRecords(state, 'pauses'),
      selectSteps(state),
      today,
    ),
    canProposeStep: selectCanProposeStep(state, today),
  });
}
