import { compareStrings } from '@/domain/text/compareStrings';
import { addDays, countDaysBetween } from '@/domain/time/days';

import type { Milestone } from './schemas';

export type MoveDirection = 'up' | 'down';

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

/**
 * Swaps an unfinished milestone with its unfinished neighbour and renumbers the list. When both
 * have a due date the dates keep their positions, so that they stay in sequence.
 */
export function reorderMilestones(
  milestones: Milestone[],
  milestoneId: string,
  direction: MoveDirection,
): Milestone[] {
  const unfinishedMilestones = milestones.filter(isMilestoneUnfinished);
  const index = unfinishedMilestones.findIndex(({ id }) => id === milestoneId);
  const moved = unfinishedMilestones[index];
  const neighbor = unfinishedMilestones[direction === 'up' ? index - 1 : index + 1];
  if (!moved || !neighbor) return milestones;

  const shouldSwapDueDates = moved.dueDate !== null && neighbor.dueDate !== null;
  const replacementById = { [moved.id]: neighbor, [neighbor.id]: moved };
  return milestones.map((original, order) => {
    const replacement = replacementById[original.id] ?? original;
    return {
      ...replacement,
      order,
      dueDate: shouldSwapDueDates ? original.dueDate : replacement.dueDate,
    };
  });
}
