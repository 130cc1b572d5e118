import { isMilestoneUnfinished } from '@/domain/career/milestones';
import { getCoachTaskId, isStepAnswered } from '@/domain/coach/stepLifecycle';
import type { Task } from '@/domain/planner/schemas';
import { getToday } from '@/services/clock/clockService';
import { selectCurrentPlan } from '@/store/career/careerSelectors';
import { selectActiveStep, selectProposals } from '@/store/coach/coachSelectors';
import { selectActivePause } from '@/store/pause/pauseSelectors';
import { saveRecord } from '@/store/records/recordActions';
import { getRecordChanges, matchRecordChanges } from '@/store/records/recordChanges';
import { selectRecord } from '@/store/records/recordSelectors';
import type { AppStartListening, AppThunk, RootState } from '@/store/types';

/** An unanswered step that has a task is scheduled on its day, whatever a stale device wrote. */
function alignStepWithTask(stepId: string): AppThunk {
  return (dispatch, getState) => {
    const step = selectRecord(getState(), 'coachSteps', stepId);
    if (!step || isStepAnswered(step)) return;

    const task = selectRecord(getState(), 'tasks', getCoachTaskId(step));
    if (!task) return;
    dispatch(saveRecord('coachSteps', stepId, { state: 'scheduled', scheduledDay: task.day }));
  };
}

function unscheduleStep(deletedTask: Task): AppThunk {
  return (dispatch, getState) => {
    const step = selectRecord(getState(), 'coachSteps', deletedTask.stepId);
    if (step?.state !== 'scheduled') return;

    const taskId = getCoachTaskId(step);
    const hasNewerTask = selectRecord(getState(), 'tasks', taskId) !== null;
    if (hasNewerTask) return;

    // A deleted id is never reused, and the step's next task takes its id from `scheduleCount`.
    const scheduleCount = taskId === deletedTask.id ? step.scheduleCount + 1 : step.scheduleCount;
    dispatch(
      saveRecord('coachSteps', step.id, { state: 'proposed', scheduledDay: null, scheduleCount }),
    );
  };
}

/** A milestone stays open while its deletion can be undone. */
function selectIsMilestoneOpen(state: RootState, milestoneId: string): boolean {
  const milestone = selectRecord(state, 'milestones', milestoneId);
  return (
    milestone !== null &&
    milestone.planId === selectCurrentPlan(state)?.id &&
    isMilestoneUnfinished(milestone)
  );
}

function supersedeObsoleteProposals(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const today = getToday(clock);
    for (const { id, milestoneId } of selectProposals(state)) {
      const isObsolete =
        id !== selectActiveStep(state, today)?.id ||
        selectActivePause(state, today) !== null ||
        !selectIsMilestoneOpen(state, milestoneId);
      if (isObsolete) dispatch(saveRecord('coachSteps', id, { state: 'superseded' }));
    }
  };
}

/** Keeps steps consistent with the records that they depend on, after local and pulled changes. */
export function registerCoachListeners(startListening: AppStartListening): void {
  startListening({
    matcher: matchRecordChanges('tasks', 'coachSteps'),
    effect: (action, { dispatch }) => {
      for (const { before, after } of getRecordChanges(action, 'tasks')) {
        if (after?.stepId) dispatch(alignStepWithTask(after.stepId));
        else if (before?.stepId) dispatch(unscheduleStep(before));
      }
      for (const { id } of getRecordChanges(action, 'coachSteps')) dispatch(alignStepWithTask(id));
    },
  });

  startListening({
    matcher: matchRecordChanges('coachSteps', 'milestones', 'careerPlans', 'pauses'),
    effect: (_action, { dispatch }) => dispatch(supersedeObsoleteProposals()),
  });
}
