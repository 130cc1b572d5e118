import { DAYS_PER_WEEK } from '@/domain/time/days';

import {
  addTaskMinutes,
  countAmberDays,
  type DayLoad,
  findLightestWeekday,
  isWeekOverloaded,
} from './dayLoad';

/** The week of the chosen day, and the next one in which a lighter day may lie. */
export const OVERLOAD_DAY_COUNT = 2 * DAYS_PER_WEEK;

export interface OverloadInputs {
  /** `OVERLOAD_DAY_COUNT` days from the Monday of `day`, without the item being added. */
  loads: readonly DayLoad[];
  day: string;
  addedMinutes: number;
  today: string;
}

export interface Overload {
  /** The load of the chosen day, including the item being added. */
  dayLoad: DayLoad;
  amberDayCount: number;
  isWeekOverloaded: boolean;
  /** Null when no weekday is lighter than the chosen day. */
  lightestDayLoad: DayLoad | null;
}

/** Returns null when neither the day nor its week needs a warning after adding `addedMinutes`. */
export function detectOverload({
  loads,
  day,
  addedMinutes,
  today,
}: OverloadInputs): Overload | null {
  const weekLoads = addTaskMinutes(loads.slice(0, DAYS_PER_WEEK), day, addedMinutes);
  const dayLoad = weekLoads.find((load) => load.day === day);
  if (!dayLoad) throw new RangeError(`day ${day} is not in the first week of loads`);
  if (dayLoad.level === 'normal' && !isWeekOverloaded(weekLoads)) return null;

  const lighterLoads = loads
    .filter((load) => load.day >= today)
    .slice(0, DAYS_PER_WEEK)
    .filter((load) => load.plannedMinutes + addedMinutes < dayLoad.plannedMinutes);
  return {
    dayLoad,
    amberDayCount: countAmberDays(weekLoads),
    isWeekOverloaded: isWeekOverloaded(weekLoads),
    lightestDayLoad: findLightestWeekday(lighterLoads),
  };
}
