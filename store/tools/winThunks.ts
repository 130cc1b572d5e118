import type { Win } from '@/domain/tools/schemas';
import { getToday } from '@/services/clock/clockService';
import { createRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

/** `id` defaults to a random one, `date` to today and `source` to `user`. */
type NewWin = Pick<Win, 'text'> & Partial<Omit<Win, 'createdAt'>>;

export function addWin(newWin: NewWin): AppThunk {
  return (dispatch, _getState, { clock, ids }) => {
    const win: Win = {
      id: newWin.id ?? ids.createId(),
      date: newWin.date ?? getToday(clock),
      text: newWin.text,
      source: newWin.source ?? 'user',
      skillGapIds: newWin.skillGapIds ?? [],
      result: newWin.result ?? null,
      witness: newWin.witness ?? null,
      createdAt: clock.getNow().toISOString(),
    };
    dispatch(createRecord('wins', win));
  };
}
