import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { BurnoutSliders } from '@/components/burnout/BurnoutSliders';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { useServices } from '@/context/ServicesContext';
import { diaryConfirmationSchema, getEntryInputs } from '@/domain/diary/diaryForms';
import { listDiaryWins } from '@/domain/diary/diaryWins';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAnalysisAvailability } from '@/hooks/diary/useAnalysisAvailability';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { confirmDiary, requestDiaryAnalysis } from '@/store/diary/diaryThunks';
import { selectRecordsOnDay } from '@/store/records/recordSelectors';

import { ConfirmationIntroduction } from './ConfirmationIntroduction';
import { EntryLayout } from './EntryLayout';
import { SummaryCard } from './SummaryCard';
import { WinFields } from './WinFields';

/** Confirms an analysis, or takes the same values by hand when `entry` has none. */
export function EntryConfirmation({ entry }: { entry: DiaryEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const dayCheckIns = useAppSelector((state) => selectRecordsOnDay(state, 'checkIns', entry.date));
  const { control, formState, handleSubmit } = useZodForm(diaryConfirmationSchema, {
    // A check-in of the same day is a better starting value than the middle of the scale.
    inputs: getEntryInputs(entry, dayCheckIns[0]),
    wins: listDiaryWins(entry),
    progress: entry.progress,
  });
  const discardGuard = useDiscardGuard(formState.isDirty);
  // An analysis replaces the form's values, so it is offered only before the first edit.
  const canRequestAnalysis =
    useAnalysisAvailability() === 'available' && entry.status === 'pending' && !formState.isDirty;

  const confirmEntry = handleSubmit((values) => {
    dispatch(confirmDiary(entry.id, values));
    haptics.playSuccess();
  });

  return (
    <EntryLayout
      entry={entry}
      onDelete={discardGuard.allowLeaving}
      footer={
        <>
          {canRequestAnalysis && (
            <Button
              variant="ghost"
              size="compact"
              label={getText('diary.analysis.request')}
              onPress={() => dispatch(requestDiaryAnalysis(entry.id))}
            />
          )}
          <Button label={getText('diary.confirmation.confirm')} onPress={confirmEntry} />
        </>
      }
    >
      <ConfirmationIntroduction entry={entry} />
      <Controller
        control={control}
        name="inputs"
        render={({ field }) => <BurnoutSliders inputs={field.value} onChange={field.onChange} />}
      />
      <WinFields control={control} />
      <FormTextField
        control={control}
        name="progress"
        label={getText('diary.entry.progress')}
        multiline
        minLines={2}
      />
      <SummaryCard entry={entry} />
      <DiscardDialog {...discardGuard.dialogProps} />
    </EntryLayout>
  );
}
