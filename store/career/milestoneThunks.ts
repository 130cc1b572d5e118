import { getNextOrder, type MoveDirection, reorderMilestones } from '@/domain/career/milestones';
import type { Milestone } from '@/domain/career/schemas';
import { getToday } from '@/services/clock/clockService';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

import { selectCurrentPlan, selectPlanMilestones } from './careerSelectors';

export type MilestoneFields = Pick<Milestone, 'title' | 'criterion' | 'skills' | 'dueDate'>;

/** Stores the statuses that `selectPlanMilestones` derives, so that the export agrees with the screen. */
function saveDerivedStatuses(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, status } of selectPlanMilestones(getState())) {
      dispatch(saveRecord('milestones', id, { status }));
    }
  };
}

export function addMilestone(fields: MilestoneFields): AppThunk {
  return (dispatch, getState, { ids }) => {
    const plan = selectCurrentPlan(getState());
    if (!plan) return;

    dispatch(
      createRecord('milestones', {
        ...fields,
        id: ids.createId(),
        planId: plan.id,
        templateMilestoneId: null,
        levelId: null,
        order: getNextOrder(selectPlanMilestones(getState())),
        status: 'open',
        completedOn: null,
      }),
    );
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

export function moveMilestone(milestoneId: string, direction: MoveDirection): AppThunk {
  return (dispatch, getState) => {
    const milestones = reorderMilestones(selectPlanMilestones(getState()), milestoneId, direction);
    for (const { id, order, dueDate } of milestones) {
      dispatch(saveRecord('milestones', id, { order, dueDate }));
    }
    dispatch(saveDerivedStatuses());
  };
}

export function deleteMilestone(milestoneId: string): AppThunk {
  return (dispatch) => {
    dispatch(deleteRecord('milestones', milestoneId));
    dispatch(saveDerivedStatuses());
  };
}
