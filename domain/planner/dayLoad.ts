import { isWeekend } from '@/domain/time/days';

const AMBER_THRESHOLD_PERCENT = 90;
const MAX_AMBER_DAYS_PER_WEEK = 2;

export type LoadLevel = 'normal' | 'amber' | 'red';

export interface DayLoadInputs {
  day: string;
  taskMinutes: number;
  busyMinutes: number;
  capacityMinutes: number;
}

export interface DayLoad extends DayLoadInputs {
  plannedMinutes: number;
  /** Zero when the day is over capacity. */
  freeMinutes: number;
  level: LoadLevel;
}

export function getLoadLevel({
  plannedMinutes,
  capacityMinutes,
}: Pick<DayLoad, 'plannedMinutes' | 'capacityMinutes'>): LoadLevel {
  if (plannedMinutes > capacityMinutes) return 'red';
  return plannedMinutes * 100 > capacityMinutes * AMBER_THRESHOLD_PERCENT ? 'amber' : 'normal';
}

export function calculateDayLoad({
  day,
  taskMinutes,
  busyMinutes,
  capacityMinutes,
}: DayLoadInputs): DayLoad {
  const plannedMinutes = taskMinutes + busyMinutes;
  return {
    day,
    taskMinutes,
    busyMinutes,
    capacityMinutes,
    plannedMinutes,
    freeMinutes: Math.max(0, capacityMinutes - plannedMinutes),
    level: getLoadLevel({ plannedMinutes, capacityMinutes }),
  };
}

export function sumTaskMinutes(tasks: readonly { minutes: number }[]): number {
  return tasks.reduce((total, task) => total + task.minutes, 0);
}

/** Returns `loads` with `minutes` of tasks added to `day`. Negative `minutes` remove a task. */
export function addTaskMinutes(loads: readonly DayLoad[], day: string, minutes: number): DayLoad[] {
  return loads.map((load) =>
    load.day === day
      ? calculateDayLoad({ ...load, taskMinutes: load.taskMinutes + minutes })
      : load,
  );
}

/** A red day counts as amber. */
export function countAmberDays(loads: readonly DayLoad[]): number {
  return loads.filter((load) => load.level !== 'normal').length;
}

export function isWeekOverloaded(weekLoads: readonly DayLoad[]): boolean {
  return countAmberDays(weekLoads) > MAX_AMBER_DAYS_PER_WEEK;
}

/** Weekends are excluded, because they would nearly always be lightest. A tie goes to the earlier day. */
export function findLightestWeekday(loads: readonly DayLoad[]): DayLoad | null {
  const weekdayLoads = loads.filter((load) => !isWeekend(load.day));
  return weekdayLoads.sort((left, right) => left.plannedMinutes - right.plannedMinutes)[0] ?? null;
}
