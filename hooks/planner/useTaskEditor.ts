import { useState } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';

import { useToday } from '@/context/ClockContext';
import { useToast } from '@/context/ToastContext';
import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import { isWithinFocusHours } from '@/domain/planner/focusHours';
import { type TaskFields, type TaskFormInput, taskFormSchema } from '@/domain/planner/formSchemas';
import type { Task } from '@/domain/planner/schemas';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay, formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { createTask } from '@/store/planner/taskThunks';
import { selectProfile } from '@/store/profile/profileSelectors';
import { saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';

const DEFAULT_TASK_MINUTES = 30;

export type TaskForm = UseFormReturn<TaskFormInput, unknown, TaskFields>;

interface TaskEditor {
  /** Null for a new task, and once another device has deleted the task being edited. */
  savedTask: Task | null;
  form: TaskForm;
  discardDialogProps: DiscardDialogProps;
  submitForm: () => void;
  deleteAndClose: () => void;
}

export function useTaskEditor(): TaskEditor {
  const dispatch = useAppDispatch();
  const params = useRouteParams<'TaskEditor'>();
  const today = useToday();
  const localTime = useLocalTime();
  const profile = useAppSelector(selectProfile);
  const { showToast } = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const savedTask = useAppSelector((state) => selectRecord(state, 'tasks', params?.taskId));
  const [initialTask] = useState(savedTask);

  const form = useZodForm(taskFormSchema, {
    title: savedTask?.title ?? params?.title ?? '',
    day: savedTask?.day ?? params?.day ?? today,
    minutes: formatDuration(savedTask?.minutes ?? DEFAULT_TASK_MINUTES),
    deepWork: savedTask?.deepWork ?? false,
    clientId: savedTask?.clientId ?? null,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);

  function formatSavedMessage({ day, deepWork }: TaskFields): string {
    if (day !== today) return getText('planner.editor.savedOnDay', { day: formatDay(day, 'long') });
    const isHiddenByFocusFilter = !deepWork && isWithinFocusHours(localTime, profile);
    return getText(
      isHiddenByFocusFilter ? 'planner.editor.savedAfterFocusHours' : 'planner.editor.savedToday',
    );
  }

  function saveTask(fields: TaskFields): void {
    if (initialTask && savedTask) {
      dispatch(saveRecord('tasks', savedTask.id, pickChangedFields(initialTask, fields)));
    } else {
      dispatch(createTask(fields));
    }
    if (fields.day !== savedTask?.day) showToast({ message: formatSavedMessage(fields) });
  }

  function deleteSavedTask(): void {
    if (!savedTask) return;
    deleteWithUndo({
      collection: 'tasks',
      id: savedTask.id,
      message: getText('planner.editor.deleted'),
    });
  }

  return {
    savedTask,
    form,
    discardDialogProps,
    submitForm: form.handleSubmit((fields) => commitAndClose(() => saveTask(fields))),
    deleteAndClose: () => commitAndClose(deleteSavedTask),
  };
}
