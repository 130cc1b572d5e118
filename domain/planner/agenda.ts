import type { DayEvent } from './calendarEvents';
import { allocateDeepWork, type FocusHours, getFocusIntervals } from './focusHours';
import {
  type Interval,
  isWithinInterval,
  subtractIntervals,
  sumIntervalLengths,
} from './intervals';
import type { Task } from './schemas';

/** Intervals are in minutes since `DAY_START_TIME`. */
export type AgendaItem =
  | { kind: 'event'; key: string; event: DayEvent; isInFocusHours: boolean }
  | { kind: 'task'; key: string; task: Task; intervals: Interval[]; isOverflow: boolean }
  | { kind: 'focusHours'; key: string; interval: Interval; freeMinutes: number };

export interface AgendaInputs {
  /** Earlier tasks have priority for the focus hours. */
  tasks: readonly Task[];
  events: readonly DayEvent[];
  focusHours: FocusHours;
}

/** Sorts before every minute of the day. */
const UNTIMED_START = -1;

function getStartMinute(item: AgendaItem): number {
  switch (item.kind) {
    case 'event':
      return item.event.interval?.start ?? UNTIMED_START;
    case 'task':
      return item.intervals[0]?.start ?? UNTIMED_START;
    case 'focusHours':
      return item.interval.start;
  }
}

function buildTaskItem(task: Task, intervals: Interval[]): AgendaItem {
  const isOverflow = task.deepWork && intervals.length === 0;
  return { kind: 'task', key: `task-${task.id}`, task, intervals, isOverflow };
}

function buildEventItem(event: DayEvent, focusIntervals: readonly Interval[]): AgendaItem {
  const start = event.interval?.start ?? UNTIMED_START;
  const isInFocusHours = focusIntervals.some((interval) => isWithinInterval(start, interval));
  return { kind: 'event', key: `event-${event.id}`, event, isInFocusHours };
}

function buildFocusHoursItem(interval: Interval, usedIntervals: readonly Interval[]): AgendaItem {
  const freeMinutes = sumIntervalLengths(subtractIntervals([interval], usedIntervals));
  return { kind: 'focusHours', key: `focus-${interval.start}`, interval, freeMinutes };
}

/** Lists all-day events and tasks without a time first, then everything else by start time. */
export function buildAgenda({ tasks, events, focusHours }: AgendaInputs): AgendaItem[] {
  if (tasks.length === 0 && events.length === 0) return [];

  const focusIntervals = getFocusIntervals(focusHours);
  const busyIntervals = events.flatMap(({ interval, isBusy }) =>
    interval && isBusy ? [interval] : [],
  );
  const allocations = allocateDeepWork(
    tasks.filter((task) => task.deepWork),
    subtractIntervals(focusIntervals, busyIntervals),
  );
  const usedIntervals = [...busyIntervals, ...allocations.flatMap(({ intervals }) => intervals)];

  // The sort is stable, so this order decides between items that start at the same minute.
  const items = [
    ...focusIntervals.map((interval) => buildFocusHoursItem(interval, usedIntervals)),
    ...events.map((event) => buildEventItem(event, focusIntervals)),
    ...allocations.map(({ task, intervals }) => buildTaskItem(task, intervals)),
    ...tasks.filter((task) => !task.deepWork).map((task) => buildTaskItem(task, [])),
  ];
  return items.sort((left, right) => getStartMinute(left) - getStartMinute(right));
}

/** Removes the tasks that are not deep work. Events stay. */
export function applyFocusFilter(items: readonly AgendaItem[]): AgendaItem[] {
  return items.filter((item) => item.kind !== 'task' || item.task.deepWork);
}
