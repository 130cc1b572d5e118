import { compareStrings } from '@/domain/text/compareStrings';
import { addDays, countDaysBetween } from '@/domain/time/days';

import type { Milestone } from './schemas';

export function isMilestoneDone(milestone: Pick<Milestone, 'status'>): boolean {
  return milestone.status === 'done';
}

export function isMilestoneUnfinished(milestone: Pick<Milestone, 'status'>): boolean {
  return milestone.status !== 'done';
}

/** Two devices can assign the same `order`, so the id breaks ties. */
export function sortByOrder<Item extends { id: string; order: number }>(items: Item[]): Item[] {
  return [...items].sort(
    (left, right) => left.order - right.order || compareStrings(left.id, right.id),
  );
}

export function getNextOrder(items: { order: number }[]): number {
  return Math.max(-1, ...items.map((item) => item.order)) + 1;
}

/**
 * Makes the first unfinished milestone `active` and the other unfinished ones `open`. A completion
 * date also means `done`, because a stale device can overwrite `status` with `active`.
 */
export function assignStatuses<Item extends Pick<Milestone, 'status' | 'completedOn'>>(
  milestones: Item[],
): Item[] {
  const isCompleted = (milestone: Item): boolean =>
    isMilestoneDone(milestone) || milestone.completedOn !== null;
  const activeMilestone = milestones.find((milestone) => !isCompleted(milestone));

  function getStatus(milestone: Item): Milestone['status'] {
    if (isCompleted(milestone)) return 'done';
    return milestone === activeMilestone ? 'active' : 'open';
  }

  return milestones.map((milestone) => {
    const status = getStatus(milestone);
    return milestone.status === status ? milestone : { ...milestone, status };
  });
}

/** Spaces the unfinished milestones evenly after `today`, with the last on `promotionDate`. */
export function spreadDueDates<Item extends Pick<Milestone, 'status' | 'dueDate'>>(
  milestones: Item[],
  today: string,
  promotionDate: string,
): Item[] {
  const unfinishedMilestones = milestones.filter(isMilestoneUnfinished);
  const intervalDays =
    Math.max(0, countDaysBetween(today, promotionDate)) / unfinishedMilestones.length;

  return milestones.map((milestone) => {
    if (isMilestoneDone(milestone)) return milestone;
    const followingCount =
      unfinishedMilestones.length - 1 - unfinishedMilestones.indexOf(milestone);
    return {
      ...milestone,
      dueDate: addDays(promotionDate, -Math.floor(followingCount * intervalDays)),
    };
  });
}

/** `targetIndex` counts unfinished milestones only. Completed ones precede them in the result. */
export function reorderMilestones(
  milestones: Milestone[],
  milestoneId: string,
  targetIndex: number,
): Milestone[] {
  const unfinishedMilestones = milestones.filter(isMilestoneUnfinished);
  const movedMilestone = unfinishedMilestones.find(({ id }) => id === milestoneId);
  if (!movedMilestone) return milestones;

  const reorderedMilestones = unfinishedMilestones.filter(({ id }) => id !== milestoneId);
  reorderedMilestones.splice(Math.max(0, targetIndex), 0, movedMilestone);
  return [...milestones.filter(isMilestoneDone), ...reorderedMilestones].map(
    (milestone, order) => ({ ...milestone, order }),
  );
}

/** Reassigns the existing due dates of the unfinished milestones, so that they ascend. */
export function sequenceDueDates(milestones: Milestone[]): Milestone[] {
  const datedMilestones = milestones
    .filter(isMilestoneUnfinished)
    .filter(({ dueDate }) => dueDate !== null);
  const dueDates = datedMilestones.map(({ dueDate }) => dueDate).sort();
  return milestones.map((milestone) => ({
    ...milestone,
    dueDate: dueDates[datedMilestones.indexOf(milestone)] ?? milestone.dueDate,
  }));
}
