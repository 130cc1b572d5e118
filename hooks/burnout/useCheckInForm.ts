import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { useServices } from '@/context/ServicesContext';
import {
  checkInFormSchema,
  type CheckInFormValues,
  type CheckInSlot,
  getCheckInFormValues,
} from '@/domain/burnout/checkIns';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { type DiscardDialogProps, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { saveCheckIn } from '@/store/burnout/burnoutThunks';
import { selectRecordsOnDay } from '@/store/records/recordSelectors';

export interface CheckInFormOptions {
  day: string;
  initialSlot: CheckInSlot;
  onSaved: () => void;
}

interface CheckInFormState {
  control: Control<CheckInFormValues>;
  slot: CheckInSlot;
  switchSlot: () => void;
  submitCheckIn: () => void;
  discardDialogProps: DiscardDialogProps;
}

export function useCheckInForm({
  day,
  initialSlot,
  onSaved,
}: CheckInFormOptions): CheckInFormState {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const dayCheckIns = useAppSelector((state) => selectRecordsOnDay(state, 'checkIns', day));
  const [slot, setSlot] = useState(initialSlot);
  const { control, formState, handleSubmit, reset } = useZodForm(
    checkInFormSchema,
    getCheckInFormValues(dayCheckIns, slot),
  );
  const discardGuard = useDiscardGuard(formState.dirtyFields.note === true);

  function switchSlot(): void {
    const otherSlot = slot === 'morning' ? 'evening' : 'morning';
    setSlot(otherSlot);
    reset(getCheckInFormValues(dayCheckIns, otherSlot), { keepDirtyValues: true });
  }

  const submitCheckIn = handleSubmit((values) => {
    dispatch(saveCheckIn(day, slot, values));
    haptics.playSuccess();
    onSaved();
  });

  return { control, slot, switchSlot, submitCheckIn, discardDialogProps: discardGuard.dialogProps };
}
