import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { DeleteButton } from '@/components/DeleteButton';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { useToday } from '@/context/ClockContext';
import { getCurrentYearStart } from '@/domain/hours/billingYear';
import { useHoursTargetEditor } from '@/hooks/hours/useHoursTargetEditor';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export function HoursTargetEditorScreen(): ReactElement {
  const today = useToday();
  const { hasTarget, control, lastOpeningDay, discardDialogProps, submitTarget, removeTarget } =
    useHoursTargetEditor();

  return (
    <Screen
      title={getText('hours.editor.title')}
      leading="close"
      actions={
        hasTarget && (
          <DeleteButton
            accessibilityLabel={getText('hours.editor.remove')}
            onPress={removeTarget}
          />
        )
      }
      footer={<Button label={getText('common.save')} onPress={submitTarget} />}
    >
      <FormTextField
        control={control}
        name="annualHours"
        label={getText('hours.editor.annualHours')}
        placeholder={getText('hours.editor.annualPlaceholder')}
        keyboardType="decimal-pad"
      />
      <Controller
        control={control}
        name="yearStart"
        render={({ field }) => (
          <DateField
            label={getText('hours.editor.yearStart')}
            value={field.value}
            maxDay={today}
            onChange={(day) => field.onChange(getCurrentYearStart(day, today))}
          />
        )}
      />
      {lastOpeningDay !== null && (
        <FormTextField
          control={control}
          name="openingHours"
          label={getText('hours.editor.openingHours', { day: formatDay(lastOpeningDay) })}
          hint={getText(hasTarget ? 'hours.editor.openingEditHint' : 'hours.editor.openingHint')}
          keyboardType="numbers-and-punctuation"
        />
      )}
      <FormTextField
        control={control}
        name="plannedLeaveDays"
        label={getText('hours.editor.leaveDays')}
        hint={getText('hours.editor.leaveHint')}
        keyboardType="decimal-pad"
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
