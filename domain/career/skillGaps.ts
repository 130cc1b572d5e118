import { compareStrings } from '@/domain/text/compareStrings';

import type { SkillGap } from './schemas';

export type RatedSkill = Pick<SkillGap, 'skill' | 'current' | 'required'>;

/** Zero once the requirement is met. */
export function calculateGapSize({ current, required }: RatedSkill): number {
  return Math.max(0, required - current);
}

/** Largest gap first, then the highest requirement. */
export function sortByGapSize<Item extends RatedSkill>(skillGaps: Item[]): Item[] {
  return [...skillGaps].sort(
    (left, right) =>
      calculateGapSize(right) - calculateGapSize(left) ||
      right.required - left.required ||
      compareStrings(left.skill, right.skill),
  );
}
