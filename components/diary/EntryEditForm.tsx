import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';

import { BurnoutSliders } from '@/components/burnout/BurnoutSliders';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { type DiaryEdit, diaryEditSchema, getEntryInputs } from '@/domain/diary/diaryForms';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { editDiaryEntry } from '@/store/diary/diaryThunks';

export function EntryEditForm({ entry }: { entry: DiaryEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const [initialValues] = useState<DiaryEdit>({
    transcript: entry.transcript,
    inputs: getEntryInputs(entry),
    progress: entry.progress,
    summary: entry.summary,
  });
  const { control, formState, handleSubmit } = useZodForm(diaryEditSchema, initialValues);
  const { discardDialogProps, commitAndClose } = useEditorExit(formState.isDirty);

  const saveEntry = handleSubmit((values) => {
    const editedFields = pickChangedFields(initialValues, values);
    commitAndClose(() => dispatch(editDiaryEntry(entry.id, editedFields)));
  });

  return (
    <Screen
      leading="close"
      title={getText('diary.entry.edit')}
      footer={
        <Button
          label={getText('common.save')}

          onPress={saveEntry}
        />
      }
    >
      <FormTextField
        control={control}
        name="transcript"
        label={getText('diary.draft.transcript')}
        multiline
        minLines={7}
        maxLines={10}
      />
      {entry.status === 'confirmed' && (
        <>
          <Controller
            control={control}
            name="inputs"
            render={({ field }) => (
              <BurnoutSliders inputs={field.value} onChange={field.onChange} />
            )}
          />
          <FormTextField
            control={control}
            name="progress"
            label={getText('diary.entry.progress')}
            multiline
          />
          <FormTextField
            control={control}
            name="summary"
            label={getText('diary.entry.summary')}
            multiline
          />
        </>
      )}
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
