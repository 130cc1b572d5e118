import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { BurnoutSliders } from '@/components/burnout/BurnoutSliders';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { diaryEditSchema, getEntryInputs } from '@/domain/diary/diaryForms';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { translate } from '@/i18n/translate';
import { editDiaryEntry } from '@/store/diary/diaryThunks';

export function EntryEditForm({ entry }: { entry: DiaryEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit } = useZodForm(diaryEditSchema, {
    transcript: entry.transcript,
    inputs: getEntryInputs(entry),
    progress: entry.progress,
    summary: entry.summary,
  });
  const { dirtyFields, isDirty, isSubmitSuccessful } = formState;
  const discardGuard = useDiscardGuard(isDirty);

  // Only edited fields are saved, so that a change pulled while the form is open is kept.
  const saveEntry = handleSubmit((values) => {
    const editedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
    dispatch(editDiaryEntry(entry.id, Object.fromEntries(editedEntries)));
    discardGuard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      leading="close"
      title={translate('diary.entry.edit')}
      footer={
        <Button
          label={translate('common.save')}
          isDisabled={isSubmitSuccessful}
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
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
