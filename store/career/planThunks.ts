import { getPlanStages } from '@/content/career/planTemplates';
import { generatePlan, type PlanDraft } from '@/domain/career/generatePlan';
import { spreadDueDates } from '@/domain/career/milestones';
import { calculateNextReviewDate } from '@/domain/career/reviewSchedule';
import type { CareerPlan } from '@/domain/career/schemas';
import { hasSameLevels } from '@/domain/career/levelPair';
import { getToday } from '@/services/clock/clockService';
import { saveProfile } from '@/store/profile/profileThunks';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

import { selectCurrentPlan, selectPlanMilestones, selectPlanSkillGaps } from './careerSelectors';

export type PlanGoal = Pick<CareerPlan, 'currentLevel' | 'targetLevel' | 'promotionDate'>;

function archivePlans(archivedOn: string): AppThunk {
  return (dispatch, getState) => {
    for (const plan of selectRecords(getState(), 'careerPlans')) {
      if (plan.archivedOn === null) dispatch(saveRecord('careerPlans', plan.id, { archivedOn }));
    }
  };
}

function createPlanContent(planId: string, draft: PlanDraft): AppThunk {
  return (dispatch, _getState, { ids }) => {
    draft.milestones.forEach((milestone, order) => {
      dispatch(createRecord('milestones', { ...milestone, id: ids.createId(), planId, order }));
    });
    draft.skillGaps.forEach((skillGap) => {
      dispatch(createRecord('skillGaps', { ...skillGap, id: ids.createId(), planId }));
    });
    draft.networkStrategy.forEach((text, order) => {
      dispatch(
        createRecord('networkItems', { id: ids.createId(), planId, order, text, isDone: false }),
      );
    });
  };
}

/**
 * Stores the generated plan, archives the previous one and updates the profile's levels.
 * It creates nothing when the current plan already has these levels, so a double tap is harmless.
 */
export function acceptPlanDraft(goal: PlanGoal): AppThunk {
  return (dispatch, getState, { clock, ids }) => {
    const { currentLevel, targetLevel, promotionDate } = goal;
    dispatch(saveProfile({ currentLevel, targetLevel }));
    const previousPlan = selectCurrentPlan(getState());
    if (previousPlan && hasSameLevels(previousPlan, goal)) return;

    const today = getToday(clock);
    const draft = generatePlan({
      stages: getPlanStages(currentLevel, targetLevel),
      today,
      promotionDate,
      previousMilestones: selectPlanMilestones(getState()),
      previousSkillGaps: selectPlanSkillGaps(getState()),
    });
    const plan: CareerPlan = {
      ...goal,
      id: ids.createId(),
      lastReviewAt: today,
      nextReviewAt: calculateNextReviewDate(today),
      startedOn: today,
      archivedOn: null,
      createdAt: clock.getNow().toISOString(),
    };

    dispatch(createPlanContent(plan.id, draft));
    dispatch(archivePlans(today));
    dispatch(createRecord('careerPlans', plan));
  };
}

/** A date replaces the due dates of the unfinished milestones. Null leaves them as they are. */
export function setPromotionDate(promotionDate: string | null): AppThunk {
  return (dispatch, getState, { clock }) => {
    const plan = selectCurrentPlan(getState());
    if (!plan) return;

    dispatch(saveRecord('careerPlans', plan.id, { promotionDate }));
    if (promotionDate === null) return;

    const milestones = spreadDueDates(
      selectPlanMilestones(getState()),
      getToday(clock),
      promotionDate,
    );
    for (const { id, dueDate } of milestones) dispatch(saveRecord('milestones', id, { dueDate }));
  };
}
