import { useNow } from '@/context/ClockContext';
import { useAppSelector } from '@/hooks/useAppStore';
import {
  type AnalysisAvailability,
  selectAnalysisAvailability,
} from '@/store/diary/diarySelectors';

export function useAnalysisAvailability(): AnalysisAvailability {
  const now = useNow();
  return useAppSelector((state) => selectAnalysisAvailability(state, now));
}
