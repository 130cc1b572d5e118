import { type ActiveStep, getCoachTaskId } from '@/domain/coach/stepLifecycle';
import type { Task } from '@/domain/planner/schemas';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectRecord } from '@/store/records/recordSelectors';

export function useStepTask(step: ActiveStep): Task | null {
  return useAppSelector((state) => selectRecord(state, 'tasks', getCoachTaskId(step)));
}
