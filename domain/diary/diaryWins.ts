import type { DiaryEntry } from './schemas';

export interface DiaryWin {
  text: string;
  skillGapIds: string[];
}

type WinFields = Pick<DiaryEntry, 'wins' | 'winSkills'>;

/** Deterministic, so that a retry, a double tap or a second device creates the same Win record. */
export function getDiaryWinId(entryId: string, winIndex: number): string {
  return `${entryId}-${winIndex}`;
}

export function listDiaryWins({ wins, winSkills }: WinFields): DiaryWin[] {
  return wins.map((text, index) => ({
    text,
    skillGapIds: winSkills
      .filter(({ winIndex }) => winIndex === index)
      .map(({ skillGapId }) => skillGapId),
  }));
}

/** The inverse of `listDiaryWins`. */
export function buildWinFields(diaryWins: readonly DiaryWin[]): WinFields {
  return {
    wins: diaryWins.map(({ text }) => text),
    winSkills: diaryWins.flatMap(({ skillGapIds }, winIndex) =>
      skillGapIds.map((skillGapId) => ({ winIndex, skillGapId })),
    ),
  };
}
