import type { ReviewFormValues } from '@/domain/career/formSchemas';
import { clampReviewDate } from '@/domain/career/reviewSchedule';
import { buildSkillRatings } from '@/domain/career/skillMovement';
import { getToday } from '@/services/clock/clockService';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

import {
  selectCurrentPlan,
  selectPlanMilestones,
  selectPlanReviews,
  selectPlanSkillGaps,
} from './careerSelectors';
import { addMilestone, completeMilestone } from './milestoneThunks';
import { selectReviewSummary } from './reviewSelectors';
import { saveSkill } from './skillThunks';

export function moveNextReview(requestedDate: string): AppThunk {
  return (dispatch, getState) => {
    const plan = selectCurrentPlan(getState());
    if (!plan) return;

    const nextReviewAt = clampReviewDate(requestedDate, plan.lastReviewAt);
    dispatch(saveRecord('careerPlans', plan.id, { nextReviewAt }));
  };
}

/** Stores the review, and applies its ratings, milestone changes and next date to the plan. */
export function completeReview(answers: ReviewFormValues): AppThunk {
  return (dispatch, getState, { clock, ids }) => {
    const state = getState();
    const plan = selectCurrentPlan(state);
    if (!plan) return;

    const today = getToday(clock);
    const summary = selectReviewSummary(state, plan.lastReviewAt, today);
    const skillRatings = buildSkillRatings(
      selectPlanSkillGaps(state),
      answers.ratingBySkillGapId,
      selectPlanReviews(state).at(-1),
    );
    const selectedMilestones = selectPlanMilestones(state).filter(({ id }) =>
      answers.completedMilestoneIds.includes(id),
    );
    const addedMilestoneTitles = answers.newMilestones.map(({ title }) => title).filter(Boolean);

    dispatch(
      createRecord('planReviews', {
        id: ids.createId(),
        planId: plan.id,
        date: today,
        periodStart: plan.lastReviewAt,
        skillRatings,
        completedMilestoneTitles: [
          ...new Set([...summary.completedMilestones, ...selectedMilestones]),
        ].map(({ title }) => title),
        addedMilestoneTitles,
        doneStepCount: summary.doneStepCount,
        winCount: summary.wins.length,
        note: answers.note,
        createdAt: clock.getNow().toISOString(),
      }),
    );
    for (const { skillGapId, current } of skillRatings)
      dispatch(saveSkill(skillGapId, { current }));
    for (const { id } of selectedMilestones) dispatch(completeMilestone(id));
    for (const title of addedMilestoneTitles) {
      dispatch(addMilestone({ title, criterion: '', skills: [], dueDate: null }));
    }
    dispatch(
      saveRecord('careerPlans', plan.id, {
        lastReviewAt: today,
        nextReviewAt: clampReviewDate(answers.nextReviewAt, today),
      }),
    );
  };
}
