import { getNextCodeName } from '@/domain/privacy/codeNames';
import type { Sponsor } from '@/domain/sponsors/schemas';
import { createRecord } from '@/store/records/recordActions';
import { selectRecordsIncludingHidden } from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

export function addSponsor(fields: Omit<Sponsor, 'id' | 'codeName'>): AppThunk<Sponsor> {
  return (dispatch, getState, { ids }) => {
    const sponsors = selectRecordsIncludingHidden(getState(), 'sponsors');
    const sponsor: Sponsor = {
      ...fields,
      id: ids.createId(),
      codeName: getNextCodeName('Person', new Set(sponsors.map(({ codeName }) => codeName))),
    };
    dispatch(createRecord('sponsors', sponsor));
    return sponsor;
  };
}
