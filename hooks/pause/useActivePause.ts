import { useToday } from '@/context/ClockContext';
import type { Pause } from '@/domain/pause/schemas';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActivePause } from '@/store/pause/pauseSelectors';

export function useActivePause(): Pause | null {
  const today = useToday();
  return useAppSelector((state) => selectActivePause(state, today));
}
