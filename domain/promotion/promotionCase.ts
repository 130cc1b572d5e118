import type { Milestone, PlanReview, SkillGap } from '@/domain/career/schemas';
import { compareStrings } from '@/domain/text/compareStrings';
import type { Win } from '@/domain/tools/schemas';

import { type CasePeriod, isInPeriod } from './casePeriod';
import { groupEvidence, resolveSkillIds } from './evidence';

/** Check-ins, diaries, scores and review notes are absent, so no wellbeing data can reach a case. */
export interface CaseSource {
  period: CasePeriod;
  /** Oldest first. */
  wins: readonly Win[];
  /** Of every plan, because a new target starts a new plan. */
  milestones: readonly Milestone[];
  planSkillGaps: readonly SkillGap[];
  skillIdMap: ReadonlyMap<string, string>;
  /** Oldest first. */
  reviews: readonly Pick<PlanReview, 'date' | 'skillRatings'>[];
  includesUntaggedWins: boolean;
}

/** A win with its position in the document, counted from 1. */
export interface NumberedWin {
  number: number;
  win: Win;
}

export interface CaseCriterion {
  skill: string;
  /** Null until the user has rated the skill. */
  movement: { startRating: number; endRating: number } | null;
  requiredRating: number;
  /** The wins whose first tag is this skill. Each win is printed once. */
  wins: NumberedWin[];
  /** Numbers of the wins that have this skill as a further tag. */
  crossReferences: number[];
}

export interface PromotionCase {
  period: CasePeriod;
  milestones: { title: string; completedOn: string }[];
  criteria: CaseCriterion[];
  untaggedWins: NumberedWin[];
  winCount: number;
}

export function countEvidence({ wins, crossReferences }: CaseCriterion): number {
  return wins.length + crossReferences.length;
}

/** Oldest first. A milestone that two plans share is listed once. */
function listCompletedMilestones({ milestones, period }: CaseSource): PromotionCase['milestones'] {
  return milestones
    .flatMap(({ title, status, completedOn }) =>
      status === 'done' && completedOn && isInPeriod(completedOn, period)
        ? { title, completedOn }
        : [],
    )
    .sort((left, right) => compareStrings(left.completedOn, right.completedOn))
    .filter(
      ({ title }, index, completed) =>
        completed.findIndex((other) => other.title === title) === index,
    );
}

/** The rating on a day is the one that the next review started from, or else the current one. */
function getSkillMovement(
  skillGap: SkillGap,
  { reviews, period, skillIdMap }: CaseSource,
): CaseCriterion['movement'] {
  if (!skillGap.isSelfRated) return null;

  const ratings = reviews.flatMap(({ date, skillRatings }) =>
    skillRatings
      .filter(({ skillGapId }) => skillIdMap.get(skillGapId) === skillGap.id)
      .map(({ previous }) => ({ date, previous })),
  );
  return {
    startRating: ratings.find(({ date }) => date >= period.firstDay)?.previous ?? skillGap.current,
    endRating: ratings.find(({ date }) => date > period.lastDay)?.previous ?? skillGap.current,
  };
}

export function buildPromotionCase(source: CaseSource): PromotionCase {
  const { period, planSkillGaps, skillIdMap } = source;
  const periodWins = source.wins.filter(({ date }) => isInPeriod(date, period));
  const evidence = groupEvidence(periodWins, planSkillGaps, skillIdMap);
  const untaggedWins = source.includesUntaggedWins ? evidence.untaggedWins : [];

  const firstSkillIdByWin = new Map(
    periodWins.map((win) => [
      win,
      resolveSkillIds(win, skillIdMap).find((id) => skillIdMap.has(id)),
    ]),
  );
  const groups = evidence.skills.map(({ skillGap, wins }) => ({
    skillGap,
    printedWins: wins.filter((win) => firstSkillIdByWin.get(win) === skillGap.id),
    referencedWins: wins.filter((win) => firstSkillIdByWin.get(win) !== skillGap.id),
  }));
  // The criteria with the most examples lead the document.
  groups.sort((left, right) => right.printedWins.length - left.printedWins.length);

  const orderedWins = [...groups.flatMap(({ printedWins }) => printedWins), ...untaggedWins];
  const numberByWin = new Map(orderedWins.map((win, index) => [win, index + 1]));
  const getWinNumber = (win: Win): number => numberByWin.get(win) ?? 0;
  const addWinNumber = (win: Win): NumberedWin => ({ number: getWinNumber(win), win });

  return {
    period,
    milestones: listCompletedMilestones(source),
    criteria: groups.map(({ skillGap, printedWins, referencedWins }) => ({
      skill: skillGap.skill,
      movement: getSkillMovement(skillGap, source),
      requiredRating: skillGap.required,
      wins: printedWins.map(addWinNumber),
      crossReferences: referencedWins.map(getWinNumber).sort((left, right) => left - right),
    })),
    untaggedWins: untaggedWins.map(addWinNumber),
    winCount: orderedWins.length,
  };
}
