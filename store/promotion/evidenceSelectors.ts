import { createSelector } from '@reduxjs/toolkit';

import { buildSkillIdMap, groupEvidence } from '@/domain/promotion/evidence';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';
import { selectRecords } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

export const selectSkillIdMap = createSelector(
  [
    (state: RootState) => selectRecords(state, 'skillGaps'),
    (state: RootState) => selectPlanSkillGaps(state),
  ],
  buildSkillIdMap,
);

/** Each list of wins is ordered oldest first. */
export const selectEvidence = createSelector(
  [
    (state: RootState) => selectRecords(state, 'wins'),
    (state: RootState) => selectPlanSkillGaps(state),
    selectSkillIdMap,
  ],
  groupEvidence,
);
