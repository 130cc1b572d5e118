import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { DiscardDialog } from '@/components/DiscardDialog';
import { TaskFormFields } from '@/components/planner/TaskFormFields';
import { TaskFormWarning } from '@/components/planner/TaskFormWarning';
import { Screen } from '@/components/Screen';
import { useTaskEditor } from '@/hooks/planner/useTaskEditor';
import { getText } from '@/i18n/getText';

/** Above this text size, a pinned warning and the keyboard would cover the whole form. */
const MAX_PINNED_WARNING_FONT_SCALE = 1.3;

export function TaskEditorScreen(): ReactElement {
  const { savedTask, form, discardDialogProps, submitForm, deleteAndClose } = useTaskEditor();
  const isWarningPinned = useWindowDimensions().fontScale <= MAX_PINNED_WARNING_FONT_SCALE;
  const warning = <TaskFormWarning form={form} savedTask={savedTask} />;

  return (
    <Screen
      title={getText(savedTask ? 'planner.editor.editTitle' : 'planner.editor.newTitle')}
      leading="close"
      actions={
        savedTask && (
          <DeleteButton
            accessibilityLabel={getText('planner.editor.delete')}
            onPress={deleteAndClose}
          />
        )
      }
      footer={
        <>
          {isWarningPinned && warning}
          <Button label={getText('common.save')} onPress={submitForm} />
        </>
      }
    >
      {!isWarningPinned && warning}
      <TaskFormFields control={form.control} isNewTask={savedTask === null} onSubmit={submitForm} />
      {savedTask?.source === 'coach' && (
        <Banner tone="neutral" message={getText('planner.editor.coachTaskNote')} />
      )}
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
