import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { useToday } from '@/context/ClockContext';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { formatRelativeDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

function formatLeadIn(step: ActiveStep, today: string): string {
  if (step.state === 'proposed') {
    return getText(step.attempt > 1 ? 'coach.step.adapted' : 'coach.step.proposed');
  }
  const day = formatRelativeDay(step.scheduledDay ?? step.suggestedDay, today);
  return getText(step.state === 'scheduled' ? 'coach.step.scheduled' : 'coach.step.followUp', {
    day,
  });
}

interface ActiveStepFrameProps {
  step: ActiveStep;
  onPress?: () => void;
  children: ReactNode;
}

/** The card and the lead-in of the active step, on Home and in the conversation. */
export function ActiveStepFrame({ step, onPress, children }: ActiveStepFrameProps): ReactElement {
  const today = useToday();
  const isAdaptation = step.state === 'proposed' && step.attempt > 1;

  return (
    <Card
      variant="featured"
      tone={isAdaptation ? 'info' : undefined}
      gap="xs"
      leadIn={formatLeadIn(step, today)}
      onPress={onPress}
    >
      {children}
    </Card>
  );
}
