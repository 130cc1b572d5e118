import type { ClockService } from '@/services/clock/clockService';

import { createEmitter } from './createEmitter';

export interface FakeClockService extends ClockService {
  setNow(instant: string): void;
  setTimeZone(timeZone: string): void;
}

/** A clock that moves only through `setNow`. */
export function createFakeClockService(
  initialInstant: string,
  initialTimeZone: string,
): FakeClockService {
  const changes = createEmitter();
  let currentInstant = initialInstant;
  let currentTimeZone = initialTimeZone;

  return {
    getNow: () => new Date(currentInstant),
    getTimeZone: () => currentTimeZone,
    subscribe: changes.subscribe,
    setNow(instant) {
      currentInstant = instant;
      changes.emit();
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
      changes.emit();
    },
  };
}
