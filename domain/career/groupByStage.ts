import type { Milestone } from './schemas';

interface MilestoneGroup<Item> {
  levelId: string | null;
  milestones: Item[];
}

/** Groups consecutive milestones by `levelId`. A user-written one joins the group before it. */
export function groupByStage<Item extends Pick<Milestone, 'levelId'>>(
  milestones: Item[],
): MilestoneGroup<Item>[] {
  const groups: MilestoneGroup<Item>[] = [];
  for (const milestone of milestones) {
    const lastGroup = groups.at(-1);
    if (lastGroup && (milestone.levelId === null || milestone.levelId === lastGroup.levelId)) {
      lastGroup.milestones.push(milestone);
    } else {
      groups.push({ levelId: milestone.levelId, milestones: [milestone] });
    }
  }
  return groups;
}
