import { createSelector } from '@reduxjs/toolkit';

import { summarizeReviewPeriod } from '@/domain/career/reviewSummary';
import { selectRecords } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

import { selectPlanMilestones, selectPlanReviews } from './careerSelectors';

export const selectReviewSummary = createSelector(
  [
    (_state: RootState, firstDay: string) => firstDay,
    (_state: RootState, _firstDay: string, lastDay: string) => lastDay,
    (state: RootState) => selectRecords(state, 'coachSteps'),
    (state: RootState) => selectRecords(state, 'wins'),
    (state: RootState) => selectRecords(state, 'burnoutScores'),
    (state: RootState) => selectPlanMilestones(state),
    (state: RootState) => selectPlanReviews(state),
  ],
  (firstDay, lastDay, steps, wins, burnoutScores, milestones, reviews) =>
    summarizeReviewPeriod({ firstDay, lastDay, steps, wins, burnoutScores, milestones, reviews }),
);
