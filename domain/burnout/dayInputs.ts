import type { DiaryEntry } from '@/domain/diary/schemas';

import { calculateBurnoutScore } from './burnoutScore';
import type { BurnoutInputs, BurnoutScore, CheckIn } from './schemas';

type ScoreSource = BurnoutScore['sources'][number];

export interface DatedInputs extends BurnoutInputs {
  date: string;
  source: ScoreSource;
}

const SCORE_SOURCES: ScoreSource[] = ['checkin', 'diary'];

/** Lists the inputs that count towards scores: every check-in, and every confirmed diary. */
export function listScoreInputs(
  checkIns: readonly CheckIn[],
  diaryEntries: readonly DiaryEntry[],
): DatedInputs[] {
  const confirmedEntries = diaryEntries.filter((entry) => entry.status === 'confirmed');
  return [
    ...checkIns.flatMap((checkIn) => readInputs(checkIn, 'checkin')),
    ...confirmedEntries.flatMap((entry) => readInputs(entry, 'diary')),
  ];
}

/** Returns the stored fields of the score for one day's `inputs`. */
export function calculateDayScore(inputs: DatedInputs[]): Pick<BurnoutScore, 'score' | 'sources'> {
  return {
    score: inputs.length > 0 ? calculateBurnoutScore(inputs) : null,
    sources: SCORE_SOURCES.filter((source) => inputs.some((input) => input.source === source)),
  };
}

/** Returns no element when one of the record's four inputs is missing. */
function readInputs(record: CheckIn | DiaryEntry, source: ScoreSource): DatedInputs[] {
  const { date, energy, sleepHours, workload, detachment } = record;
  if (energy === null || sleepHours === null || workload === null || detachment === null) return [];
  return [{ date, source, energy, sleepHours, workload, detachment }];
}
