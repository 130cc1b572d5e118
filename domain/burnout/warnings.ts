import { compareStrings } from '@/domain/text/compareStrings';
import { addDays, DAYS_PER_WEEK } from '@/domain/time/days';

import { getBurnoutBand } from './burnoutScore';

export interface DatedScore {
  date: string;
  score: number;
}

export type WarningKind = 'sustained_high' | 'rising_trend';
/** The day on which each warning was last dismissed. */
export type WarningDismissals = Partial<Record<WarningKind, string>>;

const MIN_RISE_POINTS = 15;
const MIN_HIGH_DAY_COUNT = 5;

/** Among today and the six days before, the latest score is at least 15 above the earliest. */
export function hasRisingTrend(scores: DatedScore[], today: string): boolean {
  return calculateWeeklyRise(scores, today) >= MIN_RISE_POINTS;
}

/** At least five of the last seven days are in the high band. */
export function hasSustainedHigh(scores: DatedScore[], today: string): boolean {
  return countHighDays(scores, today) >= MIN_HIGH_DAY_COUNT;
}

export function calculateWeeklyRise(scores: DatedScore[], today: string): number {
  const weekScores = listLastWeekScores(scores, today);
  const [earliest] = weekScores;
  const latest = weekScores.at(-1);
  return earliest && latest ? latest.score - earliest.score : 0;
}

export function countHighDays(scores: DatedScore[], today: string): number {
  return listLastWeekScores(scores, today).filter(({ score }) => getBurnoutBand(score) === 'high')
    .length;
}

/** Returns the warnings that hold and were not dismissed within the last week, gravest first. */
export function listActiveWarnings(
  scores: DatedScore[],
  dismissals: WarningDismissals,
  today: string,
): WarningKind[] {
  const kinds: WarningKind[] = [];
  if (hasSustainedHigh(scores, today)) kinds.push('sustained_high');
  if (hasRisingTrend(scores, today)) kinds.push('rising_trend');
  return kinds.filter((kind) => {
    const dismissalDay = dismissals[kind];
    return dismissalDay === undefined || !isInLastWeek(dismissalDay, today);
  });
}

/** The first of the seven days that end with `today`. */
export function getLastWeekStart(today: string): string {
  return addDays(today, 1 - DAYS_PER_WEEK);
}

function isInLastWeek(day: string, today: string): boolean {
  return day <= today && day >= getLastWeekStart(today);
}

function listLastWeekScores(scores: DatedScore[], today: string): DatedScore[] {
  const firstDay = getLastWeekStart(today);
  return scores
    .filter(({ date }) => date >= firstDay && date <= today)
    .sort((left, right) => compareStrings(left.date, right.date));
}
