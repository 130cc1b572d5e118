import type { TaskFields } from '@/domain/planner/formSchemas';
import type { Task } from '@/domain/planner/schemas';
import { getToday } from '@/services/clock/clockService';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

import { carryOverAnswered } from './plannerSlice';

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

/** Moves `tasks` to `day`. The other unfinished tasks before today are not offered again. */
export function carryOverTasks(tasks: readonly Task[], day: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    for (const task of tasks) dispatch(saveRecord('tasks', task.id, { day }));
    dispatch(carryOverAnswered({ today: getToday(clock) }));
  };
}
