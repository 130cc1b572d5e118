import { getMonth } from '@/domain/time/days';
import type { ConcernItem } from '@/domain/tools/schemas';
import { getToday } from '@/services/clock/clockService';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import { selectConcernItems } from '@/store/tools/concernSelectors';
import type { AppThunk } from '@/store/types';

/** Adds `text` to this month's sheet, unless `list` already holds it. */
export function addConcernItem(list: ConcernItem['list'], text: string): AppThunk {
  return (dispatch, getState, { clock, ids }) => {
    const month = getMonth(getToday(clock));
    const isDuplicate = selectConcernItems(getState(), month).some(
      (item) => item.list === list && item.text === text.trim(),
    );
    if (isDuplicate) return;

    dispatch(
      createRecord('concernItems', {
        id: ids.createId(),
        month,
        list,
        text,
        createdAt: clock.getNow().toISOString(),
      }),
    );
  };
}

/** Moves `item` to the other list of its sheet. */
export function moveConcernItem({ id, list }: ConcernItem): AppThunk {
  return saveRecord('concernItems', id, { list: list === 'concerns' ? 'influence' : 'concerns' });
}
