import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { formatWeek } from '@/components/hours/formatWeek';
import type { BillingWeek } from '@/domain/hours/billingYear';
import { formatHoursInput } from '@/domain/hours/parseHours';
import { weeklyHoursSchema } from '@/domain/hours/schemas';
import { createHoursTextSchema } from '@/hooks/hours/hoursTextSchema';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { saveWeeklyHours } from '@/store/hours/hoursThunks';

const weekFormSchema = z.object({
  hours: createHoursTextSchema(getText('hours.invalidHours')).pipe(weeklyHoursSchema.nullable()),
});

interface WeekHoursEditorProps {
  week: BillingWeek;
  onClose: () => void;
}

export function WeekHoursEditor({ week, onClose }: WeekHoursEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useZodForm(weekFormSchema, {
    hours: formatHoursInput(week.hours),
  });
  const { isDirty } = useFormState({ control });

  const submitHours = handleSubmit(({ hours }) => {
    if (isDirty) dispatch(saveWeeklyHours(week.weekStart, hours));
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={formatWeek(week.weekStart)}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label={getText('common.save')} onPress={submitHours} />}
    >
      <FormTextField
        control={control}
        name="hours"
        label={getText('hours.weekLabel')}
        hint={getText(week.hours === null ? 'hours.weekHint' : 'hours.clearWeekHint')}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitHours()}
      />
    </Sheet>
  );
}
