import { type CheckInFormValues, type CheckInSlot, getCheckInId } from '@/domain/burnout/checkIns';
import { calculateDayScore, listScoreInputs } from '@/domain/burnout/dayInputs';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import {
  selectRecordsOnDay,
  selectRecordsOnDayIncludingHidden,
} from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

/** Edits the check-in of `date` and `slot` if there is one. */
export function saveCheckIn(
  date: string,
  slot: CheckInSlot,
  { inputs, note }: CheckInFormValues,
): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(
      createRecord('checkIns', {
        ...inputs,
        id: getCheckInId(date, slot),
        date,
        slot,
        at: clock.getNow().toISOString(),
        note: note.trim() || null,
      }),
    );
  };
}

/**
 * Brings the stored score of `date` in line with its inputs. An unchanged record is not written,
 * so devices that hold the same inputs stop exchanging scores.
 */
export function recomputeDayScore(date: string): AppThunk {
  return (dispatch, getState) => {
    const checkIns = selectRecordsOnDay(getState(), 'checkIns', date);
    // A diary counts until its deletion can no longer be undone.
    const diaryEntries = selectRecordsOnDayIncludingHidden(getState(), 'diaryEntries', date);
    const scoreFields = calculateDayScore(listScoreInputs(checkIns, diaryEntries));

    // `saveRecord` ignores a missing record, so a day that never had inputs gets none.
    if (scoreFields.score === null) dispatch(saveRecord('burnoutScores', date, scoreFields));
    else dispatch(createRecord('burnoutScores', { id: date, date, ...scoreFields }));
  };
}
