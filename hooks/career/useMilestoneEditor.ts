import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { milestoneFormSchema, type MilestoneFormValues } from '@/domain/career/formSchemas';
import { MAX_MILESTONE_COUNT, type Milestone } from '@/domain/career/schemas';
import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { selectPlanMilestones } from '@/store/career/careerSelectors';
import { addMilestone, deleteMilestone, moveMilestone } from '@/store/career/milestoneThunks';
import { saveRecord } from '@/store/records/recordActions';

import type { RecordEditor } from './recordEditor';

export function useMilestoneEditor(
  milestoneId: string | undefined,
): RecordEditor<Milestone, MilestoneFormValues> {
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const milestones = useAppSelector(selectPlanMilestones);
  const storedMilestone = milestones.find(({ id }) => id === milestoneId) ?? null;
  const [milestone] = useState(storedMilestone);

  const form = useZodForm(milestoneFormSchema, {
    title: milestone?.title ?? '',
    criterion: milestone?.criterion ?? '',
    skills: milestone?.skills ?? [],
    dueDate: milestone?.dueDate ?? null,
    shouldActivate: false,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);

  function saveAndClose({ shouldActivate, ...fields }: MilestoneFormValues): void {
    if (milestone && storedMilestone) {
      commitAndClose(() => {
        // Moving can reassign due dates, so it precedes the edit, whose date takes priority.
        if (shouldActivate) dispatch(moveMilestone(milestone.id, 0));
        dispatch(saveRecord('milestones', milestone.id, pickChangedFields(milestone, fields)));
      });
    } else if (milestones.length < MAX_MILESTONE_COUNT) {
      commitAndClose(() => dispatch(addMilestone(fields, { shouldActivate })));
    } else {
      form.setError('title', {
        message: getText('career.milestones.limit', { limit: MAX_MILESTONE_COUNT }),
      });
    }
  }

  function deleteAndClose({ id }: Milestone): void {
    const message = getText('career.milestoneEditor.deleted');
    commitAndClose(() =>
      deleteWithUndo({ collection: 'milestones', id, message, deleteThunk: deleteMilestone(id) }),
    );
  }

  return {
    record: milestone,
    control: form.control,
    discardDialogProps,
    submitForm: form.handleSubmit(saveAndClose),
    deleteAndClose,
  };
}
