import type { CoachStep } from '@/domain/coach/schemas';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { compareStrings } from '@/domain/text/compareStrings';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

import type { Win } from './schemas';

interface BaseCard<Kind, Source> {
  kind: Kind;
  record: Source;
  day: string;
}

export type NoteCard =
  BaseCard<'win', Win> | BaseCard<'diary', DiaryEntry> | BaseCard<'step', CoachStep>;

export type NoteFilter = NoteCard['kind'] | 'all';

/** Enough to recognise an entry. Searching whole transcripts would be 20 times slower. */
const TRANSCRIPT_EXCERPT_LENGTH = 300;

/** An entry that has not been analysed has no summary, so its card shows how it begins. */
export function getDiaryCardText({ summary, transcript }: DiaryEntry): string {
  return summary || transcript.slice(0, TRANSCRIPT_EXCERPT_LENGTH);
}

/** Returns one card per record, newest first. A step belongs to the day it was planned for. */
export function buildNoteCards(
  wins: readonly Win[],
  diaryEntries: readonly DiaryEntry[],
  steps: readonly CoachStep[],
): NoteCard[] {
  const cards = [
    ...wins.map((record): NoteCard => ({ kind: 'win', record, day: record.date })),
    ...diaryEntries.map((record): NoteCard => ({ kind: 'diary', record, day: record.date })),
    ...steps.map((record): NoteCard => ({
      kind: 'step',
      record,
      day: record.scheduledDay ?? record.date,
    })),
  ];
  // The three lists arrive oldest first, so an ascending sort only has to merge them.
  return cards
    .sort(
      (left, right) =>
        compareStrings(left.day, right.day) ||
        compareStrings(left.record.createdAt, right.record.createdAt),
    )
    .reverse();
}

function listSearchableFields({ kind, record }: NoteCard): (string | null)[] {
  switch (kind) {
    case 'win':
      return [record.text, record.result, record.witness];
    case 'diary':
      return [getDiaryCardText(record), record.progress];
    case 'step':
      return [record.text, record.rationale];
  }
}

// Records are immutable, so each is normalised once and not on every keystroke.
const searchTextByRecord = new WeakMap<NoteCard['record'], string>();

function getSearchText(card: NoteCard): string {
  const cachedText = searchTextByRecord.get(card.record);
  if (cachedText !== undefined) return cachedText;

  const searchText = normalizeSearchText(listSearchableFields(card).join(' '));
  searchTextByRecord.set(card.record, searchText);
  return searchText;
}

/** Returns the cards that pass `filter` and contain every word of `query`, in any order. */
export function searchNoteCards(
  cards: readonly NoteCard[],
  filter: NoteFilter,
  query: string,
): NoteCard[] {
  const queryWords = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return cards.filter(
    (card) =>
      (filter === 'all' || card.kind === filter) &&
      queryWords.every((word) => getSearchText(card).includes(word)),
  );
}
