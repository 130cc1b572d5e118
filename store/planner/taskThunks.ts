import type { CoachStep } from '@/domain/coach/schemas';
import { getCoachTaskId } from '@/domain/coach/stepLifecycle';
import type { TaskFields } from '@/domain/planner/formSchemas';
import type { Task } from '@/domain/planner/schemas';
import { getToday } from '@/services/clock/clockService';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';
import type { AppThunk, RootState } from '@/store/types';

import { carryOverAnswered } from './plannerSlice';

/** An answered step is history, so later changes to its task leave it as it is. */
function selectScheduledStepOfTask(state: RootState, taskId: string): CoachStep | null {
  const task = selectRecord(state, 'tasks', taskId);
  const step = selectRecord(state, 'coachSteps', task?.stepId);
  return step?.state === 'scheduled' && getCoachTaskId(step) === taskId ? step : null;
}

export function createTask(fields: TaskFields): AppThunk {
  return (dispatch, _getState, { clock, ids }) => {
    const createdAt = clock.getNow().toISOString();
    dispatch(
      createRecord('tasks', {
        ...fields,
        id: ids.createId(),
        source: 'user',
        stepId: null,
        done: false,
        createdAt,
      }),
    );
  };
}

/** Moving the coach's task also moves its step. */
export function updateTask(
  taskId: string,
  editedFields: Partial<TaskFields & Pick<Task, 'done'>>,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveRecord('tasks', taskId, editedFields));
    if (editedFields.day === undefined) return;

    const step = selectScheduledStepOfTask(getState(), taskId);
    if (step) dispatch(saveRecord('coachSteps', step.id, { scheduledDay: editedFields.day }));
  };
}

/** Deleting the coach's task returns its step to `proposed`. */
export function deleteTask(taskId: string): AppThunk {
  return (dispatch, getState) => {
    const step = selectScheduledStepOfTask(getState(), taskId);
    if (step) {
      // A deleted id is never reused, and the step's next task takes its id from `scheduleCount`.
      const scheduleCount = step.scheduleCount + 1;
      dispatch(
        saveRecord('coachSteps', step.id, { state: 'proposed', scheduledDay: null, scheduleCount }),
      );
    }
    dispatch(deleteRecord('tasks', taskId));
  };
}

/** Moves `tasks` to `day`. The other unfinished tasks before today are not offered again. */
export function carryOverTasks(tasks: readonly Task[], day: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    for (const task of tasks) dispatch(updateTask(task.id, { day }));
    dispatch(carryOverAnswered({ today: getToday(clock) }));
  };
}
