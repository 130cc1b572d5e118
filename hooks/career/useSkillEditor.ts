import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { skillFormSchema, type SkillFormValues } from '@/domain/career/formSchemas';
import { MAX_SKILL_COUNT, type SkillGap } from '@/domain/career/schemas';
import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import { isSameName } from '@/domain/text/isSameName';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';
import { addSkill, deleteSkill, saveSkill } from '@/store/career/skillThunks';

import type { RecordEditor } from './recordEditor';

const DEFAULT_CURRENT_RATING = 2;
const DEFAULT_REQUIRED_RATING = 4;

export function useSkillEditor(
  skillGapId: string | undefined,
): RecordEditor<SkillGap, SkillFormValues> {
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const skillGaps = useAppSelector(selectPlanSkillGaps);
  const storedSkillGap = skillGaps.find(({ id }) => id === skillGapId) ?? null;
  const [skillGap] = useState(storedSkillGap);

  const otherSkillGaps = skillGaps.filter(({ id }) => id !== skillGapId);
  const nameSchema = skillFormSchema.shape.skill.refine(
    (name) => !otherSkillGaps.some(({ skill }) => isSameName(skill, name)),
    getText('career.skillEditor.duplicate'),
  );
  const form = useZodForm(skillFormSchema.extend({ skill: nameSchema }), {
    skill: skillGap?.skill ?? '',
    current: skillGap?.current ?? DEFAULT_CURRENT_RATING,
    required: skillGap?.required ?? DEFAULT_REQUIRED_RATING,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);

  function saveAndClose(fields: SkillFormValues): void {
    if (skillGap && storedSkillGap) {
      commitAndClose(() => dispatch(saveSkill(skillGap.id, pickChangedFields(skillGap, fields))));
    } else if (skillGaps.length < MAX_SKILL_COUNT) {
      commitAndClose(() => dispatch(addSkill(fields)));
    } else {
      form.setError('skill', {
        message: getText('career.skills.limit', { limit: MAX_SKILL_COUNT }),
      });
    }
  }

  function deleteAndClose(record: SkillGap): void {
    const message = getText('career.skillEditor.deleted');
    commitAndClose(() =>
      deleteWithUndo({
        collection: 'skillGaps',
        id: record.id,
        message,
        deleteThunk: deleteSkill(record),
      }),
    );
  }

  return {
    record: skillGap,
    control: form.control,
    discardDialogProps,
    submitForm: form.handleSubmit(saveAndClose),
    deleteAndClose,
  };
}
