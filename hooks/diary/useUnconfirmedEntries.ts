import { useToday } from '@/context/ClockContext';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectRecentDiaryEntries } from '@/store/diary/diarySelectors';

/** The recent diaries that wait for their analysis or for the user's confirmation. */
export function useUnconfirmedEntries(): DiaryEntry[] {
  const today = useToday();
  const entries = useAppSelector((state) => selectRecentDiaryEntries(state, today));
  return entries.filter(({ status }) => status !== 'confirmed');
}
