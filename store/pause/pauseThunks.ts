import { isPauseActive } from '@/domain/pause/pauseRules';
import type { Pause } from '@/domain/pause/schemas';
import { getToday } from '@/services/clock/clockService';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';
import type { AppThunk, RootState } from '@/store/types';

/** There can be several, when two devices each started one offline. */
function selectActivePauses(state: RootState, today: string): Pause[] {
  return selectRecords(state, 'pauses').filter((pause) => isPauseActive(pause, today));
}

/** Starts a pause, or edits the active one. A scheduled step keeps its task. */
export function savePause({ reason, resumeDay }: Pick<Pause, 'reason' | 'resumeDay'>): AppThunk {
  return (dispatch, getState, { clock, ids }) => {
    const today = getToday(clock);
    const activePauses = selectActivePauses(getState(), today);
    for (const { id } of activePauses) dispatch(saveRecord('pauses', id, { reason, resumeDay }));
    if (activePauses.length > 0) return;

    dispatch(
      createRecord('pauses', {
        id: ids.createId(),
        reason,
        startDay: today,
        resumeDay,
        isReturnCompleted: false,
      }),
    );
  };
}

/** A pause that began today is deleted, because it has no period to ask about on return. */
export function endPause(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const today = getToday(clock);
    for (const { id, startDay } of selectActivePauses(getState(), today)) {
      if (startDay < today) dispatch(saveRecord('pauses', id, { resumeDay: today }));
      else dispatch(deleteRecord('pauses', id));
    }
  };
}

export function completePauseReturn(pauseId: string): AppThunk {
  return saveRecord('pauses', pauseId, { isReturnCompleted: true });
}
