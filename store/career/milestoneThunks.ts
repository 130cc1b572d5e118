import { getNextOrder, reorderMilestones, sequenceDueDates } from '@/domain/career/milestones';
import type { Milestone } from '@/domain/career/schemas';
import { getToday } from '@/services/clock/clockService';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

import { selectCurrentPlan, selectPlanMilestones } from './careerSelectors';

type MilestoneFields = Pick<Milestone, 'title' | 'criterion' | 'skills' | 'dueDate'>;

/** Stores the statuses that `selectPlanMilestones` derives, so that the export agrees with the screen. */
function saveDerivedStatuses(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, status } of selectPlanMilestones(getState())) {
      dispatch(saveRecord('milestones', id, { status }));
    }
  };
}

function saveSequence(milestones: Milestone[]): AppThunk {
  return (dispatch) => {
    for (const { id, order, dueDate } of milestones) {
      dispatch(saveRecord('milestones', id, { order, dueDate }));
    }
  };
}

/** Appends the milestone, or with `shouldActivate` inserts it before the unfinished ones. */
export function addMilestone(fields: MilestoneFields, { shouldActivate = false } = {}): AppThunk {
  return (dispatch, getState, { ids }) => {
    const plan = selectCurrentPlan(getState());
    if (!plan) return;

    const milestone: Milestone = {
      ...fields,
      id: ids.createId(),
      planId: plan.id,
      templateMilestoneId: null,
      levelId: null,
      order: getNextOrder(selectPlanMilestones(getState())),
      status: 'open',
      completedOn: null,
    };
    dispatch(createRecord('milestones', milestone));
    if (shouldActivate) {
      dispatch(saveSequence(reorderMilestones(selectPlanMilestones(getState()), milestone.id, 0)));
    }
    dispatch(saveDerivedStatuses());
  };
}

export function completeMilestone(milestoneId: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(
      saveRecord('milestones', milestoneId, { status: 'done', completedOn: getToday(clock) }),
    );
    dispatch(saveDerivedStatuses());
  };
}

export function reopenMilestone(milestoneId: string): AppThunk {
  return (dispatch) => {
    dispatch(saveRecord('milestones', milestoneId, { status: 'open', completedOn: null }));
    dispatch(saveDerivedStatuses());
  };
}

/** With a promotion date, the due dates follow the new order. */
export function moveMilestone(milestoneId: string, targetIndex: number): AppThunk {
  return (dispatch, getState) => {
    const reordered = reorderMilestones(selectPlanMilestones(getState()), milestoneId, targetIndex);
    const hasPromotionDate = Boolean(selectCurrentPlan(getState())?.promotionDate);
    dispatch(saveSequence(hasPromotionDate ? sequenceDueDates(reordered) : reordered));
    dispatch(saveDerivedStatuses());
  };
}

export function deleteMilestone(milestoneId: string): AppThunk {
  return (dispatch) => {
    dispatch(deleteRecord('milestones', milestoneId));
    dispatch(saveDerivedStatuses());
  };
}
