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
import { translate } from '@/i18n/translate';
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
      title={translate('diary.entry.edit')}
      footer={
        <Button
          label={translate('common.save')}

          onPress={saveEntry}
        />
      }
    >
      <FormTextField
        control={control}
        name="transcript"
        label={translate('diary.draft.transcript')}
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
            label={translate('diary.entry.progress')}
            multiline
          />
          <FormTextField
            control={control}
            name="summary"
            label={translate('diary.entry.summary')}
            multiline
          />
        </>
      )}
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
