import { useToday } from '@/context/ClockContext';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveStep } from '@/store/coach/coachSelectors';

export function useActiveStep(): ActiveStep | null {
  const today = useToday();
  return useAppSelector((state) => selectActiveStep(state, today));
}
