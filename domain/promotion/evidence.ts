import type { SkillGap } from '@/domain/career/schemas';
import type { Win } from '@/domain/tools/schemas';

export interface SkillEvidence {
  skillGap: SkillGap;
  wins: Win[];
}

export interface Evidence {
  /** One entry per skill of the plan, with or without wins. */
  skills: SkillEvidence[];
  /** Wins that are tagged with no skill of the plan. */
  untaggedWins: Win[];
}

/**
 * Maps the id of a skill in any plan to the id of the current plan's skill of the same name. A new
 * plan has new ids, and its predecessor's evidence still counts.
 */
export function buildSkillIdMap(
  allSkillGaps: readonly SkillGap[],
  planSkillGaps: readonly SkillGap[],
): Map<string, string> {
  const planIdByName = new Map(planSkillGaps.map(({ id, skill }) => [skill.toLowerCase(), id]));
  const skillIdMap = new Map(planSkillGaps.map(({ id }) => [id, id]));
  for (const { id, skill } of allSkillGaps) {
    const planSkillId = planIdByName.get(skill.toLowerCase());
    if (planSkillId && !skillIdMap.has(id)) skillIdMap.set(id, planSkillId);
  }
  return skillIdMap;
}

/** Returns the distinct tags of `win` as ids of the current plan. An id without a match is kept. */
export function resolveSkillIds(
  win: Pick<Win, 'skillGapIds'>,
  skillIdMap: ReadonlyMap<string, string>,
): string[] {
  return [...new Set(win.skillGapIds.map((id) => skillIdMap.get(id) ?? id))];
}

/** Keeps the order of `planSkillGaps` and of `wins`. */
export function groupEvidence(
  wins: readonly Win[],
  planSkillGaps: readonly SkillGap[],
  skillIdMap: ReadonlyMap<string, string>,
): Evidence {
  const skills = planSkillGaps.map((skillGap): SkillEvidence => ({ skillGap, wins: [] }));
  const winsBySkillId = new Map(skills.map((entry) => [entry.skillGap.id, entry.wins]));
  const untaggedWins: Win[] = [];

  for (const win of wins) {
    const skillIds = resolveSkillIds(win, skillIdMap).filter((id) => winsBySkillId.has(id));
    for (const skillId of skillIds) winsBySkillId.get(skillId)?.push(win);
    if (skillIds.length === 0) untaggedWins.push(win);
  }
  return { skills, untaggedWins };
}

export function hasEvidence({ wins }: SkillEvidence): boolean {
  return wins.length > 0;
}
