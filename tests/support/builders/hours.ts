import type { HoursEntry, HoursTarget } from '@/domain/hours/schemas';

export function buildHoursTarget(overrides: Partial<HoursTarget> = {}): HoursTarget {
  return {
    id: 'current',
    yearStart: '2027-01-01',
    annualHours: 1800,
    openingHours: 300,
    openingDay: '2027-03-01',
    plannedLeaveDays: 20,
    ...overrides,
  };
}

export function buildHoursEntry(overrides: Partial<HoursEntry> = {}): HoursEntry {
  return {
    id: overrides.weekStart ?? '2027-03-01',
    weekStart: '2027-03-01',
    hours: 38.5,
    ...overrides,
  };
}
