import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ScheduleStepSheet } from '@/components/coach/ScheduleStepSheet';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { getText } from '@/i18n/getText';

interface AddToPlannerButtonProps {
  step: ActiveStep;
  size?: 'regular' | 'compact';
}

export function AddToPlannerButton({ step, size }: AddToPlannerButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label={getText('coach.step.addToPlanner')}
        size={size}
        onPress={() => setIsSheetOpen(true)}
      />
      <ScheduleStepSheet
        key={step.id}
        step={step}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
