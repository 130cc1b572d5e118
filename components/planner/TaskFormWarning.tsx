import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { taskFormSchema } from '@/domain/planner/formSchemas';
import type { Task } from '@/domain/planner/schemas';
import type { TaskForm } from '@/hooks/planner/useTaskEditor';

import { OverloadWarning } from './OverloadWarning';

interface TaskFormWarningProps {
  form: TaskForm;
  savedTask: Task | null;
}

/** Warns about a new task, and about an edit that changes the day or the minutes. */
export function TaskFormWarning({ form, savedTask }: TaskFormWarningProps): ReactElement | null {
  const [day, minutesText] = useWatch({ control: form.control, name: ['day', 'minutes'] });
  const minutes = taskFormSchema.shape.minutes.safeParse(minutesText).data;
  const isLoadUnchanged = day === savedTask?.day && minutes === savedTask.minutes;
  if (minutes === undefined || isLoadUnchanged) return null;

  return (
    <OverloadWarning
      day={day}
      addedMinutes={minutes}
      replacedTasks={savedTask ? [savedTask] : []}
      onSelectDay={(lightestDay) => form.setValue('day', lightestDay, { shouldDirty: true })}
    />
  );
}
