import type { SkillFormValues } from '@/domain/career/formSchemas';
import type { SkillGap } from '@/domain/career/schemas';
import { createRecord, deleteRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

import { selectCurrentPlan, selectPlanMilestones } from './careerSelectors';

/** Milestones refer to skills by name. A null `newName` removes the reference. */
function replaceSkillName({ planId, skill }: SkillGap, newName: string | null): AppThunk {
  return (dispatch, getState) => {
    for (const milestone of selectPlanMilestones(getState(), planId)) {
      const skills = milestone.skills
        .map((name) => (name === skill ? newName : name))
        .filter((name) => name !== null);
      dispatch(saveRecord('milestones', milestone.id, { skills }));
    }
  };
}

export function addSkill(fields: SkillFormValues): AppThunk {
  return (dispatch, getState, { ids }) => {
    const plan = selectCurrentPlan(getState());
    if (!plan) return;

    dispatch(
      createRecord('skillGaps', {
        ...fields,
        id: ids.createId(),
        planId: plan.id,
        templateSkillId: null,
        isSelfRated: true,
      }),
    );
  };
}

/** Saving also confirms an unchanged typical rating as the user's own. */
export function saveSkill(skillGapId: string, editedFields: Partial<SkillFormValues>): AppThunk {
  return (dispatch, getState) => {
    const skillGap = selectRecord(getState(), 'skillGaps', skillGapId);
    if (!skillGap) return;

    dispatch(saveRecord('skillGaps', skillGapId, { ...editedFields, isSelfRated: true }));
    if (editedFields.skill !== undefined) dispatch(replaceSkillName(skillGap, editedFields.skill));
  };
}

export function deleteSkill(skillGap: SkillGap): AppThunk {
  return (dispatch) => {
    dispatch(deleteRecord('skillGaps', skillGap.id));
    dispatch(replaceSkillName(skillGap, null));
  };
}
