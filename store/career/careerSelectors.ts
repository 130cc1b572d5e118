import { createSelector } from '@reduxjs/toolkit';

import { assignStatuses, isMilestoneUnfinished, sortByOrder } from '@/domain/career/milestones';
import type {
  CareerPlan,
  Milestone,
  NetworkItem,
  PlanReview,
  SkillGap,
} from '@/domain/career/schemas';
import { sortByGapSize } from '@/domain/career/skillGaps';
import { selectRecords } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

const selectPlansNewestFirst = createSelector(
  [(state: RootState) => selectRecords(state, 'careerPlans')],
  (plans): CareerPlan[] => [...plans].reverse(),
);

/** When two devices each accepted a plan before syncing, the newer plan applies. */
export function selectCurrentPlan(state: RootState): CareerPlan | null {
  return selectPlansNewestFirst(state).find((plan) => plan.archivedOn === null) ?? null;
}

export const selectPastPlans = createSelector(
  [selectPlansNewestFirst, selectCurrentPlan],
  (plans, currentPlan): CareerPlan[] => plans.filter((plan) => plan !== currentPlan),
);

/** The selectors below read the current plan unless they are given a `planId`. */
function selectPlanId(state: RootState, planId?: string): string | undefined {
  return planId ?? selectCurrentPlan(state)?.id;
}

function filterByPlan<Item extends { planId: string }>(
  items: Item[],
  planId: string | undefined,
): Item[] {
  return items.filter((item) => item.planId === planId);
}

type PlanSelector<Item> = (state: RootState, planId?: string) => Item[];

/** In plan order. Statuses are derived again, because a sync merge can leave two `active` or none. */
export const selectPlanMilestones: PlanSelector<Milestone> = createSelector(
  [(state: RootState) => selectRecords(state, 'milestones'), selectPlanId],
  (milestones, planId) => assignStatuses(sortByOrder(filterByPlan(milestones, planId))),
);

export function selectActiveMilestone(state: RootState): Milestone | null {
  return selectPlanMilestones(state).find(isMilestoneUnfinished) ?? null;
}

/** Largest gap first. */
export const selectPlanSkillGaps: PlanSelector<SkillGap> = createSelector(
  [(state: RootState) => selectRecords(state, 'skillGaps'), selectPlanId],
  (skillGaps, planId) => sortByGapSize(filterByPlan(skillGaps, planId)),
);

export const selectPlanNetworkItems: PlanSelector<NetworkItem> = createSelector(
  [(state: RootState) => selectRecords(state, 'networkItems'), selectPlanId],
  (networkItems, planId) => sortByOrder(filterByPlan(networkItems, planId)),
);

/** Oldest first. */
export const selectPlanReviews: PlanSelector<PlanReview> = createSelector(
  [(state: RootState) => selectRecords(state, 'planReviews'), selectPlanId],
  (reviews, planId) => filterByPlan(reviews, planId),
);
