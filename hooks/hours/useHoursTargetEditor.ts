import { type Control, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { useToday } from '@/context/ClockContext';
import { useToast } from '@/context/ToastContext';
import { numberTextSchema } from '@/domain/forms/numberText';
import { getCurrentYearStart, getOpeningDay, sumBilledHours } from '@/domain/hours/billingYear';
import { formatHoursInput } from '@/domain/hours/parseHours';
import { annualHoursSchema, hoursTargetSchema } from '@/domain/hours/schemas';
import { addDays, getWeekStart } from '@/domain/time/days';
import { createHoursTextSchema } from '@/hooks/hours/hoursTextSchema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { type HoursProgress, selectHoursProgress } from '@/store/hours/hoursSelectors';
import { saveHoursTarget, setAnnualHours } from '@/store/hours/hoursThunks';

const totalTextSchema = createHoursTextSchema(getText('hours.invalidTotal'));
const { shape: targetShape } = hoursTargetSchema;

const targetFormSchema = z.object({
  annualHours: totalTextSchema.pipe(annualHoursSchema),
  yearStart: targetShape.yearStart,
  openingHours: totalTextSchema.pipe(targetShape.openingHours.nullable()),
  plannedLeaveDays: numberTextSchema.pipe(targetShape.plannedLeaveDays.nullable()),
});

type TargetFields = z.output<typeof targetFormSchema>;

interface HoursTargetEditor {
  hasTarget: boolean;
  control: Control<z.input<typeof targetFormSchema>, unknown, TargetFields>;
  /** The last day that the opening total covers. Null when the year began this week. */
  lastOpeningDay: string | null;
  discardDialogProps: DiscardDialogProps;
  submitTarget: () => void;
  removeTarget: () => void;
}

/** The hours billed before this week, or null when `progress` belongs to another billing year. */
function getRecordedTotal(
  progress: HoursProgress | null,
  yearStart: string,
  today: string,
): number | null {
  if (progress?.target.yearStart !== yearStart) return null;
  const earlierWeeks = progress.weeks.filter(({ weekStart }) => weekStart < getWeekStart(today));
  return sumBilledHours(progress.target, earlierWeeks);
}

export function useHoursTargetEditor(): HoursTargetEditor {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const today = useToday();
  const progress = useAppSelector((state) => selectHoursProgress(state, today));
  const target = progress?.target;

  const initialYearStart = getCurrentYearStart(
    target?.yearStart ?? `${today.slice(0, 4)}-01-01`,
    today,
  );
  const { control, handleSubmit, setError } = useZodForm(targetFormSchema, {
    annualHours: formatHoursInput(target?.annualHours ?? null),
    yearStart: initialYearStart,
    openingHours: formatHoursInput(getRecordedTotal(progress, initialYearStart, today)),
    plannedLeaveDays: target?.yearStart === initialYearStart ? String(target.plannedLeaveDays) : '',
  });
  const { isDirty, dirtyFields } = useFormState({ control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);
  const yearStart = useWatch({ control, name: 'yearStart' });
  const openingDay = getOpeningDay(yearStart, today);
  const needsOpeningTotal = openingDay > yearStart;

  function saveTarget({ annualHours, openingHours, plannedLeaveDays }: TargetFields): void {
    if (needsOpeningTotal && openingHours === null) {
      setError(
        'openingHours',
        { message: getText('common.validation.required') },
        { shouldFocus: true },
      );
      return;
    }
    // An unchanged total keeps its day, so that the weeks since then stay editable.
    const opening =
      target?.yearStart === yearStart && !dirtyFields.openingHours
        ? { openingDay: target.openingDay, openingHours: target.openingHours }
        : { openingDay, openingHours: needsOpeningTotal ? (openingHours ?? 0) : 0 };
    const fields = { annualHours, yearStart, plannedLeaveDays: plannedLeaveDays ?? 0, ...opening };
    commitAndClose(() => dispatch(saveHoursTarget(fields)));
  }

  function removeTarget(): void {
    dispatch(setAnnualHours(null));
    showToast({
      message: getText('hours.editor.removed'),
      actionLabel: getText('common.undo'),
      onAction: () => dispatch(setAnnualHours(target?.annualHours ?? null)),
    });
  }

  return {
    hasTarget: progress !== null,
    control,
    lastOpeningDay: needsOpeningTotal ? addDays(openingDay, -1) : null,
    discardDialogProps,
    submitTarget: handleSubmit(saveTarget),
    removeTarget: () => commitAndClose(removeTarget),
  };
}
