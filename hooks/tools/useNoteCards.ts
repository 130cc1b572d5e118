import { useDeferredValue } from 'react';

import { useToday } from '@/context/ClockContext';
import { addDays } from '@/domain/time/days';
import type { NoteCard } from '@/domain/tools/notes';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectNoteCards, selectNoteCardsInRange } from '@/store/tools/noteSelectors';

const RECENT_DAY_COUNT = 30;

/** The first render gets only the recent cards, so that its cost does not grow with history. */
export function useNoteCards(): { cards: NoteCard[]; isPartial: boolean } {
  const today = useToday();
  const isFirstRender = useDeferredValue(false, true);
  const recentCards = useAppSelector((state) =>
    selectNoteCardsInRange(state, addDays(today, -RECENT_DAY_COUNT), today),
  );
  // An empty partial list would show the empty state for one frame.
  const isPartial = isFirstRender && recentCards.length > 0;
  const cards = useAppSelector((state) => (isPartial ? recentCards : selectNoteCards(state)));

  return { cards, isPartial };
}
