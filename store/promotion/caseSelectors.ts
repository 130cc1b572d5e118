import { createSelector } from '@reduxjs/toolkit';

import { buildCaseDocument, type CaseDocument } from '@/content/promotion/caseDocument';
import type { Milestone } from '@/domain/career/schemas';
import type { ProtectedName } from '@/domain/privacy/protectedName';
import type { CasePeriod } from '@/domain/promotion/casePeriod';
import { buildPromotionCase } from '@/domain/promotion/promotionCase';
import { selectCurrentPlan, selectPlanSkillGaps } from '@/store/career/careerSelectors';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';
import { selectProfile } from '@/store/profile/profileSelectors';
import { selectSkillIdMap } from '@/store/promotion/evidenceSelectors';
import { selectRecords } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

export interface CaseOptions extends CasePeriod {
  candidateName: string;
  statement: string;
  usesClientCodeNames: boolean;
  usesPersonCodeNames: boolean;
  includesMilestones: boolean;
  includesUntaggedWins: boolean;
}

const NO_MILESTONES: Milestone[] = [];

export const selectPromotionCase = createSelector(
  [
    (state: RootState) => selectRecords(state, 'wins'),
    (state: RootState, options: CaseOptions) =>
      options.includesMilestones ? selectRecords(state, 'milestones') : NO_MILESTONES,
    (state: RootState) => selectRecords(state, 'planReviews'),
    (state: RootState) => selectPlanSkillGaps(state),
    (state: RootState) => selectSkillIdMap(state),
    (_state: RootState, options: CaseOptions) => options.firstDay,
    (_state: RootState, options: CaseOptions) => options.lastDay,
    (_state: RootState, options: CaseOptions) => options.includesUntaggedWins,
  ],
  (wins, milestones, reviews, planSkillGaps, skillIdMap, firstDay, lastDay, includesUntaggedWins) =>
    buildPromotionCase({
      period: { firstDay, lastDay },
      wins,
      milestones,
      reviews,
      planSkillGaps,
      skillIdMap,
      includesUntaggedWins,
    }),
);

const selectNamesToReplace = createSelector(
  [
    (state: RootState) => selectProtectedNames(state),
    (_state: RootState, options: CaseOptions) => options.usesClientCodeNames,
    (_state: RootState, options: CaseOptions) => options.usesPersonCodeNames,
  ],
  (protectedNames, usesClientCodeNames, usesPersonCodeNames): ProtectedName[] =>
    protectedNames.filter(({ codeName }) =>
      codeName.startsWith('Person-') ? usesPersonCodeNames : usesClientCodeNames,
    ),
);

/** Not memoised: call it from an event handler, not from `useAppSelector`. */
export function selectCaseDocument(state: RootState, options: CaseOptions): CaseDocument {
  const profile = selectProfile(state);
  return buildCaseDocument({
    promotionCase: selectPromotionCase(state, options),
    profile,
    goal: selectCurrentPlan(state) ?? { ...profile, promotionDate: null },
    candidateName: options.candidateName,
    statement: options.statement,
    namesToReplace: selectNamesToReplace(state, options),
  });
}
